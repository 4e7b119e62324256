import type { SQLiteBindValue, SQLiteDatabase, SQLiteStatement } from 'expo-sqlite';

/** Runs a prepared query, one run at a time, and gives the columns of its only row. */
export type ReadRow = (params: SQLiteBindValue[]) => Promise<unknown[] | null>;

const execute = (statement: SQLiteStatement, params: SQLiteBindValue[]) =>
  statement.executeForRawResultAsync<Record<string, unknown>>(params);

/** Plain SQL, which a launch uses without loading Drizzle. Each call to SQLite is a wait. */
export function readerOf(sqlite: SQLiteDatabase) {
  async function withStatements<Result>(
    texts: string[],
    work: (statements: SQLiteStatement[]) => Promise<Result>
  ) {
    const statements = texts.map((sql) => sqlite.prepareAsync(sql));
    // Finalising repeats a failure without its cause.
    const finalise = () =>
      Promise.allSettled(statements.map(async (one) => (await one).finalizeAsync()));
    try {
      const result = await work(await Promise.all(statements));
      // A write has run to its end, and an open read keeps out no write of its own connection.
      void finalise();
      return result;
    } catch (error) {
      await finalise();
      throw error;
    }
  }

  return {
    /** Any statement. Each row is a list of its columns. */
    select: (sql: string, params: SQLiteBindValue[] = []) =>
      withStatements([sql], async ([statement]) =>
        (await execute(statement as SQLiteStatement, params)).getAllAsync()
      ),
    withQueries: <Result>(texts: string[], work: (...reads: ReadRow[]) => Promise<Result>) =>
      withStatements(texts, (statements) =>
        work(
          ...statements.map(
            (one): ReadRow =>
              async (params) =>
                (await execute(one, params)).getFirstAsync()
          )
        )
      ),
  };
}

export type Reader = ReturnType<typeof readerOf>;
