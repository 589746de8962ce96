import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { LocalDate } from '@/domain/calendar/localDate';
import type { FormTip } from '@/domain/form/types';

export const formChecks = sqliteTable(
  'form_checks',
  {
    id: text().primaryKey(),
    createdAt: integer().notNull(),
    date: text().$type<LocalDate>().notNull(),
    clipName: text().notNull(),
    cadence: integer().notNull(),
    symmetryPct: real().notNull(),
    symmetryMarginPct: real().notNull(),
    stepCount: integer().notNull(),
    tips: text({ mode: 'json' }).$type<FormTip[]>().notNull(),
  },
  (table) => [index('form_checks_created_at').on(table.createdAt)],
);
