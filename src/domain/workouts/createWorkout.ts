import { createEasyWorkout, createPlainRun } from './easyWorkout';
import { createHardWorkout } from './hardWorkout';
import { createLongWorkout } from './longWorkout';
import { createRaceWorkout } from './raceWorkout';
import { createRestWorkout } from './restWorkout';
import { createBeginnerWorkout, RUN_WALK_WEEK_COUNT } from './runWalkWorkouts';
import type { Workout, WorkoutRequest } from './types';

/** Fills in the name, steps and reason of a day that the plan laid out. */
export function createWorkout(request: WorkoutRequest): Workout {
  const { type } = request;
  if (type === 'rest') return createRestWorkout(request);
  if (type === 'race') return createRaceWorkout(request);

  if (request.runWalk === 'beginner') {
    const { level, previousLevel } = request.runWalkProgress;
    if (level <= RUN_WALK_WEEK_COUNT) return createBeginnerWorkout(request);
    if (previousLevel <= RUN_WALK_WEEK_COUNT && type === 'easy' && request.typeIndex === 0) {
      return createPlainRun(request, 'easy', 2, 'firstContinuous');
    }
  }

  if (type === 'long') return createLongWorkout(request);
  const hardWorkout =
    type !== 'easy' && request.allowsIntensity ? createHardWorkout(request, type) : null;
  return hardWorkout ?? createEasyWorkout(request);
}
