import { noop, throttle } from 'es-toolkit';
import * as Haptics from 'expo-haptics';

/** A form that saves with Undo reports the one save twice. */
const SAME_SAVE_MS = 400;

// On Android an impact runs the motor whatever the touch setting, and "confirm" needs Android 11.
const tick = () =>
  process.env.EXPO_OS === 'android'
    ? Haptics.performAndroidHapticsAsync(Haptics.AndroidHaptics.Context_Click)
    : Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light);

/** A light tap in the hand once something is saved. Nothing waits for it or depends on it. */
export const feelSaved = throttle(() => void tick().catch(noop), SAME_SAVE_MS, {
  edges: ['leading'],
});
