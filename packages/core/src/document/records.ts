import { z } from 'zod';
import { instantSchema } from '../calendar';
import { labelSchema, recordChangeSchema, recordIdSchema, type Stored } from '../record';
import { docTypeSchema } from './reading';

export const importBatchSchema = z.object({
  docType: docTypeSchema,
  createdAt: instantSchema,
  status: z.enum(['applied', 'undone']),
  /** The card's name or the traded codes, for the history list. */
  subject: labelSchema,
  /** The card or holdings it went into. */
  targets: z.array(recordIdSchema),
  changes: z.array(recordChangeSchema),
});
export type ImportBatch = Stored<typeof importBatchSchema>;

declare module '../record/entities' {
  interface RecordSchemas {
    ImportBatch: typeof importBatchSchema;
  }
}
