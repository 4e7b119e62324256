import { DAY_MS, HOUR_MS, MINUTE_MS } from '@kesedar/core/calendar';
import { range } from 'es-toolkit';
import fc from 'fast-check';
import { beforeEach, describe, expect, test } from 'vitest';
import { startMailInbox } from '../../../../../dev/mail';
import { mailSettings, setUpAccountServer } from './harness';

const world = setUpAccountServer();
const login = (body, options?) => world.call('/auth/login', body, options);
const statusesOf = async (calls) => (await Promise.all(calls)).map(({ status }) => status).sort();

async function askForCode(email = world.newEmail()) {
  await login({ email });
  return { email, code: await world.inbox.latestCode(email) };
}

const guesses = (count, { email, code }) =>
  range(count).map((n) => login({ email, code: String((+code + n + 1) % 1e6).padStart(6, '0') }));

beforeEach(() => {
  world.time += DAY_MS;
});

describe('a code', () => {
  test('signs in once, even when sent many times at once', async () => {
    const attempt = await askForCode();
    expect(await statusesOf(range(4).map(() => login(attempt)))).toEqual([200, 401, 401, 401]);
  });

  test.each([
    [10 * MINUTE_MS - 1, 200],
    [10 * MINUTE_MS, 401],
  ])('used after %i ms answers %i', async (wait, status) => {
    const attempt = await askForCode();
    world.time += wait;
    expect(await login(attempt)).toMatchObject({ status });
  });

  test.each([
    [4, 200],
    [5, 401],
    [40, 401],
  ])('used after %i wrong tries in parallel answers %i', async (count, status) => {
    const attempt = await askForCode();
    expect(new Set(await statusesOf(guesses(count, attempt)))).toEqual(new Set([401]));
    expect(await login(attempt)).toMatchObject({ status });
  });

  test('is not found at the end of a burst of guesses', async () => {
    const attempt = await askForCode();
    expect(await statusesOf([...guesses(100, attempt), login(attempt)])).not.toContain(200);
  });

  test('is replaced by the next, and is no good for another address', async () => {
    const first = await askForCode();
    const second = await askForCode(first.email);
    const stranger = await askForCode();
    expect((await login(first)).error.code).toBe('unauthorised');
    expect((await login({ ...second, email: stranger.email })).status).toBe(401);
    expect((await login(second)).status).toBe(200);
  });

  test('asked for on one instance signs in on another, and its token works on both', async () => {
    const tokens = await login(await askForCode(), { on: await world.startInstance() });
    expect((await world.sync(tokens)).status).toBe(200);
  });

  test.each([
    [{}, {}, 'Kodu kimseyle paylaşmayın'],
    [{ language: 'en' }, {}, 'Never share it'],
    [{}, { 'accept-language': 'en-GB,en' }, 'Never share it'],
    [{ language: 'tr' }, { 'accept-language': 'en' }, 'giriş kodunuz'],
  ])('asked for with %o and %o is mailed with "%s"', async (body, headers, words) => {
    await login({ email: world.newEmail(), ...body }, { headers });
    expect(world.inbox.messages[0].text).toContain(words);
  });
});

test('an address is one account however it is typed', async () => {
  const { userId } = await world.signIn('case@example.test');
  const { code } = await askForCode('case@example.test');
  expect(await login({ email: ' Case@Example.TEST ', code })).toMatchObject({ userId });
});

test('the reply is the same with and without an account', async () => {
  await world.signIn('known@example.test');
  expect(await login({ email: 'known@example.test' })).toEqual({ status: 202 });
  expect(await login({ email: 'unknown@example.test' })).toEqual({ status: 202 });
});

describe('limits, shared by two instances', () => {
  async function accepted(count, bodyOf, options?) {
    const instances = [world.server, await world.startInstance()];
    const calls = range(count).map((n) => login(bodyOf(), { on: instances[n % 2], ...options }));
    return (await statusesOf(calls)).filter((status) => status !== 429).length;
  }

  test('an address gets 10 codes an hour and 20 a day', async () => {
    for (const thisHour of [10, 10, 0]) {
      expect(await accepted(12, () => ({ email: 'flooded@example.test' }))).toBe(thisHour);
      world.time += HOUR_MS;
    }
  });

  test('a client gets 60 codes and 120 tries, and its neighbour is not held back', async () => {
    const anyone = () => ({ email: world.newEmail() });
    expect(await accepted(62, anyone)).toBe(60);
    expect(await accepted(122, () => ({ ...anyone(), code: '123456' }))).toBe(120);
    expect(await accepted(1, anyone, { remoteAddress: '127.0.0.2' })).toBe(1);
  });
});

test('a server without mail says so, and so does one whose mail server is down', async () => {
  const email = world.newEmail();
  const without = await world.startInstance({});
  expect((await login({ email }, { on: without })).error.code).toBe('sign_in_not_set_up');

  const closed = await startMailInbox();
  await closed.close();
  const cutOff = await world.startInstance(mailSettings(closed));
  expect((await login({ email }, { on: cutOff })).error.code).toBe('mail_failed');
});

test.each(['a@example.test\r\nBcc: b@example.test', 'a@example.test, b@example.test', 'a', ''])(
  '%j is not an address',
  async (email) => expect((await login({ email })).status).toBe(400)
);

test('no body makes a sign-in route fail', async () => {
  const value = fc.oneof(fc.jsonValue(), fc.string({ unit: 'binary' }));
  const body = fc.record({ email: value, code: value, refreshToken: value }, { requiredKeys: [] });
  await fc.assert(
    fc.asyncProperty(fc.constantFrom('login', 'refresh', 'logout'), body, async (route, sent) => {
      expect([400, 401]).toContain((await world.call(`/auth/${route}`, sent)).status);
    })
  );
});
