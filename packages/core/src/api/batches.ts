// Routes that answer for many instruments at once. Each instrument succeeds or fails by itself.
import { z } from 'zod';
import { daySchema } from '../schema';
import { MAX_BATCH_IDS } from './limits';
import { priceSchema } from './market';

const idSchema = z.string().min(1).max(80);

export const idsQuerySchema = z.object({
  ids: z
    .string()
    .transform((list) => list.split(','))
    .pipe(idSchema.array().max(MAX_BATCH_IDS))
    .describe('Instrument ids, separated by commas'),
});

const fetchStateSchema = z
  .enum(['ready', 'none', 'pending', 'failed'])
  .describe(
    'None: every source says there is nothing. Pending: being fetched, so ask again in a few seconds. ' +
      'Failed: its sources are down. With those two, what is given is right but may end early'
  );
export type FetchState = z.infer<typeof fetchStateSchema>;

export const closesRequestSchema = z.object({
  series: z.object({ instrumentId: idSchema, from: daySchema }).array().max(MAX_BATCH_IDS),
});

export const dailyClosesSchema = z.object({
  instrumentId: z.string(),
  state: fetchStateSchema,
  start: daySchema.describe(
    'The day of the first price: the last close on or before `from`, if any'
  ),
  prices: priceSchema
    .nullable()
    .array()
    .describe('The closing ask as traded, one a calendar day up to yesterday. Null: no trading'),
  estimatedThrough: daySchema.optional().describe("The last day scaled from the market's price"),
});
export type DailyCloses = z.infer<typeof dailyClosesSchema>;

const capitalIncrease = {
  date: daySchema,
  isExDate: z
    .boolean()
    .describe(
      'The price is known to have changed on this day. If not, it may have up to 15 days earlier'
    ),
};

const corporateActionSchema = z.discriminatedUnion('kind', [
  z
    .object({
      kind: z.literal('split'),
      ...capitalIncrease,
      factor: priceSchema,
      divisor: priceSchema,
    })
    .describe('A split or bonus issue: every `divisor` shares become `factor`'),
  z
    .object({ kind: z.literal('rights'), ...capitalIncrease, ratio: priceSchema })
    .describe('Each share may buy `ratio` new ones'),
  z
    .object({
      kind: z.literal('dividend'),
      date: daySchema,
      gross: priceSchema,
      net: priceSchema.optional(),
    })
    .describe("Cash for each share held before the day, in the stock's currency"),
]);
export type CorporateAction = z.infer<typeof corporateActionSchema>;

export const stockActionsSchema = z.object({
  instrumentId: z.string(),
  state: fetchStateSchema,
  actions: corporateActionSchema.array().describe('Oldest first. An announced one may lie ahead'),
});
export type StockActions = z.infer<typeof stockActionsSchema>;

export const dayLineSchema = z.object({
  instrumentId: z.string(),
  prices: priceSchema.array().describe('The last day of trading, half an hour apart'),
});
export type DayLine = z.infer<typeof dayLineSchema>;
