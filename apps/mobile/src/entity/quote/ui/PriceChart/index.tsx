import type { HistoryRange, PricePoint } from '@kesedar/core/api';
import { istanbulDay } from '@kesedar/core/calendar';
import { lateStartOf } from '@kesedar/core/market';
import { priceCurrencyOf } from '@kesedar/core/portfolio';
import { uniqBy } from 'es-toolkit';
import { useState } from 'react';
import { View } from 'react-native';
import { useFormat } from '~/shared/format';
import { useTranslation } from '~/shared/i18n';
import { useToday } from '~/shared/lib';
import {
  ChartNote,
  ChartTitle,
  Chips,
  Skeleton,
  Text,
  TrendChart,
  type ChartTone,
} from '~/shared/ui';
import { refreshPrices } from '../../api/quotes';
import { digitsOf, appearanceOf } from '../../model/appearance';
import { useChartPoints, type Trade } from '../../model/useChartPoints';
import { useDateAxis } from '../../model/useDateAxis';

const HEIGHT = 152;
const WHOLE_FROM = 1000;

interface PriceChartProps {
  /** Or a product's key, for its cheapest offer. */
  instrumentId: string;
  ranges?: readonly HistoryRange[];
  initialRange?: HistoryRange;
  tone?: ChartTone;
  trades?: readonly Trade[];
  reference?: { value: number; label: string };
  /** What the title calls the line. */
  of?: 'price' | 'askPrice' | 'cheapest';
}

/** A trade is marked on its day's last point, or the last one before a day the market was shut. */
function markersOf(points: readonly PricePoint[], trades: readonly Trade[]) {
  const newestFirst = points.map(({ at }) => istanbulDay(at)).reverse();
  const markers = trades.flatMap(({ date, side }) => {
    const back = newestFirst.findIndex((day) => day <= date);
    if (back < 0 || (side !== 'buy' && side !== 'sell')) return [];
    return { index: points.length - 1 - back, tone: side === 'buy' ? 'blue' : 'grey' } as const;
  });
  return uniqBy(markers, ({ index }) => index);
}

export function PriceChart({
  instrumentId,
  ranges = ['1D', '1W', '1M'],
  initialRange = '1M',
  tone = appearanceOf(instrumentId).line,
  trades = [],
  reference,
  of = 'price',
}: PriceChartProps) {
  const { t } = useTranslation(['markets', 'everyday']);
  const format = useFormat();
  const today = useToday();
  const [range, setRange] = useState(initialRange);
  const { history, loading, points, restated } = useChartPoints(instrumentId, range, trades);
  const { data, dataUpdatedAt, isError } = history;
  const prices = points.map(({ price }) => price);
  const axis = useDateAxis(points.map(({ at }) => at));
  const drawable = points.length > 1;
  const start = lateStartOf(points, range);
  const little = start && t('chart.little', { time: format.moment(start, today) });
  const caveat = points.some(({ estimated }) => estimated)
    ? t('chart.estimated')
    : restated
      ? t('chart.restated')
      : little;
  const note = isError ? t('chart.from', { time: format.moment(dataUpdatedAt, today) }) : caveat;

  const currency = priceCurrencyOf(instrumentId);
  const digits = digitsOf(instrumentId);
  const brief = (price = 0) =>
    format.price(price, currency, price < WHOLE_FROM ? digits : { decimals: 0 });
  const extremes = drawable && {
    low: brief(Math.min(...prices)),
    high: brief(Math.max(...prices)),
  };

  function describe(index: number) {
    const { at, price } = points[index] as PricePoint;
    const day = format.nearDay(istanbulDay(at), today);
    const timed = (range === '1D' || range === '1W') && !instrumentId.startsWith('fund:');
    return `${timed ? format.moment(at, today) : day} · ${format.price(price, currency, digits)}`;
  }

  function chart() {
    if (loading) return <Skeleton height={HEIGHT} />;
    if (!data)
      return <ChartNote height={HEIGHT} message={t('chart.failed')} onRetry={refreshPrices} />;
    if (!extremes) return <ChartNote height={HEIGHT} message={little ?? t('chart.none')} />;
    return (
      <TrendChart
        label={t('chart.summary', {
          first: brief(prices[0]),
          last: brief(prices.at(-1)),
          ...extremes,
        })}
        values={prices}
        tooltip={describe}
        axis={axis}
        extreme={brief}
        tone={tone}
        markers={markersOf(points, trades)}
        reference={reference}
        height={HEIGHT}
      />
    );
  }

  return (
    <View className="gap-1 pt-4">
      <ChartTitle title={t(`everyday:charts.${of}`)} />
      {chart()}
      <Chips
        layout="bare"
        label={t('chart.range')}
        options={ranges.map((value) => ({ value, label: t(`ranges.${value}`) }))}
        value={range}
        onChange={setRange}
      />
      {drawable && note !== undefined && (
        <Text size="caption" tone="muted">
          {note}
        </Text>
      )}
    </View>
  );
}
