import { act, fireEvent, screen } from '@testing-library/react-native';
import { openApp, tap } from '#test/app';
import { GOLD, loanWrites, overdraftWrites, quoting, tradeWrites } from '#test/records';
import { see, seeFact } from '#test/see';

const url = '/debt-free';

test('debts are ranked by their rate with taxes, not by their size', async () => {
  const loan = loanWrites({ principal: 100_000_00, monthlyRate: '3' });
  await openApp({ url, writes: [...loan, ...overdraftWrites('2027-01-07')] });
  await see('₺5,200.00');
  const [first, second] = screen.getAllByRole('button', { name: /^on ₺/ });
  expect(first).toHaveTextContent(/Salary.*6\.50%.*₺1,300$/);
  expect(second).toHaveTextContent(/3\.90%.*₺3,900$/);
  await see('Never paid off: Salary');
});

test('an interest-free loan gives a date, and nothing to pay early', async () => {
  await openApp({ url, writes: loanWrites() });
  await see('As things stand you are debt-free in December 2027, with no interest.');
  expect(screen.queryByText('If I paid more')).toBeNull();
});

test('gold that cannot close a debt is sold whole, at the bid', async () => {
  const gold = tradeWrites(GOLD, { quantity: '3', unitPrice: '3000' });
  await openApp({
    url,
    writes: [...gold, ...overdraftWrites('2027-01-07')],
    replies: quoting({ 'gram-gold': [4000, 4100] }),
  });
  await tap(/^Sell/);
  const choice = await screen.findByRole('button', { name: 'Gram gold' });
  await act(async () => fireEvent.press(choice));
  await seeFact('It brings', '₺12,000.00');
  await seeFact('Still owed', '₺8,000.00');
  await seeFact('Interest saved in a month', '₺780');
  await see('It must rise 6.50% a month for keeping it to win');
});
