import { z } from 'zod';
import { labelSchema, recordIdSchema, type Stored } from '../record';
import { daySchema, kurusSchema } from '../schema';

export const ASSET_KINDS = ['home', 'car', 'pension', 'other'] as const;
export type AssetKind = (typeof ASSET_KINDS)[number];

/** Something with no market price. It counts in net worth, and never in the portfolio. */
export const assetSchema = z.object({
  kind: z.enum(ASSET_KINDS),
  name: labelSchema.optional(),
  /** The state's share of a pension vests over years, so it counts only once the user says so. */
  countsStateShare: z.boolean().optional(),
});
export type Asset = Stored<typeof assetSchema>;

export const assetEstimateSchema = z.object({
  assetId: recordIdSchema,
  date: daySchema,
  /** Zero once it is sold. A pension's is the user's own savings. */
  value: kurusSchema.nonnegative(),
  stateShare: kurusSchema.nonnegative().optional(),
});
export type AssetEstimate = Stored<typeof assetEstimateSchema>;

declare module '../record/entities' {
  interface RecordSchemas {
    Asset: typeof assetSchema;
    AssetEstimate: typeof assetEstimateSchema;
  }
}
