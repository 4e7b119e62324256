import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { startStandIn } from '../../../../dev/stand-in';
import { loggableError } from '../http/errors';
import { readSettings } from '../settings';

describe('settings', () => {
  test('default to loopback and the embedded database', () => {
    expect(readSettings({ DATABASE_URL: '' })).toMatchObject({ HOST: '127.0.0.1', PORT: 4100 });
  });

  test.each([
    [{ PORT: 'eighty' }, 'PORT'],
    [{ DATABASE_URL: 'mysql://db' }, 'DATABASE_URL'],
    [{ SMTP_URL: 'smtp://127.0.0.1:25' }, 'MAIL_FROM'],
    [{ AI_BASE_URL: 'http://127.0.0.1:1' }, 'AI_MODEL'],
    [{ TRUSTED_PROXIES: 'everyone' }, 'TRUSTED_PROXIES'],
  ])('%o is refused by the name %s', (environment, name) => {
    expect(() => readSettings(environment)).toThrow(name);
  });
});

test('a logged error holds no part of its message', () => {
  expect(JSON.stringify(loggableError(new Error('no row for\nreader@example.test')))).not.toMatch(
    /reader/
  );
});

describe('behind a trusted proxy', () => {
  let server;
  beforeAll(async () => {
    server = await startStandIn({
      environment: { TRUSTED_PROXIES: '127.0.0.1', REQUESTS_PER_MINUTE: '2' },
    });
  });
  afterAll(() => server.close());

  const get = (url, client) => server.app.inject({ url, headers: { 'x-forwarded-for': client } });

  test('an unknown route answers in the error shape', async () => {
    const reply = await get('/nowhere', '127.0.0.4');
    expect([reply.statusCode, reply.json().error.code]).toEqual([404, 'not_found']);
  });

  test('each real client has its own rate limit', async () => {
    await get('/docs/json', '127.0.0.2');
    await get('/docs/json', '127.0.0.2');
    expect((await get('/docs/json', '127.0.0.2')).json().error.code).toBe('rate_limited');
    expect((await get('/docs/json', '127.0.0.3')).statusCode).toBe(200);
  });

  test('the offline switch drops the connection', async () => {
    server.switches.offline = true;
    await expect(fetch(`${server.url}/health`)).rejects.toThrow('fetch failed');
  });
});
