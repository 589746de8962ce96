import type { LocalDate, Weekday } from '../calendar/localDate';

export const RACE_DISTANCES = ['5k', '10k', 'half', 'marathon'] as const;
export type RaceDistance = (typeof RACE_DISTANCES)[number];

export const RACE_DISTANCE_KM: Record<RaceDistance, number> = {
  '5k': 5,
  '10k': 10,
  half: 21.0975,
  marathon: 42.195,
};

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
