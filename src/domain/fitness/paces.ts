import { roundToStep } from '../math/rounding';
import { RACE_DISTANCE_KM } from '../plan/race';
import type { WorkoutStep } from '../workouts/types';
import { computePaceSecPerKm, computeRaceTimeSec } from './danielsGilbert';
import { computeFinishRange, DEFAULT_PACE_SEC_PER_KM, estimateFinishSec } from './prediction';
import type { Fitness, PaceGuide, PaceRange, RaceTarget } from './types';

const EASY_FAST_FRACTION = 0.7;
const EASY_SLOW_FRACTION = 0.62;
const THRESHOLD_FRACTION = 0.88;
const INTERVAL_FRACTION = 0.975;

/** Half the width of a range around a single pace, and the increment of the easy range. */
const PACE_TOLERANCE_SEC = 5;
const RECOVERY_OFFSET_SEC = 30;

/** Returns null when `fitness` is null: steps then carry effort cues, and no pace. */
export function createPaceGuide(race: RaceTarget, fitness: Fitness | null): PaceGuide | null {
  if (!fitness) return null;
  const { vdot } = fitness;
  const easy = computeEasyRange(fitness);
  return {
    zones: {
      1: {
        fastSecPerKm: easy.fastSecPerKm + RECOVERY_OFFSET_SEC,
        slowSecPerKm: easy.slowSecPerKm + RECOVERY_OFFSET_SEC,
      },
      2: easy,
      3: createRangeAround(
        computeRaceTimeSec(vdot, RACE_DISTANCE_KM.marathon) / RACE_DISTANCE_KM.marathon,
      ),
      4: createRangeAround(computePaceSecPerKm(vdot, THRESHOLD_FRACTION)),
      5: createRangeAround(computePaceSecPerKm(vdot, INTERVAL_FRACTION)),
    },
    race: createRangeAround(computeRacePaceSecPerKm(race, fitness)),
  };
}

/** Returns the middle of the easy range, or 6:30/km when `fitness` is null. */
export function getEasyPaceSecPerKm(fitness: Fitness | null): number {
  return fitness ? getMiddlePace(computeEasyRange(fitness)) : DEFAULT_PACE_SEC_PER_KM;
}

export function getStepPaceRange(step: WorkoutStep, paces: PaceGuide): PaceRange {
  return step.isRacePace ? paces.race : paces.zones[step.zone];
}

export function getMiddlePace(range: PaceRange): number {
  return (range.fastSecPerKm + range.slowSecPerKm) / 2;
}

function computeEasyRange({ vdot, source, habitualPaceSecPerKm }: Fitness): PaceRange {
  const fastSecPerKm = computePaceSecPerKm(vdot, EASY_FAST_FRACTION);
  const slowSecPerKm = computePaceSecPerKm(vdot, EASY_SLOW_FRACTION);
  // Training runs only bound fitness from below, so they never justify slowing the runner down.
  const shiftSec =
    source === 'runs' && habitualPaceSecPerKm !== null
      ? Math.max(0, fastSecPerKm - (habitualPaceSecPerKm - PACE_TOLERANCE_SEC))
      : 0;
  return {
    fastSecPerKm: roundPace(fastSecPerKm - shiftSec),
    slowSecPerKm: roundPace(slowSecPerKm - shiftSec),
  };
}

/** A goal sets the pace, but never faster than the fast end of the predicted range. */
function computeRacePaceSecPerKm(race: RaceTarget, fitness: Fitness): number {
  const finishSec = Math.max(
    estimateFinishSec(race, fitness).durationSec,
    computeFinishRange(race, fitness).fastSec,
  );
  return finishSec / RACE_DISTANCE_KM[race.distance];
}

function createRangeAround(paceSecPerKm: number): PaceRange {
  const centerSecPerKm = Math.round(paceSecPerKm);
  return {
    fastSecPerKm: centerSecPerKm - PACE_TOLERANCE_SEC,
    slowSecPerKm: centerSecPerKm + PACE_TOLERANCE_SEC,
  };
}

function roundPace(paceSecPerKm: number): number {
  return roundToStep(paceSecPerKm, PACE_TOLERANCE_SEC);
}
