import type { Workout } from '../workouts/types';

/** True for a beginner's run-walk session, whose distance is only an estimate. */
export function isTimedWorkout({ blocks }: Workout): boolean {
  return blocks.some(({ steps }) => steps.some((step) => step.durationSec !== undefined));
}

export function hasMultipleBlocks({ blocks }: Workout): boolean {
  return blocks.length > 1;
}
