import { z } from 'zod';
import { daySchema, type Day } from '../calendar';
import { decimalSchema, type Decimal } from '../money';

export const portfolioSnapshotSchema = z.object({
  date: daySchema,
  valueTry: decimalSchema,
  costTry: decimalSchema,
});
export type PortfolioSnapshot = z.infer<typeof portfolioSnapshotSchema>;

/** `null` is unknown. */
export interface TimelinePoint {
  day: Day;
  value: Decimal | null;
  cost: Decimal | null;
  /** Something held that day had no market price. */
  estimated: boolean;
}
