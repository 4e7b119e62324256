import type { Month } from '@kesedar/core/calendar';
import type { Kurus } from '@kesedar/core/money';
import clsx from 'clsx';
import { View } from 'react-native';
import { useFormat } from '../../format';
import { usePalette, useTextScale, type Colour } from '../../theme';
import { SideScroll } from '../SideScroll';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

const TALLEST = 56;
const SHORTEST = 4;

interface MonthBar {
  month: Month;
  amount: Kurus;
  /** What the amount is made of, from the bottom up. */
  parts?: readonly { colour: Colour; amount: Kurus }[];
}

interface MonthBarsProps<Bar> {
  bars: readonly Bar[];
  onPress: (bar: Bar) => unknown;
  /** The others are dimmed. */
  highlighted?: number;
}

/** What each coming month holds. A new year is named where it begins, and a long run scrolls. */
export function MonthBars<Bar extends MonthBar>({
  bars,
  onPress,
  highlighted,
}: MonthBarsProps<Bar>) {
  const format = useFormat();
  const palette = usePalette();
  const { narrow } = useTextScale();
  const largest = Math.max(1, ...bars.map(({ amount }) => amount));
  return (
    <SideScroll className="grow gap-2.5 px-6">
      {bars.map((bar, index) => (
        <Touchable
          key={index}
          aria-label={`${format.longMonth(bar.month)}: ${format.kurus(bar.amount)}`}
          onPress={() => onPress(bar)}
          className={clsx(
            'min-w-11 grow items-center justify-end gap-1',
            // Two or three bars stay together, unless large text needs the room.
            !narrow && 'max-w-20'
          )}>
          <Text figure size="caption" tone="muted" className="text-center">
            {format.compactKurus(bar.amount)}
          </Text>
          <View
            className={clsx(
              'w-full max-w-20 flex-col-reverse overflow-hidden rounded-lg',
              bar.amount > 0 ? 'bg-azure' : 'bg-line',
              bar.amount > 0 && index !== (highlighted ?? index) && 'opacity-40'
            )}
            style={{ height: Math.max(SHORTEST, (TALLEST * bar.amount) / largest) }}>
            {bar.parts?.map(({ colour, amount }) => (
              <View key={colour} style={{ flexGrow: amount, backgroundColor: palette[colour] }} />
            ))}
          </View>
          <Text size="caption" tone="muted" className="text-center">
            {format.shortMonth(bar.month)}
            {index > 0 && bar.month.endsWith('-01') && `\u00a0’${bar.month.slice(2, 4)}`}
          </Text>
        </Touchable>
      ))}
    </SideScroll>
  );
}
