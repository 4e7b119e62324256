import { compact } from 'es-toolkit';
import { forwardingIn, isEntity, readingOf } from '../book';
import {
  byRecordKey,
  knowsOf,
  liveData,
  nextUpdatedAt,
  recordKey,
  type HeldVersion,
  type QueuedVersion,
  type RecordChange,
  type RecordData,
  type RecordVersion,
} from '../record';
import { supersedes } from './merge';
import type { Remains } from './orphans';
import { differingFields, isLost } from './overruled';
import type { ReceivedReply, SyncRefusal } from './wire';

/** What one reply does to a device, to be applied in this order and in one transaction. */
export interface Settlement {
  queueEverything: boolean;
  store: RecordVersion[];
  dequeue: RecordVersion[];
  requeue: QueuedVersion[];
  refuse: { version: RecordVersion; code: SyncRefusal }[];
  overruled: RecordChange[];
  /** Kept until it is known that no child needs them. */
  remains: Remains[];
  cursor: string | null;
  caughtUp: boolean;
}

export type Outcome = Omit<ReceivedReply, 'cursor'> & Pick<Settlement, 'cursor'>;

/** Kinds that no user edits, so that there is nothing to put back. */
const UNREPORTED = ['ImportBatch', 'PortfolioSnapshot'];

function reportOf(loser: RecordVersion, before: RecordData | null, winner: RecordVersion) {
  const { entity, id, deleted, data } = loser;
  if (!isEntity(entity) || UNREPORTED.includes(entity) || (deleted && data.movedTo)) return;
  const change = { entity, id, before, after: liveData(loser) };
  return isLost(change, liveData(winner)) ? change : undefined;
}

/** An edit of a record that the other device moved is missing at the new place, whichever wins. */
function leftBehind(ours: QueuedVersion, theirs: RecordVersion): RecordChange | undefined {
  const [moved, edited] = ours.deleted ? [ours, theirs] : [theirs, ours];
  const [id] = moved.deleted ? Object.keys(forwardingIn(moved)) : [];
  const [before, after] = [ours.unsent.edit?.before, liveData(edited)];
  const { entity } = ours;
  return id && before && after && isEntity(entity) ? { entity, id, before, after } : undefined;
}

/** Our unsent version against the server's. With no `ours` in the answer, theirs stands. */
function contest(
  ours: QueuedVersion,
  theirs: RecordVersion
): { ours?: QueuedVersion; lost?: RecordChange } {
  const { lineage, edit } = ours.unsent;
  const oursIsLater = supersedes(ours, theirs);
  if (knowsOf(lineage, theirs)) {
    if (oursIsLater) return { ours };
    // Correcting the clock has moved an edit to before the version that it replaced.
    const updatedAt = nextUpdatedAt(0, theirs.updatedAt);
    return edit && supersedes(theirs, ours) ? { ours: { ...ours, updatedAt } } : {};
  }

  const theirData = liveData(theirs);
  if (!oursIsLater || (theirData && readingOf(theirs) !== 'whole'))
    return { lost: edit && reportOf(ours, edit.before, theirs) };

  const unsent = { edit, lineage: { ...lineage, base: theirs.updatedAt } };
  const winner = { ...ours, unsent };
  // Making a record says nothing of the fields that it was not given.
  if (theirData && !ours.deleted && edit?.before === null) {
    winner.data = { ...theirData, ...ours.data };
    if (differingFields(winner.data, theirData).length === 0) return {};
  }
  return { ours: winner, lost: reportOf(theirs, edit ? edit.before : liveData(ours), winner) };
}

export function settlementOf(
  sent: readonly RecordVersion[],
  outcome: Outcome,
  held: readonly HeldVersion[]
): Settlement {
  const heldByKey = byRecordKey(held);
  const refusals = new Map(outcome.refused.map(({ index, code }) => [index, code]));
  const deferred = new Set(outcome.deferred);
  const settled = new Map<string, RecordVersion>();
  const refuse: Settlement['refuse'] = [];
  const store: RecordVersion[] = [];
  const requeue: QueuedVersion[] = [];
  const overruled: RecordChange[] = [];
  const remains: Remains[] = [];

  function remember({ entity, id, deleted }: RecordVersion, data?: RecordData | null) {
    if (deleted && data) remains.push({ entity, id, data });
  }

  sent.forEach((version, index) => {
    const ours = heldByKey.get(recordKey(version));
    const editedInFlight = ours?.updatedAt !== version.updatedAt;
    if (editedInFlight || deferred.has(index)) return;
    const code = refusals.get(index);
    if (code) refuse.push({ version, code });
    else settled.set(recordKey(version), version);
    remember(version, ours.unsent?.edit?.before);
  });

  for (const theirs of compact(outcome.changes)) {
    const key = recordKey(theirs);
    const ours = heldByKey.get(key);
    const oursIsLater = ours && supersedes(ours, theirs);
    // The server has the last word on what it just took: it may have replaced our stamp.
    const restamped = oursIsLater && settled.has(key);
    if (ours?.unsent && !restamped) {
      const queued = { ...ours, unsent: ours.unsent };
      const verdict = contest(queued, theirs);
      const lost = leftBehind(queued, theirs) ?? verdict.lost;
      if (lost) overruled.push(lost);
      if (verdict.ours) {
        settled.delete(key);
        requeue.push(verdict.ours);
        remember(ours, liveData(theirs));
        continue;
      }
    } else if (oursIsLater && !restamped) continue;
    if (!ours || oursIsLater || supersedes(theirs, ours)) store.push(theirs);
    if (ours) settled.set(key, theirs);
    remember(theirs, liveData(ours));
  }

  return {
    queueEverything: outcome.reset,
    store,
    dequeue: [...settled.values()],
    requeue,
    refuse,
    overruled,
    remains,
    cursor: outcome.cursor,
    caughtUp: !outcome.more,
  };
}
