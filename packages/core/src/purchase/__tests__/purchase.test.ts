import { expect, test } from 'vitest';
import { cardChoices, comparePurchase, depositEarnings, firstMonthWith } from '..';
import { cardWrites } from '../../../../../dev/card-records';
import { debtOverview } from '../../debt';
import { bookOf, cardWithPlan } from '../../debt/__tests__/books';

const fridge = { cashPrice: 42_000_00, part: 5_111_00, instalments: 9 };

test('42,000 against 9 × 5,111 is 1.86% a month, which 3% beats by 2,205', () => {
  const { monthlyRate, advantage, winner } = comparePurchase({ ...fridge, earns: '3' });
  expect([monthlyRate, Math.round(advantage / 100), winner]).toEqual([
    '1.8587',
    2205,
    'instalments',
  ]);
  expect(comparePurchase(fridge)).toMatchObject({ winner: 'cash', advantage: -3_999_00 });
  expect(comparePurchase({ ...fridge, cashPrice: 45_999_00 })).toMatchObject({
    winner: 'neither',
    monthlyRate: '0',
  });
});

test('the card with the most days to pay comes first, unless it has no room', () => {
  const book = bookOf(
    cardWithPlan,
    cardWrites({ card: { id: 'soon', cutDay: 15 } }),
    cardWrites({ card: { id: 'small', cutDay: 6, limit: 10_000_00 } })
  );
  const debts = debtOverview(book, '2027-01-07');
  const choices = cardChoices(debts.accounts.card, fridge);
  expect(choices.map(({ ledger, daysToPay, fits }) => [ledger.card.id, daysToPay, fits])).toEqual([
    ['card', 35, true],
    ['soon', 18, true],
    ['small', 40, false],
  ]);
  expect(choices[0].lastDue).toBe('2027-10-11');
  expect(firstMonthWith(debts, choices[0])).toBe(5_511_00);
});

test('only lira deposits say what money earns', () => {
  const deposit = (instrumentId, principal, net) => ({
    holding: { instrumentId },
    term: { principal, net, days: 365 },
  });
  expect(
    depositEarnings([
      deposit('try', '300', '108'),
      deposit('try', '100', '12'),
      deposit('usd', '900', '9'),
    ])
  ).toBe('2.5');
  expect(depositEarnings([])).toBeUndefined();
});
