import { estimateStepSec } from '../fitness/duration';
import { getStepPaceRange } from '../fitness/paces';
import type { PaceGuide, PaceRange } from '../fitness/types';
import type { PaceZone, Workout, WorkoutBlock, WorkoutStep } from '../workouts/types';

export interface ProfileStep {
  durationSec: number;
  zone: PaceZone;
  isWork: boolean;
}

/** True for a beginner's run-walk session, whose distance is only an estimate. */
export function isTimedWorkout({ blocks }: Workout): boolean {
  return blocks.some(({ steps }) => steps.some((step) => step.durationSec !== undefined));
}

/** True for the steps that a profile highlights. A timed run is the work of a run-walk session. */
export function isWorkStep({ kind, durationSec }: WorkoutStep): boolean {
  return kind === 'work' || kind === 'stride' || (kind === 'run' && durationSec !== undefined);
}

function findEasyStep(block: WorkoutBlock | undefined): WorkoutStep | undefined {
  const step = block?.repeatCount === 1 ? block.steps[0] : undefined;
  return step && !isWorkStep(step) && step.durationSec === undefined ? step : undefined;
}

/** Joins neighbouring easy blocks of one zone, such as extra distance and the cool-down. */
export function mergeEasyBlocks(workout: Workout): Workout {
  const blocks: WorkoutBlock[] = [];
  for (const block of workout.blocks) {
    const previousStep = findEasyStep(blocks.at(-1));
    const step = findEasyStep(block);
    if (previousStep && step?.zone === previousStep.zone) {
      const distanceKm = previousStep.distanceKm + step.distanceKm;
      blocks.splice(-1, 1, { repeatCount: 1, steps: [{ ...step, distanceKm }] });
    } else {
      blocks.push(block);
    }
  }
  return { ...workout, blocks };
}

/** Lists the steps in running order, repeats included. Empty for a workout of one block. */
export function listProfileSteps(workout: Workout, paces: PaceGuide | null): ProfileStep[] {
  const { blocks } = mergeEasyBlocks(workout);
  if (blocks.length < 2) return [];
  return blocks
    .flatMap(({ repeatCount, steps }) => Array.from({ length: repeatCount }, () => steps).flat())
    .map((step) => ({
      durationSec: estimateStepSec(step, paces),
      zone: step.zone,
      isWork: isWorkStep(step),
    }));
}

/** Returns the pace of the main step. Null without `paces`, and for a timed workout. */
export function findMainPaceRange(workout: Workout, paces: PaceGuide | null): PaceRange | null {
  const mainStep = workout.blocks
    .flatMap(({ steps }) => steps)
    .find(({ zone }) => zone === workout.paceZone);
  return paces && mainStep && !isTimedWorkout(workout) ? getStepPaceRange(mainStep, paces) : null;
}
