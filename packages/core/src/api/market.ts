import { z } from 'zod';
import { daySchema, instantSchema } from '../schema';
import { MAX_RATE_DATES } from './limits';

export const priceSchema = z.number().positive();

export const instrumentSchema = z.object({
  id: z.string(),
  kind: z.enum(['currency', 'metal', 'bazaar', 'stock', 'fund']),
  symbol: z.string(),
  name: z.string(),
  currency: z.string(),
});
export type Instrument = z.infer<typeof instrumentSchema>;

export const quoteSchema = z.object({
  instrumentId: z.string(),
  bid: priceSchema,
  ask: priceSchema,
  last: priceSchema,
  prevClose: priceSchema,
  at: instantSchema.describe('When the server last confirmed that this is the current price'),
  asOf: instantSchema.optional().describe("The price's own time"),
  source: z.string(),
  delayMinutes: z.number().optional().describe('How late the source publishes its prices'),
  prevBid: priceSchema.optional().describe("A bank's or dealer's bid when it last closed"),
  seenClose: priceSchema
    .optional()
    .describe(
      "A stock's last price that the server read in the session before. No split restates it"
    ),
  outOfHours: z.boolean().optional().describe('The bank or dealer is outside its dealing hours'),
  valuation: z
    .object({
      bid: priceSchema,
      ask: priceSchema,
      prevBid: priceSchema.optional(),
      at: instantSchema,
      asOf: instantSchema,
      isMarket: z.boolean().optional().describe("The market's price, since none in hours is known"),
    })
    .optional()
    .describe('Out of hours: its last in-hours price, moved with the market since'),
});
export type Quote = z.infer<typeof quoteSchema>;

export const quotesQuerySchema = z.object({
  ids: z.string().max(8000).optional().describe('Stock and fund ids, separated by commas'),
});

const moversOfMarket = z.object({ gainers: quoteSchema.array(), losers: quoteSchema.array() });

export const moversSchema = z.object({ stocks: moversOfMarket, funds: moversOfMarket });
export type Movers = z.infer<typeof moversSchema>;

export const searchQuerySchema = z.object({ q: z.string().trim().min(1).max(60) });

export const historyRangeSchema = z.enum(['1D', '1W', '1M', '1Y', '5Y']);
export type HistoryRange = z.infer<typeof historyRangeSchema>;

export const retryQuerySchema = z.object({
  retry: z
    .literal('true')
    .optional()
    .describe('Ask a source again, though it has only just failed'),
});

export const historyQuerySchema = retryQuerySchema.extend({
  instrumentId: z.string().min(1).max(80),
  range: historyRangeSchema,
  until: daySchema.optional().describe("End the range with this day's close instead of now"),
});

export const pricePointSchema = z.object({
  instrumentId: z.string(),
  at: instantSchema,
  price: priceSchema,
  estimated: z.boolean().optional().describe("Scaled from the market's price, not read as such"),
});
export type PricePoint = z.infer<typeof pricePointSchema>;

export const ratesQuerySchema = z.object({
  dates: z
    .string()
    .transform((list) => list.split(','))
    .pipe(z.array(daySchema).max(MAX_RATE_DATES))
    .describe('Days, separated by commas'),
});

export const dayRatesSchema = z.object({
  date: daySchema,
  rateDate: daySchema.describe('The latest bulletin on or before the date'),
  usdTry: priceSchema,
  eurTry: priceSchema,
});
export type DayRates = z.infer<typeof dayRatesSchema>;

export const inflationPointSchema = z.object({ month: z.string(), index: priceSchema });
export type InflationPoint = z.infer<typeof inflationPointSchema>;

const sourceHealthSchema = z.object({
  name: z.string(),
  state: z
    .enum(['ok', 'degraded', 'down', 'idle', 'off'])
    .describe('Degraded: answers, but not in full. Idle: not needed yet'),
  lastSuccess: instantSchema.nullable(),
  problem: z.string().optional(),
});
export type SourceHealth = z.infer<typeof sourceHealthSchema>;

export const healthSchema = z.object({
  status: z.literal('ok'),
  sources: z.array(sourceHealthSchema),
});
