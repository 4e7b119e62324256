import { PortalProvider } from '@gorhom/portal';
import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import { create } from 'zustand';

const useOpenCount = create(() => 0);

export function useCoverScreens(open: boolean) {
  useEffect(() => {
    if (!open) return undefined;
    useOpenCount.setState((count) => count + 1);
    return () => useOpenCount.setState((count) => count - 1);
  }, [open]);
}

/** Draws sheets over its children, and meanwhile keeps screen readers and the keyboard out of those. */
export function SheetHost({ children }: { children: ReactNode }) {
  const covered = useOpenCount((count) => count > 0);
  return (
    <PortalProvider>
      <View
        accessibilityElementsHidden={covered}
        importantForAccessibility={covered ? 'no-hide-descendants' : 'auto'}
        {...{ inert: covered }}
        collapsable={false}
        className="flex-1">
        {children}
      </View>
    </PortalProvider>
  );
}
