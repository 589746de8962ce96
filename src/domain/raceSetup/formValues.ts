import type { LocalDate, Weekday } from '../calendar/localDate';
import {
  RACE_DISTANCE_KM,
  RACE_DISTANCES,
  type RaceDistance,
  type RaceResult,
  type RaceSetup,
  type TrainingBase,
} from '../plan/race';
import type { RacePrefill, RunnerLevel } from './prefill';

/** The form as the runner sees it: distances are typed text in the runner's unit. */
export interface RaceFormValues {
  distance: RaceDistance | null;
  date: LocalDate | null;
  level: RunnerLevel | null;
  weeklyDistance: string;
  longestRun: string;
  /** Null follows the recommendation for the weekly distance. */
  runDays: Weekday[] | null;
  longRunDay: Weekday;
  name: string;
  goalTime: string;
  resultDistance: RaceDistance;
  resultTime: string;
  resultDate: LocalDate | null;
  weeklyMax: string;
  isRunWalk: boolean;
}

interface FieldFormatter {
  formatDistanceValue: (distanceKm: number) => string;
  formatElapsedTime: (durationSec: number) => string;
}

const DEFAULT_RESULT_DISTANCE = '10k';

export function formatBaseFields(
  base: TrainingBase | null,
  formatter: FieldFormatter,
): Pick<RaceFormValues, 'weeklyDistance' | 'longestRun'> {
  return {
    weeklyDistance: base ? formatter.formatDistanceValue(base.weeklyKm) : '',
    longestRun: base ? formatter.formatDistanceValue(base.longestRunKm) : '',
  };
}

function formatResultFields(
  recentResult: RaceResult | null,
  formatter: FieldFormatter,
): Pick<RaceFormValues, 'resultDistance' | 'resultTime' | 'resultDate'> {
  return {
    resultDistance:
      RACE_DISTANCES.find((distance) => RACE_DISTANCE_KM[distance] === recentResult?.distanceKm) ??
      DEFAULT_RESULT_DISTANCE,
    resultTime: recentResult ? formatter.formatElapsedTime(recentResult.durationSec) : '',
    resultDate: recentResult?.date ?? null,
  };
}

export function createNewRaceValues(
  prefill: RacePrefill,
  formatter: FieldFormatter,
  recentResult: RaceResult | null = null,
): RaceFormValues {
  return {
    distance: null,
    date: null,
    level: null,
    ...formatBaseFields(prefill.base, formatter),
    runDays: null,
    longRunDay: prefill.longRunDay,
    name: '',
    goalTime: '',
    ...formatResultFields(recentResult, formatter),
    weeklyMax: '',
    isRunWalk: false,
  };
}

export function createSavedRaceValues(race: RaceSetup, formatter: FieldFormatter): RaceFormValues {
  const { goalTimeSec, recentResult, weeklyMaxKm } = race;
  return {
    distance: race.distance,
    date: race.date,
    level: null,
    ...formatBaseFields(race.base, formatter),
    runDays: race.runDays,
    longRunDay: race.longRunDay,
    name: race.name ?? '',
    goalTime: goalTimeSec === null ? '' : formatter.formatElapsedTime(goalTimeSec),
    ...formatResultFields(recentResult, formatter),
    weeklyMax: weeklyMaxKm === null ? '' : formatter.formatDistanceValue(weeklyMaxKm),
    isRunWalk: race.isRunWalk,
  };
}

/** A saved goal belongs to its distance: it is cleared for another one, and returns with its own. */
export function getGoalTimeForDistance(
  distance: RaceDistance,
  values: Pick<RaceFormValues, 'distance' | 'goalTime'>,
  savedValues: Pick<RaceFormValues, 'distance' | 'goalTime'>,
): string {
  if (distance === values.distance) return values.goalTime;
  if (distance === savedValues.distance) return values.goalTime || savedValues.goalTime;
  return values.goalTime === savedValues.goalTime ? '' : values.goalTime;
}
