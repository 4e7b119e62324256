import { omit } from 'es-toolkit';
import { z } from 'zod';
import { instantSchema } from '../schema';
import { ENTITIES } from './entities';
import { recordIdSchema } from './fields';

export const recordDataSchema = z.record(z.string(), z.unknown());
export type RecordData = z.infer<typeof recordDataSchema>;

/** A writer may repeat the envelope among a record's fields, where it means nothing. */
export const ownFields = (data: RecordData): RecordData => omit(data, ['id', 'updatedAt']);

/** One state of one record, as it is stored, synced and backed up. */
export const recordVersionSchema = z.object({
  /** Any name, since a later release may have kinds of record that this one lacks. */
  entity: z.string().min(1).max(64),
  id: recordIdSchema,
  updatedAt: instantSchema,
  deleted: z.boolean(),
  data: recordDataSchema,
});
export type RecordVersion = z.infer<typeof recordVersionSchema>;

/** What a write did to a record's fields. `null` is absent or deleted. */
export const recordChangeSchema = z.object({
  entity: z.enum(ENTITIES),
  id: recordIdSchema,
  before: recordDataSchema.nullable(),
  after: recordDataSchema.nullable(),
});
export type RecordChange = z.infer<typeof recordChangeSchema>;

export type RecordName = Pick<RecordVersion, 'entity' | 'id'>;

export const recordKey = ({ entity, id }: RecordName) => `${entity}/${id}`;

export const byRecordKey = <Item extends RecordName>(items: readonly Item[]) =>
  new Map(items.map((item) => [recordKey(item), item]));

/** A version's fields, or `null` when the record is absent or deleted. */
export const liveData = (version?: RecordVersion | null) =>
  version && !version.deleted ? version.data : null;
