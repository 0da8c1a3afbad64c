import Sqlite from 'libsql';

import type { SqliteConnection } from '@/db/sqlite-connection';

/** Opens a real SQLite database in Node, in memory unless `filePath` is given. */
export function openNodeConnection(filePath = ':memory:'): SqliteConnection {
  const database = new Sqlite(filePath);
  return {
    async execute(sql) {
      database.exec(sql);
    },
    async query(sql, parameters) {
      const statement = database.prepare(sql);
      if (statement.columns().length === 0) {
        statement.run(parameters);
        return [];
      }
      return statement.raw(true).all(parameters) as unknown[][];
    },
  };
}
