import type { HeldVersion, RecordChange, RecordData, Unsent } from '@kesedar/core/record';
import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

const nameColumns = () => ({ entity: text().notNull(), id: text().notNull() });
const versionColumns = () => ({ ...nameColumns(), updatedAt: text('updated_at').notNull() });
const json = <Value>() => text({ mode: 'json' }).$type<Value>();

/** The latest version of every record, deleted ones included. */
export const records = sqliteTable('records', {
  ...versionColumns(),
  deleted: integer({ mode: 'boolean' }).notNull(),
  data: json<RecordData>().notNull(),
  /** The release that stored it could not read all of it. */
  unread: integer({ mode: 'boolean' }).notNull(),
});

/** The versions the server has not acknowledged, and its reason if it refused one. */
export const outbox = sqliteTable('outbox', {
  ...versionColumns(),
  refusal: text(),
  unsent: json<Unsent>().notNull(),
});

/** Deleted records' last fields, until sync has found that no child needs them. */
export const remains = sqliteTable('remains', {
  ...nameColumns(),
  data: json<RecordData>().notNull(),
});

/** Users' changes that lost to another device's, until the user has seen to them. */
export const overruled = sqliteTable('overruled', {
  number: integer().primaryKey(),
  change: json<RecordChange>().notNull(),
});

/** The records written by someone whose account they are not in, and what each was before. */
export const visits = sqliteTable('visits', {
  ...nameColumns(),
  email: text().notNull(),
  earlier: json<HeldVersion>(),
});

export const settingsRow = sqliteTable('settings', {
  id: integer().primaryKey(),
  data: text({ mode: 'json' }).notNull(),
});

/** The server's last answers, shown while offline. */
export const replies = sqliteTable('replies', {
  key: text().primaryKey(),
  savedAt: integer('saved_at').notNull(),
  body: text({ mode: 'json' }).notNull(),
});
