// Every reply here is constructed. The last test takes its prices from a real series.
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { istanbulDay, MINUTE_MS } from '@kesedar/core/calendar';
import { inHoursQuote } from '@kesedar/core/market';
import { holdingKeyOf, positionsOf, valuePortfolio } from '@kesedar/core/portfolio';
import { expect, test } from 'vitest';
import { bookOfTrades } from '../../../../../dev/portfolio/trades';
import { istanbulClock } from '../../../../../dev/sources/wire';
import { saveSeries } from '../history/series-store';
import { closingTime, istanbulTime } from '../time';
import { HOSTS, startPolled, startRig } from './rig';

const ENPARA = 'www.enpara.com';
const [GOLD, SILVER] = ['bank:enpara:gold', 'bank:enpara:silver'];
const SOURCES = ['truncgil/v4', 'enpara', 'canlidoviz/history'];

/** Twice, since a change of spread has to be confirmed and the gram may be read after the bank. */
async function pollAt(rig, time) {
  rig.moveTo(time);
  await rig.after(-3);
  await rig.after(3);
}

/** The value and today's change of 100 units, as the portfolio shows them. */
async function holdingOf(rig, id) {
  const terms = {
    side: 'buy',
    date: '2026-01-05',
    quantity: '100',
    unitPrice: '1',
    currency: 'TRY',
  };
  const book = bookOfTrades([{ holding: holdingKeyOf(id), terms }]);
  const quotes = new Map((await rig.get('/quotes')).map((quote) => [quote.instrumentId, quote]));
  const { TRY } = valuePortfolio(positionsOf(book), {
    quotes,
    today: istanbulDay(rig.now()),
  }).figures;
  return { value: Number(TRY.value), today: Number(TRY.today) };
}

const widened = ({ bid, ask, ...rest }) => ({ ...rest, bid: bid * 0.98, ask: ask * 1.03 });

test.each([
  [GOLD, 'enpara', '16:58'],
  ['quarter-gold', 'altinkaynak/gold', '17:28'],
])(
  '%s follows the market through the night, and is compared bid with bid next day',
  async (id, source, closing) => {
    const rig = await startRig(['truncgil/v4', source]);
    await pollAt(rig, `2027-01-06 ${closing}`);
    const [close, gramAtClose] = [await rig.quote(id), await rig.quote('gram-gold')];

    rig.misquote(HOSTS.altinkaynak, widened);
    await pollAt(rig, '2027-01-06 23:58');
    const [night, gram] = [await rig.quote(id), await rig.quote('gram-gold')];
    expect(night).toMatchObject({ outOfHours: true, prevClose: night.last });
    expect(night.ask / night.bid).toBeGreaterThan(1.05);
    expect((await holdingOf(rig, id)).value).toBeCloseTo(
      (100 * close.bid * gram.bid) / gramAtClose.bid,
      0
    );

    rig.mend(HOSTS.altinkaynak);
    await pollAt(rig, '2027-01-07 15:00');
    const day = await rig.quote(id);
    expect([day.outOfHours, day.prevClose]).toEqual([undefined, close.ask]);
    expect((await holdingOf(rig, id)).today).toBeCloseTo(100 * (day.bid - close.bid));
  }
);

test.each([GOLD, 'half-gold'])(
  "on a feast's third day, %s has changed by that day's move alone",
  async (id) => {
    const rig = await startRig([...SOURCES, 'altinkaynak/gold']);
    await pollAt(rig, '2027-03-08 12:25');
    await pollAt(rig, '2027-03-11 15:00');
    const { value, today } = await holdingOf(rig, id);
    const { last, prevClose } = await rig.quote('gram-gold');
    expect(value / (value - today)).toBeCloseTo(last / prevClose, 5);
  }
);

test.each([
  ['16:45', true],
  ['13:00', undefined],
])('a spread that widens at %s is out of hours: %s', async (time, outOfHours) => {
  const rig = await startPolled(SOURCES);
  rig.misquote(ENPARA, widened);
  await pollAt(rig, `2027-01-07 ${time}`);
  expect((await rig.quote(GOLD)).outOfHours).toBe(outOfHours);
});

