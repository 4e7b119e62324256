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
  // The cursor is cleared to fetch the records that the first release passed over.
  `alter table records add unread integer not null default 0;
   create index records_unread on records (unread) where unread = 1;
   alter table outbox add unsent text;
   update outbox set unsent = json_object(
     'lineage', json_object('drafts', json_array(), 'base',
       coalesce((select data->>'$.sync.syncedAt' from settings), '1970-01-01T00:00:00.000Z')),
     'edit', json_object('before', null,
       'at', cast(round((julianday(updated_at) - 2440587.5) * 86400000) as integer)));
   update settings set data = json_replace(data, '$.sync.cursor', null);
   create table remains (entity text not null, id text not null, data text not null,
     primary key (entity, id));
   create table overruled (number integer primary key autoincrement, change text not null);
   create table visits (entity text not null, id text not null, email text not null,
     earlier text, primary key (entity, id));`,
];
