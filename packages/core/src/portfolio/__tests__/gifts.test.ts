import { describe, expect, it } from 'vitest';
import { addDays } from '../../calendar';
import {
  dailyFlows,
  dayValueOf,
  fineGoldIn,
  freeGiftsIn,
  gapsIn,
  investmentOf,
  pendingRateDays,
  planGiftValues,
  planValueFill,
  positionsOf,
  returnOf,
} from '..';
import { bookOf, buy, entered, entry, marketOf, NOON, saved, THY, TODAY, valued } from './story';

const COIN = { type: 'gold-physical', instrumentId: 'quarter-gold' };
const quotes = { 'quarter-gold': { bid: 11_450, ask: 11_600, last: 11_600, prevClose: 11_600 } };
const today = { bid: '11450', ask: '11600', value: { day: TODAY, bid: '11450' } };
const A_YEAR_AGO = addDays(TODAY, -365);

const yearly = (book, options) =>
  returnOf(
    investmentOf(valued(book, quotes).holdings, dailyFlows(positionsOf(book), options)),
    TODAY
  ).percent.TRY;

it.each(['owned', 'gift'])('34 coins entered as %s are no profit and no change today', (kind) => {
  const book = entered(bookOf(), { kind, holding: COIN, quantity: '34' }, today);
  const { figures, open } = valued(book, quotes);
  expect(figures.TRY).toMatchObject({ value: '389300', total: '0', today: '0' });
  expect(figures.USD).toMatchObject({ total: '0', today: '0' });
  expect(fineGoldIn(open)).toBe('54.672');
});

it('giving coins away changes neither the total profit nor today', () => {
  const before = bookOf(buy('10', '10000', { holding: COIN }));
  const book = entered(before, { kind: 'giveaway', holding: COIN, quantity: '4' }, today);
  expect(valued(book, quotes).figures.TRY).toMatchObject({
    value: '68700',
    realised: '5800',
    total: '14500',
    today: '0',
  });
});

describe('a gift stored at no cost', () => {
  const gift = (date) => buy('20', '0', { holding: COIN, date });
  const book = bookOf(buy('1', '11450', { holding: COIN, date: A_YEAR_AGO }), gift(A_YEAR_AGO));

  it('keeps its cost, but is no return and no change today', () => {
    expect(valued(book, quotes).figures.TRY.unrealised).toBe('229000');
    expect(yearly(book, { bidOn: () => '11450' })).toBe('0');
    expect(valued(bookOf(gift(TODAY)), quotes).figures.TRY.today).toBe('0');
  });

  it('is left out of the return while its value is unknown', () => {
    expect(yearly(book)).toBe('0');
    expect(dailyFlows(positionsOf(book)).leftOut).toHaveLength(1);
  });

  it('takes the value of its day when the user accepts it', () => {
    const writes = planGiftValues(freeGiftsIn(positionsOf(book)), (_, day) => ({
      day,
      bid: '11000',
    }));
    expect(valued(saved(book, writes), quotes).figures.TRY.unrealised).toBe('9000');
  });
});

describe('the value of a day', () => {
  const covered = { from: '1986-01-01', through: addDays(TODAY, -1) };
  const closes = {
    state: 'ready',
    start: '2020-01-02',
    prices: [580, 696, null, null, 812],
    covered,
  };
  const valueOn = (day, kept = closes, holding = COIN) =>
    dayValueOf(holding, day, {
      ...marketOf(quotes),
      closes: new Map([[holding.instrumentId, kept]]),
      now: NOON,
    });

  it('is the bid: live for today, and the close less the spread for a past day', () => {
    expect(valueOn(TODAY)).toEqual({ day: TODAY, bid: '11450' });
    expect(valueOn('2020-01-05')).toEqual({ day: '2020-01-05', bid: '687' });
  });

  it('is the first known one for 1986, and the transaction says so', () => {
    const value = valueOn('1986-05-01');
    expect(value).toEqual({ day: '2020-01-02', bid: '572.5' });
    const form = { kind: 'owned', holding: COIN, quantity: '2', date: '1986-05-01' };
    const book = entered(bookOf(), form, { value });
    expect(book.Transaction).toMatchObject([{ date: '1986-05-01', valuedOn: '2020-01-02' }]);
    expect(dailyFlows(positionsOf(book)).days[0].date).toBe('2020-01-02');
  });

  it('is unknown, not a later day’s, while the closes have not arrived', () => {
    expect(
      valueOn('1986-05-01', { ...closes, covered: { ...covered, from: '2020-01-02' } })
    ).toBeUndefined();
  });

  it('is the price set by hand for what no source knows', () => {
    const unlisted = { ...THY, manualPrice: { price: '7', at: '2026-12-01T09:00:00Z' } };
    expect(valueOn('2026-01-05', { ...closes, prices: [] }, unlisted)).toEqual({
      day: '2026-12-01',
      bid: '7',
    });
  });
});

it('a gift saved offline has no cost until its value, and then its rates, fill in', () => {
  const book = bookOf(entry('gift', { holding: COIN, quantity: '2', date: '1999-03-01' }));
  expect(gapsIn(valued(book, quotes).holdings, 'TRY').awaitingRates).toHaveLength(1);
  expect(pendingRateDays(book.Transaction)).toEqual([]);

  const writes = planValueFill(book, () => ({ day: '2020-01-02', bid: '500' }));
  const filled = saved(book, writes);
  expect(writes).toMatchObject([{ automatic: true }]);
  expect(valued(filled, quotes).figures.TRY.cost).toBe('1000');
  expect(pendingRateDays(filled.Transaction)).toEqual(['2020-01-02']);
});
