// Rows cross to SQLite as one JSON text, which costs one call however many there are.
import { EMPTY_BOOK, type Book } from '@kesedar/core/book';
import type { Entity, RecordData, RecordVersion } from '@kesedar/core/record';
import { eq, sql } from 'drizzle-orm';
import { mapValues } from 'es-toolkit';
import type { DeviceDb } from './connection';
import { outbox, records } from './tables';

const eachOf = (rows: unknown[][]) => sql`json_each(${JSON.stringify(rows)})`;

type LiveRow = [entity: Entity, id: string, updatedAt: string, fields: RecordData];

/** One pass through the table in file order, with the stored JSON passed on unparsed. */
export async function readBook(db: DeviceDb) {
  const row = sql`'["' || entity || '",' || json_quote(id) || ',"' || updated_at || '",' || data || ']'`;
  const [live] = await db
    .select({ rows: sql<string | null>`group_concat(${row})` })
    .from(records)
    .where(eq(records.deleted, false));

  const book = mapValues(EMPTY_BOOK, (): RecordData[] => []);
  for (const [entity, id, updatedAt, fields] of JSON.parse(`[${live?.rows ?? ''}]`) as LiveRow[]) {
    fields.id = id;
    fields.updatedAt = updatedAt;
    book[entity].push(fields);
  }
  return book as unknown as Book;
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
