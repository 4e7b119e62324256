import { setLaidOut } from '@gorhom/bottom-sheet';
import { act, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { openApp, tap } from '#test/app';
import { showToast } from '~/shared/ui';

jest.mock('expo-local-authentication', () => ({
  SecurityLevel: { NONE: 0 },
  getEnrolledLevelAsync: async () => 1,
  authenticateAsync: async () => ({ success: false }),
}));

const backListeners = new Set();
const pressBack = () => act(async () => [...backListeners].findLast((listener) => listener()));
const settingsTab = () => screen.queryByRole('tab', { name: 'Settings' });

jest.spyOn(BackHandler, 'exitApp').mockImplementation(() => {});
jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_, listener) => {
  backListeners.add(listener);
  return { remove: () => backListeners.delete(listener) };
});

test('a screen reader cannot reach the screen behind a sheet', async () => {
  await openApp({ url: '/settings' });
  await tap(/^Language/);
  expect(settingsTab()).toBeNull();
  await tap('Close');
  expect(settingsTab()).toBeOnTheScreen();
});

test('a sheet closed before it has appeared goes away and frees the back button', async () => {
  await openApp({ url: '/settings' });
  const usual = backListeners.size;
  setLaidOut(false);
  await tap(/^Language/);
  await pressBack();
  await act(async () => setLaidOut(true));
  expect(screen.queryByRole('button', { name: 'Close' })).toBeNull();
  expect(backListeners.size).toBe(usual);
});

test('the back button leaves a locked app and keeps the screen under the lock', async () => {
  const app = await openApp({ url: '/backup', settings: { appLock: true } });
  await pressBack();
  expect(BackHandler.exitApp).toHaveBeenCalledTimes(1);
  expect(app.getPathname()).toBe('/backup');
});

test('a toast stays behind a sheet, and goes after seven seconds', async () => {
  await openApp({ url: '/settings' });
  const undo = () => screen.queryByRole('button', { name: 'Undo' });
  act(() => showToast('Deleted', { action: { label: 'Undo', onPress() {} } }));
  await tap(/^Language/);
  expect(undo()).toBeNull();
  await tap('Close');
  expect(undo()).toBeOnTheScreen();
  await act(() => jest.advanceTimersByTimeAsync(7000));
  expect(undo()).toBeNull();
});