test.each([
  [GOLD, 'gram-gold'],
  [SILVER, 'gram-silver'],
])('on a server that began at night, %s is valued as %s until the bank opens', async (id, gram) => {
  const rig = await startRig(SOURCES);
  await pollAt(rig, '2027-01-06 22:00');
  expect((await holdingOf(rig, id)).value).toBeCloseTo(100 * (await rig.quote(gram)).bid);
  await pollAt(rig, '2027-01-07 11:00');
  expect((await holdingOf(rig, id)).value).toBeCloseTo(100 * rig.truth.quote(id).bid);
});

test("a holiday's spread of 69% is served", async () => {
  const rig = await startRig(['enpara']);
  rig.misquote(ENPARA, (quote, id) => (id === SILVER ? { bid: 52.6, ask: 89.05 } : quote));
  await pollAt(rig, '2027-01-01 11:00');
  expect(await rig.quote(SILVER)).toMatchObject({ bid: 52.6, ask: 89.05, outOfHours: true });
});

test('a dealer that keeps to the market out of hours is valued at its own bid', async () => {
  const rig = await startRig(['truncgil/v4', 'altinkaynak/gold']);
  for (const time of ['17:00', '21:00']) await pollAt(rig, `2027-01-07 ${time}`);
  expect((await holdingOf(rig, 'half-gold')).value).toBe(100 * rig.truth.quote('half-gold').bid);
});

test('history holds no night price, also on a server that began at night and recorded one', async () => {
  const rig = await startRig(SOURCES);
  const night = { at: istanbulTime('2027-01-04 23:55'), price: 9999 };
  await saveSeries(rig.db, {
    instrumentId: GOLD,
    kind: 'recorded',
    points: [night],
    premium: 1.3,
    refreshAt: 0,
  });
  for (const time of ['05 22:00', '05 22:10', '06 16:49', '06 16:55', '06 23:58', '07 02:00']) {
    await pollAt(rig, `2027-01-${time}`);
  }
  for (const range of ['1D', '1Y']) {
    const points = await rig.history(GOLD, range);
    expect(points.length).toBeGreaterThan(200);
    for (const { at, price } of points) {
      expect(price / rig.truth.askAt(GOLD, Date.parse(at))).toBeCloseTo(1, 2);
    }
  }
  expect((await rig.closes([GOLD], '2027-01-05'))[0]).toMatchObject({
    estimatedThrough: '2027-01-05',
    prices: [
      expect.closeTo(rig.truth.askAt(GOLD, closingTime('2027-01-05')), 0),
      rig.truth.askAt(GOLD, istanbulTime('2027-01-06 16:55')),
    ],
  });
});

const RECORDINGS_DIR = process.env.RECORDINGS_DIR;

test.skipIf(!RECORDINGS_DIR)("over Enpara's five weeks, today's change is its bid's", async () => {
  const file = join(RECORDINGS_DIR, 'banks/enpara-series-2026-11-27_2027-01-01.json');
  const series = JSON.parse(readFileSync(file, 'utf8'));
  const rig = await startRig(['enpara']);
  const atThree = {};
  const dayBids = new Map();

  for (const { at, gold, silver } of series) {
    rig.misquote(ENPARA, (_, id) => {
      const [bid, ask] = (id === GOLD ? gold : silver) ?? [0, 0];
      return { bid, ask };
    });
    const minutesSince = (Date.parse(at) - rig.now()) / MINUTE_MS;
    if (minutesSince >= 0 && minutesSince < 3) continue;
    await rig.after(minutesSince);

    const [day, clock] = [istanbulDay(at), istanbulClock(rig.now())];
    const { bid, ask } = inHoursQuote(await rig.quote(GOLD));
    expect(ask / bid).toBeLessThan(1.04);
    if (gold[1] / gold[0] > 1.04 || clock >= '17') continue;
    dayBids.set(day, gold[0]);
    if (!clock.startsWith('15') || day in atThree || dayBids.size < 2) continue;
    atThree[day] = (await holdingOf(rig, GOLD)).today;
    expect(atThree[day]).toBeCloseTo(100 * (gold[0] - [...dayBids.values()].at(-2)));
  }
  expect(Object.keys(atThree)).toHaveLength(24);
  expect(atThree['2026-12-31']).toBe(14_225);
});
