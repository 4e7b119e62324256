// Every reply here is constructed.
import { moversSchema } from '@kesedar/core/api';
import { expect, onTestFinished, test } from 'vitest';
import { SIMULATED_STOCKS } from '../../../../../dev/sources/listings';
import { startStandIn } from '../../../../../dev/stand-in';
import { isoTime } from '../time';
import { failing, HOSTS, startPolled, startRig } from './rig';

const BIST = ['isyatirim', 'yahoo', 'borsaistanbul'];
const PORTFOLIO = [...SIMULATED_STOCKS.map(({ id }) => id), 'stock:ALTIN.S1', 'stock:GLDTR'];
const idsOf = (instruments) => instruments.map(({ id }) => id);

test.each([
  ['isyatirim', HOSTS.yahoo],
  ['yahoo', HOSTS.isyatirim],
])(
  '%s alone prices and charts a portfolio, with the gold certificate and an ETF',
  async (source, other) => {
    const rig = await startRig(BIST);
    for (const host of [other, 'www.borsaistanbul.com']) rig.rewrite(host, failing(403));
    await rig.tick();
    await rig.get(`/quotes?ids=${PORTFOLIO}`);
    await rig.after(32);
    expect(await rig.get(`/quotes?ids=${PORTFOLIO}`)).toMatchObject(
      PORTFOLIO.map((id) => {
        const { ask, close } = rig.truth.quote(id);
        return { instrumentId: id, source, bid: ask, prevClose: close, delayMinutes: 15 };
      })
    );
    expect(idsOf(await rig.get('/instruments'))).toEqual(expect.arrayContaining(PORTFOLIO));
    expect((await rig.history('stock:ALTIN.S1', '1Y')).length).toBeGreaterThan(200);
  }
);

test("Yahoo rests while İş Yatırım's one request covers the market, and a made-up code costs none", async () => {
  const rig = await startPolled(BIST);
  await rig.get('/quotes?ids=stock:ASELS,stock:MADEUP');
  await rig.history('stock:ASELS', '1Y');
  await rig.after(1);
  expect(rig.requestsTo(HOSTS.yahoo)).toEqual([]);
  expect(rig.requestsTo(HOSTS.isyatirim)).toHaveLength(3);
});

test("before its first trade a stock stands at yesterday's close, dated as such", async () => {
  const rig = await startRig(['isyatirim/quotes'], '2027-01-07 09:50');
  const untraded = { last: 0, dayClose: 301.5, updateDate: '2027-01-07T09:35:00.000+03' };
  rig.rewrite(HOSTS.isyatirim, () => ['THYAO', 'XU100'].map((symbol) => ({ symbol, ...untraded })));
  await rig.tick();
  expect(await rig.get('/quotes?ids=stock:THYAO,stock:XU100')).toMatchObject([
    { bid: 301.5, prevClose: 301.5, at: isoTime(rig.now()), asOf: '2027-01-06T15:00:00.000Z' },
  ]);
});

test('SOURCES_OFF may still name TradingView, and a feed switches off those under it', async () => {
  const { db } = await startRig([]);
  const server = await startStandIn({ db, environment: { SOURCES_OFF: 'all,tradingview' } });
  onTestFinished(server.close);
  expect((await server.app.inject('/health')).body).not.toContain('tradingview');

  const rig = await startPolled(BIST, undefined, ['isyatirim/quotes', 'yahoo/quotes']);
  expect(await rig.get('/quotes?ids=stock:THYAO,us:AAPL')).toEqual([]);
  await rig.after(2);
  expect([...rig.requestsTo(HOSTS.yahoo), ...rig.requestsTo(HOSTS.isyatirim)]).toEqual([]);
});

test("the day's movers leave out a bonus issue and a stock that did not trade", async () => {
  const rig = await startRig(['isyatirim/quotes', 'tefas/funds']);
  const moves = { 'stock:SISE': 1.099, 'stock:PETKM': 0.9, 'stock:CCOLA': 0.6, 'stock:AKBNK': 1.1 };
  rig.misquote(HOSTS.isyatirim, (quote, id) => ({
    ...quote,
    ask: quote.close * (moves[id] ?? 1),
    tradedAt: quote.tradedAt - (id === 'stock:AKBNK' ? 2e8 : 0),
  }));
  await rig.tick();
  const { stocks, funds } = moversSchema.parse(await rig.get('/movers'));
  expect(stocks).toMatchObject({
    gainers: [{ instrumentId: 'stock:SISE' }],
    losers: [{ instrumentId: 'stock:PETKM' }],
  });
  const gains = funds.gainers.map(({ last, prevClose }) => last / prevClose);
  expect(gains.at(-1)).toBeGreaterThan(1);
  expect(gains).toEqual(gains.toSorted((one, other) => other - one));
});

test('a US stock is found, priced in dollars for its first asker, and then listed by name', async () => {
  const rig = await startPolled(['yahoo', 'nasdaqtrader'], '2027-01-07 19:00');
  const berkshire = {
    id: 'us:BRK.B',
    kind: 'stock',
    symbol: 'BRK.B',
    name: 'Berkshire Hathaway Inc.',
    currency: 'USD',
  };
  expect(await rig.get('/instruments/search?q=BERKSHİRE')).toEqual([berkshire]);
  expect(await rig.get('/instruments/search?q=zzzt')).toEqual([]);
  expect(await rig.get('/instruments')).not.toContainEqual(berkshire);

  const { ask, close } = rig.truth.quote('us:BRK.B');
  const replies = await Promise.all([1, 2].map(() => rig.get('/quotes?ids=us:BRK.B,us:MADEUP')));
  for (const quotes of replies) expect(quotes).toMatchObject([{ bid: ask, prevClose: close }]);
  expect(rig.requestsTo(HOSTS.yahoo).map(({ url }) => url.pathname)).toEqual([
    '/v8/finance/chart/BRK-B',
  ]);
  expect(await rig.get('/instruments')).toContainEqual(berkshire);
});

test('without the US list a ticker is still priced, and an unknown one is not asked for at each poll', async () => {
  const rig = await startRig(['yahoo'], '2027-01-07 19:00');
  for (const minutes of [2, 2, 2]) {
    expect(await rig.get('/quotes?ids=us:VOO,us:MADEUP')).toMatchObject([
      { instrumentId: 'us:VOO' },
    ]);
    await rig.after(minutes);
  }
  expect(rig.requestsTo(HOSTS.yahoo).filter(({ url }) => url.href.includes('MADEUP'))).toHaveLength(
    1
  );
  expect((await rig.history('us:MADEUP', '1Y')).error.code).toBe('not_found');
});

test("over a US holiday Friday's close stays current", async () => {
  const rig = await startRig(['yahoo'], '2027-01-15 23:59');
  rig.freeze(HOSTS.yahoo);
  rig.moveTo('2027-01-19 17:00');
  expect(await rig.quote('us:AAPL')).toMatchObject({
    at: isoTime(rig.now()),
    asOf: '2027-01-15T20:59:00.000Z',
  });
});

test("a stock carries the last price seen the day before, whatever the source's close", async () => {
  const rig = await startPolled(['isyatirim/quotes'], '2027-01-06 19:00');
  const { last } = await rig.quote('stock:THYAO');
  rig.misquote(HOSTS.isyatirim, (quote) => ({ ...quote, close: quote.close / 1.05 }));
  await rig.after(16 * 60);
  const { seenClose, prevClose } = await rig.quote('stock:THYAO');
  expect([seenClose, prevClose]).toEqual([last, expect.closeTo(last / 1.05, 1)]);
});
