import { randomUUID } from 'node:crypto';
import { and, desc, eq, sql, type SQL } from 'drizzle-orm';
import type { Db } from '../db/database';
import { syncCheckpoints as checkpoints } from './tables';

export type Checkpoint = typeof checkpoints.$inferSelect;

/** A device further behind than this merely syncs everything again. */
const REVISIONS_REMEMBERED = 50_000;
const EMPTY_MARK = '0';

export async function headOf(db: Db, userId: string): Promise<Checkpoint> {
  const [head] = await db
    .select()
    .from(checkpoints)
    .where(eq(checkpoints.userId, userId))
    .orderBy(desc(checkpoints.revision))
    .limit(1);
  return head ?? { userId, revision: 0, mark: EMPTY_MARK, size: 0 };
}

/** In one statement with the write that leads to it. */
export async function addCheckpoint(db: Db, state: Omit<Checkpoint, 'mark'>, write: SQL) {
  const { userId, revision, size } = state;
  const mark = randomUUID();
  await db.execute(sql`
    with written as (${write}), forgotten as (
      delete from ${checkpoints}
      where user_id = ${userId} and revision < ${revision - REVISIONS_REMEMBERED}
    )
    insert into ${checkpoints} (user_id, revision, mark, size)
    values (${userId}, ${revision}, ${mark}, ${size})`);
  return { ...state, mark };
}

/** Names the head as well as the position, since the device's own pushes may lie past the latter. */
export const cursorAt = (position: number, { revision, mark }: Checkpoint) =>
  `${position}.${revision}.${mark}`;

/** How far the cursor has read, or nothing when it comes from a history this server lacks. */
export async function positionOf(db: Db, head: Checkpoint, cursor: string | null) {
  if (cursor === null) return 0;
  const [, position, revision, mark] = /^(\d{1,15})\.(\d{1,15})\.([\w-]+)$/.exec(cursor) ?? [];
  if (!mark) return undefined;
  if (mark === EMPTY_MARK) return 0;
  const known =
    mark === head.mark ||
    (await db.$count(
      checkpoints,
      and(
        eq(checkpoints.userId, head.userId),
        eq(checkpoints.revision, Number(revision)),
        eq(checkpoints.mark, mark)
      )
    ));
  return known ? Number(position) : undefined;
}
