import { z } from 'zod';
import { instantSchema } from '../calendar';
import { docTypeSchema } from '../document';
import type { Stored } from '../record/fields';
import { recordChangeSchema } from '../record/version';

export const importBatchSchema = z.object({
  docType: docTypeSchema,
  createdAt: instantSchema,
  status: z.enum(['applied', 'undone']),
  changes: z.array(recordChangeSchema),
});
export type ImportBatch = Stored<typeof importBatchSchema>;
