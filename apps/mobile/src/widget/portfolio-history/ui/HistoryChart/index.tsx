import { toDecimal, type Decimal } from '@kesedar/core/money';
import type { TimelinePoint, TimelineRange } from '@kesedar/core/timeline';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useHoldingText } from '~/entity/holding';
import { refreshPrices } from '~/entity/quote';
import { useFormat } from '~/shared/format';
import { useToday } from '~/shared/lib';
import { ChartNote, dotted, Skeleton, Text, TrendChart } from '~/shared/ui';
import { useTimeline } from '../../model/useTimeline';

const HEIGHT = 104;

const plotted = (figure: Decimal | null) => (figure === null ? null : Number(toDecimal(figure, 2)));

export function HistoryChart({ range }: { range: TimelineRange }) {
  const { t } = useTranslation('history');
  const format = useFormat();
  const text = useHoldingText();
  const today = useToday();
  const { points, currency, startsToday, loading, failed } = useTimeline(range);
  const values = useMemo(() => points.map(({ value }) => plotted(value)), [points]);
  const costs = useMemo(() => points.map(({ cost }) => plotted(cost)), [points]);

  if (startsToday) return <ChartNote height={HEIGHT} message={t('startsTomorrow')} />;
  if (loading) return <Skeleton height={HEIGHT} />;
  const [first, last] = [points[0], points.at(-1)];
  if (failed || !first || !last || first === last)
    return <ChartNote height={HEIGHT} message={t('failed')} onRetry={refreshPrices} />;

  const money = (figure: Decimal | null) => text.money(figure, currency, { decimals: 0 });

  function describe(index: number) {
    const { day, value, cost, estimated } = points[index] as TimelinePoint;
    const worth = (estimated ? '~' : '') + money(value);
    return dotted(format.nearDay(day, today), worth, t('cost', { amount: money(cost) }));
  }

  return (
    <>
      <TrendChart
        label={t('summary', {
          day: format.day(first.day),
          first: money(first.value),
          last: money(last.value),
          cost: money(last.cost),
        })}
        values={values}
        reference={{ value: costs, label: t('cost', { amount: money(last.cost) }) }}
        tooltip={describe}
        height={HEIGHT}
      />
      {points.some(({ estimated }) => estimated) && (
        <Text size="caption" tone="muted" className="mt-1">
          {t('estimated')}
        </Text>
      )}
    </>
  );
}
