import { afterAll, beforeAll, beforeEach, expect, test, vi } from 'vitest';
import { startGateway } from '../../../../../dev/gateway';
import { createClient, englishNumber, turkishNumber } from '..';

let gateway, answer, seen, clock, request;
beforeAll(async () => {
  const host = (asked, reply) => {
    seen.push(asked);
    return answer(asked, reply);
  };
  gateway = await startGateway({
    'source.test': host,
    'www.source.test': host,
    'other.test': host,
  });
});
afterAll(() => gateway.close());
beforeEach(() => {
  [seen, clock, answer] = [[], 0, () => 'fine'];
  request = createClient({ gateway: gateway.url, now: () => clock });
});

const never = () => new Promise(() => {});
const paths = () => seen.map(({ url }) => url.pathname);

test('a request goes through the gateway under an honest name that no adapter can change', async () => {
  await request('https://source.test/a?b=1', { headers: { 'User-Agent': 'Mozilla/5.0' } });
  expect(seen[0].url.href).toBe('https://source.test/a?b=1');
  expect(seen[0].headers['user-agent']).toMatch(/^Kesedar\/[^,]+$/);
});

test.each([
  ['an error status', (_, reply) => reply.status(503).send('later'), 'HTTP 503'],
  ['a challenge page', () => '<title>Just a moment...</title>', 'bot challenge'],
  ['a challenge header', (_, reply) => reply.header('cf-mitigated', 'challenge').send(''), 'bot'],
  ['a body over the cap', () => 'x'.repeat(1001), 'too large'],
  ['a dropped connection', (_, reply) => reply.hijack().raw.destroy(), 'Connection failed'],
  ['a redirect loop', (_, reply) => reply.redirect('/again'), 'Too many redirects'],
])('%s is an outage', async (_, fault, message) => {
  answer = fault;
  await expect(request('https://source.test/', { maxBytes: 1000 })).rejects.toThrow(message);
});

test.each([
  ['never starts', never],
  ['never ends', (_, reply) => void reply.hijack().raw.write('{')],
])('a reply that %s times out', async (_, fault) => {
  answer = fault;
  await expect(request('https://source.test/', { timeoutMs: 50 })).rejects.toThrow('Timed out');
});

test('a redirect within the site is followed, still through the gateway', async () => {
  answer = ({ url }, reply) =>
    url.host === 'source.test' ? reply.redirect('https://www.source.test/new') : url.pathname;
  expect(await request('https://source.test/old')).toBe('/new');
});

test.each(['https://other.test/', 'http://source.test/', 'https://source.test:8443/'])(
  'a redirect to %s is not followed',
  async (target) => {
    answer = (_, reply) => reply.redirect(target);
    await expect(request('https://source.test/')).rejects.toThrow('off its site');
    expect(seen).toHaveLength(1);
  }
);

test('after a 429 the host is left alone for as long as it asks', async () => {
  answer = (_, reply) => reply.status(429).header('retry-after', 45).send('');
  await expect(request('https://source.test/')).rejects.toThrow('HTTP 429');
  answer = () => 'fine';
  clock = 44_000;
  await expect(request('https://source.test/')).rejects.toThrow('Rate limited');
  clock = 45_000;
  expect(await request('https://source.test/')).toBe('fine');
  expect(seen).toHaveLength(2);
});

test.each([
  ['our own spacing', {}, { spacingMs: 50_000 }],
  ['a spent allowance', { 'ratelimit-remaining': 0, 'ratelimit-reset': 50 }, {}],
])('%s holds back that host alone, and stopping ends the wait', async (_, headers, options) => {
  const stopping = new AbortController();
  request = createClient({ gateway: gateway.url, now: () => 0, signal: stopping.signal });
  answer = (_asked, reply) => reply.headers(headers).send('fine');
  await request('https://source.test/first', options);
  const waiting = request('https://source.test/second');
  await request('https://other.test/elsewhere');
  stopping.abort();
  await expect(waiting).rejects.toThrow('aborted');
  expect(paths()).toEqual(['/first', '/elsewhere']);
});

test("a poll goes ahead of users' waiting requests, of which only so many may wait", async () => {
  let letThrough;
  answer = () => new Promise((resolve) => (letThrough = resolve));
  const users = Promise.allSettled(
    Array.from({ length: 100 }, () => request('https://source.test/user', { onDemand: true }))
  );
  const poll = request('https://source.test/poll');
  await vi.waitUntil(() => letThrough, { timeout: 60_000 });
  answer = () => 'fine';
  letThrough('fine');
  await Promise.all([users, poll]);
  expect(paths().indexOf('/poll')).toBe(1);
  expect(seen).toHaveLength(62);
});

test("a user's request does not wait for a whole line of polls", async () => {
  const polls = Array.from({ length: 4 }, () => request('https://source.test/poll'));
  await Promise.all([...polls, request('https://source.test/user', { onDemand: true })]);
  expect(paths().indexOf('/user')).toBe(1);
});

test.each([
  [turkishNumber, '6.411', 6411],
  [turkishNumber, '3.202.130', 3_202_130],
  [turkishNumber, '49,728', 49.728],
  [turkishNumber, '6614,2472', 6614.2472],
  [turkishNumber, '$4.148,36', 4148.36],
  [turkishNumber, '%-0,34', -0.34],
  [turkishNumber, '6121.540', NaN],
  [turkishNumber, '0.316', NaN],
  [turkishNumber, '6,662.6542', NaN],
  [turkishNumber, '', NaN],
  [englishNumber, '6,662.6542', 6662.6542],
  [englishNumber, '49,1274', NaN],
])('a number is read in its own format only (%#)', (read, text, value) => {
  expect(read(text)).toBe(value);
});
