import crc32 from 'crc-32';
import { omit } from 'es-toolkit';
import { z } from 'zod';
import { readingOf, type Book } from '../book';
import { ENTITIES, recordDataSchema, recordVersionSchema, type RecordData } from '../record';
import { instantSchema } from '../schema';

const BACKUP_VERSION = 2;

export const MAX_BACKUP_MEGABYTES = 200;

/** The same bound for saving and for opening, so that whatever was saved can be restored. */
export const fitsInBackup = (bytes: number) => bytes <= MAX_BACKUP_MEGABYTES * 2 ** 20;

const headerSchema = z.object({ app: z.literal('kesedar'), version: z.int().positive() });

const backupSchema = headerSchema.extend({
  savedAt: instantSchema,
  preferences: recordDataSchema,
  /** A record with no `updatedAt` counts as written when the file was saved. */
  records: z.array(recordVersionSchema.omit({ deleted: true }).partial({ updatedAt: true })),
  checksum: z.string().optional(),
});

export type Backup = z.infer<typeof backupSchema>;
export type BackupFault = 'notABackup' | 'damaged' | 'newer';

export const recordsOf = (book: Book) =>
  ENTITIES.flatMap((entity) =>
    book[entity].map(({ id, updatedAt: _, ...data }) => ({ entity, id, data }))
  );

const checksumOf = (json: string) => (crc32.str(json) >>> 0).toString(16).padStart(8, '0');

export function writeBackup(records: Backup['records'], preferences: RecordData, now: number) {
  const json = JSON.stringify({
    app: 'kesedar',
    version: BACKUP_VERSION,
    savedAt: new Date(now).toISOString(),
    preferences,
    records,
  } satisfies Backup);
  return `${json.slice(0, -1)},"checksum":"${checksumOf(json)}"}`;
}

/**
 * The checksum is of the content, whatever its spacing. A first-version file has none, and only
 * records that this release reads, so there one that it cannot read is damage.
 */
const isIntact = ({ version, checksum, records }: Backup, content: RecordData) =>
  version === 1
    ? records.every((record) => readingOf(record) !== 'none')
    : checksum === checksumOf(JSON.stringify(omit(content, ['checksum'])));

/** Any damage refuses the whole file: half a backup would give wrong figures. */
export function readBackup(text: string): Backup | BackupFault {
  let content: RecordData;
  try {
    content = JSON.parse(text.trim()) as RecordData;
  } catch {
    return text.includes('"kesedar"') ? 'damaged' : 'notABackup';
  }
  const header = headerSchema.safeParse(content).data;
  if (!header) return 'notABackup';
  if (header.version > BACKUP_VERSION) return 'newer';
  const backup = backupSchema.safeParse(content).data;
  return backup && isIntact(backup, content) ? backup : 'damaged';
}
