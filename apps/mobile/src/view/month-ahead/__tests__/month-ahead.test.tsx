import { put, repeatableId } from '@kesedar/core/record';
import { act, screen } from '@testing-library/react-native';
import { enter, openApp, tap } from '#test/app';
import { changeSettings } from '~/shared/db';

test('old money in hand is asked again, and a bill can be changed for a month, deleted and hidden', async () => {
  await openApp({
    url: '/debts',
    writes: [
      put('Regular', { id: 'pay', kind: 'income', name: 'Salary', amount: 72_000_00, day: 15 }),
      put('Regular', { id: 'rent', kind: 'bill', name: 'Rent', amount: 25_000_00, day: 10 }),
      put('MoneyInHand', {
        id: repeatableId('MoneyInHand'),
        amount: 1_000_00,
        date: '2026-12-20',
        counted: [],
        instalmentsPaid: {},
      }),
    ],
  });
  await screen.findByText('Update it');
  await tap(/Month ahead/);
  await tap(/How much do you have today/);
  await enter('What you have', '30000');
  await tap('Save');
  await screen.findByText('₺5,000.00');
  expect(screen.getByText('Free to spend until 15 Jan')).toBeTruthy();

  await tap(/Rent/);
  await tap(/Change this month only/);
  await enter('Amount in January 2027', '');
  await enter('Amount in January 2027', '32000');
  await tap('Save');
  await screen.findByText('−₺2,000.00');

  await tap(/Rent/);
  await tap(/Edit or delete/);
  await tap('Delete');
  await screen.findByText('₺30,000.00');
  await tap('Undo');
  await screen.findByText('−₺2,000.00');

  await act(() => changeSettings({ amountsHidden: true }));
  await screen.findAllByText('₺••••');
  expect(screen.queryAllByText(/₺[1-9]/).length).toBe(0);
});
