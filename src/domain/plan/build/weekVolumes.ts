import { DEFAULT_PACE_SEC_PER_KM } from '../../fitness/prediction';
import { computeSum } from '../../math/statistics';
import type { Phase } from '../../workouts/types';
import {
  computeVolumeLimit,
  getMaxRunMeters,
  growRunMeters,
  limitVolume,
  MAX_WEEKLY_INCREASE_RATIO,
  MIN_LONG_RUN_METERS,
  MIN_WEEK_METERS,
  TAPER_RATIOS,
  type Volume,
} from '../guardrails';
import { floorMeters, toKm, toMeters } from '../meters';
import type { RaceDistance, RaceSetup, TrainingBase } from '../race';
import { listRunOffsets } from '../runDays';
import type { WeekVolume } from '../types';
import { listRaceWeekRuns } from './raceWeekLayout';

const STEP_BACK_INTERVAL_WEEKS = 4;
const MAX_LONG_RUN_SEC = 3.5 * 3600;

const CEILINGS_KM: Record<RaceDistance, { week: number; longRun: number }> = {
  '5k': { week: 45, longRun: 12 },
  '10k': { week: 55, longRun: 16 },
  half: { week: 65, longRun: 20 },
  marathon: { week: 90, longRun: 32 },
};

/** Shares of the weeks before the taper. The base phase takes the rest. */
const PEAK_PHASE = { share: 0.25, maxWeekCount: 4 };
const BUILD_PHASE = { share: 0.4, maxWeekCount: 12 };

/** Where a sequence of weeks begins. */
interface VolumeOrigin {
  /** The numbered weeks that have already begun. */
  pastWeeks: readonly WeekVolume[];
  firstWeekLimit: Partial<Volume>;
}

/** Returns the numbered weeks of a new plan, without dates or sessions. */
export function planWeekVolumes(
  setup: RaceSetup,
  weekCount: number,
  easyPaceSecPerKm: number | null,
): WeekVolume[] {
  const origin = { pastWeeks: [], firstWeekLimit: computeFirstWeekLimit(setup.base) };
  return continueWeekVolumes(setup, origin, weekCount, easyPaceSecPerKm);
}

/** Returns the `weekCount` weeks that follow `origin`, each as large as the guardrails allow. */
export function continueWeekVolumes(
  setup: RaceSetup,
  origin: VolumeOrigin,
  weekCount: number,
  easyPaceSecPerKm: number | null,
): WeekVolume[] {
  const ceiling = computeCeiling(setup, easyPaceSecPerKm ?? DEFAULT_PACE_SEC_PER_KM);
  const weeks = [...origin.pastWeeks];
  const lastWeekNumber = weeks.length + weekCount;
  const buildUpWeekCount = lastWeekNumber - TAPER_RATIOS[setup.distance].length;

  for (let index = 0; index < weekCount; index++) {
    const number = weeks.length + 1;
    const phase = selectPhase(number, buildUpWeekCount);
    const isStepBack = phase !== 'taper' && number % STEP_BACK_INTERVAL_WEEKS === 0;
    const weeksToRace = lastWeekNumber - number;
    const position = { raceDistance: setup.distance, weeksToRace, isStepBack };

    const grown = limitVolume(ceiling, computeVolumeLimit(weeks, position));
    const volume = index === 0 ? limitVolume(grown, origin.firstWeekLimit) : grown;
    const maxRunMeters = getMaxRunMeters(volume, weeks);
    const capacityMeters =
      weeksToRace === 0
        ? computeSum(listRaceWeekRuns(setup, number, maxRunMeters).map((run) => run.maxMeters))
        : listRunOffsets(setup, number).length * maxRunMeters;

    weeks.push({
      number,
      phase,
      isStepBack,
      plannedKm: toKm(Math.min(volume.weekMeters, capacityMeters)),
      longRunKm: toKm(volume.longRunMeters),
    });
  }
  return weeks.slice(origin.pastWeeks.length);
}

export function computeFirstWeekLimit(base: TrainingBase): Volume {
  const increaseRatio = base.source === 'imported' ? MAX_WEEKLY_INCREASE_RATIO : 1;
  return {
    weekMeters: Math.max(MIN_WEEK_METERS, floorMeters(toMeters(base.weeklyKm) * increaseRatio)),
    longRunMeters: Math.max(MIN_LONG_RUN_METERS, growRunMeters(toMeters(base.longestRunKm))),
  };
}

function computeCeiling(setup: RaceSetup, easyPaceSecPerKm: number): Volume {
  const ceilingKm = CEILINGS_KM[setup.distance];
  const weekKm = Math.min(
    Math.max(ceilingKm.week, setup.base.weeklyKm),
    setup.weeklyMaxKm ?? Infinity,
  );
  const longRunKm = Math.min(ceilingKm.longRun, MAX_LONG_RUN_SEC / easyPaceSecPerKm);
  return {
    weekMeters: Math.max(MIN_WEEK_METERS, floorMeters(toMeters(weekKm))),
    longRunMeters: floorMeters(toMeters(longRunKm)),
  };
}

function selectPhase(weekNumber: number, buildUpWeekCount: number): Phase {
  if (weekNumber > buildUpWeekCount) return 'taper';
  const countWeeks = ({ share, maxWeekCount }: typeof PEAK_PHASE) =>
    Math.min(maxWeekCount, Math.round(buildUpWeekCount * share));
  const lastBuildWeekNumber = buildUpWeekCount - countWeeks(PEAK_PHASE);
  if (weekNumber > lastBuildWeekNumber) return 'peak';
  return weekNumber > lastBuildWeekNumber - countWeeks(BUILD_PHASE) ? 'build' : 'base';
}
