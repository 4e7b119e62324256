import { NavigationContext } from 'expo-router/react-navigation';
import { use, useCallback, useSyncExternalStore } from 'react';

type Subscribe = (notify: () => void) => () => void;

/** Follows a store. A screen behind another is left alone, and catches up when it is returned to. */
export function useWhileShown<Value>(subscribe: Subscribe, read: () => Value, catchUpMs = 0) {
  const screen = use(NavigationContext);
  const follow = useCallback<Subscribe>(
    (notify) => {
      const stops = [
        subscribe(() => screen?.isFocused() !== false && notify()),
        screen?.addListener('focus', () => (catchUpMs ? setTimeout(notify, catchUpMs) : notify())),
      ];
      return () => stops.forEach((stop) => stop?.());
    },
    [screen, subscribe, catchUpMs]
  );
  return useSyncExternalStore(follow, read);
}
