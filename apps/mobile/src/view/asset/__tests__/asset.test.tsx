import { planNewAsset } from '@kesedar/core/asset';
import { screen } from '@testing-library/react-native';
import { enter, openApp, pickDay, tap } from '#test/app';
import { see, seeFact } from '#test/see';

const writes = planNewAsset('car', { kind: 'car', value: 900_000_00, date: '2026-11-03' });

test("a pension counts the state's share only when asked to", async () => {
  await openApp({ url: '/asset/new' });
  await tap('Pension', 'radio');
  await enter('Your own savings', '100,000');
  await enter('The state’s share', '30,000');
  await tap('Save');
  await see('Estimates');
  await seeFact('The state’s share', '₺30,000.00');
  expect(screen.queryByText('₺130,000.00')).toBeNull();

  await tap('Count the state’s share', 'switch');
  await see('₺130,000.00');
});

test('a new estimate takes over and shows the change', async () => {
  await openApp({ url: '/asset/car', writes });
  await tap('Update the value');
  await enter('What it would sell for', '840,000');
  await tap('Save');
  await see('Your estimate of 7 Jan 2027');
  await see('−₺60,000');
});

test('an estimate of an earlier day joins the history, and the newest still counts', async () => {
  await openApp({ url: '/asset/car', writes });
  await tap('Update the value');
  await enter('What it would sell for', '750,000');
  await pickDay('Date of the estimate', '2026-02-02');
  await tap('Save');
  await see('+₺150,000');
  await see('Your estimate of 3 Nov 2026');
});
