import fc from 'fast-check';

import { addLocalDays, MS_PER_MINUTE } from '@/domain/calendar/localDate';
import { listMoveTargets } from '@/domain/plan/edits/moves';
import { getMaxTuneUpKm, validateTuneUp } from '@/domain/plan/edits/tuneUps';
import { listLinkSuggestions } from '@/domain/plan/matching/linkSuggestions';
import { findSession, isOpenRun } from '@/domain/plan/planSelectors';
import { RACE_DISTANCES } from '@/domain/plan/race';

import { runDaysArbitrary } from './arbitraries';
import type { PlanDriver } from './PlanDriver';

/** Hours apart, so that no two runs count as one split recording. */
const EXTRA_RUN_START_MINS = [1400, 900];

const EVENT_WEIGHTS = {
  follow: 10,
  nextDay: 6,
  absence: 1,
  run: 4,
  lateRun: 1,
  deleteRun: 1,
  sleptBadly: 1,
  readiness: 1,
  keepOriginal: 1,
  niggle: 2,
  skip: 1,
  move: 3,
  away: 1,
  illness: 1,
  tuneUp: 2,
  link: 1,
  unlink: 1,
  editRace: 1,
};

type EventKind = keyof typeof EVENT_WEIGHTS;

/** `first` and `second` are 0–99, and select the event's dates, distances and options. */
export const planEventArbitrary = fc.record({
  kind: fc.oneof(
    ...(Object.keys(EVENT_WEIGHTS) as EventKind[]).map((kind) => ({
      arbitrary: fc.constant(kind),
      weight: EVENT_WEIGHTS[kind],
    })),
  ),
  first: fc.noBias(fc.nat(99)),
  second: fc.noBias(fc.nat(99)),
  days: runDaysArbitrary,
});

export type PlanEvent = typeof planEventArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

const EVENT_HANDLERS: Record<EventKind, (driver: PlanDriver, event: PlanEvent) => unknown> = {
  follow: (driver, { first }) => driver.followUntil(getLaterDate(driver, 1 + (first % 4))),
  nextDay: (driver) => driver.openOn(getLaterDate(driver, 1)),
  absence: (driver, { first }) => driver.openOn(getLaterDate(driver, 2 + (first % 33))),
  run: (driver, { first }) => addRun(driver, 0, first),
  lateRun: (driver, { first, second }) => addRun(driver, 1 + (second % 12), first),
  deleteRun: (driver, { first }) => {
    const { runs } = driver.input;
    driver.update({ runs: runs.filter((run) => run !== runs.at(-1 - (first % 6))) });
  },
  sleptBadly: (driver) => driver.report({ sleptBadly: true }),
  readiness: (driver) => driver.report({ readiness: 'easy' }),
  keepOriginal: (driver) => driver.addEdit({ kind: 'keepOriginal', date: driver.today }),
  niggle: (driver, { first }) =>
    driver.report({ niggle: first < 40 ? 'sore' : first < 70 ? 'mild' : 'none' }),
  skip: (driver) =>
    isOpenRun(driver.getSession()) && driver.addEdit({ kind: 'skip', date: driver.today }),
  move: (driver, { first, second }) => {
    const date = getLaterDate(driver, first % 9);
    const targets = listMoveTargets(driver.input.race, driver.plan, date, driver.today).filter(
      ({ refusal }) => refusal === null,
    );
    const target = targets[second % targets.length];
    if (target) driver.addEdit({ kind: 'move', date, toDate: target.session.date });
  },
  away: (driver, { first, second }) => {
    const date = getLaterDate(driver, first % 10);
    const mode = first < 50 ? 'rest' : 'easy';
    driver.addEdit({ kind: 'away', date, endDate: addLocalDays(date, second % 16), mode });
  },
  illness: (driver, { first }) =>
    driver.addEdit({ kind: first < 40 ? 'illnessStart' : 'illnessEnd' }),
  tuneUp: (driver, { first, second }) => {
    const date = getLaterDate(driver, first % 10);
    const distanceKm = Math.floor((getMaxTuneUpKm(driver.plan, date) * (second + 1)) / 10) / 10;
    const refusal = validateTuneUp(
      driver.input.race,
      driver.plan,
      { date, distanceKm },
      driver.today,
    );
    if (!refusal) driver.addEdit({ kind: 'tuneUp', date, distanceKm });
  },
  link: (driver) => {
    const [pair] = listLinkSuggestions(driver.plan, driver.input.runs, driver.today);
    if (pair) driver.addEdit({ kind: 'linkRun', date: pair.session.date, runId: pair.run.id });
  },
  unlink: (driver) => {
    const run = driver.input.runs.at(-1);
    if (run) driver.addEdit({ kind: 'unlinkRun', runId: run.id });
  },
  editRace: (driver, { first, second, days }) => {
    const distance = RACE_DISTANCES[second % 8] ?? driver.input.race.distance;
    const date = first < 50 ? addLocalDays(driver.today, 28 + first) : driver.input.race.date;
    driver.editRace({ ...days, distance, date });
  },
};

/** Applies `event` as a runner could: one that the app would refuse is a no-op. */
export function applyPlanEvent(driver: PlanDriver, event: PlanEvent): void {
  EVENT_HANDLERS[event.kind](driver, event);
}

function getLaterDate(driver: PlanDriver, dayCount: number): string {
  const date = addLocalDays(driver.today, dayCount);
  return date < driver.input.race.date ? date : driver.input.race.date;
}

/** Adds 50–149 % of the day's target, at a time of day that no other run has. */
function addRun(driver: PlanDriver, daysAgo: number, percent: number): void {
  const date = addLocalDays(driver.today, -daysAgo);
  const startMin = EXTRA_RUN_START_MINS.find((minute) =>
    driver.input.runs.every((run) => run.start !== Date.parse(date) + minute * MS_PER_MINUTE),
  );
  const targetKm = findSession(driver.plan, date)?.targetKm || 6;
  if (startMin) driver.addRun(Math.round(targetKm * (50 + percent)) / 100, date, startMin);
}
