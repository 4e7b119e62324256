import { z } from 'zod';
import { importMarks, labelSchema, recordIdSchema, type Stored } from '../record';
import {
  currencySchema,
  daySchema,
  decimalSchema,
  instantSchema,
  instrumentIdSchema,
  positiveDecimalSchema,
} from '../schema';
import { HOLDING_TYPES, MAX_TERM_DAYS, TRANSACTION_KINDS } from './names';

export const MAX_DISMISSED = 200;

const actionIdSchema = z.string().min(1).max(40);

export const holdingSchema = z.object({
  type: z.enum(HOLDING_TYPES),
  instrumentId: instrumentIdSchema,
  /** Where it is kept: a bank's slug, or the name of a broker or any other place. */
  bank: labelSchema.optional(),
  /** Tells apart holdings that are alike in all of the above, such as two deposits at one bank. */
  serial: recordIdSchema.optional(),
  createdAt: instantSchema,
  manualPrice: z.object({ price: positiveDecimalSchema, at: instantSchema }).optional(),
  /** The user's answer, where a fund's name misleads. */
  equityHeavy: z.boolean().optional(),
  /** The corporate actions that the user chose not to record. */
  dismissedActions: z.array(actionIdSchema).max(MAX_DISMISSED).optional(),
});
export type Holding = Stored<typeof holdingSchema>;

/** What makes a holding one of its own. */
export type HoldingKey = Pick<Holding, 'type' | 'instrumentId' | 'bank' | 'serial'>;

/** The rate and the withholding are percentages. */
const depositTermSchema = z.object({
  yearlyRate: decimalSchema,
  days: z.int().min(1).max(MAX_TERM_DAYS),
  withholding: decimalSchema,
});
export type DepositTerm = z.infer<typeof depositTermSchema>;

export const RATE_NAMES = ['usdTry', 'eurTry'] as const;
export type RateName = (typeof RATE_NAMES)[number];

export const transactionSchema = z.object({
  holdingId: recordIdSchema,
  /** `kindOf` tells the two kinds without a side of their own from the other fields. */
  side: z.enum(TRANSACTION_KINDS).exclude(['freeGift', 'bonus']),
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
  /** The later day whose price and rates it counts at, when its own day has no known price. */
  valuedOn: daySchema.optional(),
  /** Where a transfer's units go. */
  toHoldingId: recordIdSchema.optional(),
  /** A split covers only this many units, because the rest were merged in without it. */
  appliesTo: decimalSchema.optional(),
  /** The corporate action that it was recorded from. */
  actionId: actionIdSchema.optional(),
  /** The deposit term that begins with it. */
  term: depositTermSchema.optional(),
  /** The net interest of the deposit term that ends with it. */
  interest: decimalSchema.optional(),
  interestUse: z.enum(['added', 'paidOut']).optional(),
  note: labelSchema.optional(),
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
