import { range, sumBy } from 'es-toolkit';
import { expect, test } from 'vitest';
import { CardBank, playLife } from '..';

test('each statement is the one before plus its rows', () => {
  for (const { previousDebt, rows, debt } of range(20).flatMap(
    (seed) => playLife(seed).statements
  )) {
    expect(previousDebt + sumBy(rows, (row) => row.amount)).toBe(debt);
  }
});

test('a caller drives it with its own payments and interest', () => {
  const bank = new CardBank({
    openedOn: '2027-01-05',
    limit: 50_000_00,
    cutDay: 15,
    daysToPay: 10,
    interestOn: ({ unpaid }) => unpaid / 20,
  });
  bank.sell({ kind: 'purchase', description: '', amount: 10_000_00, parts: 1 });
  bank.runUntil('2027-01-25');
  bank.pay(bank.statements[0].minimum);
  bank.runUntil('2027-02-15');
  expect(bank.statements.map(({ debt }) => debt)).toEqual([10_000_00, 8400_00]);
});
