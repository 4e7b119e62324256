import { bigint, integer, pgTable, text } from 'drizzle-orm/pg-core';

/** An instant as milliseconds since 1970. */
export const instant = (name: string) => bigint(name, { mode: 'number' });

export const leases = pgTable('leases', {
  name: text().primaryKey(),
  holder: text().notNull(),
  until: instant('until').notNull(),
});

export const sourceStates = pgTable('source_states', {
  name: text().primaryKey(),
  /** Failures in a row. */
  failures: integer().notNull(),
  problem: text(),
  lastAttempt: instant('last_attempt').notNull(),
  lastSuccess: instant('last_success'),
});
