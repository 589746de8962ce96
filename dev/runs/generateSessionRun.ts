import { getMiddlePace, getStepPaceRange } from '@/domain/fitness/paces';
import type { PaceGuide } from '@/domain/fitness/types';
import type { Session } from '@/domain/plan/types';
import type { PaceZone, WorkoutStep } from '@/domain/workouts/types';

import type { FakeRun } from './fakeRun';
import { generateRun } from './generateRun';
import { EFFORTS, type Effort, type RunStep } from './generateSamples';

const ZONE_EFFORTS: Record<PaceZone, Effort> = {
  1: EFFORTS.recovery,
  2: EFFORTS.easy,
  3: EFFORTS.marathon,
  4: EFFORTS.threshold,
  5: EFFORTS.repeat,
};

function createRunStep(step: WorkoutStep, paces: PaceGuide | null): RunStep {
  const { paceRatio, bpm } = ZONE_EFFORTS[step.zone];
  return {
    distanceKm: step.distanceKm,
    paceRatio: paces
      ? getMiddlePace(getStepPaceRange(step, paces)) / getMiddlePace(paces.zones[2])
      : paceRatio,
    bpm,
  };
}

/** Generates a run that follows the session's steps at `paces`. Returns null for a rest day. */
export function generateSessionRun(
  { type, date, targetKm, workout }: Session,
  paces: PaceGuide | null,
  timeZone: string,
): FakeRun | null {
  if (type === 'rest') return null;
  const steps = workout.blocks
    .flatMap((block) => Array.from({ length: block.repeatCount }, () => block.steps).flat())
    .map((step) => createRunStep(step, paces));
  return generateRun({
    kind: type,
    date,
    distanceKm: targetKm,
    timeZone,
    steps,
    easyPaceSecPerKm: paces ? getMiddlePace(paces.zones[2]) : undefined,
  });
}
