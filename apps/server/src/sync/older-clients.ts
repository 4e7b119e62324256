import { readingOf } from '@kesedar/core/book';
import type { RecordVersion } from '@kesedar/core/record';
import { SYNC_PROTOCOL, type SyncRequest } from '@kesedar/core/sync';
import { and, eq, sql } from 'drizzle-orm';
import type { Db } from '../db/database';
import { HttpError } from '../http/errors';
import { firstReleaseReads } from './first-release';
import { syncRecords as records } from './tables';

const isOlder = ({ protocol = 1 }: SyncRequest) => protocol < SYNC_PROTOCOL;

/** An older client's fields of its own, which no release knows, do not shut it out. */
export const isNewerRecord = (version: RecordVersion, sentWith: SyncRequest) =>
  !firstReleaseReads(version) && (!isOlder(sentWith) || readingOf(version) === 'whole');

/** Refuses the whole call, so the client keeps its queue and its cursor. */
export async function assertClientReads(db: Db, userId: string, request: SyncRequest) {
  if (!isOlder(request)) return;
  const [newer] = await db
    .select({ key: records.key })
    .from(records)
    .where(and(eq(records.userId, userId), sql`${records.newer}`))
    .limit(1);
  if (!newer) return;
  const advice = 'This account holds records from a newer Kesedar. Update the app to sync.';
  throw new HttpError(409, 'update_required', advice);
}
