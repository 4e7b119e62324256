import { ISTANBUL_OFFSET_MS, istanbulDay, type Day } from '@kesedar/core/calendar';
import { instrumentOf, isStock, isUsStock } from '@kesedar/core/market';
import { z } from 'zod';
import { SourceError, type SourceRequest } from '../../outbound';
import type { ActionSource, Announcement } from '../actions/announcement';
import type { HistorySource } from '../history/published';
import { marketOf, symbolOf } from '../instruments';
import { factorBetween, isPrice, withoutFloatNoise } from '../price';
import { closingTime, dayEnd } from '../time';
import { GOLD_CERTIFICATE } from './borsa-istanbul';
import {
  BIST_DELAY_MINUTES,
  nullIfNotFound,
  perStockSource,
  SINGLE_PRECISION_DIGITS,
} from './reading';

/** Istanbul allows 10% a day, so a larger step in an adjusted series is a split that Yahoo missed. */
const MISSED_SPLIT = 1.25;

const time = z
  .number()
  .min(0)
  .max(1e11)
  .transform((seconds) => seconds * 1000);
const splitSchema = z.object({
  date: time,
  numerator: z.number().positive(),
  denominator: z.number().positive(),
});
const dividendSchema = z.object({ date: time, amount: z.number() });
const chartSchema = z.object({
  meta: z.object({
    symbol: z.string(),
    currency: z.string().nullable(),
    longName: z.string().optional(),
    regularMarketPrice: z.number().optional(),
    regularMarketTime: time.optional(),
    chartPreviousClose: z.number().optional(),
    validRanges: z.array(z.string()).optional(),
  }),
  timestamp: z.array(time).default([]),
  events: z
    .object({
      splits: z.record(z.string(), splitSchema).default({}),
      dividends: z.record(z.string(), dividendSchema).default({}),
    })
    .prefault({}),
  indicators: z.object({
    quote: z.tuple([z.object({ close: z.array(z.number().nullable()).default([]) })]),
  }),
});
const replySchema = z.object({ chart: z.object({ result: z.tuple([chartSchema]) }) });

export function yahooSymbol(id: string) {
  if (isUsStock(id)) return symbolOf(id).replace('.', '-');
  if (!isStock(id)) return `${symbolOf(id)}TRY=X`;
  return id === GOLD_CERTIFICATE ? 'ALTIN.IS' : `${symbolOf(id)}.IS`;
}

/** New York's session lies within one UTC day, though in winter it ends at Istanbul's midnight. */
const tradingDay = (id: string, at: number) =>
  istanbulDay(isUsStock(id) ? at - ISTANBUL_OFFSET_MS : at);

const withinItsDay = (id: string, at: number) => Math.min(at, dayEnd(tradingDay(id, at)));

/** Null for a symbol that Yahoo does not know. */
async function readChart(request: SourceRequest, id: string, query: string) {
  const symbol = yahooSymbol(id);
  const url = `https://query1.finance.yahoo.com/v8/finance/chart/${symbol}?${query}`;
  const text = await request(url, { spacingMs: 300 }).catch(nullIfNotFound);
  if (text === null) return null;
  const [chart] = replySchema.parse(JSON.parse(text)).chart.result;
  if (chart.meta.symbol !== symbol || chart.meta.currency !== instrumentOf(id).currency) {
    throw new SourceError('Another symbol or currency');
  }
  return chart;
}

/** Amounts come divided by every later split. Multiplying back gives them as traded or paid. */
const beforeSplits = (
  amount: number,
  { events }: z.infer<typeof chartSchema>,
  counts: (day: Day) => boolean
) =>
  withoutFloatNoise(
    Object.values(events.splits)
      .filter(({ date }) => counts(istanbulDay(date)))
      .reduce((sum, { numerator, denominator }) => (sum * numerator) / denominator, amount),
    SINGLE_PRECISION_DIGITS
  );

async function readQuote(request: SourceRequest, id: string) {
  // The previous close is yesterday's only with this range.
  const chart = await readChart(request, id, 'range=1d&interval=1d');
  if (!chart) return undefined;
  const {
    regularMarketPrice: price,
    regularMarketTime: at,
    chartPreviousClose,
    longName,
  } = chart.meta;
  const asOf = at && withinItsDay(id, at);
  return { id, name: longName, bid: price, ask: price, prevClose: chartPreviousClose, asOf };
}

export const yahooQuotes = perStockSource(
  { name: 'yahoo/quotes', perStockOf: 'stock', delayMinutes: BIST_DELAY_MINUTES },
  readQuote
);

export const yahooUsQuotes = perStockSource(
  { name: 'yahoo/quotes/us', perStockOf: 'us' },
  readQuote
);

export const yahooHistory: HistorySource = {
  name: 'yahoo/history',
  probeId: 'stock:THYAO',
  covers: (id) => isStock(id) || marketOf(id) === 'currency',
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

    const closeOf = isUsStock(id) ? dayEnd : closingTime;
    return bars.map(({ at, close }) => {
      const day = tradingDay(id, at);
      return {
        at: grain === 'daily' ? closeOf(day) : withinItsDay(id, at),
        price: beforeSplits(close, chart, (splitDay) => splitDay > day),
      };
    });
  },
};

export const yahooActions: ActionSource = {
  name: 'yahoo/actions',
  covers: isStock,
  async read(request, id) {
    const chart = await readChart(request, id, 'range=10y&interval=1wk&events=div,split');
    if (!chart) return null;
    const splits = Object.values(chart.events.splits).map(
      ({ date, numerator, denominator }): Announcement => ({
        kind: 'split',
        date: istanbulDay(date),
        isExDate: true,
        factor: numerator,
        divisor: denominator,
      })
    );
    const dividends = Object.values(chart.events.dividends).flatMap((paid): Announcement | [] => {
      const date = istanbulDay(paid.date);
      const gross = beforeSplits(paid.amount, chart, (splitDay) => splitDay >= date);
      return isPrice(gross) ? { kind: 'dividend', date, gross } : [];
    });
    return [...splits, ...dividends];
  },
};
