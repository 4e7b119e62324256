import { screen } from '@testing-library/react-native';
import { enter, openApp, tap } from '#test/app';
import { quoting } from '#test/records';
import { see, seeFact } from '#test/see';

const replies = quoting({ 'bank:akbank:gold': [3250, 3400] });

test("a bank's cost and spread include the tax on buying", async () => {
  await openApp({ url: '/instrument/bank:akbank:gold', replies });
  await seeFact('Cost after tax', '₺3,406.80');
  // 156.80 ÷ 3,406.80
  await seeFact('Spread', '4.60%');
});

test('the converter buys with the tax, sells without it, and works from either field', async () => {
  await openApp({ url: '/instrument/bank:akbank:gold', replies });
  await enter('Quantity', '10');
  await screen.findByDisplayValue('34,068.00');
  await tap('If I sell', 'radio');
  await screen.findByDisplayValue('32,500.00');

  await enter('Amount', '8,125');
  expect(await screen.findByDisplayValue('2.5')).toBe(screen.getByLabelText('Quantity'));
});

test('an instrument with no price can still be added, with a price set by hand', async () => {
  await openApp({ url: '/instrument/gram-silver', replies });
  await see('No price is known for this right now');
  await tap('Add to portfolio');
  await see('Current price (optional)');
});
