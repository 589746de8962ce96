import { fileURLToPath } from 'node:url';

import { drizzle, type NodePgDatabase, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import { Client, Pool } from 'pg';
import type { Logger } from 'pino';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));
const MIGRATION_LOCK_ID = 1;
export const CONNECTION_TIMEOUT_MS = 5000;

export type Database = NodePgDatabase & { $client: Pool };

/** The database or one of its transactions. */
export type QueryExecutor = PgDatabase<NodePgQueryResultHKT>;

export function openDatabase(databaseUrl: string, logger: Logger): Database {
  const pool = new Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  // An `error` event without a listener ends the process when PostgreSQL restarts. The pool
  // listens only while a connection is idle, so connections in a transaction need their own.
  pool.on('error', (error) => logger.warn({ error }, 'Idle database connection closed'));
  pool.on('connect', (client) => {
    client.on('error', (error) => logger.debug({ error }, 'Database connection failed'));
  });
  return drizzle(pool);
}

/** An advisory lock, released on disconnect, serializes processes that start together. */
export async function migrateDatabase(databaseUrl: string): Promise<void> {
  const client = new Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  await client.connect();
  try {
    await client.query('select pg_advisory_lock($1)', [MIGRATION_LOCK_ID]);
    await migrate(drizzle(client), { migrationsFolder: MIGRATIONS_DIRECTORY });
  } finally {
    await client.end();
  }
}
