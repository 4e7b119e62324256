// What readings of every kind share. Amounts are in lira. What was not read is absent, never guessed.
import { z } from 'zod';
import { last4Schema } from '../card';
import { MAX_KURUS } from '../money';
import { labelSchema } from '../record';
import { daySchema } from '../schema';
import { questionSchema, sheetSchema } from './questions';

const MAX_LIRA = MAX_KURUS / 100;
/** Negative when the bank owes the customer. */
const balance = z.number().min(-MAX_LIRA).max(MAX_LIRA);
export const amount = z.number().min(0).max(MAX_LIRA);
export const currencyCode = z.string().regex(/^[A-Z]{3}$/);
/** A sheet's row, or a text's line, counted from 1 through the whole document. */
export const lineNumber = z.int().min(1).optional();

const fieldsSchema = z
  .object({
    // A statement's.
    periodDebt: balance,
    minPayment: amount,
    dueDate: daySchema,
    cutDate: daySchema,
    nextCutDate: daySchema,
    nextDueDate: daySchema,
    previousBalance: balance,
    limit: amount,
    // A mid-period summary's. A list of holdings may have `asOf` too.
    currentDebt: balance,
    periodSpending: balance,
    asOf: daySchema,
    // A loan plan's. The rate is a percentage, as printed.
    principal: amount,
    monthlyRate: z.number().min(0).max(100),
    termMonths: z.int().min(1),
    startDate: daySchema,
  })
  .partial();
export type ReadingFields = z.infer<typeof fieldsSchema>;
export type ReadingField = keyof ReadingFields;

const READING_WARNINGS = [
  /** `field` was looked for and not found. */
  'missing',
  /** `field`, `row` or `event` was hard to read, or is printed twice with different values. */
  'doubtful',
  /** The printed total (`field`) less what the rows give is `gap`. */
  'sum_mismatch',
  'minimum_above_debt',
  'due_before_cut',
  /** The figures of `row` or `event` contradict each other, as when quantity × price is not the amount. */
  'amount_mismatch',
  /** The document does not settle whether `row` is a buy or a sale. */
  'side_unsure',
  /** `row` may be the bank's own charge as well as a purchase. */
  'kind_unsure',
  /** `row` or `event` is in dollars by its market alone, and may be in lira. */
  'currency_unsure',
  /** `row` is an instalment whose count is not printed. */
  'parts_unknown',
  /** The catalogue lacks the code or name that `row` or `event` prints. */
  'unknown_code',
  /** `count` lines of `leftOut` looked like transactions and could not be read. */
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
  /** An index into `events`. */
  event: z.int().min(0).optional(),
  gap: z.number().optional(),
  count: z.int().optional(),
});
export type ReadingWarning = z.infer<typeof warningSchema>;

const leftOutSchema = z.object({
  line: lineNumber,
  text: z.string(),
  reason: z.enum([
    /** It looks like a transaction, and its date or figures could not be read. */
    'unreadable',
    /** It changes a holding in a way that cannot be imported, such as a transfer with no cost. */
    'unsupported',
    'cancelled',
    'pending',
    /** It bills nothing: points earned or spent, or a zero amount. */
    'no_amount',
    /** It moves money in an account and trades nothing. */
    'cash',
    /** A total, a carried balance or a notice. */
    'not_a_transaction',
    /** Another line or photo gives the same transaction. */
    'repeated',
  ]),
});
export type LeftOut = z.infer<typeof leftOutSchema>;
export type LeftOutReason = LeftOut['reason'];

/** Whether the user's records lack something for want of this line. */
export const isLoss = ({ reason }: LeftOut) => reason === 'unreadable' || reason === 'unsupported';

export const cardRowKind = z.enum(['purchase', 'refund', 'payment', 'fee']);

/** A balance, or with `date` a row, billed in another currency. It is in no lira figure. */
const foreignAmountSchema = z.object({
  currency: currencyCode,
  amount: balance,
  date: daySchema.optional(),
  description: labelSchema.optional(),
  kind: cardRowKind.optional(),
});
export type ForeignAmount = z.infer<typeof foreignAmountSchema>;

export const common = {
  /** As in `BANK_NAMES` when it is one of those. */
  bank: labelSchema.optional(),
  last4: last4Schema.optional(),
  otherLast4: z.array(last4Schema),
  fields: fieldsSchema,
  foreign: z.array(foreignAmountSchema).optional(),
  /** Lines that stand among the transactions and were not taken. */
  leftOut: z.array(leftOutSchema).optional(),
  /** What could be read two ways. The reading follows each question's `assumed`. */
  questions: z.array(questionSchema).optional(),
  /** For a spreadsheet whose columns the user may name otherwise. */
  sheet: sheetSchema.optional(),
  warnings: z.array(warningSchema),
};
