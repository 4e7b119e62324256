import { z } from 'zod';
import { currencySchema, daySchema, kurusSchema } from '../schema';
import { importMarks, recordIdSchema, type Stored } from './fields';

export const paymentSchema = z.object({
  targetId: recordIdSchema,
  targetType: z.enum(['card', 'overdraft', 'loan']),
  amount: kurusSchema.positive(),
  date: daySchema,
  /** Set when it pays a card's dollar or euro balance, and `amount` is cents. */
  currency: currencySchema.exclude(['TRY']).optional(),
  /** The cut of the card statement that lists it, where the date alone would say otherwise. */
  listedCut: daySchema.optional(),
  ...importMarks,
});
export type Payment = Stored<typeof paymentSchema>;

declare module './entities' {
  interface RecordSchemas {
    Payment: typeof paymentSchema;
  }
}
