import { floorMeters, toMeters } from './meters';
import type { RaceDistance } from './race';
import type { WeekVolume } from './types';

export const MAX_WEEKLY_INCREASE_RATIO = 1.1;
export const MAX_LONG_RUN_SHARE = 0.35;
export const MIN_WEEK_METERS = 10_000;
export const MIN_LONG_RUN_METERS = 3500;
export const MIN_RUN_METERS = 2000;
export const MIN_HARD_SESSION_METERS = 3000;

/** A hard session in race week is at least this many days before the race. */
export const MIN_HARD_DAYS_TO_RACE = 3;

const STEP_BACK_RATIO = 0.8;
const MAX_RUN_INCREASE_RATIO = 0.1;
const MAX_RUN_INCREASE_METERS = 2000;
export const TAPER_REFERENCE_WEEK_COUNT = 4;
const RACE_WEEK_RUN_RATIO = 0.5;

const ONE_HARD_SESSION_METERS = 20_000;
const TWO_HARD_SESSIONS_METERS = 45_000;
const TWO_HARD_SESSIONS_RUN_COUNT = 5;

export const TAPER_RATIOS: Record<RaceDistance, readonly number[]> = {
  '5k': [0.6],
  '10k': [0.6],
  half: [0.7, 0.45],
  marathon: [0.8, 0.6, 0.4],
};

export interface Volume {
  weekMeters: number;
  longRunMeters: number;
}

interface WeekPosition {
  raceDistance: RaceDistance;
  /** 0 in race week. */
  weeksToRace: number;
  isStepBack: boolean;
}

export function toVolume(week: WeekVolume): Volume {
  return { weekMeters: toMeters(week.plannedKm), longRunMeters: toMeters(week.longRunKm) };
}

/** Returns the lower of each distance, with the long run inside its share of the week. */
export function limitVolume(volume: Volume, limit: Partial<Volume>): Volume {
  const weekMeters = Math.min(volume.weekMeters, limit.weekMeters ?? Infinity);
  return {
    weekMeters,
    longRunMeters: Math.min(
      volume.longRunMeters,
      limit.longRunMeters ?? Infinity,
      floorMeters(weekMeters * MAX_LONG_RUN_SHARE),
    ),
  };
}

/** Returns the longest run that may follow a longest run of `meters`. */
export function growRunMeters(meters: number): number {
  return floorMeters(meters + Math.min(meters * MAX_RUN_INCREASE_RATIO, MAX_RUN_INCREASE_METERS));
}

/** Returns the largest volume that may follow `pastWeeks`, the numbered weeks so far. */
export function computeVolumeLimit(
  pastWeeks: readonly WeekVolume[],
  { raceDistance, weeksToRace, isStepBack }: WeekPosition,
): Volume {
  const previousWeek = pastWeeks.at(-1);
  if (!previousWeek) return { weekMeters: Infinity, longRunMeters: Infinity };
  const previous = toVolume(previousWeek);

  const taperIndex = TAPER_RATIOS[raceDistance].length - 1 - weeksToRace;
  const taperRatio = TAPER_RATIOS[raceDistance][taperIndex];
  if (taperRatio !== undefined) {
    const peak = findPeakVolume(
      pastWeeks.slice(-(taperIndex + TAPER_REFERENCE_WEEK_COUNT), pastWeeks.length - taperIndex),
    );
    return limitVolume(previous, {
      weekMeters: floorMeters(peak.weekMeters * taperRatio),
      longRunMeters: weeksToRace === 0 ? 0 : floorMeters(peak.longRunMeters * taperRatio),
    });
  }
  if (isStepBack) {
    return limitVolume(previous, {
      weekMeters: floorMeters(previous.weekMeters * STEP_BACK_RATIO),
    });
  }
  return {
    weekMeters: floorMeters(previous.weekMeters * MAX_WEEKLY_INCREASE_RATIO),
    longRunMeters: growRunMeters(previous.longRunMeters),
  };
}

export function findPeakVolume(weeks: readonly WeekVolume[]): Volume {
  return {
    weekMeters: toMeters(Math.max(0, ...weeks.map((week) => week.plannedKm))),
    longRunMeters: toMeters(Math.max(0, ...weeks.map((week) => week.longRunKm))),
  };
}

/** Returns the cap on the runs other than the long run. Race week has no long run. */
export function getMaxRunMeters(volume: Volume, pastWeeks: readonly WeekVolume[]): number {
  return volume.longRunMeters > 0
    ? volume.longRunMeters
    : floorMeters(toMeters(pastWeeks.at(-1)?.longRunKm ?? 0) * RACE_WEEK_RUN_RATIO);
}

export function countAllowedHardSessions(weekMeters: number, runCount: number): number {
  if (weekMeters >= TWO_HARD_SESSIONS_METERS && runCount >= TWO_HARD_SESSIONS_RUN_COUNT) return 2;
  return weekMeters >= ONE_HARD_SESSION_METERS ? 1 : 0;
}
