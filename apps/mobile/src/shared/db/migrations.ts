/** Step N takes the database from version N to N + 1. A released step is never edited. */
export const MIGRATIONS: readonly string[] = [
  `create table records (
     entity text not null, id text not null, updated_at text not null,
     deleted integer not null, data text not null, primary key (entity, id));
   create table outbox (
     entity text not null, id text not null, updated_at text not null,
     refusal text, primary key (entity, id));
   create table settings (id integer primary key check (id = 1), data text not null);
   insert into settings values (1, '{}');
   create table replies (key text primary key, saved_at integer not null, body text not null);`,
];
