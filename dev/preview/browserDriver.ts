import { drizzle } from 'drizzle-orm/sql-js';
import { Asset } from 'expo-asset';
import { del, get, set } from 'idb-keyval';
import initSqlJs, { type Database } from 'sql.js';
import wasmAsset from 'sql.js/dist/sql-wasm-browser.wasm';

import { DRIZZLE_OPTIONS, ENABLE_FOREIGN_KEYS_SQL } from '@/db/database';
import type { DatabaseDriver } from '@/db/databasePool';
import { migrateDatabase } from '@/db/migrateDatabase';

/**
 * Returns a query listener that calls `saveSnapshot` in a microtask after a write. Transactions are
 * synchronous, so none is open by then.
 */
function createWriteListener(saveSnapshot: () => void): (query: string) => void {
  let isScheduled = false;
  return (query) => {
    if (isScheduled || query.startsWith('select')) return;
    isScheduled = true;
    queueMicrotask(() => {
      isScheduled = false;
      saveSnapshot();
    });
  };
}

/** SQLite in WebAssembly. With `isPersistent`, snapshots in IndexedDB survive a reload. */
export function createBrowserDriver(isPersistent: boolean): DatabaseDriver {
  const connections = new Map<string, Database>();

  function saveSnapshot(name: string): void {
    const connection = connections.get(name);
    if (!connection) return;
    void set(name, connection.export());
    // export() reopens the connection.
    connection.run(ENABLE_FOREIGN_KEYS_SQL);
  }

  return {
    async open(name) {
      const sqlJs = await initSqlJs({ locateFile: () => Asset.fromModule(wasmAsset).uri });
      const connection = new sqlJs.Database(isPersistent ? await get<Uint8Array>(name) : undefined);
      connections.set(name, connection);
      const logger = isPersistent && { logQuery: createWriteListener(() => saveSnapshot(name)) };
      const db = drizzle(connection, { ...DRIZZLE_OPTIONS, logger });
      await migrateDatabase(db);
      connection.run(ENABLE_FOREIGN_KEYS_SQL);
      return db;
    },

    async delete(name) {
      connections.get(name)?.close();
      connections.delete(name);
      if (isPersistent) await del(name);
    },
  };
}
