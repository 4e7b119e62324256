import { isEqual, omit, pickBy } from 'es-toolkit';
import { bookAfter, type Book } from '../book';
import type { ImportBatch } from '../document';
import { assertNoOversell } from '../portfolio';
import {
  put,
  recordKey,
  Refusal,
  reversalOf,
  type RecordChange,
  type RecordData,
  type Write,
} from '../record';

export interface ImportPlan extends Pick<ImportBatch, 'subject' | 'targets'> {
  writes: Write[];
}

const fieldsOf = (record: RecordData) =>
  pickBy(omit(record, ['id', 'updatedAt']), (value) => value !== undefined);

/** Looks up the present fields of the given records. */
function fieldsNow(book: Book, records: readonly Pick<Write, 'entity' | 'id'>[]) {
  const ids = new Set(records.map(({ id }) => id));
  const found = new Map<string, RecordData>();
  for (const entity of new Set(records.map((record) => record.entity))) {
    for (const record of book[entity]) {
      if (ids.has(record.id)) found.set(recordKey({ entity, id: record.id }), fieldsOf(record));
    }
  }
  return (record: Pick<Write, 'entity' | 'id'>) => found.get(recordKey(record)) ?? null;
}

/** Leaves out writes that would change nothing, so the same file again makes no batch. */
export function effectiveWrites(book: Book, writes: readonly Write[]) {
  const current = fieldsNow(book, writes);
  return writes.filter((write) => !isEqual(current(write), write.data && fieldsOf(write.data)));
}

/** Pending exchange rates fill in by themselves, which is no edit. */
const isAsImported = ({ after }: RecordChange, now: RecordData | null) =>
  isEqual(
    after,
    now &&
      omit(
        now,
        ['usdTry', 'eurTry'].filter((rate) => !after?.[rate])
      )
  );

const parentsInUse = (book: Book) =>
  new Set([
    ...book.Transaction.map(({ holdingId }) => holdingId),
    ...[...book.CardSpend, ...book.CardStatement].map(({ cardId }) => cardId),
    ...book.Payment.map(({ targetId }) => targetId),
  ]);

const buildsOn = (batch: ImportBatch) => (later: ImportBatch) =>
  later.status === 'applied' &&
  later.createdAt > batch.createdAt &&
  later.targets.some((id) => batch.targets.includes(id));

/** The writes that undo a batch, or `undefined` when something has been built on it since. */
export function undoOf(book: Book, batch: ImportBatch): Write[] | undefined {
  if (batch.status !== 'applied' || book.ImportBatch.some(buildsOn(batch))) return undefined;
  const current = fieldsNow(book, batch.changes);
  if (!batch.changes.every((change) => isAsImported(change, current(change)))) return undefined;

  const reversal = reversalOf(batch.changes);
  const undone = bookAfter(book, reversal);
  try {
    assertNoOversell(book, undone);
  } catch {
    return undefined;
  }
  // A card or holding that the batch created stays if the user has since added to it.
  const inUse = parentsInUse(undone);
  return [
    ...reversal.filter(({ id, data }) => data || !inUse.has(id)),
    put('ImportBatch', { ...batch, status: 'undone' }),
  ];
}

export function planUndo(book: Book, batchId: string) {
  const batch = book.ImportBatch.find(({ id }) => id === batchId);
  const writes = batch?.status === 'undone' ? [] : batch && undoOf(book, batch);
  if (!writes) throw new Refusal('edited_since_import');
  return writes;
}
