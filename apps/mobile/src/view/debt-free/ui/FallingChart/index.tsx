import { fallingDebt, type PayoffPlan, type PresentCourse } from '@kesedar/core/payoff';
import { useMemo } from 'react';
import { View } from 'react-native';
import { useRoundLira } from '~/entity/forecast';
import { useFormat } from '~/shared/format';
import { useTranslation } from '~/shared/i18n';
import { ChartTitle, dotted, TrendChart } from '~/shared/ui';

export function FallingChart({ plan, present }: { plan: PayoffPlan; present: PresentCourse }) {
  const { t } = useTranslation('planning', { keyPrefix: 'more' });
  const format = useFormat();
  const lira = useRoundLira();
  const { owed, without } = useMemo(() => {
    const [owed, asItIs] = [fallingDebt(plan), fallingDebt(present)];
    return { owed, without: owed.map((_, month) => asItIs[month] ?? 0) };
  }, [plan, present]);
  const monthAt = (index: number) => {
    const month = plan.months[index - 1];
    return format.month(month?.payments.at(-1)?.date ?? month?.to ?? present.today);
  };
  return (
    <View>
      <ChartTitle title={t('chart')} />
      <TrendChart
        label={t('chart')}
        height={140}
        values={owed}
        axis={monthAt}
        tooltip={(index) => dotted(monthAt(index), lira(owed[index] ?? 0))}
        reference={{ value: without, label: t('without') }}
      />
    </View>
  );
}
