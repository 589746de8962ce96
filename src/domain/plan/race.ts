import type { LocalDate, Weekday } from '../calendar/localDate';

export const RACE_DISTANCES = ['5k', '10k', 'half', 'marathon'] as const;
export type RaceDistance = (typeof RACE_DISTANCES)[number];

export const RACE_DISTANCE_KM: Record<RaceDistance, number> = {
  '5k': 5,
  '10k': 10,
  half: 21.0975,
  marathon: 42.195,
};

/** A watch measures a course slightly short. A run under this share did not cover the race. */
export const MIN_FINISHED_SHARE = 0.97;

/** Covers 3.1, 6.2, 13.1 and 26.2 miles, which are up to 0.23 % short of the races they name. */
const ROUNDED_DISTANCE_TOLERANCE_RATIO = 0.0025;

/** Returns the race distance that `distanceKm` falls just short of, or else `distanceKm`. */
export function roundUpToRaceDistance(distanceKm: number): number {
  const raceKm = Object.values(RACE_DISTANCE_KM).find(
    (km) => distanceKm <= km && distanceKm >= km * (1 - ROUNDED_DISTANCE_TOLERANCE_RATIO),
  );
  return raceKm ?? distanceKm;
}

/** The running that a plan starts from. */
export interface TrainingBase {
  source: 'imported' | 'selfReported';
  weeklyKm: number;
  longestRunKm: number;
}

export interface RaceResult {
  date: LocalDate;
  distanceKm: number;
  durationSec: number;
}

/** The values of the race set-up form. */
export interface RaceSetup {
  name: string | null;
  distance: RaceDistance;
  date: LocalDate;
  goalTimeSec: number | null;
  base: TrainingBase;
  /** 3–6 distinct weekdays, `longRunDay` among them. */
  runDays: Weekday[];
  longRunDay: Weekday;
  weeklyMaxKm: number | null;
  recentResult: RaceResult | null;
  /** Long runs and the race alternate 4 minutes of running with 1 minute of walking. */
  isRunWalk: boolean;
}

export interface Race extends RaceSetup {
  id: string;
  /** Epoch milliseconds. */
  createdAt: number;
  /** The local date on which the race was first saved: the first date of the plan. */
  startDate: LocalDate;
}
