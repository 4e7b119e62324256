import { z } from 'zod';
import { RECORD_SCHEMAS, type Book } from '../book';
import { instantSchema } from '../calendar';
import {
  ENTITIES,
  entitySchema,
  recordDataSchema,
  recordIdSchema,
  type RecordData,
} from '../record';

const BACKUP_VERSION = 1;

export const MAX_BACKUP_MEGABYTES = 50;

const headerSchema = z.object({ app: z.literal('kesedar'), version: z.int().positive() });

const recordSchema = z
  .object({ entity: entitySchema, id: recordIdSchema, data: recordDataSchema })
  .refine(({ entity, data }) => RECORD_SCHEMAS[entity].safeParse(data).success);

const backupSchema = headerSchema.extend({
  savedAt: instantSchema,
  preferences: recordDataSchema,
  records: z.array(recordSchema),
});

export type Backup = z.infer<typeof backupSchema>;
export type BackupFault = 'notABackup' | 'damaged' | 'newer';

export const recordsOf = (book: Book): Backup['records'] =>
  ENTITIES.flatMap((entity) =>
    book[entity].map(({ id, updatedAt: _, ...data }) => ({ entity, id, data }))
  );

export const writeBackup = (records: Backup['records'], preferences: RecordData, now: number) =>
  JSON.stringify({
    app: 'kesedar',
    version: BACKUP_VERSION,
    savedAt: new Date(now).toISOString(),
    preferences,
    records,
  } satisfies Backup);

/** One bad record refuses the whole file: half a backup would give wrong figures. */
export function readBackup(text: string): Backup | BackupFault {
  let content: unknown;
  try {
    content = JSON.parse(text.trim());
  } catch {
    return text.includes('"kesedar"') ? 'damaged' : 'notABackup';
  }
  const header = headerSchema.safeParse(content).data;
  if (!header) return 'notABackup';
  if (header.version > BACKUP_VERSION) return 'newer';
  return backupSchema.safeParse(content).data ?? 'damaged';
}
