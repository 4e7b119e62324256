import { isEqual, omit, partition } from 'es-toolkit';
import {
  automaticUpdatedAt,
  byRecordKey,
  lineageFrom,
  liveData,
  nextUpdatedAt,
  recordKey,
  Refusal,
  withDraft,
  withFields,
  type Entity,
  type HeldVersion,
  type QueuedVersion,
  type RecordChange,
  type RecordData,
  type RecordVersion,
  type Write,
} from '../record';
import { forwardingsOf, parentFieldsOf, type Forwarding } from './family';
import { readingOf, unreadFields } from './reading';
import { RECORD_SCHEMAS } from './schemas';

/** Checks the fields, and carries over any that a later release added. */
function storableData(entity: Entity, data: RecordData, before: RecordData | null): RecordData {
  const checked = RECORD_SCHEMAS[entity]().parse(data);
  const merged = before ? withFields(checked, unreadFields(entity, before, checked)) : checked;
  // Through JSON, so that what stays in memory equals what is read back from disk.
  return JSON.parse(JSON.stringify(merged)) as RecordData;
}

function changeOf({ entity, id, data, automatic }: Write, replaced?: RecordVersion) {
  const before = liveData(replaced);
  if (before && readingOf({ entity, data: before }) === 'none') {
    if (automatic) return [];
    throw new Refusal('newer_record');
  }
  const after = data && storableData(entity, data, before);
  return isEqual(before, after) ? [] : [{ entity, id, before, after }];
}

/** Whether a record merely follows a deleted parent to its new place. */
function isRefiling({ entity, before, after }: RecordChange, left: Map<unknown, Forwarding>) {
  const fields = parentFieldsOf(entity).filter((field) => left.has(before?.[field]));
  return before && after && isEqual(omit(before, fields), omit(after, fields));
}

/** The next version of a record. `editedAt` is absent when no user asked for it. */
export function successorOf(
  replaced: HeldVersion | undefined,
  content: Omit<RecordVersion, 'updatedAt'>,
  editedAt?: number
): QueuedVersion {
  const lineage = replaced?.unsent
    ? withDraft(replaced.unsent.lineage, replaced.updatedAt)
    : lineageFrom(replaced?.updatedAt);
  const earlier = replaced?.unsent?.edit;
  if (editedAt === undefined) {
    const updatedAt = automaticUpdatedAt(replaced?.updatedAt);
    return withFields(content, { updatedAt, unsent: { lineage, edit: earlier } });
  }
  const updatedAt = nextUpdatedAt(editedAt, replaced?.updatedAt);
  const edit = { at: editedAt, before: earlier ? earlier.before : liveData(replaced) };
  return withFields(content, { updatedAt, unsent: { lineage, edit } });
}

/**
 * Turns writes into the versions that replace the stored ones. A record's last write counts, and
 * one that changes nothing makes no version.
 */
export function stampWrites(writes: readonly Write[], stored: readonly HeldVersion[], now: number) {
  const [wanted, held] = [byRecordKey(writes), byRecordKey(stored)];
  const changes: RecordChange[] = [...wanted].flatMap(([key, one]) => changeOf(one, held.get(key)));
  const forwardings = forwardingsOf(changes);

  const versions = changes.map((change) => {
    const { entity, id, after } = change;
    const key = recordKey(change);
    const movedTo = forwardings.get(id) ?? {};
    const data = after ?? (Object.keys(movedTo).length > 0 ? { movedTo } : {});
    const editedAt =
      wanted.get(key)?.automatic || isRefiling(change, forwardings) ? undefined : now;
    return successorOf(held.get(key), { entity, id, deleted: !after, data }, editedAt);
  });
  // A parent's deletion travels after its children's, or other devices would bring it back.
  return { versions: partition(versions, ({ id }) => !forwardings.has(id)).flat(), changes };
}

/** Refuses to delete what a record that this release cannot read may belong to. */
export function assertNoneStranded(
  changes: readonly RecordChange[],
  unread: readonly RecordVersion[]
) {
  const deleted = new Set<unknown>(changes.filter(({ after }) => !after).map(({ id }) => id));
  const isStranded = (version: RecordVersion) =>
    Object.values(version.data).some((value) => deleted.has(value)) &&
    readingOf(version) === 'none';
  if (deleted.size > 0 && unread.some(isStranded)) throw new Refusal('newer_record');
}
