import { screen } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';
import { enter, openApp, tap } from '#test/app';
import { cardWrites } from '#test/records';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(),
  performAndroidHapticsAsync: jest.fn(),
}));

test('a save is felt once, a refused one not at all, and a failing motor loses nothing', async () => {
  const [motor, effect] = Platform.select({
    ios: [Haptics.impactAsync, 'light'],
    android: [Haptics.performAndroidHapticsAsync, 'context-click'],
  });
  motor.mockRejectedValue(new Error('No motor'));
  await openApp({ url: '/card/card/spend', writes: cardWrites() });
  await tap('Save');
  await screen.findByText('Fill this in');
  expect(motor).not.toHaveBeenCalled();

  await enter('Amount', '75');
  await tap('Save');
  expect(await screen.findByText('Added to Everyday card')).toBeOnTheScreen();
  await screen.findByRole('tab', { name: 'Debts' });
  expect(motor.mock.calls).toEqual([[effect]]);
});
