import { toDecimal, type Decimal } from '@kesedar/core/money';
import type { TimelinePoint, TimelineRange } from '@kesedar/core/timeline';
import { useMemo } from 'react';
import { View } from 'react-native';
import { useHoldingText } from '~/entity/holding';
import { refreshPrices, useDateAxis, useInstrumentNames } from '~/entity/quote';
import { useFormat } from '~/shared/format';
import { useTranslation } from '~/shared/i18n';
import { useToday } from '~/shared/lib';
import { ChartNote, dotted, Skeleton, Text, TextLink, TrendChart } from '~/shared/ui';
import { useTimeline } from '../../model/useTimeline';

const HEIGHT = 136;
const MOST_NAMED = 3;

const plotted = (figure: Decimal | null) => (figure === null ? null : Number(toDecimal(figure, 2)));

export function HistoryChart({ range }: { range: TimelineRange }) {
  const { t } = useTranslation(['history', 'common']);
  const format = useFormat();
  const text = useHoldingText();
  const today = useToday();
  const { points, currency, startsToday, arrival } = useTimeline(range);
  const values = useMemo(() => points.map(({ value }) => plotted(value)), [points]);
  const costs = useMemo(() => points.map(({ cost }) => plotted(cost)), [points]);
  const axis = useDateAxis(points.map(({ day }) => day));
  const namesOf = useInstrumentNames();
  const named = arrival.missing
    .slice(0, MOST_NAMED)
    .map((id) => namesOf(id).title)
    .join(', ');
  const more = arrival.missing.length - MOST_NAMED;
  const names = more > 0 ? t('andMore', { names: named, more }) : named;

  if (startsToday) return <ChartNote height={HEIGHT} message={t('startsTomorrow')} />;
  const [first, last] = [points.find(({ value }) => value !== null), points.at(-1)];
  if (!first || !last || first === last) {
    if (arrival.loading && arrival.pending)
      return <ChartNote height={HEIGHT} message={t('fetching', { names })} />;
    if (arrival.loading) return <Skeleton height={HEIGHT} />;
    const message = arrival.failed ? t('failed', { names }) : t('unpriced');
    return <ChartNote height={HEIGHT} message={message} onRetry={refreshPrices} />;
  }
  const hasGaps = points.some(({ missing }) => missing);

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
        axis={axis}
        extreme={format.hidden ? undefined : (value) => money(toDecimal(value))}
        height={HEIGHT}
      />
      {hasGaps && (arrival.pending || arrival.failed) && (
        <View className="mt-1 flex-row items-center gap-3">
          <Text size="caption" tone={arrival.failed ? 'gold' : 'muted'} className="flex-1">
            {t(arrival.failed ? 'incomplete' : 'fetching', { names })}
          </Text>
          {arrival.failed && (
            <TextLink label={t('common:retry')} onPress={refreshPrices} className="max-w-[35%]" />
          )}
        </View>
      )}
      {points.some(({ estimated }) => estimated) && (
        <Text size="caption" tone="muted" className="mt-1">
          {t('estimated')}
        </Text>
      )}
    </>
  );
}
