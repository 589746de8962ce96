import { index, integer, primaryKey, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { Weekday } from '../../domain/calendar/localDate';
import type { Race, RaceDistance, RaceResult, TrainingBase } from '../../domain/plan/race';
import type {
  ChangeReason,
  Plan,
  PlanDiff,
  PlanEdit,
  PlanEditDetails,
  Prescription,
  SessionStatus,
} from '../../domain/plan/types';
import type { Phase, SessionType, Workout } from '../../domain/workouts/types';

export const races = sqliteTable('races', {
  id: text().primaryKey(),
  name: text(),
  distance: text().$type<RaceDistance>().notNull(),
  date: text().notNull(),
  goalTimeSec: integer(),
  base: text({ mode: 'json' }).$type<TrainingBase>().notNull(),
  runDays: text({ mode: 'json' }).$type<Weekday[]>().notNull(),
  longRunDay: integer().$type<Weekday>().notNull(),
  weeklyMaxKm: real(),
  recentResult: text({ mode: 'json' }).$type<RaceResult>(),
  isRunWalk: integer({ mode: 'boolean' }).notNull(),
  createdAt: integer().notNull(),
  startDate: text().notNull(),
  planComputedOn: text().notNull(),
  /** Setting the next race archives this one, which keeps its sessions and what refers to them. */
  isArchived: integer({ mode: 'boolean' }).notNull().default(false),
});

const createRaceIdColumn = () =>
  text()
    .notNull()
    .references(() => races.id, { onDelete: 'cascade' });

/** Each plan as it was built, which reshaping never exceeds. */
export const savedPlans = sqliteTable('saved_plans', {
  raceId: createRaceIdColumn().primaryKey(),
  plan: text({ mode: 'json' }).$type<Plan>().notNull(),
});

export const trainingWeeks = sqliteTable(
  'training_weeks',
  {
    raceId: createRaceIdColumn(),
    startDate: text().notNull(),
    endDate: text().notNull(),
    number: integer().notNull(),
    phase: text().$type<Phase>().notNull(),
    isStepBack: integer({ mode: 'boolean' }).notNull(),
    plannedKm: real().notNull(),
    longRunKm: real().notNull(),
    changeReason: text().$type<ChangeReason>(),
  },
  (table) => [primaryKey({ columns: [table.raceId, table.startDate] })],
);

export const sessions = sqliteTable(
  'sessions',
  {
    id: text().primaryKey(),
    raceId: createRaceIdColumn(),
    date: text().notNull(),
    weekNumber: integer().notNull(),
    type: text().$type<SessionType>().notNull(),
    targetKm: real().notNull(),
    workout: text({ mode: 'json' }).$type<Workout>().notNull(),
    fuelPractice: integer({ mode: 'boolean' }).notNull(),
    status: text().$type<SessionStatus>().notNull(),
    runIds: text({ mode: 'json' }).$type<string[]>().notNull(),
    original: text({ mode: 'json' }).$type<Prescription>(),
    changeReason: text().$type<ChangeReason>(),
  },
  (table) => [index('sessions_race_date').on(table.raceId, table.date)],
);

export const planEdits = sqliteTable(
  'plan_edits',
  {
    sequence: integer().primaryKey({ autoIncrement: true }),
    id: text().notNull().unique(),
    /** Null for the start and end of an illness, which belong to the runner and outlast a race. */
    raceId: text().references(() => races.id, { onDelete: 'cascade' }),
    madeOn: text().notNull(),
    details: text({ mode: 'json' }).$type<PlanEditDetails>().notNull(),
  },
  (table) => [index('plan_edits_race').on(table.raceId)],
);

/** The net change of each day on which the plan changed. */
export const planChanges = sqliteTable(
  'plan_changes',
  {
    raceId: createRaceIdColumn(),
    madeOn: text().notNull(),
    diff: text({ mode: 'json' }).$type<PlanDiff>().notNull(),
  },
  (table) => [primaryKey({ columns: [table.raceId, table.madeOn] })],
);

export interface RaceSnapshot {
  race: Race;
  savedPlan: Plan;
  plan: Plan;
  edits: PlanEdit[];
}

/** The state before the latest race edit, from which that edit is undone. */
export const raceSnapshots = sqliteTable('race_snapshots', {
  raceId: createRaceIdColumn().primaryKey(),
  madeOn: text().notNull(),
  snapshot: text({ mode: 'json' }).$type<RaceSnapshot>().notNull(),
});

/** Past rest days of every plan. They have no race, so that a streak survives deleting one. */
export const keptRestDays = sqliteTable('kept_rest_days', {
  date: text().primaryKey(),
});
