import initSqlJs, { type BindParams } from 'sql.js';

export interface FakeExpoConnection {
  state: { openStatementCount: number; isClosed: boolean };
  prepareSync: (sql: string) => object;
  execSync: (sql: string) => void;
  closeSync: () => void;
  /** Returns the bytes of the database file, after a checkpoint. */
  exportFile: () => Uint8Array;
}

/** The synchronous part of expo-sqlite's `SQLiteDatabase`, on sql.js. */
export async function createFakeExpoConnection(): Promise<FakeExpoConnection> {
  const { Database } = await initSqlJs();
  const database = new Database();
  const state = { openStatementCount: 0, isClosed: false };

  function prepareSync(sql: string): object {
    const statement = database.prepare(sql);
    state.openStatementCount += 1;

    // Like the library, it steps once on execution and leaves the other rows to `getAllSync`.
    function executeStatement(params: BindParams, readRow: () => unknown): object {
      statement.bind(params);
      const hasFirstRow = statement.step();
      function getAllSync(): unknown[] {
        const rows = [];
        for (let hasRow = hasFirstRow; hasRow; hasRow = statement.step()) rows.push(readRow());
        return rows;
      }
      return { changes: database.getRowsModified(), getAllSync };
    }

    return {
      executeSync: (params: BindParams) => executeStatement(params, () => statement.getAsObject()),
      executeForRawResultSync: (params: BindParams) =>
        executeStatement(params, () => statement.get()),
      finalizeSync() {
        statement.free();
        state.openStatementCount -= 1;
      },
    };
  }

  return {
    state,
    prepareSync,
    execSync: (sql) => void database.exec(sql),
    closeSync() {
      state.isClosed = true;
    },
    exportFile: () => database.export(),
  };
}
