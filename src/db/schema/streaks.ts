import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/**
 * Each maximal range of consecutive dates that have a run or a kept rest day. It is derived from
 * `runs` and `kept_rest_days`, so that reading the longest streak does not scan the history.
 */
export const streakRanges = sqliteTable(
  'streak_ranges',
  {
    startDate: text().primaryKey(),
    endDate: text().notNull(),
    dayCount: integer().notNull(),
  },
  (table) => [index('streak_ranges_day_count').on(table.dayCount)],
);
