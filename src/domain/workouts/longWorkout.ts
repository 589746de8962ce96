import { DAYS_PER_WEEK } from '../calendar/localDate';
import { floorToStep } from '../math/rounding';
import { createSingleBlock, getCyclicItem, RACE_PACE_ZONE, subtractKm } from './blocks';
import type { WorkoutReasonKey } from './textKeys';
import type { Phase, Workout, WorkoutRequest } from './types';
import { getWorkShares } from './workShares';

const FINISH_INCREMENT_KM = 0.5;
const MIN_FINISH_KM = 1.5;
const MAX_FINISH_SESSION_SHARE = { build: 0.2, peak: 0.3 };

const PHASE_REASONS: Record<Phase, readonly [WorkoutReasonKey, ...WorkoutReasonKey[]]> = {
  base: ['longEndurance', 'longTimeOnFeet', 'longSlowStart'],
  build: ['longFatigue', 'longEvenEffort', 'longCountdown'],
  peak: ['longConfidence', 'longRehearsal', 'longCountdown'],
  taper: ['longTaper'],
};

export function createLongWorkout(request: WorkoutRequest): Workout {
  const finishKm = computeFinishKm(request);
  if (finishKm >= MIN_FINISH_KM) return createFastFinishRun(request, finishKm);

  const isRunWalk = request.runWalk === 'longRuns';
  return {
    name: { key: isRunWalk ? 'longRunWalk' : 'long' },
    paceZone: 2,
    reason: {
      key: selectReasonKey(request),
      params: { weekCount: Math.round(request.daysToRace / DAYS_PER_WEEK) },
    },
    blocks: [createSingleBlock(isRunWalk ? 'runWalk' : 'run', request.targetKm, 2)],
  };
}

function computeFinishKm(request: WorkoutRequest): number {
  if (!request.allowsIntensity) return 0;
  const sessionShare = MAX_FINISH_SESSION_SHARE[request.phase === 'peak' ? 'peak' : 'build'];
  const limitKm = Math.min(
    request.weekKm * getWorkShares(request).longRunFinish,
    request.targetKm * sessionShare,
  );
  return floorToStep(limitKm, FINISH_INCREMENT_KM);
}

function createFastFinishRun(request: WorkoutRequest, finishKm: number): Workout {
  // 5K and 10K pace is too fast for the end of a long run, so those plans finish at a steady pace.
  const isRacePace = RACE_PACE_ZONE[request.raceDistance] === 3;
  const key = isRacePace ? 'longRacePaceFinish' : 'longSteadyFinish';
  return {
    name: { key },
    paceZone: 2,
    reason: { key, params: { distanceKm: finishKm } },
    blocks: [
      createSingleBlock('run', subtractKm(request.targetKm, finishKm), 2),
      { repeatCount: 1, steps: [{ kind: 'work', distanceKm: finishKm, zone: 3, isRacePace }] },
    ],
  };
}

function selectReasonKey(request: WorkoutRequest): WorkoutReasonKey {
  if (request.isStepBack) return 'longStepBack';
  if (request.phase === 'taper') return 'longTaper';
  if (request.runWalk === 'longRuns' && request.weekNumber % 2 === 1) return 'longRunWalk';
  if (request.weekNumber === 1) return 'longFirst';
  const key = getCyclicItem(PHASE_REASONS[request.phase], request.phaseWeekIndex);
  const isLastLongRun = request.daysToRace < 2 * DAYS_PER_WEEK;
  return key === 'longCountdown' && isLastLongRun ? 'longRehearsal' : key;
}
