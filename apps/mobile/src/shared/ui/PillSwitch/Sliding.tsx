import type { ReactNode } from 'react';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

const SLIDE = { duration: 180 };

export interface SlidingProps {
  left: `${number}%`;
  width: `${number}%`;
  children: ReactNode;
}

/** Fills its parent's height, and glides when `left` changes. */
export function Sliding({ left, width, children }: SlidingProps) {
  const slide = useAnimatedStyle(() => ({ left: withTiming(left, SLIDE) }), [left]);
  return (
    <Animated.View style={[{ position: 'absolute', top: 0, bottom: 0, width }, slide]}>
      {children}
    </Animated.View>
  );
}
