import { describe, expect, test } from 'vitest';
import { EMPTY_BOOK } from '../../book';
import { planTransactions } from '../../portfolio';
import { bookOf, flags, importTrades, trade } from './importing';

test('a list printed newest first is replayed in order, with its profit', () => {
  const rows = [
    trade('2026-12-02', 'sell', 150, 3),
    trade('2026-12-02', 'buy', 100, 2),
    trade('2026-12-01', 'buy', 100, 1),
  ];
  const first = importTrades(EMPTY_BOOK, rows);
  expect(first.missingOpenings).toEqual([]);
  expect(first.lines[0].realisedTry).toBe('225');
  expect(importTrades(first.book, rows).changes).toEqual([]);
});

test('a sale with no earlier buy asks for what is missing', () => {
  const { missingOpenings } = importTrades(EMPTY_BOOK, [
    trade('2026-12-01', 'buy', 40, 1),
    trade('2026-12-05', 'sell', 100, 2),
  ]);
  expect(missingOpenings).toMatchObject([
    { side: 'opening', symbol: 'AAL', quantity: 60, date: '2026-11-30' },
  ]);
});

test('a receipt joins the holding the user keeps, and a typed trade absorbs its row', () => {
  const holding = { type: 'gold-digital', instrumentId: 'gram-gold' };
  const terms = {
    side: 'buy',
    date: '2026-12-02',
    quantity: '2.5',
    unitPrice: '6500',
    currency: 'TRY',
  };
  const book = bookOf(...planTransactions(EMPTY_BOOK, [{ id: 'typed', holding, terms }], 0));
  const imported = importTrades(
    book,
    [trade('2026-12-01', 'buy', 2.5, 6510, 'XAU'), trade('2026-12-20', 'buy', 2.5, 6600, 'XAU')],
    'enpara'
  );

  expect(flags(imported)).toEqual(['probable', undefined]);
  expect(imported.book.Holding).toHaveLength(1);
});

test('the printed amount is the cost, and a currency with no known rate is left out', () => {
  const rows = [
    { ...trade('2026-12-01', 'buy', 3, 33.33, 'THYAO'), amount: 100 },
    { ...trade('2026-12-01', 'buy', 1, 1), currency: 'GBP' },
  ];
  const { book } = importTrades(EMPTY_BOOK, rows);
  expect(book.Transaction).toMatchObject([{ total: '100' }]);
  expect(book.Holding).toMatchObject([{ instrumentId: 'stock:THYAO' }]);
});

test('a day’s sale printed before its purchase asks for no opening position', () => {
  const rows = [trade('2026-12-02', 'sell', 100, 3), trade('2026-12-02', 'buy', 100, 2)];
  expect(importTrades(EMPTY_BOOK, rows)).toMatchObject({
    missingOpenings: [],
    lines: [{ realisedTry: '100' }, {}],
  });
});

test('a list grouped by fund keeps each fund’s order within a day', () => {
  const { lines } = importTrades(EMPTY_BOOK, [
    trade('2026-12-20', 'buy', 1, 1, 'TTA'),
    trade('2026-12-01', 'buy', 100, 1),
    trade('2026-12-02', 'sell', 100, 3),
    trade('2026-12-02', 'buy', 100, 2),
  ]);
  expect(lines[2].realisedTry).toBe('200');
});

test('an overlapping list that rounds the amount otherwise adds only what is new', () => {
  const bought = trade('2026-12-01', 'buy', 1250, 3.908902);
  const { book } = importTrades(EMPTY_BOOK, [{ ...bought, amount: 4886.13 }]);
  const rows = [{ ...bought, amount: 4886.12 }, trade('2026-12-02', 'buy', 1250, 3.908902)];
  expect(flags(importTrades(book, rows))).toEqual(['probable', undefined]);
});

describe('a typed gram of gold', () => {
  const holding = { type: 'gold-digital', instrumentId: 'gram-gold', bank: 'enpara' };
  const terms = {
    side: 'buy',
    date: '2026-12-02',
    quantity: '1',
    unitPrice: '6500',
    currency: 'TRY',
  };
  const book = bookOf(...planTransactions(EMPTY_BOOK, [{ id: 'typed', holding, terms }], 0));
  const gram = (day) => trade(`2026-12-0${day}`, 'buy', 1, 6500, 'XAU');

  test('absorbs one receipt, and not the next too', () => {
    const first = importTrades(book, [gram(1)], 'enpara');
    expect(flags(importTrades(first.book, [gram(1)], 'enpara'))).toEqual(['recorded']);
    expect(importTrades(first.book, [gram(3)], 'enpara').book.Transaction).toHaveLength(2);
  });

  test('absorbs the row of its own day first', () => {
    expect(flags(importTrades(book, [gram(1), gram(2)], 'enpara'))).toEqual([
      undefined,
      'probable',
    ]);
  });

  test('is not the one bought at another bank', () => {
    expect(flags(importTrades(book, [gram(2)], 'teb'))).toEqual([undefined]);
  });
});

test('a trade dated in the future waits to be corrected', () => {
  expect(flags(importTrades(EMPTY_BOOK, [trade('2062-12-01', 'buy', 1, 1)]))).toEqual(['faulty']);
});
