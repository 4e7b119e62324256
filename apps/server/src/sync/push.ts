import { lineageFrom, recordKey } from '@kesedar/core/record';
import { mergeChanges, SYNC_LIMITS, type SyncRequest, type WrittenCopy } from '@kesedar/core/sync';
import { and, eq, sql } from 'drizzle-orm';
import { compact } from 'es-toolkit';
import type { AccountContext } from '../accounts/secret';
import { assertSignedIn, lockAccount, type Bearer } from '../accounts/sessions';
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
const textRows = (lines: string[]) =>
  sql`unnest(string_to_array(${lines.some(Boolean) ? lines.join('\n') : ''}, chr(10), ''))`;

/** A look-up for each key. Given the whole list, the planner reads every record of the account. */
async function readCopies(db: Db, userId: string, keys: string[]) {
  const held = db
    .select({ key: records.key, json: records.json, claimedAt: records.claimedAt })
    .from(records)
    .where(and(eq(records.userId, userId), eq(records.key, sql`wanted`)))
    .limit(1)
    .as('held');
  const rows = await db
    .select({ key: held.key, json: held.json, claimedAt: held.claimedAt })
    .from(sql`${textRows(keys)} as wanted`)
    .crossJoinLateral(held);
  return new Map(rows.map((row) => [row.key, row]));
}

/** It slows every row's insert by a quarter, so a page of new records goes without. */
const REPLACING = sql`
  on conflict (key, user_id) do update
  set revision = excluded.revision, version = excluded.version, claimed_at = excluded.claimed_at,
    newer = excluded.newer`;

function insertOf(
  { userId, revision }: Checkpoint,
  written: Map<string, WrittenCopy>,
  request: SyncRequest
) {
  const copies = [...written.values()];
  const newer = copies.map(({ version }) => (isNewerRecord(version, request) ? 'y' : ''));
  // In a select list the columns advance together, and an empty one gives nulls.
  // After `from`, each would first be copied whole.
  return sql`
    insert into ${records} (user_id, key, revision, version, claimed_at, newer)
    select
      ${userId},
      ${textRows([...written.keys()])},
      generate_series(${revision + 1}::bigint, ${revision + written.size}),
      ${textRows(copies.map(({ json }) => json))},
      ${textRows(copies.map(({ claimedAt }) => claimedAt ?? ''))},
      ${textRows(newer)} is not null`;
}

/** A full page of records that their writer has never had from a server, as in a first upload. */
const looksNew = ({ changes }: SyncRequest) =>
  changes.length === SYNC_LIMITS.pageChanges &&
  changes.every((change) => change?.lineage?.base === lineageFrom().base);

/** `asNew` spares the look-ups. It fails and stores nothing unless every change is a new record. */
function store(
  context: AccountContext,
  bearer: Bearer,
  request: SyncRequest,
  { asNew }: { asNew: boolean }
): Promise<Pushed> {
  const [{ db, now }, { userId }, { changes }] = [context, bearer, request];
  return db.transaction(async (tx) => {
    // An account's writers take turns, so its revisions become visible in order. With a sequence
    // a reader could pass one that had not committed yet.
    await lockAccount(context, tx, bearer);
    await assertClientReads(tx, userId, request);
    const before = await headOf(tx, userId);
    const copies = asNew
      ? new Map()
      : await readCopies(tx, userId, compact(changes).map(recordKey));
    const { written, size, ...verdicts } = mergeChanges(changes, { ...before, copies }, now());
    if (asNew && written.size < changes.length) tx.rollback();
    if (written.size === 0) return { before, after: before, ...verdicts };

    const insert = insertOf(before, written, request);
    if (copies.size > 0) insert.append(REPLACING);
    const revision = before.revision + written.size;
    return {
      before,
      after: await addCheckpoint(tx, { userId, revision, size }, insert),
      ...verdicts,
    };
  });
}

export async function push(
  context: AccountContext,
  bearer: Bearer,
  request: SyncRequest,
  arrivedAt: number
): Promise<Pushed> {
  const { changes, sentAt } = request;
  const skewed = sentAt && Math.abs(Date.parse(sentAt) - arrivedAt) > MOST_SKEW_MS;
  if (changes.length === 0 || skewed) {
    await assertSignedIn(context, bearer);
    const head = await headOf(context.db, bearer.userId);
    await assertClientReads(context.db, bearer.userId, request);
    const deferred = [...changes.keys()];
    return { before: head, after: head, corrections: new Map(), refused: [], deferred };
  }
  const comparing = () => store(context, bearer, request, { asNew: false });
  return looksNew(request)
    ? store(context, bearer, request, { asNew: true }).catch(comparing)
    : comparing();
}
