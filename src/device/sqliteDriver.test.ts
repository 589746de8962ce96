import { sql } from 'drizzle-orm';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { beforeEach, expect, it, vi } from 'vitest';

import { createSqliteDriver } from './sqliteDriver';
import { applyPlanAction, previewPlanAction } from '@/services/plan/planActions';
import { readTraining } from '@/services/plan/readTraining';
import { MIGRATIONS_DIRECTORY } from '@dev/database/nodeDriver';
import { createFakeExpoConnection, type FakeExpoConnection } from '@dev/expoConnection-fake';
import { fileSystemState } from '@dev/expoFileSystem-fake';
import { seedTraining } from '@dev/scenarios/seedTraining';
import { createTestEnvironment } from '@dev/testing/createTestServices';

const { bundle, openDatabaseSync, excludeFromBackup } = vi.hoisted(() => ({
  bundle: { journal: { entries: [] as object[] }, migrations: {} as Record<string, string> },
  openDatabaseSync: vi.fn(),
  excludeFromBackup: vi.fn(),
}));

// The package's index imports the native module; its driver does not.
vi.mock('drizzle-orm/expo-sqlite', () => import('drizzle-orm/expo-sqlite/driver'));
vi.mock('expo-sqlite', () => ({ openDatabaseSync }));
vi.mock('expo-file-system', () => import('@dev/expoFileSystem-fake'));
vi.mock('./excludeFromBackup', () => ({ excludeFromBackup }));
vi.mock('@/db/migrations/migrations', () => ({ default: bundle }));

const APP_MIGRATIONS = readMigrationFiles({ migrationsFolder: MIGRATIONS_DIRECTORY });

let connection: FakeExpoConnection;

/** Bundles the app's migrations, followed by one of `laterStatements` where there are any. */
function bundleMigrations(...laterStatements: string[]) {
  const scripts = [...APP_MIGRATIONS.map((migration) => migration.sql), laterStatements]
    .filter((statements) => statements.length > 0)
    .map((statements) => statements.join('--> statement-breakpoint'));
  bundle.journal.entries = scripts.map((_, index) => ({ idx: index, when: index + 1 }));
  bundle.migrations = Object.fromEntries(
    scripts.map((script, index) => [`m${String(index).padStart(4, '0')}`, script]),
  );
}

function seedDatabase() {
  const environment = createTestEnvironment({ databaseDriver: createSqliteDriver() });
  return seedTraining(environment, { historyWeekCount: 2 });
}

beforeEach(async () => {
  vi.resetAllMocks();
  fileSystemState.files.clear();
  connection = await createFakeExpoConnection();
  openDatabaseSync.mockReturnValue(connection);
  bundleMigrations();
});

it('leaves no statement unfinalized after an import, a preview and a plan action', async () => {
  const services = await seedDatabase();
  previewPlanAction(services, { kind: 'niggle', niggle: 'sore' });
  applyPlanAction(services, { kind: 'sleptBadly' });
  expect(readTraining(services)?.dayChecks).toContainEqual(
    expect.objectContaining({ date: '2027-02-17', sleptBadly: true }),
  );
  expect(connection.state.openStatementCount).toBe(0);
});

it('finalizes a statement that fails', async () => {
  const db = await createSqliteDriver().open('a.db');
  expect(() => db.run(sql`insert into runs default values`)).toThrow();
  expect(connection.state.openStatementCount).toBe(0);
});

it('leaves the file byte-identical when a migration fails midway', async () => {
  await seedDatabase();
  const expectedBytes = connection.exportFile();
  bundleMigrations('drop table plan_changes', 'delete from runs', 'drop table missing');

  await expect(createSqliteDriver().open('a.db')).rejects.toThrow('drop table missing');
  expect(Buffer.compare(connection.exportFile(), expectedBytes)).toBe(0);
});

it('rolls back a migration that fills the disk, and applies it on a retry', async () => {
  const driver = createSqliteDriver();
  await driver.open('a.db');
  bundleMigrations('create table padding (bytes)', 'insert into padding values (zeroblob(1e6))');
  // SQLite raises a lower limit to the current page count.
  connection.execSync('PRAGMA max_page_count = 1');
  await expect(driver.open('a.db')).rejects.toThrow();

  connection.execSync('PRAGMA max_page_count = 100000');
  const db = await driver.open('a.db');
  expect(db.all(sql`select count(*) as rowCount from padding`)).toEqual([{ rowCount: 1 }]);
});

it('opens a migrated database without a write', async () => {
  await createSqliteDriver().open('a.db');
  fileSystemState.files.set('file:///Documents/SQLite/a.db', '');
  connection.execSync('PRAGMA query_only = ON');
  excludeFromBackup.mockRejectedValue(new Error('No space left on device'));

  const db = await createSqliteDriver().open('a.db');
  expect(db.all(sql`PRAGMA locking_mode`)).toEqual([{ locking_mode: 'exclusive' }]);
});

it('creates no database until its directory is excluded from backups', async () => {
  excludeFromBackup.mockRejectedValue(new Error('Exclusion failed'));
  await expect(createSqliteDriver().open('a.db')).rejects.toThrow('Exclusion failed');
  expect(excludeFromBackup.mock.calls).toEqual([['file:///Documents/SQLite']]);
  expect(openDatabaseSync).not.toHaveBeenCalled();
});

it('closes the connection, and deletes the database with its write-ahead log', async () => {
  for (const name of ['a.db', 'a.db-wal', 'b.db']) {
    fileSystemState.files.set(`file:///Documents/SQLite/${name}`, '');
  }
  const driver = createSqliteDriver();
  await driver.open('a.db');
  await driver.delete('a.db');
  expect(connection.state.isClosed).toBe(true);
  expect([...fileSystemState.files.keys()]).toEqual(['file:///Documents/SQLite/b.db']);
});

it('does nothing for a database that does not exist', async () => {
  await expect(createSqliteDriver().delete('a.db')).resolves.toBeUndefined();
});

it('detaches the illness edits of an initial-schema database from the current race', async () => {
  bundle.journal.entries.splice(1);
  const initialDb = await createSqliteDriver().open('a.db');
  initialDb.run(sql`
    insert into races (id, distance, date, base, run_days, long_run_day, is_run_walk, created_at,
      start_date, plan_computed_on)
    values ('race', '5k', '2027-04-25', '{}', '[]', 0, 0, 0, '2027-02-01', '2027-02-17')`);
  initialDb.run(sql`
    insert into plan_edits (id, race_id, made_on, details)
    values ('skip', 'race', '2027-02-16', '{"kind":"skip","date":"2027-02-16"}'),
      ('illness', 'race', '2027-02-17', '{"kind":"illnessStart"}')`);

  bundleMigrations();
  const db = await createSqliteDriver().open('a.db');
  expect(db.values(sql`select id, race_id from plan_edits order by sequence`)).toEqual([
    ['skip', 'race'],
    ['illness', null],
  ]);
});
