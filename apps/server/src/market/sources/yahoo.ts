import { istanbulDay } from '@kesedar/core/calendar';
import { z } from 'zod';
import { SourceError, type SourceRequest } from '../../outbound';
import type { HistorySource } from '../history/published';
import { marketOf, symbolOf } from '../instruments';
import { factorBetween, isPrice, withoutFloatNoise } from '../price';
import { closingTime } from '../time';
import { nullIfNotFound, perStockSource, SINGLE_PRECISION_DIGITS } from './reading';

/** Stocks may move 10% a day, so a larger step in an adjusted series is a split that Yahoo missed. */
const MISSED_SPLIT = 1.25;

const time = z
  .number()
  .min(0)
  .max(1e11)
  .transform((seconds) => seconds * 1000);
const splitSchema = z.object({ date: time, numerator: z.number(), denominator: z.number() });
const chartSchema = z.object({
  meta: z.object({
    symbol: z.string(),
    currency: z.string().nullable(),
    regularMarketPrice: z.number().optional(),
    regularMarketTime: time.optional(),
    chartPreviousClose: z.number().optional(),
    validRanges: z.array(z.string()).optional(),
  }),
  timestamp: z.array(time).default([]),
  events: z.object({ splits: z.record(z.string(), splitSchema).optional() }).optional(),
  indicators: z.object({
    quote: z.tuple([z.object({ close: z.array(z.number().nullable()).default([]) })]),
  }),
});
const replySchema = z.object({ chart: z.object({ result: z.tuple([chartSchema]) }) });

/** Null for a symbol that Yahoo does not know. */
async function readChart(request: SourceRequest, id: string, query: string) {
  const symbol = `${symbolOf(id)}${marketOf(id) === 'stock' ? '.IS' : 'TRY=X'}`;
  const url = `https://query1.finance.yahoo.com/v8/finance/chart/${symbol}?${query}`;
  const text = await request(url, { spacingMs: 300 }).catch(nullIfNotFound);
  if (text === null) return null;
  const [chart] = replySchema.parse(JSON.parse(text)).chart.result;
  if (chart.meta.symbol !== symbol || chart.meta.currency !== 'TRY') {
    throw new SourceError('Another symbol or currency');
  }
  return chart;
}

export const yahooQuotes = perStockSource('yahoo/quotes', async (request, id) => {
  // The previous close is yesterday's only with this range.
  const chart = await readChart(request, id, 'range=1d&interval=1d');
  if (!chart) return undefined;
  const { regularMarketPrice: price, regularMarketTime: asOf, chartPreviousClose } = chart.meta;
  return { id, bid: price, ask: price, prevClose: chartPreviousClose, asOf };
});

export const yahooHistory: HistorySource = {
  name: 'yahoo/history',
  probeId: 'stock:THYAO',
  covers: (id) => ['stock', 'currency'].includes(marketOf(id)),
  async read(request, { id, grain, from, to }) {
    const [start, end] = [from, to].map((at) => Math.floor(at / 1000));
    const interval = grain === 'daily' ? '1d' : '5m';
    const query = `period1=${start}&period2=${end}&interval=${interval}&events=split`;
    const chart = await readChart(request, id, query);
    // Some stocks have only their last few days here.
    if (!chart || (grain === 'daily' && chart.meta.validRanges?.includes('1mo') === false))
      return [];

    const bars = chart.timestamp.flatMap((at, index) => {
      const close = chart.indicators.quote[0].close[index];
      return isPrice(close) ? { at, close } : [];
    });
    const hasMissedSplit = bars.some(
      ({ close }, index) => factorBetween(close, bars[index - 1]?.close ?? close) > MISSED_SPLIT
    );
    if (marketOf(id) === 'stock' && hasMissedSplit) return [];

    // Closes come divided by every later split. Multiplying back gives the price as traded.
    const splits = Object.values(chart.events?.splits ?? {});
    return bars.map(({ at, close }) => {
      const day = istanbulDay(at);
      const traded = splits
        .filter(({ date }) => istanbulDay(date) > day)
        .reduce((price, split) => (price * split.numerator) / split.denominator, close);
      return {
        at: grain === 'daily' ? closingTime(day) : at,
        price: withoutFloatNoise(traded, SINGLE_PRECISION_DIGITS),
      };
    });
  },
};
