import { planLoan } from '@kesedar/core/loan';
import { screen } from '@testing-library/react-native';
import { enter, openApp, pickDay, tap } from '#test/app';

/** Twelve instalments of 10,593.48, on the 20th from November 2026. */
const loanWithPaid = (paid) =>
  planLoan(
    'loan',
    {
      kind: 'personal',
      principal: 100_000_00,
      monthlyRate: '3',
      termMonths: 12,
      startDate: '2026-10-20',
      reminderDay: 20,
      kkdf: '15',
      bsmv: '15',
    },
    paid
  );

test('an edited loan’s taxes follow its start date and name their rule, until one is typed', async () => {
  await openApp({ url: '/loan/loan/edit', writes: loanWithPaid(2) });
  await screen.findByText(/15% and 15% .* rule of 7 Jul 2023/);
  await pickDay(/Start date/, '2023-03-20');
  await screen.findByText(/15% and 10% .* rule of 11 Jun 2022/);
  expect(screen.getByLabelText('BSMV')).toHaveDisplayValue('10');

  await enter('BSMV', '5');
  await pickDay(/Start date/, '2026-10-20');
  await screen.findByText(/rule of 7 Jul 2023/);
  expect(screen.getByLabelText('BSMV')).toHaveDisplayValue('5');
});

test('extra money typed into an instalment is offered as a prepayment', async () => {
  await openApp({ url: '/loan/loan', writes: loanWithPaid(2) });
  await tap(/20 Dec 2026/);
  await enter('The bank’s figure', '30,593.48');
  await tap('Save');
  await screen.findByText(/^This is ₺20,000.00 more than the instalment of ₺10,593.48/);
  await tap('Pay off part');
  await screen.findByText('₺66,352.00');
  expect(screen.getByLabelText('Off the principal')).toHaveDisplayValue('20,000');
});

test('closing says which instalments it takes for unpaid', async () => {
  await openApp({ url: '/loan/loan/close', writes: loanWithPaid(0) });
  expect(await screen.findByText('Includes 2 instalments that have fallen due')).toBeOnTheScreen();
});
