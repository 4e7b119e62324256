import { byRecordKey, recordKey, type RecordVersion } from '../record';
import { applyVersions, EMPTY_BOOK, type Book } from './book';
import { readingOf } from './reading';

/** All of a device's live records: the Book, and those that it leaves out wholly or in part. */
export interface Shelf {
  book: Book;
  unread: readonly RecordVersion[];
}

export const EMPTY_SHELF: Shelf = { book: EMPTY_BOOK, unread: [] };

/** For versions from anywhere, which may be a later release's. */
export function shelve({ book, unread }: Shelf, versions: readonly RecordVersion[]): Shelf {
  const replaced = byRecordKey(versions);
  const left = unread.filter((version) => !replaced.has(recordKey(version)));
  const readable = [...replaced.values()].map((version) => {
    const reading = version.deleted ? 'whole' : readingOf(version);
    if (reading !== 'whole') left.push(version);
    return reading === 'none' ? { ...version, deleted: true } : version;
  });
  return { book: applyVersions(book, readable), unread: left };
}
