import { noop } from 'es-toolkit';
import * as ScreenCapture from 'expo-screen-capture';

/** Hides the app's picture in the app switcher until the returned function is called. */
export function coverInSwitcher() {
  // Android has no cover of its own: a secure window is blank there, and in screenshots too.
  if (process.env.EXPO_OS === 'android') {
    ScreenCapture.preventScreenCaptureAsync().catch(noop);
    return () => void ScreenCapture.allowScreenCaptureAsync().catch(noop);
  }
  ScreenCapture.enableAppSwitcherProtectionAsync(1).catch(noop);
  return () => void ScreenCapture.disableAppSwitcherProtectionAsync().catch(noop);
}
