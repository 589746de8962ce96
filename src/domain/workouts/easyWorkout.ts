import { createSingleBlock, getCyclicItem, subtractKm } from './blocks';
import type { WorkoutNameKey, WorkoutReasonKey } from './textKeys';
import type { PaceZone, Phase, SessionType, Workout, WorkoutRequest } from './types';
import { followsLastWeeksHardSession } from './weekBoundary';
import { getWorkShares } from './workShares';

const STRIDE_KM = 0.1;
const MIN_STRIDE_COUNT = 3;
const MAX_STRIDE_COUNT: Record<Phase, number> = { base: 4, build: 6, peak: 8, taper: 4 };
const MAX_STRIDE_SESSION_COUNT = 2;
/** Strides and the jogs between them take at most this share of the session. */
const MAX_STRIDES_SESSION_SHARE = 0.3;
const SHAKEOUT_DAYS_TO_RACE = 2;

const REASON_AFTER: Partial<Record<SessionType, WorkoutReasonKey>> = {
  race: 'easyAfterRace',
  long: 'easyAfterLong',
  tempo: 'easyAfterTempo',
  intervals: 'easyAfterIntervals',
};

const REASON_BEFORE: Partial<Record<SessionType, WorkoutReasonKey>> = {
  long: 'easyBeforeLong',
  tempo: 'easyBeforeTempo',
  intervals: 'easyBeforeIntervals',
};

// One for each day of a week, so that no week repeats a line.
const GENERAL_REASONS = [
  'easyAerobic',
  'easyDurability',
  'easyConversation',
  'easyRelaxed',
  'easyRoutine',
  'easyReserve',
  'easyEnjoyment',
] as const;

const STRIDE_REASONS = ['stridesForm', 'stridesTurnover', 'stridesEconomy'] as const;

export function createEasyWorkout(request: WorkoutRequest): Workout {
  const { previousType } = request;
  if (request.daysToRace === SHAKEOUT_DAYS_TO_RACE)
    return createPlainRun(request, 'shakeout', 2, 'shakeout');

  const afterReasonKey = followsLastWeeksHardSession(request)
    ? 'easyAfterHard'
    : REASON_AFTER[previousType ?? 'rest'];
  if (afterReasonKey) {
    return previousType === 'tempo'
      ? createPlainRun(request, 'easy', 2, afterReasonKey)
      : createPlainRun(request, 'recovery', 1, afterReasonKey);
  }

  const strideCount = countStrides(request);
  return strideCount >= MIN_STRIDE_COUNT
    ? createStridesRun(request, strideCount)
    : createPlainRun(request, 'easy', 2, selectReasonKey(request));
}

export function createPlainRun(
  request: WorkoutRequest,
  nameKey: WorkoutNameKey,
  zone: PaceZone,
  reasonKey: WorkoutReasonKey,
): Workout {
  return {
    name: { key: nameKey },
    paceZone: zone,
    reason: { key: reasonKey },
    blocks: [createSingleBlock('run', request.targetKm, zone)],
  };
}

function countStrides(request: WorkoutRequest): number {
  const isStrideDay =
    request.allowsIntensity &&
    request.runWalk !== 'beginner' &&
    request.weekNumber > 0 &&
    !request.isStepBack &&
    request.typeIndex < MAX_STRIDE_SESSION_COUNT &&
    request.nextType !== 'long';
  if (!isStrideDay) return 0;
  const weekLimit = (request.weekKm * getWorkShares(request).strides) / STRIDE_KM;
  const sessionLimit = (request.targetKm * MAX_STRIDES_SESSION_SHARE) / (2 * STRIDE_KM);
  return Math.floor(Math.min(MAX_STRIDE_COUNT[request.phase], weekLimit, sessionLimit));
}

function createStridesRun(request: WorkoutRequest, strideCount: number): Workout {
  return {
    name: { key: 'easyStrides', params: { repeatCount: strideCount } },
    paceZone: 2,
    reason: { key: getCyclicItem(STRIDE_REASONS, request.weekNumber + request.typeIndex) },
    blocks: [
      createSingleBlock('run', subtractKm(request.targetKm, strideCount * 2 * STRIDE_KM), 2),
      {
        repeatCount: strideCount,
        steps: [
          { kind: 'stride', distanceKm: STRIDE_KM, zone: 5 },
          { kind: 'recovery', distanceKm: STRIDE_KM, zone: 1 },
        ],
      },
    ],
  };
}

function selectReasonKey(request: WorkoutRequest): WorkoutReasonKey {
  if (
    request.nextType === 'long' &&
    request.phase === 'peak' &&
    request.raceDistance === 'marathon' &&
    !request.isStepBack
  ) {
    return 'easyBeforePeakLong';
  }
  return (
    REASON_BEFORE[request.nextType ?? 'rest'] ??
    selectWeekReasonKey(request) ??
    getCyclicItem(GENERAL_REASONS, request.weekNumber * 3 + request.typeIndex)
  );
}

function selectWeekReasonKey(request: WorkoutRequest): WorkoutReasonKey | null {
  if (request.typeIndex > 0) return null;
  if (request.weekNumber === 0) return 'easyLeadIn';
  if (request.phase === 'taper') return 'easyTaper';
  return request.isStepBack ? 'easyStepBack' : null;
}
