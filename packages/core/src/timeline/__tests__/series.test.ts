import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { keptCloses } from '../../../../../dev/portfolio/closes';
import { seededHistory } from '../../../../../dev/portfolio/seeded-history';
import { marketOfBids } from '../../../../../dev/portfolio/trades';
import { addDays } from '../../calendar';
import { positionsOf, valuePortfolio } from '../../portfolio';
import { closesCharted, planSnapshot, portfolioTimeline, timelineDays } from '..';
import {
  bookOf,
  buy,
  entry,
  kurus,
  marketOf,
  PENDING,
  sell,
  THY,
  TODAY,
} from '../../portfolio/__tests__/story';

const ago = (days) => addDays(TODAY, -days);
const on = (days, rest) => ({ date: ago(days), ...rest });

/** Each list is the closes of four, three, two and one day ago; `null` is a day without one. */
const closesOf = (prices) =>
  new Map(
    Object.entries(prices).map(([instrumentId, list]) => [instrumentId, keptCloses(ago(4), list)])
  );

function chart(book, quotes, closes, options = {}) {
  const market = { ...marketOf(quotes), closes: closesOf(closes) };
  const days = [4, 3, 2, 1, 0].map(ago);
  const points = portfolioTimeline(positionsOf(book), market, {
    days,
    currency: 'TRY',
    ...options,
  });
  return {
    values: points.map(({ value }) => kurus(value)),
    costs: points.map(({ cost }) => kurus(cost)),
    missing: points.map(({ missing }) => missing),
    estimated: points.map(({ estimated }) => estimated),
  };
}

describe('the daily series', () => {
  test('follows trades and closes, over a shut market, and ends at the live total', () => {
    const book = bookOf(buy('10', '100', on(4)), sell('4', '120', on(1)));
    const { values, costs } = chart(
      book,
      { 'gram-gold': 130 },
      { 'gram-gold': [100, 110, null, 120] }
    );
    expect(values).toEqual(['1000', '1100', '1100', '720', '780']);
    expect(costs).toEqual(['1000', '1000', '1000', '600', '600']);
  });

  test('a day whose close has not arrived is unknown, whatever the user once paid', () => {
    const book = bookOf(buy('1', '50'), buy('1', '9', on(2, { holding: THY })));
    const quotes = { 'gram-gold': 70, 'stock:THYAO': 30 };
    const { values, missing } = chart(book, quotes, { 'gram-gold': [60] });
    expect(values).toEqual(['60', '60', null, null, '100']);
    expect(missing).toEqual([false, false, true, true, false]);
  });

  test("a bank's night bid does not rescale the past", () => {
    const holding = { type: 'gold-digital', instrumentId: 'gram-gold', bank: 'akbank' };
    const at = `${TODAY}T18:00:00.000Z`;
    const night = { bid: 80, last: 120, valuation: { bid: 96, ask: 102, at, asOf: at } };
    const quotes = { 'gram-gold': 100, 'bank:akbank:gold': night };
    const { values } = chart(bookOf(buy('1', '90', { holding })), quotes, { 'gram-gold': [100] });
    expect(values[0]).toBe('96');
  });

  test("value converts at each day's rate and cost at the trade's", () => {
    const closes = { 'gram-gold': [400, 400, 400, 400], usd: [40, 50, 50, 80] };
    const quotes = { 'gram-gold': 400, usd: 100 };
    const { values, costs } = chart(bookOf(buy('1', '400')), quotes, closes, { currency: 'USD' });
    expect(values).toEqual(['10', '8', '8', '5', '4']);
    expect(new Set(costs)).toEqual(new Set(['10']));
  });

  test('an ounce is priced in dollars', () => {
    const holding = { type: 'gold-physical', instrumentId: 'ounce-gold' };
    const closes = { 'ounce-gold': [10, 10, 20, 20], usd: [30, 40, 40, 50] };
    const { values } = chart(bookOf(buy('2', '1', { holding })), { 'ounce-gold': 20 }, closes);
    expect(values).toEqual(['600', '800', '1600', '2000', '1600']);
  });

  test("an unmoved market draws a flat line at the holder's own bid", () => {
    const holding = { type: 'gold-digital', instrumentId: 'gram-gold', bank: 'akbank' };
    const quotes = { 'gram-gold': { bid: 99, last: 100 }, 'bank:akbank:gold': 96 };
    const closes = { 'gram-gold': [100, 100, 100, 100] };
    const { values } = chart(bookOf(buy('1', '90'), buy('1', '90', { holding })), quotes, closes);
    expect(new Set(values)).toEqual(new Set(['195']));
  });

  test('a split makes no jump, even before the first close after it', () => {
    const book = bookOf(
      buy('10', '90', { holding: THY }),
      entry('split', on(2, { holding: THY, factor: '3' }))
    );
    const { values } = chart(book, { 'stock:THYAO': 30 }, { 'stock:THYAO': [90, 90, null, 30] });
    expect(new Set(values)).toEqual(new Set(['900']));
  });

  test('a missing rate stays unknown', () => {
    const closes = { 'gram-gold': [80, 80, 80, 80], usd: [null, null, 40, 40] };
    const book = bookOf(buy('1', '80', PENDING));
    const { values, costs } = chart(book, { 'gram-gold': 80 }, closes, { currency: 'USD' });
    expect(values).toEqual([null, null, '2', '2', '2']);
    expect(new Set(costs)).toEqual(new Set([null]));
  });

  test("days before the first close take the user's own price and say so", () => {
    const closes = { 'gram-gold': [null, null, 70, 70] };
    const bought = chart(bookOf(buy('1', '50')), { 'gram-gold': 70 }, closes);
    expect(bought.values).toEqual(['50', '50', '70', '70', '70']);
    expect(bought.estimated).toEqual([true, true, false, false, false]);
    const given = chart(bookOf(buy('1', '0')), { 'gram-gold': 70 }, closes);
    expect(given.values).toEqual([null, null, '70', '70', '70']);
  });

  test('what the live total leaves out is left out of every day, with its cost', () => {
    const book = bookOf(buy('1', '50'), buy('9', '9', { holding: THY }));
    const { values, costs } = chart(book, { 'gram-gold': 70 }, { 'gram-gold': [70] });
    expect(new Set([...values, ...costs])).toEqual(new Set(['70', '50']));
  });

  test('a portfolio with nothing priced is unknown rather than zero', () => {
    expect(new Set(chart(bookOf(buy('1', '50')), {}, {}).values)).toEqual(new Set([null]));
  });

  test('any past day equals a valuation of the trades up to it at its closes', () => {
    const cases = [fc.integer({ min: 1, max: 999 }), fc.integer({ min: 1, max: 1500 })];
    const currencies = fc.constantFrom('TRY', 'USD', 'EUR');
    const agrees = (seed, back, currency) => {
      const { trades, bids } = seededHistory(120, { seed });
      const day = ago(back);
      const past = seededHistory(120, { seed: seed + 1 }).bids;
      const closes = Object.entries(past).map(([id, bid]) => [id, keptCloses(day, [+bid])]);
      const market = { ...marketOfBids(bids), closes: new Map(closes) };
      const [point] = portfolioTimeline(positionsOf(bookOf(...trades)), market, {
        days: [day],
        currency,
      });
      const then = positionsOf(bookOf(...trades.filter(({ terms }) => terms.date <= day)));
      const { value, cost } = valuePortfolio(then, marketOfBids(past, day)).figures[currency];
      expect([point.value, point.cost].map(kurus)).toEqual([value, cost].map(kurus));
    };
    fc.assert(fc.property(...cases, currencies, agrees), { numRuns: 20 });
  });
});

