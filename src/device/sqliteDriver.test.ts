import { beforeEach, expect, it, vi } from 'vitest';

import { createSqliteDriver } from './sqliteDriver';

const { calls, filePaths } = vi.hoisted(() => ({
  calls: [] as string[],
  filePaths: new Set<string>(),
}));

vi.mock('drizzle-orm/expo-sqlite', () => ({ drizzle: () => ({}) }));
vi.mock('@/db/migrateDatabase', () => ({ migrateDatabase: async () => undefined }));
vi.mock('expo-sqlite', () => ({
  openDatabaseSync: () => ({ execSync: () => undefined, closeSync: () => calls.push('close') }),
}));
vi.mock('expo-file-system', () => ({
  Paths: { document: 'Documents' },
  File: class {
    path: string;
    constructor(...segments: string[]) {
      this.path = segments.join('/');
    }
    get exists() {
      return filePaths.has(this.path);
    }
    delete() {
      calls.push(`delete ${this.path}`);
    }
  },
}));

beforeEach(() => {
  calls.length = 0;
  filePaths.clear();
});

it('closes the connection, then deletes the write-ahead log and the database', async () => {
  for (const name of ['a.db', 'a.db-wal', 'b.db']) filePaths.add(`Documents/SQLite/${name}`);
  const driver = createSqliteDriver();
  await driver.open('a.db');
  await driver.delete('a.db');
  expect(calls).toEqual([
    'close',
    'delete Documents/SQLite/a.db-wal',
    'delete Documents/SQLite/a.db',
  ]);
});

it('does nothing for a database that does not exist', async () => {
  await createSqliteDriver().delete('a.db');
  expect(calls).toEqual([]);
});
