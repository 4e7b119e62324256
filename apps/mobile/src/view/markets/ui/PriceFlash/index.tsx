import { useEffect, useState } from 'react';
import { Animated } from 'react-native';
import { usePalette } from '~/shared/theme';

const BEHIND_ROW = {
  position: 'absolute',
  top: 2,
  bottom: 2,
  left: -12,
  right: -12,
  borderRadius: 12,
} as const;

function Glow({ risen }: { risen: boolean }) {
  const backgroundColor = usePalette()[risen ? 'gain-tint' : 'loss-tint'];
  const [opacity] = useState(() => new Animated.Value(0));
  useEffect(() => {
    const useNativeDriver = process.env.EXPO_OS !== 'web';
    const fade = (toValue: number, duration: number) =>
      Animated.timing(opacity, { toValue, duration, useNativeDriver, isInteraction: false });
    Animated.sequence([fade(0.7, 200), fade(0, 1200)]).start();
  }, [opacity]);
  return <Animated.View style={[BEHIND_ROW, { opacity, backgroundColor }]} />;
}

/** Tints the row behind it for a moment when the price rises or falls. */
export function PriceFlash({ price }: { price: number }) {
  const [last, setLast] = useState<{ price: number; risen?: boolean }>({ price });
  if (price !== last.price) setLast({ price, risen: price > last.price });
  return last.risen !== undefined && <Glow key={last.price} risen={last.risen} />;
}
