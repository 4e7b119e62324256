import { DAY_MS, MINUTE_MS } from '@kesedar/core/calendar';
import { offerBoardSchema } from '@kesedar/core/offer';
import { mapValues } from 'es-toolkit';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { registerOffers, sellerProbes } from '..';
import { startGateway } from '../../../../../dev/gateway';
import { openScratchDatabase } from '../../../../../dev/scratch-database';
import { simulatedSellers } from '../../../../../dev/sellers';
import { simulatedSources } from '../../../../../dev/sources';
import { unhurried } from '../../../../../dev/sources/hosts';
import { createApi } from '../../app';
import { serveHistory } from '../../market/history/route';
import { createClient, createPoller, createSources } from '../../outbound';
import { readSettings } from '../../settings';

// One story: the tests share a server and its clock, and run in order.
let app, database, gateway, poller, sources, gold;
let clock = Date.now();
let asked = 0;
const replaced = {};

beforeAll(async () => {
  const hosts = mapValues(simulatedSellers({ moving: false }), (answer, host) =>
    unhurried((request, reply) => {
      asked += 1;
      return (replaced[host] ?? answer)(request, reply);
    })
  );
  gateway = await startGateway(hosts, simulatedSources({ moving: false }));
  database = await openScratchDatabase();
  const settings = readSettings({ SOURCE_GATEWAY: gateway.url, SOURCES_OFF: 'iar' });
  const context = { settings, db: database.db, now: () => clock };
  app = createApi(context);
  sources = createSources(context, app.log);
  poller = createPoller(context, sources);
  serveHistory(
    app,
    context.now,
    registerOffers(app, context, { poller, quoteOf: () => gold }).historyOf
  );
});
afterAll(() => Promise.all([gateway.close(), database.close()]));

const get = async (url) => (await app.inject(url)).json();
const gramOffers = () => get('/offers?productKey=bar-1g');
const prices = async (id, range) =>
  (await get(`/history?instrumentId=${id}&range=${range}`)).map(({ price }) => price);
const roundAfter = (ms) => ((clock += ms), poller.runDue());
const samsunPage = (extra = '') =>
  `<h1>1 gr Altın</h1><b class="price-amount">3.330 TL</b><p class="bg-secondary"><span>3.320 TL</span></p>${extra}`;

test('no seller is asked until gold has a price to check offers against', async () => {
  await poller.runDue();
  expect([asked, await gramOffers()]).toEqual([0, []]);
});

test('the first round ranks more than ten sellers, once each and cheapest first', async () => {
  gold = { bid: 3300, at: new Date(clock).toISOString() };
  await poller.runDue();
  const offers = await gramOffers();
  expect(new Set(offers.map(({ sellerId }) => sellerId)).size).toBe(11);
  expect(offers).toEqual(offers.toSorted((a, b) => a.price - b.price));
  expect(offers.filter((offer) => offer.buyBackPrice)).toMatchObject([{ sellerId: 'altinkaynak' }]);
});

test('nobody is asked again within a quarter of an hour', async () => {
  const before = asked;
  await roundAfter(14 * MINUTE_MS);
  expect(asked).toBe(before);
});

test('a seller that refuses is counted as unreachable, and one switched off is not', async () => {
  const { unreachable } = offerBoardSchema.parse(await get('/offers/board'));
  expect(unreachable.map(({ sellerName }) => sellerName)).toEqual([
    'Altın Anne',
    'Gramal',
    'Rima Gold',
    'PttAVM',
  ]);
  expect(unreachable[0].products).toEqual(['bar-1g', 'quarter-coin']);
  expect((await sources.health()).filter(({ state }) => state !== 'ok')).toMatchObject([
    { name: 'altin-anne', state: 'down', problem: 'HTTP 403' },
    { name: 'gramal', state: 'down' },
    { name: 'rima-gold', state: 'down' },
    { name: 'iar', state: 'off' },
    { name: 'pttavm', state: 'down' },
  ]);
});

test('each round adds one point for the product and one for the seller', async () => {
  const [before] = await gramOffers();
  replaced['samsunaltinrafineri.com'] = () => samsunPage();
  await roundAfter(2 * DAY_MS);
  expect(await prices('bar-1g', '1W')).toEqual([before.price, 3320]);
  expect(await prices('bar-1g', '1D')).toEqual([3320]);
  expect(await prices('bar-1g:card:samsun-altin', '1D')).toEqual([3330]);
});

test("a broken seller's last offer goes to the end, and is not history's cheapest", async () => {
  replaced['samsunaltinrafineri.com'] = () => '<h1>Bakımdayız</h1>';
  await roundAfter(31 * MINUTE_MS);
  const offers = await gramOffers();
  expect(offers).toHaveLength(11);
  expect(offers.at(-1)).toMatchObject({ sellerId: 'samsun-altin', price: 3320 });
  expect(await prices('bar-1g', '1D')).toEqual([3320, offers[0].price]);
});

test('a price that stands still while gold moves is old from one round to the next', async () => {
  replaced['samsunaltinrafineri.com'] = () => samsunPage();
  replaced['etopaloglualtin.com'] = () =>
    '<h1>1 gr Altın</h1><b data-toggle="price-sell-vat">3.500 TL</b>';
  gold = { ...gold, bid: 3340 };
  await roundAfter(60 * MINUTE_MS);
  const offers = await gramOffers();
  expect(offers[0]).toMatchObject({ sellerId: 'topaloglu', price: 3500 });
  expect(offers[1]).toMatchObject({
    price: 3320,
    frozen: true,
    at: new Date(clock - 91 * MINUTE_MS).toISOString(),
  });
});

test('an offer that sells out is gone at once', async () => {
  replaced['samsunaltinrafineri.com'] = () => samsunPage('Tükendi');
  await roundAfter(15 * MINUTE_MS);
  expect((await gramOffers()).map(({ sellerId }) => sellerId)).not.toContain('samsun-altin');
});

test.each(['', '?productKey=bar-3g', '?productKey=__proto__'])(
  '/offers%s is refused',
  async (query) => {
    expect((await get(`/offers${query}`)).error.code).toBe('invalid_request');
  }
);

test('a source check says what it read', async () => {
  const probe = sellerProbes.find(({ name }) => name === 'nadir-gold');
  expect(await probe.run(createClient({ gateway: gateway.url }))).toMatch(
    /^7 offers, such as bar-1g at 3/
  );
});
