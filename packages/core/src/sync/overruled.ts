// A user's change that lost to another device's is kept, to be shown and offered again.
import { isEqual, union, without } from 'es-toolkit';
import memoizeOne from 'memoize-one';
import { planFamilyRemoval, type Book } from '../book';
import { ENTITIES, type RecordChange, type RecordData, type Write } from '../record';

/** What differs when two devices do the same thing, and means nothing to the user. */
const BOOKKEEPING = ['createdAt', 'entryOrder', 'importBatchId', 'fingerprint'];

export const differingFields = (one: RecordData, other: RecordData) =>
  without(union(Object.keys(one), Object.keys(other)), ...BOOKKEEPING).filter(
    (name) => !isEqual(one[name], other[name])
  );

/** The fields that a change set and that the record no longer has that way. */
export const lostFields = ({ before, after }: RecordChange, current: RecordData) =>
  differingFields(before ?? {}, after ?? {}).filter(
    (name) => !isEqual(after?.[name], current[name])
  );

/** Whether anything of a change is missing from the record as it stands. */
export const isLost = (change: RecordChange, current: RecordData | null) =>
  change.after && current ? lostFields(change, current).length > 0 : change.after !== current;

export const recordsById = memoizeOne(
  (book: Book) =>
    new Map(
      ENTITIES.flatMap((entity) =>
        book[entity].map((record): [string, RecordData] => [record.id, record])
      )
    )
);

/** Only the fields that the lost change set are written, so the other device's stay too. */
export function planPutBack(book: Book, change: RecordChange): Write[] {
  const { entity, id, after } = change;
  const current = recordsById(book).get(id);
  if (!after) return planFamilyRemoval(book, entity, id);
  if (!current) return [{ entity, id, data: after }];
  const lost = lostFields(change, current).map((name) => [name, after[name]] as const);
  return [{ entity, id, data: { ...current, ...Object.fromEntries(lost) } }];
}
