import { planNewAsset } from '@kesedar/core/asset';
import { put } from '@kesedar/core/record';
import { screen, waitFor } from '@testing-library/react-native';
import { openApp, tap } from '#test/app';

const date = '2026-11-03';

test('offline, net worth names the coins it leaves out, and leads to a debt whose date can be cleared', async () => {
  const owed = { direction: 'borrowed', date };
  await openApp({
    url: '/net-worth',
    writes: [
      ...planNewAsset('car', { kind: 'car', value: 900_000_00, date }),
      put('PersonDebt', {
        ...owed,
        id: 'coins',
        person: 'Aunt',
        unit: 'quarter-gold',
        amount: 5_00,
      }),
      put('PersonDebt', {
        ...owed,
        id: 'lira',
        person: 'Neighbour',
        unit: 'try',
        amount: 20_000_00,
        dueDate: '2027-01-08',
      }),
    ],
  });
  await screen.findByText('₺880,000.00');
  expect(screen.getByText('Leaves out 5 quarter coins: no price yet.')).toBeTruthy();

  await tap(/2 people/);
  await tap(/Neighbour/);
  await screen.findByText('₺20,000 due tomorrow');
  await tap(/Borrowed/);
  await tap('Clear');
  await tap('Save');
  await screen.findByText('History');
  await waitFor(() => expect(screen.queryByText(/due tomorrow/)).toBeNull());
});