describe('what is charted', () => {
  const since = (days) => positionsOf(bookOf(buy('1', '1', on(days))));

  test('a range has every day, and none before the first transaction', () => {
    expect(timelineDays(since(900), '1Y', TODAY)).toHaveLength(366);
    expect(timelineDays(since(2), '1M', TODAY)).toEqual([ago(2), ago(1), TODAY]);
    expect(timelineDays([], 'all', TODAY)).toEqual([TODAY]);
  });

  test('a long history is spaced out between its first day and today', () => {
    const days = timelineDays(since(4000), 'all', TODAY);
    expect([days[0], new Set(days).size, days.at(-1)]).toEqual([ago(4000), 366, TODAY]);
  });

  test('a holding closed before the range needs no history', () => {
    const book = bookOf(buy('1', '1'), sell('1', '1', on(40)), buy('1', '1', { holding: THY }));
    const idsFrom = (day) => closesCharted(positionsOf(book), day).map((need) => need.instrumentId);
    expect(idsFrom(ago(30))).toEqual(['eur', 'stock:THYAO', 'usd']);
    expect(idsFrom(ago(41))).toContain('gram-gold');
  });

  test('an instrument needs no closes from before it was held', () => {
    expect(closesCharted(since(9), ago(30))).toContainEqual({
      instrumentId: 'gram-gold',
      from: ago(9),
    });
  });
});

describe('snapshots', () => {
  const book = bookOf(buy('1', '50'));
  const quotes = { 'gram-gold': 70 };
  const plan = (records, close) =>
    planSnapshot(records, {
      ...marketOf(quotes),
      today: ago(1),
      closes: closesOf({ 'gram-gold': [close] }),
    });
  const [write] = plan(book, 62);
  const snapshots = [write.data];

  test('yesterday is written once, and again under the same id only if its cost changes', () => {
    expect(write.data).toMatchObject({ date: ago(2), valueTry: '62', costTry: '50' });
    expect(plan({ ...book, PortfolioSnapshot: snapshots }, 62.04)).toEqual([]);
    const edited = { ...bookOf(buy('1', '55')), PortfolioSnapshot: snapshots };
    expect(plan(edited, 62)).toMatchObject([{ id: write.id }]);
  });

  test('a value too large to store is not written', () => {
    expect(plan(bookOf(buy('999999999', '1')), 2e6)).toEqual([]);
  });

  test('a day that is empty, estimated or partly unpriced is not written', () => {
    const withUnpriced = bookOf(buy('1', '50'), buy('1', '1', { holding: THY }));
    expect([plan(bookOf(), 62), plan(book, null), plan(withUnpriced, 62)].flat()).toEqual([]);
  });

  test('one stands in for lost prices until a back-dated trade outdates it', () => {
    expect(chart(book, quotes, { 'gram-gold': [] }, { snapshots }).values).toEqual([
      '50',
      '50',
      '62',
      '62',
      '70',
    ]);
    const edited = bookOf(buy('1', '50'), buy('1', '50'));
    expect(chart(edited, quotes, { 'gram-gold': [] }, { snapshots }).values[2]).toBe('100');
  });
});
