import { z } from 'zod';
import { labelSchema, recordIdSchema, type Stored } from '../record';
import { daySchema, kurusSchema } from '../schema';

export const DEBT_DIRECTIONS = ['borrowed', 'lent'] as const;

/** Hundredths of the debt's unit: kuruş, cents, or hundredths of a gram or of a coin. */
const amountSchema = kurusSchema.positive();

/** Something borrowed from a person or lent to one, to be given back in kind. */
export const personDebtSchema = z.object({
  person: labelSchema.min(1),
  direction: z.enum(DEBT_DIRECTIONS),
  /** An instrument's id. */
  unit: recordIdSchema,
  amount: amountSchema,
  date: daySchema,
  dueDate: daySchema.optional(),
  note: labelSchema.optional(),
});
export type PersonDebt = Stored<typeof personDebtSchema>;

export const personRepaymentSchema = z.object({
  debtId: recordIdSchema,
  amount: amountSchema,
  date: daySchema,
});
export type PersonRepayment = Stored<typeof personRepaymentSchema>;

declare module '../record/entities' {
  interface RecordSchemas {
    PersonDebt: typeof personDebtSchema;
    PersonRepayment: typeof personRepaymentSchema;
  }
}
