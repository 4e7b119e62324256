import { screen, waitFor } from '@testing-library/react-native';
import { openApp, tap } from '#test/app';
import { aSpend, cardWrites, loanWrites } from '#test/records';
import { see } from '#test/see';

// ₺400 falls due on the 25th of December, January and February.
const writes = [...cardWrites({ spends: [aSpend('2026-12-10', 1200, 3)] }), ...loanWrites()];

test("an unpaid statement is listed as late, and counts in this month's total", async () => {
  await openApp({ url: '/calendar', writes });
  expect(await screen.findByRole('button', { name: /13 days late/ })).toHaveTextContent(/₺400/);
  expect(screen.getByRole('button', { name: 'January 2027: ₺1,800.00' })).toBeOnTheScreen();
});

test('a payment recorded from its row leaves the month, and Undo brings it back', async () => {
  await openApp({ url: '/calendar', writes });
  await tap(/Instalment 1 of 12/);
  await tap(/Mark as paid/);
  await screen.findByRole('button', { name: 'January 2027: ₺800.00' });
  expect(screen.queryByText(/Instalment 1 of 12/)).toBeNull();

  await tap('Undo');
  await see(/Instalment 1 of 12/);
});

test('a bar starts the list from its month', async () => {
  await openApp({ url: '/calendar', writes });
  await tap('March 2027: ₺1,000.00');
  await waitFor(() => expect(screen.queryByText(/Instalment 2 of 12/)).toBeNull());
  await see(/Instalment 3 of 12/);
});
