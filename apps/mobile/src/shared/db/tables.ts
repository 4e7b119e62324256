import type { Entity, RecordData } from '@kesedar/core/record';
import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

const versionColumns = () => ({
  entity: text().$type<Entity>().notNull(),
  id: text().notNull(),
  updatedAt: text('updated_at').notNull(),
});

/** The latest version of every record, deleted ones included. */
export const records = sqliteTable('records', {
  ...versionColumns(),
  deleted: integer({ mode: 'boolean' }).notNull(),
  data: text({ mode: 'json' }).$type<RecordData>().notNull(),
});

/** The versions the server has not acknowledged, and its reason if it refused one. */
export const outbox = sqliteTable('outbox', { ...versionColumns(), refusal: text() });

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
