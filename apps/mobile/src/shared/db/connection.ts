import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';
import { noop, once } from 'es-toolkit';
import { openDatabaseAsync, type SQLiteBindValue, type SQLiteDatabase } from 'expo-sqlite';
import { MIGRATIONS } from './migrations';
import { readerOf, type Reader } from './statements';

export type DeviceDb = SqliteRemoteDatabase;

export class NewerDatabaseError extends Error {}

/** A browser gives its storage only to pages served over HTTPS or from the device itself. */
export class InsecurePageError extends Error {}

async function atomically<Result>(sqlite: SQLiteDatabase, work: () => Promise<Result>) {
  await sqlite.execAsync('begin');
  try {
    const result = await work();
    await sqlite.execAsync('commit');
    return result;
  } catch (error) {
    // On a full disk SQLite has rolled back already, and refuses to do it again.
    await sqlite.execAsync('rollback').catch(noop);
    throw error;
  }
}

async function open() {
  const sqlite = await openDatabaseAsync('kesedar.db');
  const reader = readerOf(sqlite);
  const [[stated]] = await Promise.all([
    reader.select('pragma user_version'),
    // Deleted records must not linger in the file's free pages.
    sqlite.execAsync('pragma secure_delete = on'),
  ]);
  const version = Number(stated?.[0]);
  if (version > MIGRATIONS.length) throw new NewerDatabaseError();
  for (const [index, step] of MIGRATIONS.entries()) {
    if (index < version) continue;
    await atomically(sqlite, () => sqlite.execAsync(`${step} pragma user_version = ${index + 1}`));
  }
  // Drizzle's own Expo driver is synchronous, which the web build cannot be.
  const db = once(() =>
    drizzle(async (sql, params: SQLiteBindValue[], method) => {
      const rows = await reader.select(sql, params);
      return { rows: method === 'get' ? (rows[0] as unknown[]) : rows };
    })
  );
  return { sqlite, reader, db };
}

let connection: ReturnType<typeof open> | undefined;
export const connect = () =>
  (connection ??= open().catch((error: unknown) => {
    connection = undefined;
    throw error;
  }));

let lastInLine: Promise<unknown> = Promise.resolve();
let lastWrite = lastInLine;

/** Reads after the writes asked for earlier and before any later one, side by side with other reads. */
export function readInTurn<Result>(work: (reader: Reader) => Promise<Result>) {
  const turn = lastWrite.then(async () => work((await connect()).reader));
  lastInLine = Promise.allSettled([lastInLine, turn]).then(noop);
  return turn;
}

/**
 * Runs work as one transaction, after all that was asked for earlier: overlapping transactions
 * on one connection would not be atomic. Calling it again from inside `work` would wait for ever.
 */
export function inTurn<Result>(
  work: (db: DeviceDb, reader: Reader) => Promise<Result>,
  onCommit: (result: Result) => void = noop
) {
  const turn = lastInLine.then(async () => {
    const { sqlite, reader, db } = await connect();
    const result = await atomically(sqlite, () => work(db(), reader));
    onCommit(result);
    return result;
  });
  lastWrite = lastInLine = turn.catch(noop);
  return turn;
}
