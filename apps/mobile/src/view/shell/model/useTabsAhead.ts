import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { useEffect, useEffectEvent, useRef } from 'react';

const APART_MS = 400;

/** Draws the unopened tabs out of sight, one at a time, so that each opens at once. */
export function useTabsAhead({
  state,
  navigation,
}: Pick<BottomTabBarProps, 'state' | 'navigation'>) {
  const drawn = useRef(new Set<string | undefined>());
  useEffect(() => void drawn.current.add(state.routeNames[state.index]), [state]);

  const drawNext = useEffectEvent(() => {
    const next = state.routeNames.find((name) => !drawn.current.has(name));
    drawn.current.add(next);
    if (next) navigation.preload(next);
    return next;
  });
  useEffect(() => {
    const timer = setInterval(() => drawNext() ?? clearInterval(timer), APART_MS);
    return () => clearInterval(timer);
  }, []);
}
