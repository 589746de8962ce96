import type { SQLiteBindParams, SQLiteDatabase, SQLiteExecuteSyncResult } from 'expo-sqlite';

type ExecuteMethod = 'executeSync' | 'executeForRawResultSync';
type QueryResult = Pick<
  SQLiteExecuteSyncResult<unknown>,
  'changes' | 'lastInsertRowId' | 'getAllSync' | 'getFirstSync'
>;

/**
 * Returns the part of `connection` that Drizzle's driver calls. The driver prepares a statement for
 * each query and never finalizes it, and expo-sqlite does not on garbage collection, so every query
 * would leak native memory. This client reads each result to its end and finalizes the statement.
 */
export function createFinalizingClient(connection: SQLiteDatabase): SQLiteDatabase {
  function runQuery(sql: string, params: SQLiteBindParams, method: ExecuteMethod): QueryResult {
    const statement = connection.prepareSync(sql);
    try {
      const result =
        method === 'executeSync'
          ? statement.executeSync(params)
          : statement.executeForRawResultSync(params);
      const rows = result.getAllSync();
      return {
        changes: result.changes,
        lastInsertRowId: result.lastInsertRowId,
        getAllSync: () => rows,
        getFirstSync: () => rows[0] ?? null,
      };
    } finally {
      statement.finalizeSync();
    }
  }

  const prepareSync = (sql: string): object => ({
    executeSync: (params: SQLiteBindParams) => runQuery(sql, params, 'executeSync'),
    executeForRawResultSync: (params: SQLiteBindParams) =>
      runQuery(sql, params, 'executeForRawResultSync'),
  });
  return { prepareSync } as SQLiteDatabase;
}
