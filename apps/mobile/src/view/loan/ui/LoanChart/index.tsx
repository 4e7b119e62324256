import type { ScheduleRow } from '@kesedar/core/loan';
import clsx from 'clsx';
import { View } from 'react-native';
import { useFormat } from '~/shared/format';
import { useTranslation } from '~/shared/i18n';
import { Text } from '~/shared/ui';

const HEIGHT = 88;
const MOST_WIDE_BARS = 18;
/** Beyond this many, the bars join into one area. */
const MOST_SEPARATE_BARS = 48;

function Key({ dot, label }: { dot: string; label: string }) {
  return (
    <View className="flex-row items-center gap-1.5">
      <View className={clsx('h-2.5 w-2.5 rounded-full', dot)} />
      <Text size="caption" tone="muted">
        {label}
      </Text>
    </View>
  );
}

/** A bar for each instalment: principal below, interest and taxes above. Paid ones are pale. */
export function LoanChart({ rows }: { rows: readonly ScheduleRow[] }) {
  const { t } = useTranslation('loans');
  const format = useFormat();
  const scale = HEIGHT / Math.max(...rows.map(({ amount }) => amount));
  const separate = rows.length <= MOST_SEPARATE_BARS;
  const gap = rows.length <= MOST_WIDE_BARS ? 'gap-1.5' : separate && 'gap-0.5';
  const ends = rows.filter((_, index) => index === 0 || index === rows.length - 1);
  return (
    <View accessible role="img" aria-label={t('chart')} className="gap-2">
      <View className="flex-row flex-wrap gap-x-4">
        <Key dot="bg-action" label={t('parts.principal')} />
        <Key dot="bg-amber" label={t('cost')} />
        {rows.some(({ paid }) => paid) && <Key dot="bg-action/35" label={t('paid')} />}
      </View>
      <View className={clsx('flex-row items-end overflow-hidden rounded-md', gap)}>
        {rows.map(({ no, amount, principal, paid }) => (
          <View
            key={no}
            className={clsx(
              'flex-1 gap-0.5 overflow-hidden',
              separate && 'rounded-md',
              paid ? 'opacity-35' : 'opacity-100'
            )}>
            <View className="bg-amber" style={{ height: (amount - principal) * scale }} />
            <View className="bg-action" style={{ height: principal * scale }} />
          </View>
        ))}
      </View>
      <View className="flex-row justify-between">
        {ends.map(({ no, dueDate }) => (
          <Text key={no} size="caption" tone="muted">
            {format.month(dueDate)}
          </Text>
        ))}
      </View>
    </View>
  );
}
