import { z } from 'zod';
import { labelSchema, recordIdSchema, type Stored } from '../record';
import { daySchema, decimalSchema, kurusSchema } from '../schema';

export const overdraftSchema = z.object({
  bank: labelSchema.min(1),
  limit: kurusSchema.positive(),
  monthlyRate: decimalSchema,
  /** Oldest first. Each held for the nights before its day. */
  earlierRates: z.array(z.object({ monthlyRate: decimalSchema, until: daySchema })).optional(),
  statementDay: z.int().min(1).max(31),
});
export type Overdraft = Stored<typeof overdraftSchema>;

export const overdraftDrawSchema = z.object({
  overdraftId: recordIdSchema,
  amount: kurusSchema.positive(),
  date: daySchema,
});

/** Interest and taxes of one statement, paid or added to the balance. */
export const overdraftInterestSchema = overdraftDrawSchema.extend({
  addedToBalance: z.boolean(),
  statementDate: daySchema,
  /** It is the bank's own figure, so nothing of the estimate stays due. */
  settles: z.boolean(),
});

declare module '../record/entities' {
  interface RecordSchemas {
    Overdraft: typeof overdraftSchema;
    OverdraftDraw: typeof overdraftDrawSchema;
    OverdraftInterest: typeof overdraftInterestSchema;
  }
}
