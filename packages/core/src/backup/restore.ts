import { isEqual } from 'es-toolkit';
import { readingOf, successorOf } from '../book';
import {
  byRecordKey,
  knowsOf,
  lineageFrom,
  liveData,
  ownFields,
  recordKey,
  type HeldVersion,
  type QueuedVersion,
  type RecordVersion,
} from '../record';
import type { Backup } from './file';

/** How a backup differs from the records here, as the versions that would make them match. */
export function compareWithBackup(held: readonly RecordVersion[], { records, savedAt }: Backup) {
  const [here, saved] = [byRecordKey(held), byRecordKey(records)];
  const added: RecordVersion[] = [];
  const updated: RecordVersion[] = [];
  const changedSince: RecordVersion[] = [];
  for (const [key, { entity, id, updatedAt = savedAt, data }] of saved) {
    const version = { entity, id, updatedAt, deleted: false, data: ownFields(data) };
    const ours = here.get(key);
    if (!ours) added.push(version);
    else if (isEqual(liveData(ours), version.data)) continue;
    else if (Date.parse(updatedAt) > Date.parse(ours.updatedAt)) updated.push(version);
    else changedSince.push(version);
  }
  const others = held
    .filter((ours) => !ours.deleted && !saved.has(recordKey(ours)) && readingOf(ours) !== 'none')
    .map(({ entity, id, updatedAt }) => ({ entity, id, updatedAt, deleted: true, data: {} }));
  return { added, updated, changedSince, others };
}

export interface RestoreChoice {
  /**
   * What becomes of records changed or deleted since. Put back `here`, they keep the backup's
   * stamps, so an account that is joined later keeps its newer ones.
   */
  putBack: 'no' | 'here' | 'everywhere';
  removeOthers: boolean;
}

/** Only what the user chose to roll back is stamped as their edit. */
export function planRestore(
  held: readonly HeldVersion[],
  backup: Backup,
  { putBack, removeOthers }: RestoreChoice,
  now: number
): QueuedVersion[] {
  const here = byRecordKey(held);
  const { added, updated, changedSince, others } = compareWithBackup(held, backup);
  const asSaved = [...added, ...updated, ...(putBack === 'here' ? changedSince : [])];
  const edits = [
    ...(putBack === 'everywhere' ? changedSince : []),
    ...(removeOthers ? others : []),
  ];
  return [
    ...asSaved.map((version) => ({ ...version, unsent: { lineage: lineageFrom() } })),
    ...edits.map((version) => successorOf(here.get(recordKey(version)), version, now)),
  ];
}

/** Takes a restore back, as an edit only where the restore was one. */
export function planRestoreUndo(
  restored: readonly QueuedVersion[],
  { earlier, current }: Record<'earlier' | 'current', readonly HeldVersion[]>,
  now: number
) {
  const [were, are] = [byRecordKey(earlier), byRecordKey(current)];
  return restored.flatMap(({ entity, id, updatedAt, unsent }) => {
    const key = recordKey({ entity, id });
    const held = are.get(key);
    // An edit made since is not the restore's to take back.
    if (!held || !knowsOf(lineageFrom(updatedAt), held)) return [];
    const { deleted, data } = were.get(key) ?? { deleted: true, data: {} };
    return successorOf(held, { entity, id, deleted, data }, unsent.edit && now);
  });
}
