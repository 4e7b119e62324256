import { colorScheme } from 'nativewind';
import { useEffect } from 'react';
import { useColorScheme } from 'react-native';

/** In a browser NativeWind's "system" does not switch the colour variables. */
export function useAppliedTheme(theme: 'system' | 'light' | 'dark') {
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  const applied = theme === 'system' ? system : theme;
  useEffect(() => colorScheme.set(applied), [applied]);
}
