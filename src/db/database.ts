import type { BaseSQLiteDatabase } from 'drizzle-orm/sqlite-core';

/** One account's database, or a transaction on it. */
export type AppDatabase = BaseSQLiteDatabase<'sync', unknown>;

/** Options that every driver shares with `drizzle.config.ts`. */
export const DRIZZLE_OPTIONS = { casing: 'snake_case' } as const;

/** The primary key of a table that holds one row. */
export const SINGLE_ROW_ID = 1;

/** SQLite turns foreign keys off on each new connection. */
export const ENABLE_FOREIGN_KEYS_SQL = 'PRAGMA foreign_keys = ON';
