import { z } from 'zod';
import { daySchema, instantSchema } from '../calendar';
import { currencySchema, decimalSchema, positiveDecimalSchema } from '../money';
import { importMarks, labelSchema, recordIdSchema, type Stored } from '../record';

export const HOLDING_TYPES = [
  'gold-physical',
  'gold-digital',
  'silver-physical',
  'silver-digital',
  'stock',
  'fund',
  'cash',
] as const;
export type HoldingType = (typeof HOLDING_TYPES)[number];

export const holdingSchema = z.object({
  type: z.enum(HOLDING_TYPES),
  instrumentId: z.string().min(1).max(64),
  bank: labelSchema.optional(),
  createdAt: instantSchema,
  manualPrice: z.object({ price: positiveDecimalSchema, at: instantSchema }).optional(),
});
export type Holding = Stored<typeof holdingSchema>;

/** What makes a holding one of its own. */
export type HoldingKey = Pick<Holding, 'type' | 'instrumentId' | 'bank'>;

export const RATE_NAMES = ['usdTry', 'eurTry'] as const;
export type RateName = (typeof RATE_NAMES)[number];

export const transactionSchema = z.object({
  holdingId: recordIdSchema,
  /** Where a transfer's units go. */
  toHoldingId: recordIdSchema.optional(),
  side: z.enum(['buy', 'sell', 'split', 'dividend']),
  date: daySchema,
  /** Orders the transactions of one day: the time of entry in milliseconds. */
  entryOrder: z.int(),
  quantity: decimalSchema.optional(),
  unitPrice: decimalSchema.optional(),
  /** The amount before fees, where that was given rather than a unit price. */
  total: decimalSchema.optional(),
  fee: decimalSchema.optional(),
  /** A split turns every `divisor` units (one, when absent) into `factor` units. */
  factor: positiveDecimalSchema.optional(),
  divisor: positiveDecimalSchema.optional(),
  currency: currencySchema,
  /** That day's rates. Absent while they are pending. */
  usdTry: positiveDecimalSchema.optional(),
  eurTry: positiveDecimalSchema.optional(),
  /** Those that the user typed, which stay when the date is moved. */
  typedRates: z.array(z.enum(RATE_NAMES)).max(RATE_NAMES.length).optional(),
  ...importMarks,
});
export type Transaction = Stored<typeof transactionSchema>;

/** What happened, apart from where it is filed. */
export type TransactionTerms = Omit<z.infer<typeof transactionSchema>, 'holdingId' | 'entryOrder'>;

declare module '../record/entities' {
  interface RecordSchemas {
    Holding: typeof holdingSchema;
    Transaction: typeof transactionSchema;
  }
}
