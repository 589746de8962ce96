import type { AppDatabase } from './database';

export interface DatabaseDriver {
  /** Opens and migrates the database called `name`, creating it where it is missing. */
  open: (name: string) => Promise<AppDatabase>;
}

export interface DatabasePool {
  /** Returns the one connection to the database of `accountId`. */
  openDatabase: (accountId: string) => Promise<AppDatabase>;
}

/** Keeps one database an account, so that a second account sees nothing of the first. */
export function createDatabasePool(driver: DatabaseDriver): DatabasePool {
  const connections = new Map<string, Promise<AppDatabase>>();

  async function openDatabase(accountId: string): Promise<AppDatabase> {
    const connection = connections.get(accountId) ?? driver.open(`account-${accountId}.db`);
    connections.set(accountId, connection);
    try {
      return await connection;
    } catch (error) {
      connections.delete(accountId);
      throw error;
    }
  }

  return { openDatabase };
}
