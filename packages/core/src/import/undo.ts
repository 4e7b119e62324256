import { omit, orderBy, sortBy } from 'es-toolkit';
import { bookAfter, PARENT_FIELDS, type Book } from '../book';
import type { ImportBatch } from '../document';
import { assertNoOversell } from '../portfolio';
import {
  ENTITIES,
  put,
  recordKey,
  Refusal,
  type RecordChange,
  type RecordData,
  type Write,
} from '../record';
import { digestOf, fieldsNow } from './batch';

/** The imports that must be undone before this one, newest first. */
export function importsBuiltOn(book: Book, batch: ImportBatch) {
  const targets = new Set(batch.targets);
  const later = sortBy(book.ImportBatch, ['createdAt']).filter((other) => {
    const buildsOn =
      other.status === 'applied' &&
      other.createdAt > batch.createdAt &&
      other.targets.some((id) => targets.has(id));
    if (buildsOn) other.targets.forEach((id) => targets.add(id));
    return buildsOn;
  });
  return orderBy(later, ['createdAt'], ['desc']);
}

function changesOf(book: Book, batch: ImportBatch): RecordChange[] {
  const listed = new Set(batch.changes.map(recordKey));
  const added = ENTITIES.flatMap((entity) =>
    book[entity]
      .filter((record) => 'importBatchId' in record && record.importBatchId === batch.id)
      .map(({ id }) => ({ entity, id, before: null, after: {} }))
  );
  return [...batch.changes, ...added.filter((record) => !listed.has(recordKey(record)))];
}

const parentsInUse = (book: Book) =>
  new Set(
    ENTITIES.flatMap((entity) =>
      PARENT_FIELDS[entity].flatMap((field) =>
        book[entity].map((record: RecordData) => record[field])
      )
    )
  );

function reversalOfBatch(book: Book, batch: ImportBatch): Write[] {
  const changes = changesOf(book, batch);
  const current = fieldsNow(book, changes);
  const digest = digestOf(changes.map((change) => ({ ...change, after: current(change) })));
  if (changes.length === 0 || digest !== (batch.digest ?? digestOf(batch.changes)))
    throw new Refusal('edited_since_import');

  const reversal = changes.map(({ before, after, ...record }) => ({
    ...record,
    data: before && { ...omit(current(record) ?? {}, Object.keys(after ?? {})), ...before },
  }));
  const undone = bookAfter(book, reversal);
  assertNoOversell(book, undone);
  // A card or holding that the batch created stays if the user has since added to it.
  const inUse = parentsInUse(undone);
  return [
    ...reversal.filter(({ id, data }) => data ?? !inUse.has(id)),
    put('ImportBatch', { ...omit(batch, ['count', 'digest']), status: 'undone', changes: [] }),
  ];
}

/**
 * The writes that undo an import and those built on it, or `undefined` when the user has edited
 * or built on any of them.
 */
export function undoOf(book: Book, batch: ImportBatch): Write[] | undefined {
  if (batch.status !== 'applied') return undefined;
  let undone = book;
  try {
    return [...importsBuiltOn(book, batch), batch].flatMap((each) => {
      const writes = reversalOfBatch(undone, each);
      undone = bookAfter(undone, writes);
      return writes;
    });
  } catch (error) {
    if (error instanceof Refusal) return undefined;
    throw error;
  }
}

/** `withLater` is how many later imports the user agreed to undo with it. */
export function planUndo(book: Book, batchId: string, withLater = 0) {
  const batch = book.ImportBatch.find(({ id }) => id === batchId);
  if (batch?.status === 'undone') return [];
  const writes = batch && importsBuiltOn(book, batch).length <= withLater && undoOf(book, batch);
  if (!writes) throw new Refusal('edited_since_import');
  return writes;
}
