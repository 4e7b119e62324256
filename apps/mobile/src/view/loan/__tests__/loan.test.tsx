import { screen } from '@testing-library/react-native';
import { enter, openApp, pickDay, tap } from '#test/app';
import { loanWithPaid } from '../../../../../../dev/loan-records';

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

test('a closing amount that falls short becomes a prepayment of that much in all', async () => {
  await openApp({ url: '/loan/loan/close', writes: loanWithPaid(2) });
  await enter('Amount paid', '20,468');
  await tap('Close the loan');
  await tap('Pay off part');
  // 20,000 bears 360 in 18 days, and 108 in taxes.
  expect(await screen.findByLabelText('Off the principal')).toHaveDisplayValue('20,000');
  expect(screen.getByText('₺20,468.00')).toBeOnTheScreen();
});

test('a housing loan names the rule on second homes', async () => {
  await openApp({ url: '/loan/loan/edit', writes: loanWithPaid(0, { kind: 'housing' }) });
  expect(await screen.findByText(/rule of 28 Dec 2023, a second home/)).toBeOnTheScreen();
});
