import type { Fitness, RaceTarget } from '@/domain/fitness/types';
import type { WorkoutRequest } from '@/domain/workouts/types';

/** An easy 10 km in week 2 of a 50 km-a-week marathon plan. */
export function createWorkoutRequest(overrides: Partial<WorkoutRequest> = {}): WorkoutRequest {
  const { weekNumber = 2 } = overrides;
  return {
    type: 'easy',
    targetKm: 10,
    raceDistance: 'marathon',
    daysToRace: 100,
    weekNumber,
    phase: 'base',
    phaseWeekIndex: 0,
    isStepBack: false,
    weekKm: 50,
    typeIndex: 0,
    previousType: 'rest',
    nextType: 'rest',
    runWalk: 'none',
    runWalkProgress: { level: weekNumber, previousLevel: Math.max(0, weekNumber - 1) },
    allowsIntensity: true,
    ...overrides,
  };
}

export function createFitness(overrides: Partial<Fitness> = {}): Fitness {
  return { vdot: 40, source: 'raceResult', habitualPaceSecPerKm: null, weeklyKm: 0, ...overrides };
}

export function createRaceTarget(overrides: Partial<RaceTarget> = {}): RaceTarget {
  return {
    distance: 'marathon',
    goalTimeSec: null,
    base: { source: 'imported', weeklyKm: 80, longestRunKm: 24 },
    isRunWalk: false,
    ...overrides,
  };
}
