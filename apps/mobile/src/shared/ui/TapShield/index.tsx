import { useEffect } from 'react';
import { View } from 'react-native';
import { create } from 'zustand';

const DOUBLE_TAP_MS = 300;

const useRaised = create(() => false);

/** For a screen that leaves on a tap, so that a second tap does not land on the next one. */
export const ignoreSecondTap = () => useRaised.setState(true);

export function TapShield() {
  const raised = useRaised();
  useEffect(() => {
    if (!raised) return undefined;
    const timer = setTimeout(() => useRaised.setState(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [raised]);
  return raised && <View collapsable={false} className="absolute inset-0" />;
}
