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
