// Kesedar's own transactions sheet. Its rows are whole records, so nothing is guessed or rounded.
import { z } from 'zod';
import { holdingSchema, transactionSchema } from '../portfolio';
import { positiveDecimalSchema } from '../schema';
import { common, lineNumber } from './common';

const holdingKey = holdingSchema.pick({ type: true, instrumentId: true, bank: true, serial: true });

export const exportedRowSchema = z.object({
  line: lineNumber,
  holding: holdingKey,
  /** Where a transfer goes. */
  destination: holdingKey.optional(),
  /** The holding's price, where the user set it by hand. */
  currentPrice: positiveDecimalSchema.optional(),
  equityHeavy: holdingSchema.shape.equityHeavy,
  terms: transactionSchema.omit({
    holdingId: true,
    toHoldingId: true,
    entryOrder: true,
    typedRates: true,
    actionId: true,
    importBatchId: true,
    fingerprint: true,
  }),
});
export type ExportedRow = z.infer<typeof exportedRowSchema>;

export const exportReadingSchema = z.object({
  docType: z.literal('ownExport'),
  ...common,
  rows: z.array(exportedRowSchema),
});
export type ExportReading = z.infer<typeof exportReadingSchema>;
