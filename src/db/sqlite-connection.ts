export type SqlValue = string | number | null;

/** What the database needs from a SQLite driver. */
export type SqliteConnection = {
  /** Runs one or more statements that have no parameters and return no rows. */
  execute: (sql: string) => Promise<void>;
  /** Runs one statement and returns its rows as arrays of column values. */
  query: (sql: string, parameters: SqlValue[]) => Promise<unknown[][]>;
};

export async function runInTransaction<Result>(
  connection: SqliteConnection,
  run: () => Promise<Result>,
): Promise<Result> {
  await connection.execute('BEGIN IMMEDIATE');
  try {
    const result = await run();
    await connection.execute('COMMIT');
    return result;
  } catch (error) {
    // SQLite rolls back by itself after SQLITE_FULL, and ROLLBACK then fails; `error` is the cause.
    await connection.execute('ROLLBACK').catch(() => undefined);
    throw error;
  }
}
