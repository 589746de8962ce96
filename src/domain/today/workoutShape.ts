import type { Workout, WorkoutBlock, WorkoutStep } from '../workouts/types';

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
