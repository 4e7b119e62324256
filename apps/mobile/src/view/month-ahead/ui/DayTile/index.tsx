import { dayOfMonth, type Day } from '@kesedar/core/calendar';
import { View } from 'react-native';
import { useFormat } from '~/shared/format';
import { Text } from '~/shared/ui';

export function DayTile({ day }: { day: Day }) {
  const format = useFormat();
  return (
    <View className="h-11 w-11 items-center justify-center rounded-xl bg-surface">
      <Text figure confined weight="semibold" className="-mb-1">
        {dayOfMonth(day)}
      </Text>
      <Text confined size="caption" tone="muted">
        {format.shortMonth(day)}
      </Text>
    </View>
  );
}
