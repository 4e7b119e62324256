import { isEqual, partition } from 'es-toolkit';
import type { Book } from '../book';
import { recordKey, remove, type Write } from '../record';
import { recordsOf, type Backup } from './file';

/** The writes that make the records here match the backup, by what each would do. */
export function planRestore(
  book: Book,
  backup: Backup
): Record<'added' | 'replaced' | 'removed', Write[]> {
  const here = new Map(recordsOf(book).map((record) => [recordKey(record), record]));
  const saved = new Set(backup.records.map(recordKey));
  const [known, added] = partition(backup.records, (record) => here.has(recordKey(record)));
  return {
    added,
    replaced: known.filter((record) => !isEqual(record, here.get(recordKey(record)))),
    removed: [...here].flatMap(([key, { entity, id }]) =>
      saved.has(key) ? [] : remove(entity, id)
    ),
  };
}
