import { describe, expect, it } from 'vitest';

import { createWorkout } from '../workouts/createWorkout';
import { estimateWorkoutSec } from './duration';
import { createPaceGuide } from './paces';
import {
  createFitness,
  createRaceTarget,
  createWorkoutRequest,
} from '@dev/testing/workoutFixtures';

describe('estimateWorkoutSec', () => {
  const longRun = createWorkoutRequest({ type: 'long' });

  it('uses the middle of the pace range', () => {
    expect(
      estimateWorkoutSec(
        createWorkout(longRun),
        createPaceGuide(createRaceTarget(), createFitness()),
      ),
    ).toBe(3850);
  });

  it('assumes 6:30/km when paces is null', () => {
    expect(estimateWorkoutSec(createWorkout(longRun), null)).toBe(3900);
  });

  it('adds the walk breaks of a run-walk long run', () => {
    expect(estimateWorkoutSec(createWorkout({ ...longRun, runWalk: 'longRuns' }), null)).toBe(4248);
  });

  it('assumes a beginner pace with walk breaks for a run-walk race when paces is null', () => {
    const request = createWorkoutRequest({
      type: 'race',
      runWalk: 'longRuns',
      targetKm: 5,
      daysToRace: 0,
    });
    expect(estimateWorkoutSec(createWorkout(request), null)).toBe(2403);
  });

  it('adds up the prescribed times of a beginner session', () => {
    const request = createWorkoutRequest({ runWalk: 'beginner', weekNumber: 1, targetKm: 3.2 });
    expect(estimateWorkoutSec(createWorkout(request), null)).toBe(1800);
  });
});
