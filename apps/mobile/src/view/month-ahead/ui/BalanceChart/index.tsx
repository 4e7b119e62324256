import type { Day } from '@kesedar/core/calendar';
import type { Kurus } from '@kesedar/core/money';
import { range } from 'es-toolkit';
import { View } from 'react-native';
import { useRoundLira } from '~/entity/forecast';
import { useFormat } from '~/shared/format';
import { useTranslation } from '~/shared/i18n';
import { ChartTitle, dotted, TrendChart } from '~/shared/ui';

/** Enough for the line to step, as a balance does, rather than slope. */
const POINTS_A_DAY = 8;

export function BalanceChart({ days }: { days: readonly { date: Day; balance: Kurus }[] }) {
  const { t } = useTranslation('planning');
  const format = useFormat();
  const lira = useRoundLira();
  const points = days.flatMap((day) => range(POINTS_A_DAY).map(() => day));
  const values = points.map(({ balance }) => balance);
  const lowest = Math.min(...values);
  const dayAt = (index: number) => format.shortDay(points[index]?.date ?? '');
  return (
    <View>
      <ChartTitle title={t('ahead.chart')} />
      <TrendChart
        label={t('ahead.chart')}
        height={132}
        values={values}
        axis={dayAt}
        tooltip={(index) => dotted(dayAt(index), lira(values[index] ?? 0))}
        reference={{ value: 0 }}
        markers={[
          { index: values.indexOf(lowest) + POINTS_A_DAY / 2, tone: lowest < 0 ? 'red' : 'green' },
        ]}
      />
    </View>
  );
}
