import { firstPage, SYNC_LIMITS, versionIn, type SyncReply } from '@kesedar/core/sync';
import { and, between, eq } from 'drizzle-orm';
import type { Db } from '../db/database';
import { cursorAt, positionOf, type Checkpoint } from './checkpoints';
import type { Pushed } from './push';
import { syncRecords as records } from './tables';

async function unreadRecords(db: Db, position: number, { userId, revision }: Checkpoint) {
  if (position >= revision) return [];
  return db
    .select({ key: records.key, json: records.json, revision: records.revision })
    .from(records)
    .where(and(eq(records.userId, userId), between(records.revision, position + 1, revision)))
    .orderBy(records.revision)
    .limit(SYNC_LIMITS.pageChanges + 1);
}

/** Reads only as far as the head before the push, so a device is not sent what it just sent. */
export async function pull(
  db: Db,
  cursor: string | null,
  { before, after, corrections, refused, deferred }: Pushed
): Promise<Omit<SyncReply, 'serverTime'>> {
  const known = await positionOf(db, before, cursor);
  const position = known ?? 0;
  const unread = await unreadRecords(db, position, before);
  const room = SYNC_LIMITS.pageChanges - corrections.size;
  const page = firstPage(unread.slice(0, room), ({ json }) => json.length);
  const more = page.length < unread.length;
  const copies = [...corrections.values(), ...page.filter(({ key }) => !corrections.has(key))];
  return {
    cursor: cursorAt(more ? (page.at(-1)?.revision ?? position) : after.revision, after),
    changes: copies.map(versionIn),
    more,
    refused,
    deferred,
    reset: known === undefined,
  };
}
