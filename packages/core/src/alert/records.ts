import { z } from 'zod';
import { PAYMENT_METHODS } from '../offer';
import type { Stored } from '../record';
import { daySchema, instantSchema, positiveDecimalSchema } from '../schema';

export const QUOTE_ALERT_KINDS = ['above', 'below', 'move'] as const;
export const QUOTE_SIDES = ['ask', 'bid'] as const;

export const priceAlertSchema = z.object({
  kind: z.enum([...QUOTE_ALERT_KINDS, 'offer']),
  /** An instrument's id, or for an offer the product's key. */
  subject: z.string().min(1).max(80),
  /** A price, or for a move a percentage. */
  level: positiveDecimalSchema,
  /** The trading day in whose shares a stock's level is stated. */
  sharesOf: daySchema.optional(),
  /** Absent for a single price. */
  side: z.enum(QUOTE_SIDES).optional(),
  method: z.enum(PAYMENT_METHODS).optional(),
  /** A day whose move had already happened when the alert was set. */
  quietOn: daySchema.optional(),
  /** An alert rings once. Saving it again sets it again. */
  rang: z.object({ at: instantSchema, price: positiveDecimalSchema }).optional(),
});
export type AlertTerms = z.infer<typeof priceAlertSchema>;
export type PriceAlert = Stored<typeof priceAlertSchema>;

declare module '../record/entities' {
  interface RecordSchemas {
    PriceAlert: typeof priceAlertSchema;
  }
}
