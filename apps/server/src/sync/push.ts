import { recordKey } from '@kesedar/core/record';
import { mergeChanges, versionIn, type ServerCopy, type SyncRequest } from '@kesedar/core/sync';
import { and, eq, sql } from 'drizzle-orm';
import { compact } from 'es-toolkit';
import { unauthorised } from '../accounts/sessions';
import { users } from '../accounts/tables';
import type { ServerContext } from '../context';
import type { Db } from '../db/database';
import { addCheckpoint, headOf, type Checkpoint } from './checkpoints';
import { assertClientReads, isNewerRecord } from './older-clients';
import { syncRecords as records } from './tables';

/** A client whose clock is further out than this corrects its stamps before they count. */
const MOST_SKEW_MS = 5000;

export interface Pushed extends Omit<ReturnType<typeof mergeChanges>, 'written' | 'size'> {
  before: Checkpoint;
  after: Checkpoint;
}

/** A whole column as one parameter. Neither a key nor JSON text can hold a line break. */
const textArray = (lines: string[]) => sql`string_to_array(${lines.join('\n')}, chr(10), '')`;

async function readCopies(db: Db, userId: string, keys: string[]) {
  const rows = await db
    .select({ key: records.key, json: records.json, claimedAt: records.claimedAt })
    .from(records)
    .where(and(eq(records.userId, userId), sql`${records.key} = any(${textArray(keys)})`));
  return new Map(rows.map((row) => [row.key, row]));
}

function writeCopies(
  db: Db,
  { userId, revision }: Checkpoint,
  written: Map<string, ServerCopy>,
  request: SyncRequest
) {
  const copies = [...written.values()];
  return db.execute(sql`
    insert into ${records} (user_id, key, revision, version, claimed_at, newer)
    select ${userId}, key, ${revision} + place, version, claimed_at, newer::boolean
    from unnest(
      ${textArray([...written.keys()])},
      ${textArray(copies.map(({ json }) => json))},
      ${textArray(copies.map(({ claimedAt }) => claimedAt ?? ''))},
      ${textArray(copies.map((copy) => String(isNewerRecord(versionIn(copy), request))))}
    ) with ordinality as pushed (key, version, claimed_at, newer, place)
    on conflict (key, user_id) do update
    set revision = excluded.revision, version = excluded.version, claimed_at = excluded.claimed_at,
      newer = excluded.newer`);
}

export async function push(
  { db, now }: ServerContext,
  userId: string,
  request: SyncRequest,
  arrivedAt: number
): Promise<Pushed> {
  const { changes, sentAt } = request;
  const skewed = sentAt && Math.abs(Date.parse(sentAt) - arrivedAt) > MOST_SKEW_MS;
  if (changes.length === 0 || skewed) {
    const head = await headOf(db, userId);
    await assertClientReads(db, userId, request);
    const deferred = [...changes.keys()];
    return { before: head, after: head, corrections: new Map(), refused: [], deferred };
  }
  return db.transaction(async (tx) => {
    // An account's writers take turns, so its revisions become visible in order. With a sequence
    // a reader could pass one that had not committed yet.
    const [user] = await tx.select().from(users).where(eq(users.id, userId)).for('update');
    if (!user) throw unauthorised();
    await assertClientReads(tx, userId, request);
    const before = await headOf(tx, userId);
    const copies = await readCopies(tx, userId, compact(changes).map(recordKey));
    const { written, size, ...verdicts } = mergeChanges(changes, { ...before, copies }, now());
    if (written.size === 0) return { before, after: before, ...verdicts };

    await writeCopies(tx, before, written, request);
    const revision = before.revision + written.size;
    return { before, after: await addCheckpoint(tx, { userId, revision, size }), ...verdicts };
  });
}
