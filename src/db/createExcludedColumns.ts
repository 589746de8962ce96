import { getTableColumns, sql, type SQL, type Table } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';

/** Returns the `set` of an upsert that overwrites every column with the inserted value. */
export function createExcludedColumns(table: Table): Record<string, SQL> {
  return Object.fromEntries(
    Object.keys(getTableColumns(table)).map((name) => [
      name,
      sql`excluded.${sql.identifier(toSnakeCase(name))}`,
    ]),
  );
}
