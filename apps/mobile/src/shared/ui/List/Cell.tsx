import { useLayoutEffect, useRef } from 'react';
import { View, type ViewProps } from 'react-native';

/** A browser reports a row's size a moment late, and FlashList throws if that row has gone. */
export function Cell({ index: _, onLayout, ...props }: ViewProps & { index: number }) {
  const latest = useRef(onLayout);
  useLayoutEffect(() => {
    latest.current = onLayout;
    return () => {
      latest.current = undefined;
    };
  }, [onLayout]);
  return <View {...props} onLayout={(event) => latest.current?.(event)} />;
}
