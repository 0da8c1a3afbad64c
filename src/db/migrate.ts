import { UserError } from '@/domain/user-error';

import bundledMigrations from './migrations/migrations.json';
import { runInTransaction, type SqliteConnection } from './sqlite-connection';

/**
 * Applies the pending `migrations` in one transaction. `PRAGMA user_version` holds the number of
 * migrations that the file has received.
 */
export async function applyMigrations(
  connection: SqliteConnection,
  migrations: readonly string[] = bundledMigrations,
): Promise<void> {
  const rows = await connection.query('PRAGMA user_version', []);
  const storedVersion = Number(rows[0]?.[0]);
  if (storedVersion > migrations.length) {
    throw new UserError(
      'This log was saved by a newer version of Matside. Update the app to open it.',
    );
  }
  if (storedVersion === migrations.length) {
    return;
  }
  await runInTransaction(connection, async () => {
    for (const migration of migrations.slice(storedVersion)) {
      await connection.execute(migration);
    }
    await connection.execute(`PRAGMA user_version = ${migrations.length}`);
  });
}
