import { expect, test } from 'vitest';
import { gapToPrintedTotal, tradeAddsUp } from '../sums';

const ROWS = [
  { kind: 'payment', amount: 80 },
  { kind: 'purchase', amount: 0.1 },
  { kind: 'fee', amount: 0.2 },
  { kind: 'refund', amount: 0.05 },
];

test.each([
  [{ periodDebt: 20.25, previousBalance: 100 }, 0],
  [{ periodDebt: 20.26, previousBalance: 100 }, 1],
  [{ periodSpending: 0.25 }, 0],
  [{ currentDebt: 5 }, undefined],
])('the rows miss %j by %s kuruş', (fields, gap) => {
  expect(gapToPrintedTotal(fields, ROWS)).toBe(gap);
});

test.each([
  [12.5, 6588.41, 82355.13, true],
  [1000, 300.5, 300503, true],
  [12.5, 6588.41, 82355.93, false],
  [1000, 0.12, 124, false],
])('%d × %d = %d is %s', (quantity, unitPrice, amount, addsUp) => {
  expect(tradeAddsUp({ quantity, unitPrice, amount })).toBe(addsUp);
});
