import { z } from 'zod';
import { instantSchema } from '../calendar';
import { entitySchema } from './entities';
import { recordIdSchema } from './fields';

export const recordDataSchema = z.record(z.string(), z.unknown());
export type RecordData = z.infer<typeof recordDataSchema>;

/** One state of one record, as it is stored, synced and backed up. */
export const recordVersionSchema = z.object({
  entity: entitySchema,
  id: recordIdSchema,
  updatedAt: instantSchema,
  deleted: z.boolean(),
  data: recordDataSchema,
});
export type RecordVersion = z.infer<typeof recordVersionSchema>;

/** What a write did to a record's fields. `null` is absent or deleted. */
export const recordChangeSchema = z.object({
  entity: entitySchema,
  id: recordIdSchema,
  before: recordDataSchema.nullable(),
  after: recordDataSchema.nullable(),
});
export type RecordChange = z.infer<typeof recordChangeSchema>;

export const recordKey = ({ entity, id }: { entity: string; id: string }) => `${entity}/${id}`;

/** Always later than the version it replaces, so a slow clock still wins its own edit. */
export const nextUpdatedAt = (now: number, replaced?: string) =>
  new Date(replaced ? Math.max(now, Date.parse(replaced) + 1) : now).toISOString();
