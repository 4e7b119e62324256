import { screen, waitFor } from '@testing-library/react-native';
import { enter, openApp, tap } from '#test/app';
import { GOLD, tradeWrites } from '#test/records';
import { see } from '#test/see';

const writes = [
  ...tradeWrites(
    GOLD,
    { quantity: '10', unitPrice: '3000', note: 'Düğün için' },
    { side: 'sell', date: '2026-06-01', quantity: '4', unitPrice: '3500' }
  ),
  ...tradeWrites(
    { type: 'stock', instrumentId: 'stock:THYAO' },
    { date: '2026-03-02', quantity: '100', unitPrice: '300' }
  ),
];

const seeMonths = (...months) =>
  waitFor(() =>
    expect(screen.queryAllByText(/^[A-Z][a-z]+ 2026$/).map(({ children }) => children[0])).toEqual(
      months.map((month) => `${month} 2026`)
    )
  );

test('the newest comes first, and a chip keeps one kind', async () => {
  await openApp({ url: '/transactions', writes });
  await seeMonths('June', 'March', 'January');
  await tap('Sell', 'radio');
  await seeMonths('June');
  await see('+₺2,000 realised');
});

test('search finds a note without its Turkish letters, a code, and a date with the day first', async () => {
  await openApp({ url: '/transactions', writes });
  for (const [query, month] of [
    ['dugun', 'January'],
    ['thyao', 'March'],
    ['01.06.2026', 'June'],
  ]) {
    await enter(/^Search/, query);
    await seeMonths(month);
  }
  await enter(/^Search/, 'silver');
  await see('No transactions found');
});
