import { estimateWorkoutSec } from '../fitness/duration';
import { isTimedWorkout } from '../today/workoutShape';
import type { Prescription } from './types';

/** Compares what the runner is told: the minutes of a run-walk session, or else the distance. */
export function isSamePrescription(first: Prescription, second: Prescription): boolean {
  if (first.type !== second.type) return false;
  if (first.targetKm === second.targetKm) return true;
  return (
    isTimedWorkout(first.workout) &&
    isTimedWorkout(second.workout) &&
    estimateWorkoutSec(first.workout, null) === estimateWorkoutSec(second.workout, null)
  );
}
