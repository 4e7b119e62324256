import { holdingIdOf } from '@kesedar/core/portfolio';
import { waitFor } from '@testing-library/react-native';
import { enter, openApp, tap } from '#test/app';
import { GOLD, quoting, stored, tradeWrites } from '#test/records';
import { see, seeFact } from '#test/see';

const buyMoreGold = () =>
  openApp({
    url: `/holding/${holdingIdOf(GOLD)}/transaction?kind=buy`,
    writes: tradeWrites(GOLD, { quantity: '10', unitPrice: '2000' }),
    replies: quoting({ 'gram-gold': [3300, 3400] }),
  });

test('a purchase is priced at the ask, or by its total with the fee on top', async () => {
  await buyMoreGold();
  await enter('Quantity', '5');
  await seeFact('You pay', '₺17,000.00');

  await tap('Enter the total');
  await enter('Total paid', '16,000');
  await tap('More details');
  await enter('Fee and tax (optional)', '150');
  await seeFact('You pay', '₺16,150.00');
  // (20,000 + 16,150) ÷ 15
  await seeFact('Average cost afterwards', '₺2,410.00');
});

test("a price ten times the market's is saved only once it is confirmed", async () => {
  await buyMoreGold();
  await enter('Quantity', '1');
  await seeFact('You pay', '₺3,400.00');
  await enter('Unit price', '34,000');
  await tap('Save');
  await see(/₺34,000\.00\. The market price for that day is ₺3,400\.00/);
  expect(await stored('Transaction')).toHaveLength(1);

  await tap('Yes, save it');
  await waitFor(async () => expect(await stored('Transaction')).toHaveLength(2));
});

test('a lower cash balance records the difference as money out', async () => {
  const cash = { type: 'cash', instrumentId: 'try' };
  const writes = tradeWrites(cash, { quantity: '5000', unitPrice: '1' });
  await openApp({ url: `/holding/${holdingIdOf(cash)}`, writes });
  await tap('Set the balance');
  await enter('Balance today', '3,250.50');
  await tap('Save');
  await see('₺3,250.50');
  expect(await stored('Transaction')).toContainEqual(
    expect.objectContaining({ side: 'sell', date: '2027-01-07', quantity: '1749.5' })
  );
});
