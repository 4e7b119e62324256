import { DAY_MS } from '../calendar';
import { nextUpdatedAt, recordKey, type RecordVersion } from '../record';
import { SYNC_LIMITS, type SyncRefusal, type SyncReply, type SyncRequest } from './wire';

const CLOCK_TOLERANCE_MS = 2 * DAY_MS;

/** Last write wins. In a tie an edit beats a delete, and then the greater JSON text wins. */
export function supersedes(version: RecordVersion, other: RecordVersion) {
  const lead = Date.parse(version.updatedAt) - Date.parse(other.updatedAt);
  if (lead !== 0) return lead > 0;
  if (version.deleted !== other.deleted) return other.deleted;
  return JSON.stringify(version.data) > JSON.stringify(other.data);
}

/** A record as the server keeps it. */
export interface ServerCopy {
  json: string;
  /** The last far-future stamp that was replaced, by which a repeat of that change is known. */
  claimedAt: string | null;
}

export const versionIn = ({ json }: { json: string }) => JSON.parse(json) as RecordVersion;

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

/** The server's side of a push: what to store, what to refuse and what to send straight back. */
export function mergeChanges(
  changes: SyncRequest['changes'],
  account: { copies: ReadonlyMap<string, ServerCopy>; size: number },
  now: number
) {
  const written = new Map<string, ServerCopy>();
  const corrections = new Map<string, ServerCopy>();
  let { size } = account;

  function take(change: RecordVersion | null): SyncRefusal | undefined {
    if (!change) return 'invalid_record';
    if (nestsBeyond(change.data, SYNC_LIMITS.recordDepth)) return 'record_too_large';
    const json = JSON.stringify(change);
    if (json.length > SYNC_LIMITS.recordSize) return 'record_too_large';

    const key = recordKey(change);
    let copy = written.get(key) ?? account.copies.get(key);
    const winner = winnerOf(change, copy, now);
    if (winner) {
      const next =
        winner === change
          ? { json, claimedAt: copy?.claimedAt ?? null }
          : { json: JSON.stringify(winner), claimedAt: change.updatedAt };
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
  changes.forEach((change, index) => {
    const code = take(change);
    if (code) refused.push({ index, code });
  });
  return { written, corrections, refused, size };
}
