import fs from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { noop } from 'es-toolkit';
import { afterAll, afterEach, beforeAll, expect, test, vi } from 'vitest';
import { signIn, startMailInbox } from '../../../../../dev/mail';
import { postJson } from '../../../../../dev/mail/client';
import { startStandIn } from '../../../../../dev/stand-in';
import { mailSettings } from '../../accounts/__tests__/harness';
import { openEmbedded } from '../embedded';

const folder = fs.mkdtempSync(join(tmpdir(), 'kesedar-'));
let database, inbox, server;

beforeAll(async () => {
  [database, inbox] = await Promise.all([openEmbedded(folder), startMailInbox()]);
  server = await startStandIn({ db: database.db, environment: mailSettings(inbox) });
});
afterEach(() => vi.restoreAllMocks());
afterAll(async () => {
  await server.close();
  await Promise.all([database.close(), inbox.close()]);
  fs.rmSync(folder, { recursive: true });
});

test('a commit is forced to disk before it is reported', async () => {
  const fsync = vi.spyOn(fs, 'fsyncSync');
  await database.db.execute('create table durable (id int)');
  expect(fsync).toHaveBeenCalled();
});

test('on a full disk writes get 503 and prices are served, and with room all is back', async () => {
  const { userId } = await signIn(server.url, inbox, 'before@example.test');
  const logged = vi.spyOn(console, 'error').mockImplementation(noop);
  const { writeSync } = fs;
  const full = vi.spyOn(fs, 'writeSync').mockImplementation((descriptor, ...rest) => {
    if (descriptor <= 2) return writeSync(descriptor, ...rest);
    throw Object.assign(new Error(), { code: 'ENOSPC' });
  });

  const askForCode = () => postJson(`${server.url}/auth/login`, { email: 'after@example.test' });
  await expect(askForCode()).rejects.toThrow('503');
  await expect(askForCode()).rejects.toThrow('503');
  expect((await fetch(`${server.url}/quotes`)).status).toBe(200);
  expect(logged).toHaveBeenCalledWith(expect.stringContaining('No space left on device'));

  full.mockRestore();
  await vi.waitFor(askForCode, { timeout: 60_000, interval: 500 });
  expect(await signIn(server.url, inbox, 'before@example.test')).toMatchObject({ userId });
});
