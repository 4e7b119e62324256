import { compact } from 'es-toolkit';
import { RECORD_SCHEMAS } from '../book';
import { recordKey, type RecordVersion } from '../record';
import { supersedes } from './merge';
import {
  firstPage,
  receivedReplySchema,
  SYNC_LIMITS,
  type ReceivedReply,
  type SyncRefusal,
  type SyncRequest,
} from './wire';

/** What one reply does to a device, to be applied in this order and in one transaction. */
export interface Settlement {
  queueEverything: boolean;
  store: RecordVersion[];
  dequeue: RecordVersion[];
  refuse: { version: RecordVersion; code: SyncRefusal }[];
  cursor: string | null;
}

export interface SyncStore {
  /** The cursor, and the current versions of queued records that have not been refused. */
  waiting(limit: number): Promise<{ cursor: string | null; versions: RecordVersion[] }>;
  /** Reads the device's versions of `records` and applies what `decide` makes of them. */
  settle(records: RecordVersion[], decide: (held: RecordVersion[]) => Settlement): Promise<void>;
}

export type SyncTransport = (request: SyncRequest) => Promise<unknown>;

type Outcome = Omit<ReceivedReply, 'cursor'> & Pick<Settlement, 'cursor'>;

const sizeOf = (version: RecordVersion) => JSON.stringify(version).length;

/** The server does not look inside records, so a damaged one must be kept from the screens here. */
const isReadable = ({ entity, deleted, data }: RecordVersion) =>
  deleted || RECORD_SCHEMAS[entity].safeParse(data).success;

function settlementOf(sent: RecordVersion[], outcome: Outcome, held: RecordVersion[]): Settlement {
  const heldByKey = new Map(held.map((version) => [recordKey(version), version]));
  const refusals = new Map(outcome.refused.map(({ index, code }) => [index, code]));
  const settled = new Map<string, RecordVersion>();
  const refuse: Settlement['refuse'] = [];
  const store: RecordVersion[] = [];

  sent.forEach((version, index) => {
    const editedInFlight = heldByKey.get(recordKey(version))?.updatedAt !== version.updatedAt;
    if (editedInFlight) return;
    const code = refusals.get(index);
    if (code) refuse.push({ version, code });
    else settled.set(recordKey(version), version);
  });

  for (const theirs of compact(outcome.changes).filter(isReadable)) {
    const key = recordKey(theirs);
    const ours = heldByKey.get(key);
    const oursIsLater = ours && supersedes(ours, theirs);
    // The server has the last word on what it just took: it may have corrected our clock.
    if (oursIsLater && !settled.has(key)) continue;
    if (!ours || oursIsLater || supersedes(theirs, ours)) store.push(theirs);
    settled.set(key, theirs);
  }

  const { reset, cursor } = outcome;
  return { queueEverything: reset, store, dequeue: [...settled.values()], refuse, cursor };
}

/** A record past the limit is always alone on its page, and is refused without being uploaded. */
async function deliver(send: SyncTransport, cursor: string | null, changes: RecordVersion[]) {
  if (changes[0] && sizeOf(changes[0]) > SYNC_LIMITS.recordSize) {
    const refused = [{ index: 0, code: 'record_too_large' as const }];
    return { cursor, changes: [], more: true, refused, reset: false };
  }
  return receivedReplySchema.parse(await send({ cursor, changes }));
}

/** Pushes and pulls page by page until neither side has more. Safe to cut off at any point. */
export async function runSyncRound(store: SyncStore, send: SyncTransport) {
  for (let more = true; ;) {
    const { cursor, versions } = await store.waiting(SYNC_LIMITS.pageChanges);
    if (!more && versions.length === 0) return;
    const sent = firstPage(versions, sizeOf);
    const outcome: Outcome = await deliver(send, cursor, sent);
    await store.settle([...sent, ...compact(outcome.changes)], (held) =>
      settlementOf(sent, outcome, held)
    );
    more = outcome.more;
  }
}
