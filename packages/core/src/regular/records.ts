import { z } from 'zod';
import { labelSchema, recordIdSchema, type Stored } from '../record';
import { daySchema, kurusSchema } from '../schema';

export const REGULAR_KINDS = ['income', 'bill'] as const;

/** Income or a bill that comes round. It is only ever expected, and is no debt. */
export const regularSchema = z.object({
  kind: z.enum(REGULAR_KINDS),
  name: labelSchema.min(1),
  amount: kurusSchema.positive(),
  day: z.int().min(1).max(31),
  /** Set on one that comes once a year. */
  monthOfYear: z.int().min(1).max(12).optional(),
  until: daySchema.optional(),
  /** The card a bill is charged to. Once that card is deleted, it is paid from money in hand. */
  cardId: recordIdSchema.optional(),
});
export type Regular = Stored<typeof regularSchema>;

export const regularChangeSchema = z.object({
  regularId: recordIdSchema,
  month: z.string().regex(/^\d{4}-\d{2}$/),
  /** Zero skips the month. */
  amount: kurusSchema.nonnegative(),
});

export const moneyInHandSchema = z.object({
  amount: kurusSchema.nonnegative(),
  date: daySchema,
  /** The payments of that very day which the amount already allows for. */
  counted: z.array(recordIdSchema),
  /** An instalment has no day of payment, so this is how many of each loan had been paid. */
  instalmentsPaid: z.record(recordIdSchema, z.int().nonnegative()),
});
export type MoneyInHand = Stored<typeof moneyInHandSchema>;

declare module '../record/entities' {
  interface RecordSchemas {
    Regular: typeof regularSchema;
    RegularChange: typeof regularChangeSchema;
    MoneyInHand: typeof moneyInHandSchema;
  }
}
