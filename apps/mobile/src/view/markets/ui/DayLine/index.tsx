import type { Quote } from '@kesedar/core/api';
import { inHoursQuote, trendOf } from '@kesedar/core/market';
import { View } from 'react-native';
import Svg, { Polyline } from 'react-native-svg';
import { usePalette } from '~/shared/theme';

const COLOURS = ['loss', 'outline', 'leaf'] as const;
const STROKE = 1.5;

interface DayLineProps {
  prices: readonly number[];
  quote: Quote;
  width: number;
  height: number;
}

/** The shape of the day up to the live price. The row's figures say the same to a screen reader. */
export function DayLine({ prices, quote, width, height }: DayLineProps) {
  const palette = usePalette();
  const line = [...prices, inHoursQuote(quote).last];
  const [low, high] = [Math.min(...line), Math.max(...line)];
  const points = line.map((price, index) => {
    const depth = high > low ? (high - price) / (high - low) : 0.5;
    const [x, y] = [index / prices.length, depth];
    return `${STROKE + x * (width - 2 * STROKE)},${STROKE + y * (height - 2 * STROKE)}`;
  });
  return (
    <View aria-hidden testID="day-line">
      <Svg width={width} height={height}>
        <Polyline
          points={points.join(' ')}
          fill="none"
          stroke={palette[COLOURS[trendOf(quote) + 1] ?? 'outline']}
          strokeWidth={STROKE}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
