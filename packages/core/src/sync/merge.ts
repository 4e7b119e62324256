import { isEqual } from 'es-toolkit';
import { MINUTE_MS } from '../calendar';
import { knowsOf, nextUpdatedAt, recordKey, type Lineage, type RecordVersion } from '../record';
import {
  SYNC_LIMITS,
  type SyncChange,
  type SyncRefusal,
  type SyncReply,
  type SyncRequest,
} from './wire';

const CLOCK_TOLERANCE_MS = MINUTE_MS;

/** Last write wins. In a tie an edit beats a delete, and then the greater JSON text wins. */
export function supersedes(version: RecordVersion, other: RecordVersion) {
  const lead = Date.parse(version.updatedAt) - Date.parse(other.updatedAt);
  if (lead !== 0) return lead > 0;
  if (version.deleted !== other.deleted) return other.deleted;
  return JSON.stringify(version.data) > JSON.stringify(other.data);
}

/** A record as the server keeps it. */
interface ServerCopy {
  json: string;
  /** The last far-future stamp that was replaced, by which a repeat of that change is known. */
  claimedAt: string | null;
}

export interface WrittenCopy extends ServerCopy {
  version: RecordVersion;
}

const versionIn = ({ json }: { json: string }) => JSON.parse(json) as RecordVersion;

const nestsBeyond = (value: unknown, depth: number): boolean =>
  typeof value === 'object' &&
  value !== null &&
  (depth === 0 || Object.values(value).some((inner) => nestsBeyond(inner, depth - 1)));

/** The change as it should be stored, or nothing when the held copy stands. */
function winnerOf(change: RecordVersion, copy: ServerCopy | undefined, now: number) {
  if (change.updatedAt === copy?.claimedAt) return undefined;
  const held = copy && versionIn(copy);
  if (Date.parse(change.updatedAt) > now + CLOCK_TOLERANCE_MS) {
    return { ...change, updatedAt: nextUpdatedAt(now, held?.updatedAt) };
  }
  return !held || supersedes(change, held) ? change : undefined;
}

/** Its writer must see such an edit first, so that someone can be told that it lost. */
const buriesUnseenEdit = (change: RecordVersion, lineage: Lineage, held: RecordVersion) =>
  !knowsOf(lineage, held) && !isEqual(change.data, held.data);

/** The server's side of a push: what to store, what to refuse and what to send straight back. */
export function mergeChanges(
  changes: SyncRequest['changes'],
  account: { copies: ReadonlyMap<string, ServerCopy>; size: number },
  now: number
) {
  const written = new Map<string, WrittenCopy>();
  const corrections = new Map<string, ServerCopy>();
  let { size } = account;

  function take(sent: SyncChange): SyncRefusal | 'deferred' | undefined {
    const { entity, id, updatedAt, deleted, data, lineage } = sent;
    const change = { entity, id, updatedAt, deleted, data };
    if (nestsBeyond(change.data, SYNC_LIMITS.recordDepth)) return 'record_too_large';
    const json = JSON.stringify(change);
    if (json.length > SYNC_LIMITS.recordSize) return 'record_too_large';

    const key = recordKey(change);
    let copy: ServerCopy | undefined = written.get(key) ?? account.copies.get(key);
    const winner = winnerOf(change, copy, now);
    if (winner && lineage && copy && buriesUnseenEdit(change, lineage, versionIn(copy))) {
      corrections.set(key, copy);
      return 'deferred';
    }
    if (winner) {
      const next =
        winner === change
          ? { version: winner, json, claimedAt: copy?.claimedAt ?? null }
          : { version: winner, json: JSON.stringify(winner), claimedAt: change.updatedAt };
      const growth = next.json.length - (copy?.json.length ?? 0);
      if (size + growth > SYNC_LIMITS.accountSize) return 'quota_exceeded';
      size += growth;
      written.set(key, next);
      copy = next;
    }
    if (copy && copy.json !== json) corrections.set(key, copy);
    else corrections.delete(key);
    return undefined;
  }

  const refused: SyncReply['refused'] = [];
  const deferred: number[] = [];
  changes.forEach((change, index) => {
    const code = change ? take(change) : 'invalid_record';
    if (code === 'deferred') deferred.push(index);
    else if (code) refused.push({ index, code });
  });
  return { written, corrections, refused, deferred, size };
}
