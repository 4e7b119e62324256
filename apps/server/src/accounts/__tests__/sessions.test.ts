import { DAY_MS, MINUTE_MS } from '@kesedar/core/calendar';
import { is, Table } from 'drizzle-orm';
import { decodeJwt, UnsecuredJWT } from 'jose';
import { expect, test } from 'vitest';
import { payment } from '../../../../../packages/core/src/sync/__tests__/device';
import * as syncTables from '../../sync/tables';
import * as accountTables from '../tables';
import { setUpAccountServer } from './harness';

const world = setUpAccountServer();
const refresh = ({ refreshToken }) => world.call('/auth/refresh', { refreshToken });
const SIGNED_OUT = { status: 401, error: { code: 'unauthorised' } };

async function expectEnded(tokens) {
  expect(await world.sync(tokens)).toMatchObject(SIGNED_OUT);
  expect(await world.sync(tokens, [payment('late')])).toMatchObject(SIGNED_OUT);
  expect(await refresh(tokens)).toMatchObject(SIGNED_OUT);
}

async function everythingStored() {
  const tables = Object.values({ ...accountTables, ...syncTables }).filter((t) => is(t, Table));
  const { db } = world.server.context;
  return JSON.stringify(await Promise.all(tables.map((table) => db.select().from(table))));
}

test('an access token lasts 15 minutes, and a refresh gives a new pair', async () => {
  const first = await world.signIn();
  world.time += 14 * MINUTE_MS;
  expect((await world.sync(first)).status).toBe(200);
  world.time += MINUTE_MS;
  expect(await world.sync(first)).toMatchObject(SIGNED_OUT);

  const second = await refresh(first);
  expect(second.userId).toBe(first.userId);
  expect(second.refreshToken).not.toBe(first.refreshToken);
  expect((await world.sync(second)).status).toBe(200);
});

test('a refresh whose reply was lost can be repeated, at once or weeks later', async () => {
  const first = await world.signIn();
  const replies = await Promise.all([refresh(first), refresh(first)]);
  world.time += 30 * DAY_MS;
  const late = await refresh(first);
  expect(replies).toMatchObject(Array(2).fill({ status: 200, refreshToken: late.refreshToken }));
  expect((await refresh(late)).status).toBe(200);
});

test('a refresh token that comes back after its successor was used ends the session', async () => {
  const first = await world.signIn();
  const third = await refresh(await refresh(first));
  expect(await refresh(first)).toMatchObject(SIGNED_OUT);
  await expectEnded(third);
});

test('a refresh token outlives a restore of the database to before it was issued', async () => {
  const third = await refresh(await refresh(await world.signIn()));
  await world.server.context.db.update(accountTables.sessions).set({ rotation: 0 });
  expect((await refresh(third)).status).toBe(200);
});

test('a session ends after 90 days without use', async () => {
  const first = await world.signIn();
  world.time += 89 * DAY_MS;
  const second = await refresh(first);
  expect(second.status).toBe(200);
  world.time += 90 * DAY_MS;
  await expectEnded(second);
});

test.each([
  ['refresh', ({ refreshToken }) => world.call('/auth/logout', { refreshToken })],
  ['access', (tokens) => world.call('/auth/logout', undefined, { tokens })],
])('signing out by the %s token ends that session alone', async (_, signOut) => {
  const email = world.newEmail();
  const [phone, tablet] = [await world.signIn(email), await world.signIn(email)];
  expect(await signOut(phone)).toEqual({ status: 204 });
  await expectEnded(phone);
  expect((await world.sync(tablet)).status).toBe(200);
});

test('a missing, unsigned, altered or wrong kind of token opens nothing', async () => {
  const { accessToken, refreshToken } = await world.signIn();
  const unsigned = new UnsecuredJWT(decodeJwt(accessToken)).encode();
  for (const tokens of [undefined, { accessToken: unsigned }, { accessToken: refreshToken }]) {
    expect(await world.sync(tokens)).toMatchObject(SIGNED_OUT);
    const deletion = await world.call('/account', undefined, { method: 'DELETE', tokens });
    expect(deletion).toMatchObject(SIGNED_OUT);
  }
  for (const forged of [accessToken, refreshToken.replace('.0.', '.1.')]) {
    expect(await refresh({ refreshToken: forged })).toMatchObject(SIGNED_OUT);
  }
  expect((await refresh({ refreshToken })).status).toBe(200);
});

test('no code, token or unconfirmed address is stored in the clear', async () => {
  const { refreshToken } = await world.signIn();
  const email = world.newEmail();
  await world.call('/auth/login', { email });
  const stored = await everythingStored();
  for (const secret of [...refreshToken.split('.0.'), await world.inbox.latestCode(email), email]) {
    expect(stored).not.toContain(secret);
  }
});

test("deleting an account removes every copy and ends every token, and nobody else's", async () => {
  const email = world.newEmail();
  const [phone, tablet] = [await world.signIn(email), await world.signIn(email)];
  const neighbour = await world.signIn();
  await world.sync(phone, [payment('private-record')]);
  await world.sync(neighbour, [payment('kept')]);

  const reply = await world.call('/account', undefined, { method: 'DELETE', tokens: phone });
  expect(reply).toEqual({ status: 204 });
  await expectEnded(phone);
  await expectEnded(tablet);
  const stored = await everythingStored();
  for (const trace of [email, phone.userId, 'private-record']) expect(stored).not.toContain(trace);
  expect((await world.sync(neighbour)).changes).toEqual([payment('kept')]);
  expect((await world.sync(await world.signIn(email))).changes).toEqual([]);
});
