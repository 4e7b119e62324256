import { range } from 'es-toolkit';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { signIn, startMailInbox } from '../../../../../dev/mail';
import { postJson } from '../../../../../dev/mail/client';
import { startStandIn } from '../../../../../dev/stand-in';
import { mailSettings } from '../../accounts/__tests__/harness';

const LIMIT = 5;
let inbox, server;

beforeAll(async () => {
  inbox = await startMailInbox();
  const environment = { ...mailSettings(inbox), REQUESTS_PER_MINUTE: String(LIMIT) };
  server = await startStandIn({ environment });
});
afterAll(() => Promise.all([server.close(), inbox.close()]));

async function countServed(url, requests) {
  const replies = await Promise.all(range(requests).map(() => server.app.inject(url)));
  return replies.filter(({ statusCode }) => statusCode === 200).length;
}

test('an address that has used up one route still gets the others, and prices far longer', async () => {
  expect(await countServed('/instruments', 10)).toBe(LIMIT);
  expect(await countServed('/quotes', 120)).toBe(20 * LIMIT);
  expect(await countServed('/health', 1)).toBe(1);
});

test('accounts behind one address sync under their own limits', async () => {
  const sync = (tokens) => postJson(`${server.url}/sync`, { cursor: null, changes: [] }, tokens);
  const busy = await signIn(server.url, inbox, 'busy@example.test');
  const quiet = await signIn(server.url, inbox, 'quiet@example.test');
  await Promise.all(range(LIMIT).map(() => sync(busy)));
  await expect(sync(busy)).rejects.toThrow('429');
  expect(await sync(quiet)).toMatchObject({ more: false });
});
