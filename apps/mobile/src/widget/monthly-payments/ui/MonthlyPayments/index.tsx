import type { Month } from '@kesedar/core/calendar';
import type { comingMonths } from '@kesedar/core/debt';
import { View } from 'react-native';
import { useFormat } from '~/shared/format';
import { useTranslation } from '~/shared/i18n';
import { usePalette } from '~/shared/theme';
import { MonthBars, Text } from '~/shared/ui';

type ComingMonth = ReturnType<typeof comingMonths>[number];

const partsOf = ({ amount, byKind: { card, loan } }: ComingMonth) =>
  [
    { name: 'cards', colour: 'azure-mid', amount: card },
    { name: 'loans', colour: 'action', amount: loan },
    { name: 'other', colour: 'amber', amount: amount - card - loan },
  ] as const;

interface MonthlyPaymentsProps {
  months: readonly ComingMonth[];
  /** The legend gives this month's amounts. */
  chosen?: Month;
  onPress: (month: Month) => unknown;
}

/** Each coming month's payments, with cards apart from loans. */
export function MonthlyPayments({ months, chosen, onPress }: MonthlyPaymentsProps) {
  const { t } = useTranslation('cards', { keyPrefix: 'months' });
  const format = useFormat();
  const palette = usePalette();
  const bars = months.map((month) => ({ ...month, parts: partsOf(month) }));
  const bar = bars.find(({ month }) => month === chosen);
  const legend = (bar ?? bars[0])?.parts.filter((_, index) =>
    bars.some(({ parts }) => parts[index]?.amount)
  );
  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap items-center gap-x-3 gap-y-1">
        <Text weight="medium" className={bar ? 'w-full' : 'grow'}>
          {bar ? t('titleOf', { month: format.longMonth(bar.month) }) : t('title')}
        </Text>
        <View className="shrink flex-row flex-wrap gap-x-3 gap-y-1">
          {legend?.map(({ name, colour, amount }) => (
            <View key={name} className="flex-row items-center gap-1.5">
              <View
                className="h-2.5 w-2.5 rounded-full"
                style={{ backgroundColor: palette[colour] }}
              />
              <Text figure size="caption" tone={bar ? 'ink' : 'muted'}>
                {bar ? `${t(name)} ${format.kurus(amount)}` : t(name)}
              </Text>
            </View>
          ))}
        </View>
      </View>
      <MonthBars
        bars={bars}
        highlighted={bar && bars.indexOf(bar)}
        onPress={({ month }) => onPress(month)}
      />
    </View>
  );
}
