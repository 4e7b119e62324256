import { screen } from '@testing-library/react-native';
import { openApp, tap } from '#test/app';
import { loadDevice } from '~/shared/db';

test('a chosen currency and language apply at once and are stored', async () => {
  await openApp();
  await tap('Settings', 'tab');
  await tap('EUR', 'radio');
  await tap(/Language/);
  await tap('Türkçe');

  expect(await screen.findByRole('tab', { name: 'Borçlar' })).toBeOnTheScreen();
  expect((await loadDevice()).settings).toMatchObject({ displayCurrency: 'EUR', language: 'tr' });
});

test('a restore that was cut short is mentioned at the next launch', async () => {
  await openApp({ settings: { unfinished: 'restore' } });
  expect(await screen.findByText(/closed during a restore/)).toBeOnTheScreen();
});
