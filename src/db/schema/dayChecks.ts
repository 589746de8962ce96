import { integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { HrvMethod, Niggle, Readiness, RestingHrMethod } from '@/domain/readiness/types';

export const dayChecks = sqliteTable('day_checks', {
  date: text().primaryKey(),
  // Unrounded, because rounding would move a value across an inclusive threshold.
  restingHr: real(),
  restingHrSource: text(),
  restingHrMethod: text().$type<RestingHrMethod>(),
  hrv: real(),
  hrvSource: text(),
  hrvMethod: text().$type<HrvMethod>(),
  sleepMin: integer(),
  sleptBadly: integer({ mode: 'boolean' }).notNull().default(false),
  niggle: text().$type<Niggle>(),
  readiness: text().$type<Readiness>().notNull().default('unknown'),
});
