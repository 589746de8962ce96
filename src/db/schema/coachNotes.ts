import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { CoachNote } from '../../domain/coach/types';
import { runs } from './runs';

/** One note a run, as keys and parameters. It is written when the note is first opened. */
export const coachNotes = sqliteTable('coach_notes', {
  runId: text()
    .primaryKey()
    .references(() => runs.id, { onDelete: 'cascade' }),
  note: text({ mode: 'json' }).$type<CoachNote>().notNull(),
  createdAt: integer().notNull(),
});
