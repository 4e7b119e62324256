import { act, screen, waitFor } from '@testing-library/react-native';
import { authenticateAsync, getEnrolledLevelAsync } from 'expo-local-authentication';
import * as ScreenCapture from 'expo-screen-capture';
import { AppState, Platform } from 'react-native';
import { openApp, tap } from '#test/app';
import { loadDevice } from '~/shared/db';

jest.mock('expo-local-authentication', () => ({
  SecurityLevel: { NONE: 0 },
  getEnrolledLevelAsync: jest.fn(),
  authenticateAsync: jest.fn(),
}));
jest.mock('expo-screen-capture', () => ({
  preventScreenCaptureAsync: jest.fn(async () => {}),
  allowScreenCaptureAsync: jest.fn(async () => {}),
  enableAppSwitcherProtectionAsync: jest.fn(async () => {}),
  disableAppSwitcherProtectionAsync: jest.fn(async () => {}),
}));

const PASSCODE_ONLY = 1;
const ownerAnswers = (success) => authenticateAsync.mockResolvedValue({ success });
const settingsTab = () => screen.queryByRole('tab', { name: 'Settings' });

async function leaveFor(milliseconds) {
  const become = (state) =>
    act(async () =>
      AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(state))
    );
  await become('background');
  expect(settingsTab()).toBeNull();
  jest.setSystemTime(Date.now() + milliseconds);
  await become('active');
}

beforeEach(() => {
  jest.clearAllMocks();
  getEnrolledLevelAsync.mockResolvedValue(PASSCODE_ONLY);
});

test('a locked app shows nothing until its owner is recognised', async () => {
  ownerAnswers(false);
  await openApp({ settings: { appLock: true } });
  expect(settingsTab()).toBeNull();

  ownerAnswers(true);
  await tap('Unlock');
  await waitFor(() => expect(settingsTab()).toBeOnTheScreen());
});

test('turning the lock on covers the switcher, and only a real absence locks again', async () => {
  ownerAnswers(true);
  await openApp({ url: '/settings' });
  await tap('App lock', 'switch');
  const cover = Platform.select({
    ios: ScreenCapture.enableAppSwitcherProtectionAsync,
    android: ScreenCapture.preventScreenCaptureAsync,
  });
  await waitFor(() => expect(cover).toHaveBeenCalledTimes(1));
  expect((await loadDevice()).settings.appLock).toBe(true);

  ownerAnswers(false);
  await leaveFor(10_000);
  expect(settingsTab()).toBeOnTheScreen();
  await leaveFor(31_000);
  expect(settingsTab()).toBeNull();
});

test('a phone whose passcode was removed does not shut its owner out', async () => {
  getEnrolledLevelAsync.mockResolvedValue(0);
  await openApp({ settings: { appLock: true } });
  await waitFor(() => expect(settingsTab()).toBeOnTheScreen());
  expect(authenticateAsync).not.toHaveBeenCalled();
});
