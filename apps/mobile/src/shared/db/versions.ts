// Rows cross to SQLite as one JSON text, which costs one call however many there are.
import { EMPTY_BOOK, type Book, type Entity, type RecordVersion } from '@kesedar/core';
import { eq, sql } from 'drizzle-orm';
import type { DeviceDb } from './connection';
import { outbox, records } from './tables';

const eachOf = (rows: unknown[][]) => sql`json_each(${JSON.stringify(rows)})`;

export async function readBook(db: DeviceDb): Promise<Book> {
  const lists = await db
    .select({
      entity: records.entity,
      json: sql<string>`json_group_array(json_set(data, '$.id', id, '$.updatedAt', updated_at))`,
    })
    .from(records)
    .where(eq(records.deleted, false))
    .groupBy(records.entity);
  return {
    ...EMPTY_BOOK,
    ...Object.fromEntries(lists.map(({ entity, json }) => [entity, JSON.parse(json)])),
  };
}

export function readVersions(
  db: DeviceDb,
  keys: readonly { entity: Entity; id: string }[]
): Promise<RecordVersion[]> {
  const wanted = eachOf(keys.map(({ entity, id }) => [entity, id]));
  return db
    .select()
    .from(records)
    .where(sql`(${records.entity}, ${records.id}) in (select value->>0, value->>1 from ${wanted})`);
}

export async function storeVersions(db: DeviceDb, versions: readonly RecordVersion[]) {
  const rows = eachOf(versions.map((v) => [v.entity, v.id, v.updatedAt, v.deleted, v.data]));
  await db.run(
    sql`replace into ${records} select value->>0, value->>1, value->>2, value->>3, value->4 from ${rows}`
  );
}

export async function queueVersions(db: DeviceDb, versions: readonly RecordVersion[]) {
  const rows = eachOf(versions.map(({ entity, id, updatedAt }) => [entity, id, updatedAt]));
  await db.run(
    sql`replace into ${outbox} select value->>0, value->>1, value->>2, null from ${rows}`
  );
}
