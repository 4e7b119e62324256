import { describe, expect, test } from 'vitest';
import { bookAfter, EMPTY_BOOK } from '../../book';
import { fixedToDecimal } from '../../money';
import { planTransactions, positionsOf } from '../../portfolio';
import {
  assetRowForm,
  assetRowValues,
  correctedLines,
  isAllRecorded,
  undoOf,
  IMPORT_KINDS,
} from '..';
import { bookOf, flags, importTrades, trade } from './importing';

const held = ({ book }) =>
  positionsOf(book).map(({ holding, quantity }) =>
    [holding.type, holding.instrumentId, holding.bank, fixedToDecimal(quantity)].join(' ')
  );
const share = (date, side, quantity, more) => ({
  ...trade(date, side, quantity, 10, 'EREGL'),
  ...more,
});
const event = (date, side, more) => ({ date, side, symbol: 'EREGL', currency: 'TRY', ...more });

test('each row goes to its own account, also when two accounts got the same', () => {
  const allotted = (bank) => share('2026-03-02', 'buy', 11, { bank });
  const first = importTrades(EMPTY_BOOK, [allotted('MIDAS')]);
  const second = importTrades(first.book, [{ ...allotted('Garanti BBVA'), chosen: true }]);
  expect(held(second)).toEqual(['stock stock:EREGL Midas 11', 'stock stock:EREGL garanti-bbva 11']);
  expect(flags(importTrades(second.book, [allotted('Garanti BBVA')]))).toEqual(['recorded']);
});

test('coins, account gold and a dollar stock each become their own kind of holding', () => {
  const gold = trade('2026-03-02', 'buy', 2, 100, 'XAU');
  const coins = {
    ...gold,
    unitPrice: 200,
    amount: 400,
    instrumentId: 'quarter-gold',
    physical: true,
  };
  const etf = { ...trade('2026-03-02', 'buy', 1, 5, 'VOO'), currency: 'USD' };
  expect(held(importTrades(EMPTY_BOOK, [gold, coins, etf]))).toEqual([
    'gold-digital gram-gold  2',
    'gold-physical quarter-gold  2',
    'us-stock us:VOO  1',
  ]);
});

describe('a bonus issue', () => {
  const bonus = (quantity, date = '2026-06-01') => event(date, 'bonus', { quantity });

  test('becomes a ratio of what was held, one after another', () => {
    const rows = [bonus(100, '2026-09-01'), bonus(300), share('2026-03-02', 'buy', 300)];
    const after = importTrades(EMPTY_BOOK, rows);
    expect(held(after)).toEqual(['stock stock:EREGL  700']);
    expect(after.book.Transaction.map(({ factor }) => factor)).toEqual([undefined, '2', '700']);
    expect(after.outcome).toMatchObject([
      { before: '0', after: '700', rows: { buy: 1, bonus: 2 } },
    ]);
  });

  test('adds the same shares when an older purchase turns up', () => {
    const { book } = importTrades(EMPTY_BOOK, [share('2026-03-02', 'buy', 400), bonus(1000)]);
    expect(held(importTrades(book, [share('2025-01-02', 'buy', 600)]))).toEqual([
      'stock stock:EREGL  2000',
    ]);
  });

  test('is not added beside one that the user typed days later', () => {
    const { book } = importTrades(bookOf(), [share('2026-03-02', 'buy', 300)]);
    const terms = { side: 'split', date: '2026-06-12', factor: '2', currency: 'TRY' };
    const typed = planTransactions(book, [{ id: 'typed', holding: book.Holding[0], terms }], 0);
    expect(flags(importTrades(bookAfter(book, typed), [bonus(300)]))).toEqual(['probable']);
  });

  test('waits, like a dividend, while nothing was held', () => {
    const after = importTrades(EMPTY_BOOK, [
      bonus(5),
      event('2026-06-01', 'dividend', { amount: 9 }),
    ]);
    expect(after).toMatchObject({ changes: [] });
    expect(flags(after)).toEqual(['unheld', 'unheld']);
    expect(isAllRecorded(after.lines)).toBe(false);
  });
});

