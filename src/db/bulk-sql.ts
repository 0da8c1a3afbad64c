import { getTableColumns, type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { Reader } from './database';

// Both functions bind a list as one JSON parameter. The statement has the same size for any
// list, so it stays under SQLite's parameter limit and crosses the native bridge once.

/** Builds `column IN (values)`. */
export function buildInCondition(column: SQLWrapper, values: readonly string[]): SQL {
  return sql`${column} in (select value from json_each(${JSON.stringify(values)}))`;
}

/** Inserts `rows`. `conflictAction` applies to a row whose primary key exists. */
export async function insertRows<Table extends SQLiteTable>(
  { orm }: Reader,
  table: Table,
  rows: readonly Table['$inferSelect'][],
  conflictAction: 'replace' | 'ignore',
): Promise<void> {
  if (rows.length === 0) {
    return;
  }
  const columnNames = Object.keys(getTableColumns(table));
  const columns = sql.raw(columnNames.map((name) => `"${name}"`).join(', '));
  const values = sql.raw(columnNames.map((name) => `value ->> '${name}'`).join(', '));
  await orm.run(
    sql`insert or ${sql.raw(conflictAction)} into ${table} (${columns}) select ${values} from json_each(${JSON.stringify(rows)})`,
  );
}
