import type { Quote } from '@kesedar/core/api';
import { inHoursQuote, trendOf } from '@kesedar/core/market';
import { View } from 'react-native';
import { Sparkline } from '~/shared/ui';

const COLOURS = ['loss', 'outline', 'leaf'] as const;

interface DayLineProps {
  prices: readonly number[];
  quote: Quote;
  width: number;
  height: number;
}

/** The shape of the day up to the live price. The row's figures say the same to a screen reader. */
export function DayLine({ prices, quote, ...size }: DayLineProps) {
  return (
    <View aria-hidden testID="day-line" style={size}>
      <Sparkline
        values={[...prices, inHoursQuote(quote).last]}
        tone={COLOURS[trendOf(quote) + 1] ?? 'outline'}
        {...size}
      />
    </View>
  );
}
