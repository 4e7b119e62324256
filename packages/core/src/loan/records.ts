import { z } from 'zod';
import { daySchema } from '../calendar';
import { decimalSchema, kurusSchema } from '../money';
import { recordIdSchema, type Stored } from '../record/fields';

export const loanSchema = z.object({
  kind: z.enum(['personal', 'vehicle', 'housing']),
  principal: kurusSchema.positive(),
  monthlyRate: decimalSchema,
  termMonths: z.int().min(1).max(120),
  startDate: daySchema,
  reminderDay: z.int().min(1).max(31),
  kkdf: decimalSchema,
  bsmv: decimalSchema,
});
export type Loan = Stored<typeof loanSchema>;

export const instalmentSchema = z.object({
  parentId: recordIdSchema,
  parentType: z.literal('loan'),
  no: z.int().min(1),
  paid: z.boolean(),
});
export type Instalment = Stored<typeof instalmentSchema>;
