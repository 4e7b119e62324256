import { sql } from 'drizzle-orm';
import { bigint, boolean, index, integer, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { ownerColumn } from '../accounts/tables';

const revision = () => bigint('revision', { mode: 'number' }).notNull();

/** The state of an account after each of its recent pushes. The latest is its head. */
export const syncCheckpoints = pgTable(
  'sync_checkpoints',
  {
    userId: ownerColumn(),
    revision: revision(),
    /** Random, so after a restore the same revision comes round with another mark. */
    mark: text('mark').notNull(),
    size: integer('size').notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.revision] })]
);

export const syncRecords = pgTable(
  'sync_records',
  {
    userId: ownerColumn(),
    key: text('key').notNull(),
    revision: revision(),
    /** Text, since jsonb would reorder keys and reject some strings. */
    json: text('version').notNull(),
    claimedAt: text('claimed_at'),
    /** Release 1.0 would misread it. */
    newer: boolean('newer').notNull().default(false),
  },
  (table) => [
    primaryKey({ columns: [table.key, table.userId] }),
    index('sync_records_by_revision').on(table.userId, table.revision),
    index('sync_records_newer')
      .on(table.userId)
      .where(sql`${table.newer}`),
  ]
);
