import { getCyclicItem } from './blocks';
import type { WorkoutReasonKey } from './textKeys';
import type { SessionType, Workout, WorkoutRequest } from './types';
import { followsLastWeeksHardSession } from './weekBoundary';

const REASON_AFTER: Partial<Record<SessionType, WorkoutReasonKey>> = {
  race: 'restAfterRace',
  long: 'restAfterLong',
  tempo: 'restAfterTempo',
  intervals: 'restAfterIntervals',
};

const REASON_BEFORE: Partial<Record<SessionType, WorkoutReasonKey>> = {
  long: 'restBeforeLong',
  tempo: 'restBeforeTempo',
  intervals: 'restBeforeIntervals',
};

// One for each day of a week, so that no week repeats a line.
const GENERAL_REASONS = [
  'restAdaptation',
  'restTendons',
  'restSleep',
  'restWalk',
  'restFood',
  'restMobility',
  'restConsistency',
] as const;

export function createRestWorkout(request: WorkoutRequest): Workout {
  return {
    name: { key: 'rest' },
    paceZone: 1,
    reason: { key: selectReasonKey(request) },
    blocks: [],
  };
}

function selectReasonKey(request: WorkoutRequest): WorkoutReasonKey {
  if (request.daysToRace === 1) return 'restBeforeRace';
  if (followsLastWeeksHardSession(request)) return 'restAfterHard';
  return (
    REASON_AFTER[request.previousType ?? 'rest'] ??
    REASON_BEFORE[request.nextType ?? 'rest'] ??
    selectWeekReasonKey(request) ??
    getCyclicItem(GENERAL_REASONS, request.weekNumber * 2 + request.typeIndex)
  );
}

function selectWeekReasonKey(request: WorkoutRequest): WorkoutReasonKey | null {
  if (request.weekNumber === 0) return request.typeIndex === 0 ? 'restLeadIn' : null;
  // The first rest day of a week usually follows the long run, and has that reason.
  if (request.typeIndex !== 1) return null;
  if (request.phase === 'taper') return 'restTaper';
  return request.isStepBack ? 'restStepBack' : null;
}