describe('an opening position of 1,000', () => {
  const opening = event('2026-05-31', 'opening', { quantity: 1000, unitPrice: 8 });
  const { book } = importTrades(EMPTY_BOOK, [share('2026-06-01', 'sell', 1000), opening]);

  test.each([
    [1000, '0', 2],
    [600, '0', 3],
    [1500, '500', 2],
  ])('gives way to an older file that bought %i', (bought, left, transactions) => {
    const after = importTrades(book, [share('2025-02-03', 'buy', bought)]);
    expect(after.outcome).toMatchObject([{ after: left, replacesOpening: true }]);
    expect(after.book.Transaction).toHaveLength(transactions);
    const undone = bookAfter(after.book, undoOf(after.book, after.batch));
    expect(undone.Transaction.map(({ quantity }) => quantity)).toEqual(['1000', '1000']);
  });

  test('stays beside a later purchase', () => {
    expect(importTrades(book, [share('2026-07-01', 'buy', 1000)]).outcome).toMatchObject([
      { after: '1000', replacesOpening: false },
    ]);
  });
});

describe('a list of holdings', () => {
  const listed = (quantity, more) => event('2027-01-07', 'held', { quantity, ...more });
  const { book } = importTrades(EMPTY_BOOK, [listed(400, { unitPrice: 25 })]);

  test('enters at its cost, or with none at the day’s value', () => {
    expect(book.Transaction).toMatchObject([{ side: 'buy', quantity: '400', unitPrice: '25' }]);
    expect(importTrades(EMPTY_BOOK, [listed(4)]).book.Transaction).toMatchObject([
      { side: 'owned' },
    ]);
  });

  test.each([
    [400, 'recorded', '400'],
    [500, 'moreThanHeld', '500'],
    [300, 'lessThanHeld', '400'],
  ])('that gives %i is %s, and a tick never doubles the holding', (quantity, flag, after) => {
    expect(importTrades(book, [listed(quantity)]).changes).toEqual([]);
    const ticked = importTrades(book, [listed(quantity, { chosen: true })]);
    expect([flags(ticked), held(ticked)]).toEqual([[flag], [`stock stock:EREGL  ${after}`]]);
  });

  test('gives way to the history behind it', () => {
    const history = [share('2026-02-02', 'buy', 500), share('2026-03-02', 'sell', 100)];
    expect(importTrades(book, history).book.Transaction).toHaveLength(2);
  });
});

describe('a receipt read as ₺1,250 for ₺101,715', () => {
  const misread = { ...trade('2026-12-01', 'buy', 15, 6781, 'XAU'), amount: 1250 };
  const correct = (typed) =>
    assetRowForm('2027-01-07', misread).safeParse({ ...assetRowValues(misread), ...typed });

  test('cannot be ticked or saved as it is', () => {
    const after = importTrades(EMPTY_BOOK, [{ ...misread, chosen: true }]);
    expect([flags(after), after.changes]).toEqual([['unbalanced'], []]);
    expect(correct().success).toBe(false);
  });

  test('is imported once corrected, and its price may follow from what was paid', () => {
    const { data } = correct({ amount: '103000', unitPrice: '' });
    expect(importTrades(EMPTY_BOOK, [data]).book.Transaction).toMatchObject([{ total: '103000' }]);
  });
});

test('naming the fund of one row names it for every row that prints the same', () => {
  const lines = ['PARA PİYASASI', 'ALTIN FONU', 'PARA PİYASASI'].map((name) => {
    const row = { ...trade('2026-12-01', 'buy', 1, 1, ''), name };
    return { row, asRead: row, unknownCode: true };
  });
  const named = correctedLines(lines, 0, {
    ...lines[0].row,
    symbol: 'AAL',
    instrumentId: 'fund:AAL',
  });
  const rows = named.map(({ row }) => row);
  expect(flags(importTrades(EMPTY_BOOK, rows))).toEqual([undefined, 'unnamed', undefined]);
});

test('an exported trade shows its amount, also where the sheet leaves it to be worked out', () => {
  const terms = { side: 'buy', date: '2023-01-09', quantity: '99', unitPrice: '50.48' };
  const rows = [{ holding: { type: 'stock', instrumentId: 'stock:THYAO' }, terms }];
  expect(IMPORT_KINDS.ownExport.linesOf({ rows })[0].row.amount).toBe(4997.52);
});
