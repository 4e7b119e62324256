import { z } from 'zod';
import { daySchema } from '../calendar';
import { kurusSchema } from '../money';
import { importMarks, recordIdSchema, type Stored } from './fields';

export const paymentSchema = z.object({
  targetId: recordIdSchema,
  targetType: z.enum(['card', 'overdraft', 'loan']),
  amount: kurusSchema.positive(),
  date: daySchema,
  ...importMarks,
});
export type Payment = Stored<typeof paymentSchema>;

declare module './entities' {
  interface RecordSchemas {
    Payment: typeof paymentSchema;
  }
}
