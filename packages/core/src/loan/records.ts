import { z } from 'zod';
import { labelSchema, recordIdSchema, type Stored } from '../record';
import { daySchema, decimalSchema, kurusSchema } from '../schema';

export const LOAN_KINDS = ['personal', 'vehicle', 'housing'] as const;
export type LoanKind = (typeof LOAN_KINDS)[number];

export const MAX_LOAN_MONTHS = 120;

const partSchema = kurusSchema.nonnegative();

/** One line of the bank's plan. What `amount` holds beyond its four parts is insurance and fees. */
const printedRowSchema = z.object({
  dueDate: daySchema,
  amount: partSchema,
  principal: partSchema,
  interest: partSchema,
  kkdf: partSchema,
  bsmv: partSchema,
});
export type PrintedRow = z.infer<typeof printedRowSchema>;

export const loanSchema = z.object({
  kind: z.enum(LOAN_KINDS),
  name: labelSchema.optional(),
  principal: kurusSchema.positive(),
  monthlyRate: decimalSchema,
  termMonths: z.int().min(1).max(MAX_LOAN_MONTHS),
  /** The day the loan was drawn. */
  startDate: daySchema,
  /** The day of the month on which instalments fall due. */
  reminderDay: z.int().min(1).max(31),
  kkdf: decimalSchema,
  bsmv: decimalSchema,
  /** Where the first period is not one month. Its interest then follows its days. */
  firstDueDate: daySchema.optional(),
  bankInstalment: kurusSchema.positive().optional(),
  /** The bank's whole plan, a row for each month of the term. It wins over the formula. */
  printedRows: z.array(printedRowSchema).min(1).max(MAX_LOAN_MONTHS).optional(),
});
export type LoanTerms = z.infer<typeof loanSchema>;
export type Loan = Stored<typeof loanSchema>;

/** What the user set on one row of a schedule. The rest of the row follows from the loan. */
export const instalmentSchema = z.object({
  parentId: recordIdSchema,
  parentType: z.literal('loan'),
  no: z.int().min(1),
  paid: z.boolean(),
  /** The bank's figure and date, where they differ from the computed ones. */
  amount: kurusSchema.positive().optional(),
  dueDate: daySchema.optional(),
});
export type Instalment = Stored<typeof instalmentSchema>;

export const PREPAYMENT_EFFECTS = ['instalment', 'term'] as const;

/** Principal paid ahead of the schedule. */
export const loanPrepaymentSchema = z.object({
  loanId: recordIdSchema,
  date: daySchema,
  /** How many instalments come before it. Only those after them change. */
  after: z.int().min(0).max(MAX_LOAN_MONTHS),
  amount: kurusSchema.positive(),
  lowers: z.enum(PREPAYMENT_EFFECTS),
  /** Paid with it: the interest and taxes on that amount since the last instalment, and a fee. */
  charges: partSchema,
  fee: partSchema,
  /** The lowered instalment, where the bank's differs from the formula's. */
  bankInstalment: kurusSchema.positive().optional(),
});
export type Prepayment = z.infer<typeof loanPrepaymentSchema> & { id: string };

declare module '../record/entities' {
  interface RecordSchemas {
    Loan: typeof loanSchema;
    Instalment: typeof instalmentSchema;
    LoanPrepayment: typeof loanPrepaymentSchema;
  }
}
