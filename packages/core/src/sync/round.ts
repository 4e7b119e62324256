import { compact } from 'es-toolkit';
import { withFields, type HeldVersion, type QueuedVersion, type RecordVersion } from '../record';
import { clockErrorOf } from './clock';
import { settlementOf, type Outcome, type Settlement } from './settlement';
import {
  firstPage,
  receivedReplySchema,
  SYNC_LIMITS,
  SYNC_PROTOCOL,
  type SyncChange,
  type SyncRequest,
} from './wire';

export interface SyncStore {
  now(): number;
  /** Adds `error` to the clock, and to the stamps of the edits that have not been sent. */
  correctClock(error: number): Promise<void>;
  /** The cursor, and the current versions of queued records that have not been refused. */
  waiting(limit: number): Promise<{ cursor: string | null; versions: QueuedVersion[] }>;
  /** Reads the device's versions of `records` and applies what `decide` makes of them. */
  settle(records: RecordVersion[], decide: (held: HeldVersion[]) => Settlement): Promise<void>;
}

export type SyncTransport = (request: SyncRequest) => Promise<unknown>;

const sizeOf = (change: SyncChange) => JSON.stringify(change).length;

/** A record past the limit is always alone on its page, and is refused without being uploaded. */
async function deliver(send: SyncTransport, request: SyncRequest): Promise<Outcome> {
  const { cursor, changes } = request;
  if (changes[0] && sizeOf(changes[0]) > SYNC_LIMITS.recordSize) {
    const refused = [{ index: 0, code: 'record_too_large' as const }];
    return { cursor, changes: [], more: true, refused, reset: false };
  }
  return receivedReplySchema.parse(await send(request));
}

/** Pushes and pulls page by page until neither side has more. Safe to cut off at any point. */
export async function runSyncRound(store: SyncStore, send: SyncTransport) {
  for (let more = true, first = true; ; first = false) {
    const { cursor, versions } = await store.waiting(SYNC_LIMITS.pageChanges);
    if (!more && versions.length === 0) return;
    const queued = versions.map(({ unsent: { lineage }, ...version }) =>
      withFields(version, { lineage })
    );
    const changes = firstPage(queued, sizeOf);

    const startedAt = store.now();
    // Once a round: on a slow line every call would look like a wrong clock.
    const sentAt = first ? new Date(startedAt).toISOString() : undefined;
    const outcome = await deliver(send, { protocol: SYNC_PROTOCOL, sentAt, cursor, changes });
    const { serverTime } = outcome;
    const error =
      first && serverTime && clockErrorOf(Date.parse(serverTime), startedAt, store.now());
    if (error) await store.correctClock(error);

    await store.settle([...changes, ...compact(outcome.changes)], (held) =>
      settlementOf(changes, outcome, held)
    );
    more = outcome.more;
  }
}
