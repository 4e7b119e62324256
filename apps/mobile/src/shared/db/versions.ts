// Rows cross to SQLite as one JSON text, which costs one call however many there are.
import type { HeldVersion, QueuedVersion, RecordName, RecordVersion } from '@kesedar/core/record';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';
import type { DeviceDb } from './connection';
import { outbox, records } from './tables';

export const eachOf = (rows: readonly unknown[]) => sql`json_each(${JSON.stringify(rows)})`;

export function isAmong(
  table: Record<keyof RecordName, SQLiteColumn>,
  names: readonly RecordName[]
) {
  const wanted = eachOf(names.map(({ entity, id }) => [entity, id]));
  return sql`(${table.entity}, ${table.id}) in (select value->>0, value->>1 from ${wanted})`;
}

// One column, since the driver's work is by the cell.
const HELD = {
  version:
    sql`'{"entity":' || json_quote(${records.entity}) || ',"id":' || json_quote(${records.id})
    || ',"updatedAt":"' || ${records.updatedAt} || '","deleted":' || iif(deleted, 'true', 'false')
    || ',"data":' || data || ',"unsent":' || ifnull(unsent, 'null') || '}'`.mapWith(JSON.parse),
};
const versionsIn = async <Version>(rows: PromiseLike<{ version: unknown }[]>) =>
  (await rows).map(({ version }) => version as Version);
const isQueuedAs = and(eq(records.entity, outbox.entity), eq(records.id, outbox.id));

export const readHeld = (db: DeviceDb, condition?: SQL) =>
  versionsIn<HeldVersion>(
    db.select(HELD).from(records).leftJoin(outbox, isQueuedAs).where(condition)
  );

export const readVersions = (db: DeviceDb, names: readonly RecordName[]) =>
  readHeld(db, isAmong(records, names));

const NO_LIMIT = -1;

/** In the order in which they were queued. */
export const selectQueued = (db: DeviceDb, condition?: SQL, limit = NO_LIMIT) =>
  versionsIn<QueuedVersion>(
    db
      .select(HELD)
      .from(outbox)
      .innerJoin(records, isQueuedAs)
      .where(condition)
      .orderBy(sql`${outbox}.rowid`)
      .limit(limit)
  );

export async function storeVersions(
  db: DeviceDb,
  versions: readonly RecordVersion[],
  unread: ReadonlySet<RecordVersion>
) {
  const rows = versions.map((v) => [v.entity, v.id, v.updatedAt, v.deleted, v.data, unread.has(v)]);
  await db.run(
    sql`replace into ${records} select value->>0, value->>1, value->>2, value->>3, value->4, value->>5 from ${eachOf(rows)}`
  );
}

export async function queueVersions(db: DeviceDb, versions: readonly QueuedVersion[]) {
  const rows = versions.map(({ entity, id, updatedAt, unsent }) => [entity, id, updatedAt, unsent]);
  await db.run(
    sql`replace into ${outbox} select value->>0, value->>1, value->>2, null, value->3 from ${eachOf(rows)}`
  );
}
