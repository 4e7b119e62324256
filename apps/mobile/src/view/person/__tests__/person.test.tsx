import { put } from '@kesedar/core/record';
import { screen } from '@testing-library/react-native';
import { enter, openApp, tap } from '#test/app';
import { quoting } from '#test/records';
import { see, seeFact } from '#test/see';

const COINS = {
  id: 'coins',
  person: 'Aunt',
  unit: 'quarter-gold',
  amount: 5_00,
  date: '2026-11-03',
};

const open = (direction) =>
  openApp({
    url: '/person/coins',
    writes: [put('PersonDebt', { ...COINS, direction })],
    replies: quoting({ 'quarter-gold': [11_000, 11_500] }),
  });

test('borrowed coins cost the ask, and no more can be repaid than is left', async () => {
  await open('borrowed');
  await seeFact('To buy it today', '₺57,500.00');
  await tap('Add repayment');
  await enter('Quantity', '6');
  await tap('Save');
  await see('This is more than is left');

  await enter('Quantity', '2');
  await tap('Save');
  await seeFact('To buy it today', '₺34,500.00');
});

test('lent coins are worth the bid, until all of them come back', async () => {
  await open('lent');
  await seeFact('If sold today', '₺55,000.00');
  await tap('Add repayment');
  await tap(/All that is left/, 'radio');
  await tap('Save');
  await see('Settled');
  expect(screen.queryByRole('button', { name: 'Add repayment' })).toBeNull();
});
