import { integer, sqliteTable } from 'drizzle-orm/sqlite-core';

/** Holds at most one row. */
export const reminderPreference = sqliteTable('reminder_preference', {
  id: integer().primaryKey(),
  isEnabled: integer({ mode: 'boolean' }).notNull(),
  minuteOfDay: integer().notNull(),
});
