import { useEffect, useRef } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { usePalette } from '~/shared/theme';

const BEHIND_ROW = {
  position: 'absolute',
  top: 2,
  bottom: 2,
  left: -12,
  right: -12,
  borderRadius: 12,
} as const;

/** Tints the row behind it for a moment when the price rises or falls. */
export function PriceFlash({ price }: { price: number }) {
  const { 'gain-tint': up, 'loss-tint': down } = usePalette();
  const lastPrice = useRef(price);
  const glow = useSharedValue(0);

  useEffect(() => {
    const direction = Math.sign(price - lastPrice.current);
    lastPrice.current = price;
    if (direction !== 0)
      glow.set(
        withSequence(withTiming(direction, { duration: 200 }), withTiming(0, { duration: 1200 }))
      );
  }, [price, glow]);

  const tint = useAnimatedStyle(
    () => ({ opacity: 0.7 * Math.abs(glow.get()), backgroundColor: glow.get() < 0 ? down : up }),
    [up, down]
  );
  return <Animated.View style={[BEHIND_ROW, tint]} />;
}
