import { DAYS_PER_WEEK, type Weekday } from '../calendar/localDate';
import { RUN_WALK_WEEK_COUNT } from '../workouts/runWalkWorkouts';
import type { RaceSetup, TrainingBase } from './race';

// An offset counts the days after the long-run day: 0 is the long run, and 6 the day before it.

export const MIN_RUN_DAY_COUNT = 3;
export const MAX_RUN_DAY_COUNT = 6;

const BEGINNER_WEEKLY_KM = 10;
const FIVE_DAY_WEEKLY_KM = 45;
const MAX_FIVE_DAY_WEEKLY_KM = 70;

/** The order in which offsets become default run days. The day after the long run stays free. */
const DEFAULT_OFFSETS = [0, 2, 4, 6, 3, 5];

/** The pairs of offsets that are next to neither each other nor the long run, best first. */
const SPACED_OFFSET_PAIRS = [
  [2, 4],
  [3, 5],
  [2, 5],
];
const SPACED_OFFSETS = [3, 4, 2, 5];

export function isBeginner(base: TrainingBase): boolean {
  return base.weeklyKm < BEGINNER_WEEKLY_KM;
}

export function isRunWalkWeek(base: TrainingBase, weekNumber: number): boolean {
  return isBeginner(base) && weekNumber <= RUN_WALK_WEEK_COUNT;
}

export function recommendRunDayCount(weeklyKm: number): number {
  if (weeklyKm < BEGINNER_WEEKLY_KM) return MIN_RUN_DAY_COUNT;
  if (weeklyKm < FIVE_DAY_WEEKLY_KM) return 4;
  return weeklyKm <= MAX_FIVE_DAY_WEEKLY_KM ? 5 : MAX_RUN_DAY_COUNT;
}

export function getDefaultRunDays(runDayCount: number, longRunDay: Weekday): Weekday[] {
  if (runDayCount < MIN_RUN_DAY_COUNT || runDayCount > MAX_RUN_DAY_COUNT) {
    throw new RangeError(
      `runDayCount must be ${MIN_RUN_DAY_COUNT}-${MAX_RUN_DAY_COUNT}, received ${runDayCount}`,
    );
  }
  return DEFAULT_OFFSETS.slice(0, runDayCount)
    .map((offset) => ((longRunDay + offset) % DAYS_PER_WEEK) as Weekday)
    .sort((first, second) => first - second);
}

export function getOffset(weekday: number, longRunDay: Weekday): number {
  return (weekday - longRunDay + DAYS_PER_WEEK) % DAYS_PER_WEEK;
}

/** A run-walk week keeps three non-consecutive days, as many of them chosen days as possible. */
export function listRunOffsets(setup: RaceSetup, weekNumber: number): number[] {
  const offsets = setup.runDays.map((weekday) => getOffset(weekday, setup.longRunDay));
  if (!isRunWalkWeek(setup.base, weekNumber)) return offsets;

  const countChosen = (pair: number[]) => pair.filter((offset) => offsets.includes(offset)).length;
  const bestPair = SPACED_OFFSET_PAIRS.reduce((best, pair) =>
    countChosen(pair) > countChosen(best) ? pair : best,
  );
  return [0, ...bestPair];
}

/**
 * Lists the 0–2 offsets that may hold a hard session. Every week draws from the same list, which
 * keeps the spacing across week boundaries.
 */
export function listHardOffsets(runOffsets: number[]): number[] {
  const isRunDay = (offset: number) => runOffsets.includes(offset);
  return (
    SPACED_OFFSET_PAIRS.find((pair) => pair.every(isRunDay)) ??
    SPACED_OFFSETS.filter(isRunDay).slice(0, 1)
  );
}
