import { firstPage, SYNC_LIMITS, type SyncReply } from '@kesedar/core/sync';
import { and, between, eq } from 'drizzle-orm';
import type { Db } from '../db/database';
import { cursorAt, positionOf, type Checkpoint } from './checkpoints';
import type { Pushed } from './push';
import { syncRecords as records } from './tables';

const recordsBetween = (db: Db, userId: string, first: number, last: number) =>
  db
    .select({ key: records.key, json: records.json, revision: records.revision })
    .from(records)
    .where(and(eq(records.userId, userId), between(records.revision, first, last)))
    .orderBy(records.revision)
    .limit(SYNC_LIMITS.pageChanges + 1);

/**
 * More than a page where there is more. Asked for the rest of an account, the planner may sort all
 * of it for each page, so the span starts at a page and widens over the gaps that edits leave.
 */
async function unreadRecords(db: Db, position: number, { userId, revision }: Checkpoint) {
  const unread = [];
  let [from, span] = [position, SYNC_LIMITS.pageChanges + 1];
  while (from < revision && unread.length <= SYNC_LIMITS.pageChanges) {
    unread.push(...(await recordsBetween(db, userId, from + 1, Math.min(from + span, revision))));
    [from, span] = [from + span, span * 4];
  }
  return unread;
}

/** Each change is the JSON text that was stored. */
type Pulled = Omit<SyncReply, 'serverTime' | 'changes'> & { changes: string[] };

/** Reads only as far as the head before the push, so a device is not sent what it just sent. */
export async function pull(
  db: Db,
  cursor: string | null,
  { before, after, corrections, refused, deferred }: Pushed
): Promise<Pulled> {
  const known = await positionOf(db, before, cursor);
  const position = known ?? 0;
  const unread = await unreadRecords(db, position, before);
  const room = SYNC_LIMITS.pageChanges - corrections.size;
  const page = firstPage(unread.slice(0, room), ({ json }) => json.length);
  const more = page.length < unread.length;
  const copies = [...corrections.values(), ...page.filter(({ key }) => !corrections.has(key))];
  return {
    cursor: cursorAt(more ? (page.at(-1)?.revision ?? position) : after.revision, after),
    changes: copies.map(({ json }) => json),
    more,
    refused,
    deferred,
    reset: known === undefined,
  };
}
