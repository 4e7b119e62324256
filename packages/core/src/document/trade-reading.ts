import { z } from 'zod';
import { labelSchema } from '../record';
import { daySchema } from '../schema';
import { amount, common, currencyCode, lineNumber, type ReadingWarning } from './common';
import { tradeAddsUp } from './sums';

const quantity = z.number().positive().max(1e12);

/** What a row is about, and where it is kept. */
const assetSchema = z.object({
  line: lineNumber,
  /** The fund's, stock's or currency's code; `XAU` or `XAG` for any metal; empty when none is known. */
  symbol: z.string().regex(/^[A-Z0-9.]{0,12}$/),
  /** As printed, where the document gives a name in place of a code. */
  name: labelSchema.optional(),
  /** Where the document or the catalogue settles it. The quantity is in this instrument's unit. */
  instrumentId: z.string().max(64).optional(),
  /** Metal in hand, as against metal in an account. */
  physical: z.boolean().optional(),
  /** The row's own bank or broker, which comes before the document's. */
  bank: labelSchema.optional(),
});
export type Asset = z.infer<typeof assetSchema>;

/** `side` is the customer's. `amount` is before `fee`; both and the price are in `currency`. */
export const tradeRowSchema = assetSchema.extend({
  date: daySchema,
  side: z.enum(['buy', 'sell']),
  quantity,
  unitPrice: amount.positive(),
  amount: amount.positive(),
  fee: amount.optional(),
  currency: currencyCode,
  /** For a purchase in a rights issue or a public offering. */
  through: z.enum(['rights', 'offering']).optional(),
});
export type TradeRow = z.infer<typeof tradeRowSchema>;

export const tradeEventSchema = z.discriminatedUnion('kind', [
  /** `amount` is what reached the customer, after withholding. */
  assetSchema.extend({
    kind: z.literal('dividend'),
    date: daySchema,
    amount: amount.positive(),
    currency: currencyCode,
  }),
  /** A bonus issue that gave the customer `quantity` more units. */
  assetSchema.extend({ kind: z.literal('bonus'), date: daySchema, quantity }),
  /** A split, or a bonus issue printed as a ratio: every `divisor` units became `factor`. */
  assetSchema.extend({
    kind: z.literal('split'),
    date: daySchema,
    factor: quantity,
    divisor: quantity,
  }),
]);
export type TradeEvent = z.infer<typeof tradeEventSchema>;

const tradeDocument = {
  ...common,
  rows: z.array(tradeRowSchema),
  events: z.array(tradeEventSchema).optional(),
};

export const tradeListReadingSchema = z.object({ docType: z.literal('fundTx'), ...tradeDocument });
export const receiptReadingSchema = z.object({
  docType: z.literal('metalReceipt'),
  ...tradeDocument,
});
export type TradeReading = z.infer<typeof tradeListReadingSchema | typeof receiptReadingSchema>;

export const tradeFaults = ({ rows }: TradeReading) =>
  rows.flatMap((trade, row): ReadingWarning[] =>
    tradeAddsUp(trade) ? [] : [{ code: 'amount_mismatch', row }]
  );

/** `unitCost` is the average cost, where the list gives one. */
export const holdingRowSchema = assetSchema.extend({
  quantity,
  unitCost: amount.positive().optional(),
  currency: currencyCode,
});
export type HoldingRow = z.infer<typeof holdingRowSchema>;

export const holdingListReadingSchema = z.object({
  docType: z.literal('holdingList'),
  ...common,
  rows: z.array(holdingRowSchema),
});
export type HoldingListReading = z.infer<typeof holdingListReadingSchema>;
