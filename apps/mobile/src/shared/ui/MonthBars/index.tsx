import type { Month } from '@kesedar/core/calendar';
import type { Kurus } from '@kesedar/core/money';
import clsx from 'clsx';
import { ScrollView, View } from 'react-native';
import { useFormat } from '../../format';
import { usePalette, type Colour } from '../../theme';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

const TALLEST = 56;
const SHORTEST = 4;
const BLANK_LINE = '\u00a0';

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

/** What each coming month holds, with each year named once. More months than fit scroll sideways. */
export function MonthBars<Bar extends MonthBar>({
  bars,
  onPress,
  highlighted,
}: MonthBarsProps<Bar>) {
  const format = useFormat();
  const palette = usePalette();
  const largest = Math.max(1, ...bars.map(({ amount }) => amount));
  return (
    <View className="-mx-6">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="grow gap-2.5 px-6">
        {bars.map((bar, index) => (
          <Touchable
            key={index}
            aria-label={`${format.longMonth(bar.month)}: ${format.kurus(bar.amount)}`}
            onPress={() => onPress(bar)}
            className="min-w-11 max-w-[72px] grow justify-end gap-1">
            <Text figure size="caption" tone="muted" className="text-center">
              {format.compactKurus(bar.amount)}
            </Text>
            <View
              className={clsx(
                'flex-col-reverse overflow-hidden rounded-lg',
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
              {`\n${index === 0 || bar.month.endsWith('-01') ? bar.month.slice(0, 4) : BLANK_LINE}`}
            </Text>
          </Touchable>
        ))}
      </ScrollView>
    </View>
  );
}
