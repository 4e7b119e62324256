import type { Month } from '@kesedar/core/calendar';
import type { Kurus } from '@kesedar/core/money';
import clsx from 'clsx';
import { ScrollView, View } from 'react-native';
import { useFormat } from '../../format';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

const TALLEST = 56;
const SHORTEST = 4;

interface MonthBarsProps<Bar> {
  bars: readonly Bar[];
  onPress: (bar: Bar) => unknown;
  highlighted?: number;
}

/** What each coming month holds. More months than fit scroll sideways. */
export function MonthBars<Bar extends { month: Month; amount: Kurus }>({
  bars,
  onPress,
  highlighted = 0,
}: MonthBarsProps<Bar>) {
  const format = useFormat();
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
                'rounded-lg',
                bar.amount <= 0 ? 'bg-line' : index === highlighted ? 'bg-azure' : 'bg-azure/40'
              )}
              style={{ height: Math.max(SHORTEST, (TALLEST * bar.amount) / largest) }}
            />
            <Text size="caption" tone="muted" className="text-center">
              {format.shortMonth(bar.month)}
            </Text>
          </Touchable>
        ))}
      </ScrollView>
    </View>
  );
}
