import { z } from 'zod';
import { importMarks, labelSchema, recordIdSchema, type Stored } from '../record';
import { currencySchema, daySchema, kurusSchema, positiveDecimalSchema } from '../schema';

export const MAX_CARD_INSTALMENTS = 48;
export const MAX_OTHER_NUMBERS = 20;
export const MAX_EARLIER_TERMS = 100;

export const last4Schema = z.string().regex(/^\d{4}$/);

/** Set on the records of a dollar or euro balance, whose amounts are cents. */
const foreignCurrency = currencySchema.exclude(['TRY']).optional();

const termsSchema = z.object({
  limit: kurusSchema.positive(),
  cutDay: z.int().min(1).max(28),
  /** Takes the place of `cutDay`. A shorter month cuts on its last day, so 31 is always the last. */
  monthEnd: z.int().min(29).max(31).optional(),
  dueOffsetDays: z.int().min(1).max(30),
});
export type CardTerms = z.infer<typeof termsSchema>;

const earlierTermsSchema = termsSchema.extend({
  /** The last cut under these terms. */
  until: daySchema,
  /** The months after it that had no cut, since the new cut day came too soon or had passed. */
  skippedMonths: z.int().min(1).max(12).optional(),
});

export const cardSchema = z.object({
  name: labelSchema.min(1),
  bank: labelSchema,
  last4: last4Schema,
  /** Virtual and extra cards billed on the same statement. */
  otherLast4: z.array(last4Schema).max(MAX_OTHER_NUMBERS),
  ...termsSchema.shape,
  /** Oldest first. */
  earlierTerms: z.array(earlierTermsSchema).max(MAX_EARLIER_TERMS).optional(),
  /** The card whose limit this one draws on. */
  sharesLimitWith: recordIdSchema.optional(),
  addedOn: daySchema,
  /** The bank's own figure from a mid-period summary, and which figure it was. */
  bankCurrentDebt: kurusSchema.optional(),
  bankDebtAt: daySchema.optional(),
  bankDebtKind: z.enum(['currentDebt', 'periodSpending']).optional(),
});
export type Card = Stored<typeof cardSchema>;

export const cardSpendSchema = z.object({
  cardId: recordIdSchema,
  /** The whole purchase, or the principal of a plan that bears interest. A refund is negative. */
  amount: kurusSchema,
  currency: foreignCurrency,
  date: daySchema,
  description: labelSchema,
  instalments: z.int().min(1).max(MAX_CARD_INSTALMENTS),
  /** Parts paid before tracking began, which are owed nowhere. */
  settledParts: z.int().min(0).max(MAX_CARD_INSTALMENTS).optional(),
  /** The bank's own parts, one an instalment. What they exceed `amount` by is interest and tax. */
  partAmounts: z.array(kurusSchema).max(MAX_CARD_INSTALMENTS).optional(),
  /** A percentage before taxes, which gives the parts where the bank's own are not known. */
  monthlyRate: positiveDecimalSchema.optional(),
  /** Absent on a purchase and a refund. */
  kind: z.enum(['fee', 'interest', 'cashAdvance', 'restructuring']).optional(),
  /** On interest that a payment recorded, until the user corrects it. */
  estimated: z.literal(true).optional(),
  /** The purchase that a refund gives back. */
  refundOf: recordIdSchema.optional(),
  /** The cut that bills part 1, where the date alone would say otherwise. */
  firstCut: daySchema.optional(),
  /** The cut that bills every remaining part of a plan closed early. */
  lastCut: daySchema.optional(),
  /** The cut that had billed it whole before it was split. The next cut gives that back. */
  wholeCut: daySchema.optional(),
  /** How much of the card's recorded debt a restructuring replaces on its date. */
  takesOver: kurusSchema.positive().optional(),
  ...importMarks,
});
export type CardSpend = Stored<typeof cardSpendSchema>;

/** A statement as the bank printed it. */
export const cardStatementSchema = z.object({
  cardId: recordIdSchema,
  cutDate: daySchema,
  debt: kurusSchema,
  currency: foreignCurrency,
  minPayment: kurusSchema.nonnegative().optional(),
  dueDate: daySchema,
  limit: kurusSchema.positive().optional(),
  nextCutDate: daySchema.optional(),
  nextDueDate: daySchema.optional(),
  ...importMarks,
});
export type CardStatement = Stored<typeof cardStatementSchema>;

declare module '../record/entities' {
  interface RecordSchemas {
    Card: typeof cardSchema;
    CardSpend: typeof cardSpendSchema;
    CardStatement: typeof cardStatementSchema;
  }
}
