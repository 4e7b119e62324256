// The reply of POST /documents. Amounts are in lira. What was not read is absent, never guessed.
import { z } from 'zod';
import { daySchema } from '../calendar';
import { last4Schema } from '../card';
import { MAX_KURUS } from '../money';
import { labelSchema } from '../record';

export const docTypeSchema = z.enum(['cardStatement', 'midPeriod', 'fundTx', 'metalReceipt']);
export type DocType = z.infer<typeof docTypeSchema>;

const MAX_LIRA = MAX_KURUS / 100;
/** Negative when the bank owes the customer. */
const balance = z.number().min(-MAX_LIRA).max(MAX_LIRA);
const amount = z.number().min(0).max(MAX_LIRA);
const partNumber = z.int().min(1).max(99);
const currencyCode = z.string().regex(/^[A-Z]{3}$/);

/** The last three belong to a mid-period summary, the others to a statement. */
const fieldsSchema = z
  .object({
    periodDebt: balance,
    minPayment: amount,
    dueDate: daySchema,
    cutDate: daySchema,
    nextCutDate: daySchema,
    nextDueDate: daySchema,
    previousBalance: balance,
    limit: amount,
    currentDebt: balance,
    periodSpending: balance,
    asOf: daySchema,
  })
  .partial();
export type ReadingFields = z.infer<typeof fieldsSchema>;
export type ReadingField = keyof ReadingFields;

/** `amount` is what this document bills. `part` comes without `parts` when no count is printed. */
export const cardRowSchema = z.object({
  date: daySchema,
  description: labelSchema,
  amount: amount.positive(),
  kind: z.enum(['purchase', 'refund', 'payment', 'fee']),
  part: partNumber.optional(),
  parts: partNumber.optional(),
});
export type CardRow = z.infer<typeof cardRowSchema>;

/** `side` is the customer's. `amount` is before `fee`; both and the price are in `currency`. */
export const tradeRowSchema = z.object({
  date: daySchema,
  side: z.enum(['buy', 'sell']),
  symbol: z.string().regex(/^[A-Z0-9.]{1,12}$/),
  quantity: z.number().positive().max(1e12),
  unitPrice: amount.positive(),
  amount: amount.positive(),
  fee: amount.optional(),
  currency: currencyCode,
});
export type TradeRow = z.infer<typeof tradeRowSchema>;

const READING_WARNINGS = [
  /** `field` was looked for and not found. */
  'missing',
  /** `field` or `row` was hard to read, or is printed twice with different values. */
  'doubtful',
  /** The printed total (`field`) less what the rows give is `gap`. */
  'sum_mismatch',
  'minimum_above_debt',
  'due_before_cut',
  /** Quantity × price is not the amount of `row`. */
  'amount_mismatch',
  /** The document does not settle whether `row` is a buy or a sale. */
  'side_unsure',
  /** `row` is an instalment whose count is not printed. */
  'parts_unknown',
  /** `count` lines looked like transactions and could not be read. */
  'rows_skipped',
  /** The AI model and the built-in reader differ on `field` or `row`, or else on the rows. */
  'model_disagrees',
  /** The AI model gave no usable answer, so this is the built-in reading. */
  'model_failed',
] as const;

const warningSchema = z.object({
  code: z.enum(READING_WARNINGS),
  field: z.enum([...fieldsSchema.keyof().options, 'last4']).optional(),
  /** An index into `rows`. */
  row: z.int().min(0).optional(),
  gap: z.number().optional(),
  count: z.int().optional(),
});
export type ReadingWarning = z.infer<typeof warningSchema>;

/** A balance, or with `date` a row, billed in another currency. It is in no lira figure. */
const foreignAmountSchema = z.object({
  currency: currencyCode,
  amount: balance,
  date: daySchema.optional(),
  description: labelSchema.optional(),
});
export type ForeignAmount = z.infer<typeof foreignAmountSchema>;

const common = {
  /** As in `BANK_NAMES` when it is one of those. */
  bank: labelSchema.optional(),
  last4: last4Schema.optional(),
  otherLast4: z.array(last4Schema),
  fields: fieldsSchema,
  foreign: z.array(foreignAmountSchema).optional(),
  warnings: z.array(warningSchema),
};

const cardReadingSchema = z.object({
  docType: docTypeSchema.extract(['cardStatement', 'midPeriod']),
  ...common,
  rows: z.array(cardRowSchema),
});
export type CardReading = z.infer<typeof cardReadingSchema>;

const tradeReadingSchema = z.object({
  docType: docTypeSchema.extract(['fundTx', 'metalReceipt']),
  ...common,
  rows: z.array(tradeRowSchema),
});
export type TradeReading = z.infer<typeof tradeReadingSchema>;

export const readingSchema = z.discriminatedUnion('docType', [
  cardReadingSchema,
  tradeReadingSchema,
]);
export type Reading = z.infer<typeof readingSchema>;

export const isCardReading = (reading: Reading): reading is CardReading =>
  reading.docType === 'cardStatement' || reading.docType === 'midPeriod';
