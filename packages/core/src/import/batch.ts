// An import's entry in the history. It holds what Undo needs, and no copy of the rows.
import { isEqual, omit, pick, union } from 'es-toolkit';
import type { Book } from '../book';
import type { ImportBatch } from '../document';
import {
  automatic,
  ENTITIES,
  nextUpdatedAt,
  put,
  recordKey,
  Refusal,
  repeatableId,
  type RecordChange,
  type RecordData,
  type Write,
} from '../record';
import { SYNC_LIMITS } from '../sync';
import type { JudgedLine } from './lines';

export interface ImportPlan extends Pick<ImportBatch, 'subject' | 'targets'> {
  writes: Write[];
  lines: readonly JudgedLine<unknown>[];
}

export interface ImportContext {
  batchId: string;
  now: number;
}

type RecordName = Pick<Write, 'entity' | 'id'>;

/** Through JSON, as they are stored. */
const fieldsOf = (record: RecordData) =>
  JSON.parse(JSON.stringify(omit(record, ['id', 'updatedAt']))) as RecordData;

/** Looks up the present fields of the given records. */
export function fieldsNow(book: Book, records: readonly RecordName[]) {
  const ids = new Set(records.map(({ id }) => id));
  const found = new Map<string, RecordData>();
  for (const entity of new Set(records.map((record) => record.entity))) {
    for (const record of book[entity]) {
      if (ids.has(record.id)) found.set(recordKey({ entity, id: record.id }), fieldsOf(record));
    }
  }
  return (record: RecordName) => found.get(recordKey(record)) ?? null;
}

/** Leaves out writes that would change nothing, so the same file again makes no batch. */
export function effectiveWrites(book: Book, writes: readonly Write[]) {
  const current = fieldsNow(book, writes);
  const last = new Map(writes.map((write) => [recordKey(write), write]));
  return [...last.values()].filter((write) => {
    const before = current(write);
    return before && write.data ? !isEqual(before, fieldsOf(write.data)) : before !== write.data;
  });
}

/** Exchange rates fill in by themselves, which is no edit. The marks would only slow the hash. */
const UNHASHED = new Set(['usdTry', 'eurTry', 'id', 'importBatchId', 'fingerprint']);

const byName = (one: RecordName, other: RecordName) =>
  (one.id === other.id ? one.entity < other.entity : one.id < other.id) ? -1 : 1;

export const digestOf = (changes: readonly RecordChange[]) =>
  repeatableId(
    [...changes]
      .sort(byName)
      .flatMap(({ after }) =>
        after
          ? Object.keys(after)
              .filter((name) => !UNHASHED.has(name))
              .sort()
              .map((name) => name + JSON.stringify(after[name]))
          : '-'
      )
      .join()
  );

function narrowed({ before, after, ...record }: RecordChange): RecordChange {
  if (!before || !after) return { ...record, before, after: after && {} };
  const changed = union(Object.keys(before), Object.keys(after)).filter(
    (name) => !isEqual(before[name], after[name])
  );
  return { ...record, before: pick(before, changed), after: pick(after, changed) };
}

const summaryOf = (batchId: string, changes: readonly RecordChange[]) => ({
  count: changes.length,
  digest: digestOf(changes),
  changes: changes
    .filter(({ before, after }) => before ?? after?.importBatchId !== batchId)
    .map(narrowed),
});

const ENVELOPE_SIZE = 200;
const canSync = (batch: object) =>
  JSON.stringify(batch).length + ENVELOPE_SIZE <= SYNC_LIMITS.recordSize;

/** The history entry of an import that made these changes. */
export function planBatch(
  book: Book,
  { id, docType, subject, targets }: Pick<ImportBatch, 'id' | 'docType' | 'subject' | 'targets'>,
  changes: readonly RecordChange[],
  now: number
) {
  // Batches are undone newest first, so their order must hold on a slow clock too.
  const latest = book.ImportBatch.map(({ createdAt }) => createdAt)
    .sort()
    .pop();
  const createdAt = nextUpdatedAt(now, latest);
  const batch = { id, docType, subject, targets, createdAt, ...summaryOf(id, changes) };
  if (!canSync(batch)) throw new Refusal('import_too_large');
  return put('ImportBatch', { ...batch, status: 'applied' });
}

/** Drops what batches hold of records that are gone, and shrinks one that is too large to sync. */
export function planBatchCleanup(book: Book): Write[] {
  const holding = book.ImportBatch.filter(({ changes }) => changes.length > 0);
  if (holding.length === 0) return [];
  const live = new Set(ENTITIES.flatMap((entity) => book[entity].map(({ id }) => id)));

  function cleaned(batch: ImportBatch) {
    const { id, status, targets, changes, digest } = batch;
    if (status === 'undone' || !targets.some((target) => live.has(target))) return { changes: [] };
    if (digest) return undefined;
    const isSound = changes.every((change) => live.has(change.id)) && canSync(batch);
    return isSound ? undefined : summaryOf(id, changes);
  }
  return holding.flatMap((batch) => {
    const fields = cleaned(batch);
    return fields ? automatic(put('ImportBatch', { ...batch, ...fields })) : [];
  });
}
