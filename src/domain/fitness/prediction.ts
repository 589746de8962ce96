import { RACE_DISTANCE_KM, type RaceDistance } from '../plan/race';
import { computeRaceTimeSec } from './danielsGilbert';
import type { FinishRange, Fitness, RaceTarget } from './types';

export interface FinishEstimate {
  durationSec: number;
  source: 'goal' | 'prediction' | 'default';
}

/** 6:30/km, assumed for durations when nothing is known. It is never shown as a target. */
export const DEFAULT_PACE_SEC_PER_KM = 390;

const SPREAD_BY_SOURCE: Record<Fitness['source'], number> = { raceResult: 0.015, runs: 0.03 };
const RUN_WALK_TIME_RATIO = 1.08;

/**
 * The equations assume training that suits the distance. Below `sufficientWeeklyKm` each end of the
 * range slows linearly, up to its ratio at no running at all.
 */
const LOW_MILEAGE_PENALTIES: Partial<
  Record<RaceDistance, { sufficientWeeklyKm: number; fastRatio: number; slowRatio: number }>
> = {
  half: { sufficientWeeklyKm: 35, fastRatio: 0.04, slowRatio: 0.1 },
  marathon: { sufficientWeeklyKm: 75, fastRatio: 0.1, slowRatio: 0.2 },
};

/** Returns null when `fitness` is null: a finish time is never predicted without evidence. */
export function predictFinishRange(race: RaceTarget, fitness: Fitness | null): FinishRange | null {
  return fitness && computeFinishRange(race, fitness);
}

export function computeFinishRange(race: RaceTarget, fitness: Fitness): FinishRange {
  const equationSec = computeRaceTimeSec(fitness.vdot, RACE_DISTANCE_KM[race.distance]);
  const centerSec = race.isRunWalk ? equationSec * RUN_WALK_TIME_RATIO : equationSec;
  const spread = SPREAD_BY_SOURCE[fitness.source];
  const penalty = LOW_MILEAGE_PENALTIES[race.distance];
  const weeklyKm = Math.max(fitness.weeklyKm, race.base.weeklyKm);
  const shortfall = penalty ? Math.max(0, 1 - weeklyKm / penalty.sufficientWeeklyKm) : 0;
  return {
    fastSec: Math.round(centerSec * (1 - spread + shortfall * (penalty?.fastRatio ?? 0))),
    slowSec: Math.round(centerSec * (1 + spread + shortfall * (penalty?.slowRatio ?? 0))),
  };
}

/** False only for a goal that is faster than the predicted range. */
export function isGoalSupported(race: RaceTarget, fitness: Fitness | null): boolean {
  return (
    race.goalTimeSec === null ||
    !fitness ||
    race.goalTimeSec >= computeFinishRange(race, fitness).fastSec
  );
}

export function estimateFinishSec(race: RaceTarget, fitness: Fitness | null): FinishEstimate {
  if (race.goalTimeSec !== null) return { durationSec: race.goalTimeSec, source: 'goal' };
  const range = predictFinishRange(race, fitness);
  return range
    ? { durationSec: Math.round((range.fastSec + range.slowSec) / 2), source: 'prediction' }
    : {
        durationSec: Math.round(RACE_DISTANCE_KM[race.distance] * DEFAULT_PACE_SEC_PER_KM),
        source: 'default',
      };
}
