import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { Gel, GutScore, Servings, Weather } from '../../domain/fueling/types';
import { races, sessions } from './plan';

/** Holds the runner's choices. The timeline is derived, so it follows weight, goal time and logs. */
export const fuelPlans = sqliteTable('fuel_plans', {
  raceId: text()
    .primaryKey()
    .references(() => races.id, { onDelete: 'cascade' }),
  gel: text({ mode: 'json' }).$type<Gel>().notNull(),
  weather: text().$type<Weather>().notNull(),
});

export const fuelLogs = sqliteTable(
  'fuel_logs',
  {
    date: text().primaryKey(),
    sessionId: text()
      .notNull()
      .references(() => sessions.id, { onDelete: 'cascade' }),
    gel: text({ mode: 'json' }).$type<Gel>().notNull(),
    servings: text({ mode: 'json' }).$type<Servings>().notNull(),
    gutScore: integer().$type<GutScore>().notNull(),
  },
  (table) => [index('fuel_logs_session').on(table.sessionId)],
);
