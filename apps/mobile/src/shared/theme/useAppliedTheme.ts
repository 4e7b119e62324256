import { colorScheme } from 'nativewind';
import { useLayoutEffect } from 'react';

export function useAppliedTheme(theme: 'system' | 'light' | 'dark') {
  useLayoutEffect(() => colorScheme.set(theme), [theme]);
}
