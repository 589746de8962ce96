import type { AppDatabase } from './database';

export interface DatabaseDriver {
  /** Opens and migrates the database called `name`, creating it where it is missing. */
  open: (name: string) => Promise<AppDatabase>;
  /** Closes the database called `name` and removes its files. A missing database is no error. */
  delete: (name: string) => Promise<void>;
}

export interface DatabasePool {
  /** Returns the one connection to the database of `accountId`. */
  openDatabase: (accountId: string) => Promise<AppDatabase>;
  deleteDatabase: (accountId: string) => Promise<void>;
}

function getDatabaseName(accountId: string): string {
  return `account-${accountId}.db`;
}

/** Keeps one database an account, so that a second account sees nothing of the first. */
export function createDatabasePool(driver: DatabaseDriver): DatabasePool {
  const connections = new Map<string, Promise<AppDatabase>>();

  async function openDatabase(accountId: string): Promise<AppDatabase> {
    const connection = connections.get(accountId) ?? driver.open(getDatabaseName(accountId));
    connections.set(accountId, connection);
    try {
      return await connection;
    } catch (error) {
      connections.delete(accountId);
      throw error;
    }
  }

  function deleteDatabase(accountId: string): Promise<void> {
    connections.delete(accountId);
    return driver.delete(getDatabaseName(accountId));
  }

  return { openDatabase, deleteDatabase };
}
