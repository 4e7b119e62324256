import { holdingIdOf } from '@kesedar/core/portfolio';
import { screen } from '@testing-library/react-native';
import { openApp, tap } from '#test/app';
import { GOLD, quoting, tradeWrites } from '#test/records';
import { see, seeFact } from '#test/see';

const open = (holding, trades, replies = {}) =>
  openApp({
    url: `/holding/${holdingIdOf(holding)}`,
    writes: tradeWrites(holding, ...trades),
    replies,
  });

test('a sale releases the average cost, and the rest is valued at the bid', async () => {
  const trades = [
    { quantity: '10', unitPrice: '2000' },
    { quantity: '10', unitPrice: '3000' },
    { side: 'sell', date: '2026-06-01', quantity: '5', unitPrice: '3200' },
  ];
  await open(GOLD, trades, quoting({ 'gram-gold': [3300, 3400] }));
  await see('₺49,500.00');
  await seeFact('Average cost', '₺2,500.00');
  await seeFact('Total cost', '₺37,500.00');
  await seeFact('Realised', '+₺3,500.00');
});

test('a bonus issue that was found casts doubt on the profit until it is recorded', async () => {
  const stock = { type: 'stock', instrumentId: 'stock:THYAO' };
  const bonus = { kind: 'split', date: '2026-06-01', isExDate: true, factor: 2, divisor: 1 };
  await open(stock, [{ quantity: '100', unitPrice: '300' }], {
    ...quoting({ 'stock:THYAO': 160 }),
    '/actions': [{ instrumentId: 'stock:THYAO', state: 'ready', actions: [bonus] }],
  });
  expect(await screen.findAllByText('Not checked')).toHaveLength(3);

  await tap('Record it');
  await see('₺32,000.00');
  await seeFact('Average cost', '₺150.00');
  expect(screen.queryByText('Not checked')).toBeNull();
});

test('a deposit stops earning at maturity, and renews with its net interest', async () => {
  const term = { yearlyRate: '45', days: 32, withholding: '17.5' };
  await open({ type: 'deposit', instrumentId: 'try', serial: 'one' }, [
    { side: 'open', date: '2026-11-02', quantity: '100000', unitPrice: '1', term },
  ]);
  // 100,000 × 45 × 32 ÷ 36,500, less 17.5% of that.
  await seeFact('Interest', '₺3,945.21');
  await seeFact('Net interest', '+₺3,254.80');

  await tap('Renew');
  await see('Renew with');
  await seeFact('Principal', '₺103,254.80');
});
