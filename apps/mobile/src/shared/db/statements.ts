import type { SQLiteBindValue, SQLiteDatabase, SQLiteStatement } from 'expo-sqlite';

/** Runs a prepared statement, one run at a time. Each row is a list of its columns. */
export type Run = (params: SQLiteBindValue[]) => Promise<unknown[][]>;

const runOf =
  (statement: SQLiteStatement): Run =>
  async (params) =>
    (await statement.executeForRawResultAsync<Record<string, unknown>>(params)).getAllAsync();

/** Plain SQL, which a launch uses without loading Drizzle. */
export function readerOf(sqlite: SQLiteDatabase) {
  async function prepared<Result>(texts: string[], work: (...runs: Run[]) => Promise<Result>) {
    const statements = texts.map((sql) => sqlite.prepareAsync(sql));
    // Finalising repeats a failure without its cause.
    const finalise = () =>
      Promise.allSettled(statements.map(async (one) => (await one).finalizeAsync()));
    try {
      const result = await work(...(await Promise.all(statements)).map(runOf));
      // Each has been read to its end and holds no lock, so nothing need wait for this.
      void finalise();
      return result;
    } catch (error) {
      await finalise();
      throw error;
    }
  }
  const select = (sql: string, params: SQLiteBindValue[] = []) =>
    prepared([sql], (run) => run(params));
  return { prepared, select };
}

export type Reader = ReturnType<typeof readerOf>;
