import {
  addLocalDays,
  countDaysBetween,
  DAYS_PER_WEEK,
  type LocalDate,
} from '../calendar/localDate';
import type { RaceDistance, RaceSetup } from '../plan/race';
import { validateRaceDate } from '../plan/raceDate';
import type { WeekVolume } from '../plan/types';

export interface PlanProjection {
  distance: RaceDistance;
  raceDate: LocalDate;
  isRunWalk: boolean;
  /** The numbered weeks, without any lead-in. */
  weeks: WeekVolume[];
  peakWeekKm: number;
  longestRunKm: number;
  /** The longest run is under `getSufficientLongRunKm(distance)`. */
  isUnderprepared: boolean;
}

export interface PlanAlternative {
  kind: 'shorterDistance' | 'laterDate' | 'runWalk';
  setup: RaceSetup;
  projection: PlanProjection;
}

type PlanWeeks = (setup: RaceSetup) => readonly WeekVolume[];

/** About 60 % of each race distance. */
const SUFFICIENT_LONG_RUN_KM: Record<RaceDistance, number> = {
  '5k': 3,
  '10k': 6,
  half: 13,
  marathon: 25,
};
const SHORTER_DISTANCES: Partial<Record<RaceDistance, RaceDistance>> = {
  marathon: 'half',
  half: '10k',
  '10k': '5k',
};
const MAX_ALTERNATIVE_LEAD_DAYS = 365;

export function getSufficientLongRunKm(distance: RaceDistance): number {
  return SUFFICIENT_LONG_RUN_KM[distance];
}

export function projectPlan(setup: RaceSetup, planWeeks: readonly WeekVolume[]): PlanProjection {
  const weeks = planWeeks.filter((week) => week.number > 0);
  const longestRunKm = Math.max(0, ...weeks.map((week) => week.longRunKm));
  return {
    distance: setup.distance,
    raceDate: setup.date,
    isRunWalk: setup.isRunWalk,
    weeks,
    peakWeekKm: Math.max(0, ...weeks.map((week) => week.plannedKm)),
    longestRunKm,
    isUnderprepared: longestRunKm < SUFFICIENT_LONG_RUN_KM[setup.distance],
  };
}

/** Lists the alternatives to an underprepared `setup`. `planWeeks` lays out the weeks of a candidate. */
export function listAlternatives(
  setup: RaceSetup,
  today: LocalDate,
  planWeeks: PlanWeeks,
): PlanAlternative[] {
  const shorterDistance = SHORTER_DISTANCES[setup.distance];
  const laterDate = findEarliestSufficientDate(setup, today, planWeeks);
  const alternatives: PlanAlternative[] = [];
  const addAlternative = (kind: PlanAlternative['kind'], changes: Partial<RaceSetup>): void => {
    const candidate = { ...setup, ...changes };
    alternatives.push({
      kind,
      setup: candidate,
      projection: projectPlan(candidate, planWeeks(candidate)),
    });
  };
  if (shorterDistance)
    addAlternative('shorterDistance', { distance: shorterDistance, goalTimeSec: null });
  if (laterDate) addAlternative('laterDate', { date: laterDate });
  if (!setup.isRunWalk) addAlternative('runWalk', { isRunWalk: true });
  return alternatives;
}

/** Bisects over whole weeks, which keeps the race's weekday: more weeks never shorten the longest run. */
function findEarliestSufficientDate(
  setup: RaceSetup,
  today: LocalDate,
  planWeeks: PlanWeeks,
): LocalDate | null {
  const getDate = (extraWeekCount: number): LocalDate =>
    addLocalDays(setup.date, extraWeekCount * DAYS_PER_WEEK);
  const isSufficient = (extraWeekCount: number): boolean => {
    const candidate = { ...setup, date: getDate(extraWeekCount) };
    return (
      !validateRaceDate(candidate.date, today) &&
      !projectPlan(candidate, planWeeks(candidate)).isUnderprepared
    );
  };

  let lowerWeekCount = 0;
  let upperWeekCount = Math.floor(
    (MAX_ALTERNATIVE_LEAD_DAYS - countDaysBetween(today, setup.date)) / DAYS_PER_WEEK,
  );
  if (upperWeekCount <= 0 || !isSufficient(upperWeekCount)) return null;
  while (upperWeekCount - lowerWeekCount > 1) {
    const middleWeekCount = Math.floor((lowerWeekCount + upperWeekCount) / 2);
    if (isSufficient(middleWeekCount)) upperWeekCount = middleWeekCount;
    else lowerWeekCount = middleWeekCount;
  }
  return getDate(upperWeekCount);
}
