import { screen } from '@testing-library/react-native';
import { openApp } from '#test/app';
import { GOLD, loanWrites, quoting, tradeWrites } from '#test/records';

// ₺33,000 of gold, less a loan of ₺12,000.
const writes = [...tradeWrites(GOLD, { quantity: '10', unitPrice: '3000' }), ...loanWrites()];
const replies = quoting({ 'gram-gold': 3300 });

const tileOf = (figure) => screen.findByRole('button', { name: figure });

test('net worth follows the display currency, and the next payment stays in lira', async () => {
  await openApp({ writes, replies, settings: { displayCurrency: 'USD' } });
  expect(await tileOf('$525')).toHaveTextContent(/^Net worth[^,]/);
  expect(await tileOf('₺1,000')).toHaveTextContent(/^Next payment · 20 Jan/);
});

test('a holding with no price makes it incomplete', async () => {
  const fund = { type: 'fund', instrumentId: 'fund:AAL' };
  const unpriced = tradeWrites(fund, { quantity: '5000', unitPrice: '2' });
  await openApp({ writes: [...writes, ...unpriced], replies });
  expect(await tileOf('₺21,000')).toHaveTextContent(/^Net worth, incomplete/);
});
