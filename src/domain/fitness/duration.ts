import {
  BEGINNER_PACE_SEC_PER_KM,
  LONG_RUN_WALK_CYCLE,
  WALK_PACE_SEC_PER_KM,
} from '../workouts/runWalkWorkouts';
import type { PaceZone, Workout, WorkoutStep } from '../workouts/types';
import { getMiddlePace, getStepPaceRange } from './paces';
import { DEFAULT_PACE_SEC_PER_KM } from './prediction';
import type { PaceGuide } from './types';

/** Each zone's pace as a multiple of easy pace, for a runner whose paces are unknown. */
const DEFAULT_PACE_RATIOS: Record<PaceZone, number> = { 1: 1.08, 2: 1, 3: 0.92, 4: 0.86, 5: 0.8 };

export function estimateWorkoutSec(workout: Workout, paces: PaceGuide | null): number {
  let totalSec = 0;
  for (const { repeatCount, steps } of workout.blocks) {
    for (const step of steps) totalSec += repeatCount * estimateStepSec(step, paces);
  }
  return totalSec;
}

export function estimateStepSec(step: WorkoutStep, paces: PaceGuide | null): number {
  return step.durationSec ?? Math.round(step.distanceKm * estimateStepPace(step, paces));
}

function estimateStepPace(step: WorkoutStep, paces: PaceGuide | null): number {
  if (step.kind === 'walk') return WALK_PACE_SEC_PER_KM;
  if (step.isRacePace && paces) return getMiddlePace(paces.race);
  if (step.isRacePace) {
    return step.kind === 'runWalk'
      ? computeRunWalkPace(BEGINNER_PACE_SEC_PER_KM)
      : DEFAULT_PACE_SEC_PER_KM;
  }
  const runPace = paces
    ? getMiddlePace(getStepPaceRange(step, paces))
    : DEFAULT_PACE_SEC_PER_KM * DEFAULT_PACE_RATIOS[step.zone];
  return step.kind === 'runWalk' ? computeRunWalkPace(runPace) : runPace;
}

function computeRunWalkPace(runPace: number): number {
  const { runSec, walkSec } = LONG_RUN_WALK_CYCLE;
  return (runSec + walkSec) / (runSec / runPace + walkSec / WALK_PACE_SEC_PER_KM);
}
