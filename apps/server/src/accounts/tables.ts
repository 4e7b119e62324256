import { index, integer, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';

const expiresAt = () => timestamp('expires_at', { withTimezone: true }).notNull();

export const secrets = pgTable('secrets', {
  name: text('name').primaryKey(),
  value: text('value').notNull(),
});

export const users = pgTable('users', {
  id: uuid('id').primaryKey().defaultRandom(),
  email: text('email').notNull().unique(),
});

/** Whatever belongs to a user goes with the account. */
export const ownerColumn = () =>
  uuid('user_id')
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' });

export const sessions = pgTable(
  'sessions',
  {
    keyHash: text('key_hash').primaryKey(),
    userId: ownerColumn(),
    rotation: integer('rotation').notNull(),
    expiresAt: expiresAt(),
  },
  (table) => [index('sessions_by_user').on(table.userId)]
);

export const signInCodes = pgTable('sign_in_codes', {
  addressHash: text('address_hash').primaryKey(),
  codeHash: text('code_hash').notNull(),
  tries: integer('tries').notNull(),
  expiresAt: expiresAt(),
});

export const signInCounters = pgTable('sign_in_counters', {
  subjectHash: text('subject_hash').primaryKey(),
  count: integer('count').notNull(),
  expiresAt: expiresAt(),
});
