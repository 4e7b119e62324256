import { parse, v5 } from 'uuid';
import { z } from 'zod';

export const recordIdSchema = z.string().min(1).max(128);

export const MAX_LABEL_LENGTH = 120;
export const labelSchema = z.string().max(MAX_LABEL_LENGTH);

/** Set on a record that came from a bank document. */
export const importMarks = {
  importBatchId: recordIdSchema.optional(),
  fingerprint: z.string().max(128).optional(),
};

/** What every record carries besides its own fields. */
export interface Envelope {
  id: string;
  updatedAt: string;
}

export type Stored<Schema extends z.ZodType> = Readonly<z.infer<Schema> & Envelope>;

const ID_NAMESPACE = parse('6f1c1b0e-5a54-4c0b-9d57-2b6e0a3c7d41');

/** The same parts give the same id on every device, so sync merges what both generated. */
export const repeatableId = (...parts: (string | number)[]) =>
  v5(JSON.stringify(parts), ID_NAMESPACE);

/** For long lists: in V8 a spread followed by fields gives each copy a slow shape of its own. */
export const withFields = <Base extends object, Added extends object>(base: Base, added: Added) =>
  Object.assign({}, base, added);
