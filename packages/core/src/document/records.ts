import { z } from 'zod';
import { labelSchema, recordChangeSchema, recordIdSchema, type Stored } from '../record';
import { instantSchema } from '../schema';
import { docTypeSchema } from './kinds';

export const importBatchSchema = z.object({
  docType: docTypeSchema,
  createdAt: instantSchema,
  status: z.enum(['applied', 'undone']),
  /** The card's name or the traded codes, for the history list. */
  subject: labelSchema,
  /** The card or holdings it went into. */
  targets: z.array(recordIdSchema),
  /** The fields it changed. The rows it added are not here: they carry its id. */
  changes: z.array(recordChangeSchema),
  /** How many records it wrote, and a hash of them. Without these, `changes` holds each whole. */
  count: z.int().optional(),
  digest: z.string().max(64).optional(),
});
export type ImportBatch = Stored<typeof importBatchSchema>;

declare module '../record/entities' {
  interface RecordSchemas {
    ImportBatch: typeof importBatchSchema;
  }
}
