import { put } from '@kesedar/core/record';
import { screen } from '@testing-library/react-native';
import { openApp, tap } from '#test/app';
import { aSpend, cardWrites, loanWrites } from '#test/records';
import { see } from '#test/see';

const withPerson = (direction) => [
  ...cardWrites({ spends: [aSpend('2027-01-05', 1200, 3)] }),
  ...loanWrites(),
  put('PersonDebt', {
    id: 'neighbour',
    person: 'Neighbour',
    direction,
    unit: 'try',
    amount: 250_00,
    date: '2026-11-03',
    dueDate: '2027-02-10',
  }),
];

test("a bar on Debts opens its month's cards, loans and the rest, which add up to it", async () => {
  await openApp({ url: '/debts', writes: withPerson('borrowed') });
  await tap('February 2027: ₺1,650.00');
  for (const part of ['Cards ₺400.00', 'Loans ₺1,000.00', 'Other ₺250.00']) await see(part);
});

test('money coming in is not set against a month, and has no place in the legend', async () => {
  await openApp({ url: '/calendar', writes: withPerson('lent') });
  await tap('February 2027: ₺1,400.00');
  await see('To pay in February 2027');
  expect(screen.queryByText(/^Other/)).toBeNull();
});
