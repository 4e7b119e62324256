import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { gunzipSync } from 'node:zlib';
import { instrumentSchema, quoteSchema } from '@kesedar/core/api';
import fc from 'fast-check';
import { expect, onTestFinished, test } from 'vitest';
import { startGateway } from '../../../../../dev/gateway';
import { pricesReady, simulatedSources, storePreviousCloses } from '../../../../../dev/sources';
import { startStandIn } from '../../../../../dev/stand-in';
import { ALWAYS_QUOTED_IDS } from '../instruments';
import { HOSTS, startRig } from './rig';

const PRIMARIES = [
  'truncgil',
  'altinkaynak/gold',
  'canlidoviz',
  'dovizcom',
  'isyatirim/quotes',
  'borsaistanbul',
  'tefas',
];

test('/quotes carries every standing price, and the stocks and funds asked for', async () => {
  const rig = await startRig(PRIMARIES);
  await rig.tick();
  const quotes = await rig.get('/quotes?ids=fund:AAL,stock:THYAO,usd,fund:AAL,stock:NONE');
  expect(
    quoteSchema
      .array()
      .parse(quotes)
      .map((quote) => quote.instrumentId)
  ).toEqual([...ALWAYS_QUOTED_IDS, 'fund:AAL', 'stock:THYAO']);
  expect(
    instrumentSchema
      .strict()
      .array()
      .parse(await rig.get('/instruments'))
  ).toContainEqual({
    id: 'stock:THYAO',
    kind: 'stock',
    symbol: 'THYAO',
    name: 'Türk Hava Yolları',
    currency: 'TRY',
  });
});

test('a refresh costs under 10 KB, and an unchanged one is a 304', async () => {
  const rig = await startRig(PRIMARIES);
  await rig.tick();
  const path = '/quotes?ids=stock:THYAO,fund:AAL';
  const ask = (url, etag = '') =>
    rig.app.inject({ url, headers: { 'accept-encoding': 'gzip', 'if-none-match': etag } });
  const [quotes, catalogue] = [await ask(path), await ask('/instruments')];
  expect(quotes.rawPayload.length).toBeLessThan(10_000);
  expect(JSON.parse(gunzipSync(quotes.rawPayload))).toEqual(await rig.get(path));

  await rig.after(0.5);
  expect(await ask(path, quotes.headers.etag)).toMatchObject({ statusCode: 304, body: '' });
  await rig.after(0.5);
  expect((await ask(path, quotes.headers.etag)).statusCode).toBe(200);
  expect((await ask('/instruments', catalogue.headers.etag)).statusCode).toBe(304);
});

test('no query makes a price route fail', async () => {
  const rig = await startRig([...PRIMARIES, 'yahoo', 'tcmb', 'frankfurter']);
  await rig.tick();
  const oneOf = (...values) => fc.oneof(fc.constantFrom(...values), fc.string({ unit: 'binary' }));
  const day = oneOf('2026-10-11', '0000-01-01', '9999-12-31', '2026-02-30', '2026-10-11,');
  const id = oneOf(
    'usd',
    'stock:THYAO',
    'us:VOO',
    'bank:akbank:gold',
    'constructor',
    'stock:\0',
    'bar-5g'
  );
  const query = fc.record(
    {
      ids: id,
      q: id,
      instrumentId: id,
      range: fc.constantFrom('1D', '5Y', '2D'),
      until: day,
      dates: day,
    },
    { requiredKeys: ['instrumentId', 'range'] }
  );
  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom('quotes', 'history', 'rates', 'actions', 'day-lines', 'instruments/search'),
      query,
      async (route, values) => {
        const reply = await rig.app.inject(`/${route}?${new URLSearchParams(values)}`);
        expect([200, 400, 404]).toContain(reply.statusCode);
      }
    ),
    { numRuns: 500 }
  );
});

test('a server on a still market serves the round prices that browser tests count on', async () => {
  const { db } = await startRig([]);
  const gateway = await startGateway(simulatedSources({ moving: false }));
  await storePreviousCloses(db, false);
  const server = await startStandIn({ db, environment: { SOURCE_GATEWAY: gateway.url } });
  onTestFinished(() => server.close().then(gateway.close));
  await pricesReady(server.url);

  const quotes = (await server.app.inject('/quotes?ids=stock:THYAO,fund:AAL')).json();
  const byId = Object.fromEntries(quotes.map((quote) => [quote.instrumentId, quote]));
  expect(byId).toMatchObject({
    'gram-gold': { bid: 3300, ask: 3312, prevClose: expect.closeTo(3290, 0) },
    usd: { bid: 40 },
    eur: { bid: 45 },
    'stock:THYAO': { last: 300, prevClose: 303.75 },
    'fund:AAL': { last: 2.5 },
  });
  expect(byId['quarter-gold'].last).toBeGreaterThan(byId['quarter-gold'].prevClose);
});

test('sources:check prints what answered, and fails when a source does', async () => {
  const gateway = await startGateway(
    { [HOSTS.frankfurter]: () => '<title>Just a moment...</title>' },
    simulatedSources({ moving: true })
  );
  onTestFinished(gateway.close);
  const names = [...PRIMARIES, 'tcmb', 'frankfurter', 'yahoo', 'isyatirim'];
  const { code, stdout } = await promisify(execFile)(
    process.execPath,
    ['--import', 'tsx', 'apps/server/src/check-sources.ts', ...names],
    { env: { SOURCE_GATEWAY: gateway.url, SOURCES_OFF: 'dovizcom' } }
  ).catch((failure) => failure);
  expect(code).toBe(1);
  expect(stdout).toMatch(/^truncgil\/v4 +ok +31 priced$/m);
  expect(stdout).toMatch(/^dovizcom\/gold +off/m);
  expect(stdout.match(/.*FAILED.*/g)).toEqual([expect.stringMatching(/^frankfurter .*challenge/)]);
});
