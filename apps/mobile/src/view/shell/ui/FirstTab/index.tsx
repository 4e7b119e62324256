import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { TabActions } from 'expo-router/react-navigation';
import { useDeferredValue, useEffect, useState, type ReactNode } from 'react';

interface FirstTabProps extends Pick<BottomTabBarProps, 'state'> {
  name: string;
  navigation: Pick<BottomTabBarProps['navigation'], 'dispatch'>;
  children: ReactNode;
}

/**
 * A plain launch has Portfolio's address, so the tabs wait undrawn until they are on the first.
 * A jump, unlike a navigation, leaves a screen that a link or a reminder opened on top.
 */
export function FirstTab({ name, state, navigation, children }: FirstTabProps) {
  const isAstray = name !== 'index' && state.routes[state.index]?.name === 'index';
  const [waiting, setWaiting] = useState(isAstray);
  if (waiting && !isAstray) setWaiting(false);

  // As it mounts, the navigator stores its opening state, which would undo an earlier jump.
  const mounted = useDeferredValue(true, !waiting);
  useEffect(() => {
    if (waiting && mounted) navigation.dispatch(TabActions.jumpTo(name));
  }, [waiting, mounted, navigation, name]);
  return waiting ? null : children;
}
