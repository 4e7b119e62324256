import { z } from 'zod';
import { daySchema } from '../calendar';
import { kurusSchema } from '../money';
import { importMarks, labelSchema, recordIdSchema, type Stored } from '../record';

export const MAX_CARD_INSTALMENTS = 48;
export const MAX_OTHER_NUMBERS = 20;

export const last4Schema = z.string().regex(/^\d{4}$/);

export const cardSchema = z.object({
  name: labelSchema.min(1),
  bank: labelSchema,
  last4: last4Schema,
  /** Virtual and extra cards billed on the same statement. */
  otherLast4: z.array(last4Schema).max(MAX_OTHER_NUMBERS),
  limit: kurusSchema.positive(),
  cutDay: z.int().min(1).max(28),
  dueOffsetDays: z.int().min(1).max(30),
  addedOn: daySchema,
  /** The bank's own figure from a mid-period summary, and which figure it was. */
  bankCurrentDebt: kurusSchema.optional(),
  bankDebtAt: daySchema.optional(),
  bankDebtKind: z.enum(['currentDebt', 'periodSpending']).optional(),
});
export type Card = Stored<typeof cardSchema>;

export const cardSpendSchema = z.object({
  cardId: recordIdSchema,
  /** The whole purchase. A refund is negative. */
  amount: kurusSchema,
  date: daySchema,
  description: labelSchema,
  instalments: z.int().min(1).max(MAX_CARD_INSTALMENTS),
  /** Parts paid before tracking began, which are owed nowhere. */
  settledParts: z.int().min(0).max(MAX_CARD_INSTALMENTS).optional(),
  /** Set on what the bank itself charged. */
  kind: z.enum(['fee', 'interest']).optional(),
  /** The cut that bills part 1, where the date alone would say otherwise. */
  firstCut: daySchema.optional(),
  /** The cut that bills every remaining part of a plan closed early. */
  lastCut: daySchema.optional(),
  /** The cut that had billed it whole before it was split. The first part's cut gives that back. */
  wholeCut: daySchema.optional(),
  ...importMarks,
});
export type CardSpend = Stored<typeof cardSpendSchema>;

/** A statement as the bank printed it. */
export const cardStatementSchema = z.object({
  cardId: recordIdSchema,
  cutDate: daySchema,
  debt: kurusSchema,
  minPayment: kurusSchema.nonnegative().optional(),
  dueDate: daySchema,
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
