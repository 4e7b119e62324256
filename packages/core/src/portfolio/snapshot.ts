import { z } from 'zod';
import { toDecimal, type Decimal } from '../money';
import { daySchema, decimalSchema } from '../schema';

export const portfolioSnapshotSchema = z.object({
  date: daySchema,
  valueTry: decimalSchema,
  costTry: decimalSchema,
});
export type PortfolioSnapshot = z.infer<typeof portfolioSnapshotSchema>;

/** A later or back-dated trade changes the cost, which retires a snapshot without a write. */
export const stillHolds = (snapshot: PortfolioSnapshot, liraCost: Decimal | null) =>
  liraCost !== null && snapshot.costTry === toDecimal(liraCost, 2);

declare module '../record/entities' {
  interface RecordSchemas {
    PortfolioSnapshot: typeof portfolioSnapshotSchema;
  }
}
