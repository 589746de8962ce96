import { randomBytes } from 'node:crypto';
import { userInfo } from 'node:os';

import { Client, DatabaseError, escapeIdentifier } from 'pg';

import { CONNECTION_TIMEOUT_MS } from '../src/db/database';
import { migrateDatabase } from '../src/migrateDatabase';

const DEFAULT_DATABASE_URL = 'postgres://127.0.0.1:5432/pacelight_dev';
const UNDEFINED_DATABASE_SQLSTATE = '3D000';

/** `DATABASE_URL` or the local default; without a user name, that of the operating system. */
export function getDevDatabaseUrl(): URL {
  const url = new URL(process.env.DATABASE_URL || DEFAULT_DATABASE_URL);
  if (!url.username && !url.searchParams.has('user')) {
    url.searchParams.set('user', process.env.PGUSER ?? userInfo().username);
  }
  return url;
}

function replaceDatabaseName(databaseUrl: URL, databaseName: string): URL {
  const url = new URL(databaseUrl);
  url.pathname = `/${databaseName}`;
  return url;
}

/** A new database name on the development server, for one test run. */
export function createTemporaryDatabaseUrl(): URL {
  const databaseName = `pacelight_test_${randomBytes(6).toString('hex')}`;
  return replaceDatabaseName(getDevDatabaseUrl(), databaseName);
}

async function runMaintenanceStatement(
  databaseUrl: URL,
  buildStatement: (databaseIdentifier: string) => string,
): Promise<void> {
  const client = new Client({
    connectionString: replaceDatabaseName(databaseUrl, 'postgres').href,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  await client.connect();
  try {
    const databaseName = decodeURIComponent(databaseUrl.pathname.slice(1));
    await client.query(buildStatement(escapeIdentifier(databaseName)));
  } finally {
    await client.end();
  }
}

export function createDatabase(databaseUrl: URL): Promise<void> {
  return runMaintenanceStatement(databaseUrl, (identifier) => `create database ${identifier}`);
}

/** Creates the database if it is missing, and migrates it. */
export async function prepareDatabase(databaseUrl: URL): Promise<void> {
  try {
    await migrateDatabase(databaseUrl.href);
  } catch (error) {
    const isMissing = error instanceof DatabaseError && error.code === UNDEFINED_DATABASE_SQLSTATE;
    if (!isMissing) throw error;
    await createDatabase(databaseUrl);
    await migrateDatabase(databaseUrl.href);
  }
}

export function dropDatabase(databaseUrl: URL): Promise<void> {
  return runMaintenanceStatement(
    databaseUrl,
    (identifier) => `drop database if exists ${identifier} with (force)`,
  );
}
