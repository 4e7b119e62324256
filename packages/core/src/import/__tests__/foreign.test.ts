import fc from 'fast-check';
import { expect, test } from 'vitest';
import { foreignPartsOf } from '..';
import { bookOf, flags, importCard, ledgerOn, row, statement, typed } from './importing';

const dollars = (amount, date, kind = 'purchase') => ({
  currency: 'USD',
  amount,
  ...(date && { date, kind, description: kind }),
});

function importMonth(book, month, foreign) {
  const reading = { docType: 'cardStatement', otherLast4: [], foreign };
  const rows = [...foreignPartsOf(reading).rows, row(`${month}-03`, 'MARKET', 25)];
  return importCard(book, statement(month, 25), rows, { reading });
}

const MONTHS = [
  ['2026-09', [dollars(25), dollars(25, '2026-09-03')], 25_00],
  [
    '2026-10',
    [dollars(25), dollars(-25, '2026-09-24', 'payment'), dollars(25, '2026-10-03')],
    25_00,
  ],
  ['2026-11', [dollars(0), dollars(-25, '2026-10-24', 'payment')], 0],
  ['2026-12', [], 0],
];

test('in any order, with gaps and repeats, the dollars owed are those of the newest statement', () => {
  fc.assert(
    fc.property(fc.array(fc.nat(3), { minLength: 1, maxLength: 6 }), (order) => {
      const book = order.reduce((it, at) => importMonth(it, ...MONTHS[at]).book, bookOf());
      const [month, , owed] = MONTHS[Math.max(...order)];
      const { totalOwed, foreign } = ledgerOn({ book }, `${month}-20`);
      expect([totalOwed, foreign[0]?.totalOwed ?? 0]).toEqual([25_00, owed]);
    }),
    { seed: 18 }
  );
});

test('dollar rows itemise the dollar statement, and the same file again adds nothing', () => {
  const october = importMonth(importMonth(bookOf(), ...MONTHS[0]).book, ...MONTHS[1]);
  expect(ledgerOn(october, '2026-10-20').foreign[0].pastStatements).toMatchObject([
    { amount: 25_00, paid: 25_00, notItemised: 0 },
    { amount: 25_00, paid: 0, notItemised: 0, dueDate: '2026-10-25' },
  ]);
  expect(importMonth(october.book, ...MONTHS[1]).changes).toEqual([]);
});

test('a typed spend accounts only for a row in its own currency', () => {
  const book = bookOf(typed('books', '2026-09-02', 25_00, { currency: 'USD' }));
  expect(flags(importMonth(book, ...MONTHS[0]))).toEqual(['probable', undefined]);
});

test('a zero starts no balance, and a lira statement leaves a typed one alone', () => {
  const zero = importMonth(bookOf(), '2026-12', [dollars(0)]);
  expect(ledgerOn(zero, '2026-12-20').foreign).toEqual([]);
  const book = bookOf(typed('books', '2026-12-02', 40_00, { currency: 'USD' }));
  const [balance] = ledgerOn(importMonth(book, ...MONTHS[3]), '2026-12-20').foreign;
  expect(balance.totalOwed).toBe(40_00);
});

test.each([
  ['cardStatement', dollars(12, '2026-12-02'), 'noBalance'],
  ['cardStatement', { currency: 'GBP', amount: 9 }, 'otherCurrency'],
  ['midPeriod', dollars(12, '2026-12-02'), 'notBilled'],
])('on a %s, %j is left out as %s', (docType, amount, reason) => {
  expect(foreignPartsOf({ docType, foreign: [amount] })).toEqual({
    balances: [],
    rows: [],
    untaken: [{ ...amount, reason }],
  });
});
