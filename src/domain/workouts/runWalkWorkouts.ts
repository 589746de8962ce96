import { createSingleBlock, getCyclicItem, subtractKm } from './blocks';
import type { WorkoutReasonKey } from './textKeys';
import type { Workout, WorkoutBlock, WorkoutRequest } from './types';
import { clamp } from '../math/clamp';
import { ceilToStep, roundToStep } from '../math/rounding';
import { METERS_PER_KM } from '../units/distance';

interface RunWalkCycle {
  runSec: number;
  walkSec: number;
}

/** The cycle of long runs and of the race for a runner who chose run-walk. */
export const LONG_RUN_WALK_CYCLE: RunWalkCycle = { runSec: 240, walkSec: 60 };
export const WALK_PACE_SEC_PER_KM = 660;

const FIRST_CYCLE: RunWalkCycle = { runSec: 60, walkSec: 90 };

/** A beginner's cycle at each level. Levels 4 and 8 repeat the one before, for the step-back weeks. */
const WEEKLY_CYCLES: readonly RunWalkCycle[] = [
  FIRST_CYCLE,
  { runSec: 90, walkSec: 90 },
  { runSec: 120, walkSec: 90 },
  { runSec: 120, walkSec: 90 },
  { runSec: 180, walkSec: 90 },
  { runSec: 240, walkSec: 60 },
  { runSec: 360, walkSec: 60 },
  { runSec: 360, walkSec: 60 },
  { runSec: 600, walkSec: 60 },
];

/** The number of weeks after which a beginner runs continuously. */
export const RUN_WALK_WEEK_COUNT = WEEKLY_CYCLES.length;

/** Converts minutes to distance. It is never shown as a pace. */
export const BEGINNER_PACE_SEC_PER_KM = 450;
const WARM_UP_SEC = 300;
const MAX_WARM_UP_SHARE = 0.15;
const TIME_INCREMENT_SEC = 60;
/** Whole cycles may miss the distance by this share. Beyond it, a shorter run closes the session. */
const MAX_CYCLE_ROUNDING_SHARE = 0.1;

const GENERAL_REASONS = ['runWalkSlow', 'runWalkBreaks', 'runWalkHabit'] as const;

function selectCycle({ hasCovered5k }: WorkoutRequest, level: number): RunWalkCycle {
  const cycle = WEEKLY_CYCLES[level - 1] ?? FIRST_CYCLE;
  return hasCovered5k && cycle.runSec < LONG_RUN_WALK_CYCLE.runSec ? LONG_RUN_WALK_CYCLE : cycle;
}

export function createBeginnerWorkout(request: WorkoutRequest): Workout {
  const cycle = selectCycle(request, request.runWalkProgress.level);
  const blocks = createTimedBlocks(request.targetKm, cycle);
  return {
    name: { key: 'runWalk', params: { runSec: cycle.runSec, walkSec: cycle.walkSec } },
    paceZone: 2,
    reason: { key: selectReasonKey(request), params: { runSec: cycle.runSec } },
    blocks: blocks ?? [createSingleBlock('walk', request.targetKm, 1)],
  };
}

/**
 * The times are the prescription. The distances are estimates, scaled so that they add up to
 * `targetKm`. Returns null when `targetKm` is too short for one cycle.
 */
function createTimedBlocks(targetKm: number, cycle: RunWalkCycle): WorkoutBlock[] | null {
  const maxWarmUpSec = Math.min(WARM_UP_SEC, targetKm * MAX_WARM_UP_SHARE * WALK_PACE_SEC_PER_KM);
  const warmUpSec = ceilToStep(maxWarmUpSec, TIME_INCREMENT_SEC);
  const warmUpKm = floorToMeter(maxWarmUpSec / WALK_PACE_SEC_PER_KM);
  const nominalRunKm = cycle.runSec / BEGINNER_PACE_SEC_PER_KM;
  const nominalWalkKm = cycle.walkSec / WALK_PACE_SEC_PER_KM;
  const cycleKm = nominalRunKm + nominalWalkKm;
  const cycleCount = (targetKm - 2 * warmUpKm) / cycleKm;
  if (Math.round(cycleCount) === 0) return null;

  const roundingKm = Math.abs(cycleCount - Math.round(cycleCount)) * cycleKm;
  const hasClosingRun = cycleCount > 1 && roundingKm > targetKm * MAX_CYCLE_ROUNDING_SHARE;
  const repeatCount = hasClosingRun ? Math.floor(cycleCount) : Math.round(cycleCount);
  const scale = hasClosingRun ? 1 : cycleCount / repeatCount;
  const runKm = floorToMeter(nominalRunKm * scale);
  const walkKm = floorToMeter(nominalWalkKm * scale);
  const closingKm = hasClosingRun ? floorToMeter((cycleCount - repeatCount) * cycleKm) : 0;
  const coolDownKm = subtractKm(targetKm, warmUpKm + repeatCount * (runKm + walkKm) + closingKm);
  return [
    createTimedBlock('walk', warmUpKm, warmUpSec),
    {
      repeatCount,
      steps: [
        { kind: 'run', distanceKm: runKm, zone: 2, durationSec: cycle.runSec },
        { kind: 'walk', distanceKm: walkKm, zone: 1, durationSec: cycle.walkSec },
      ],
    },
    ...(hasClosingRun ? [createClosingRun(closingKm, cycle)] : []),
    createTimedBlock('walk', coolDownKm, warmUpSec),
  ];
}

function createClosingRun(distanceKm: number, cycle: RunWalkCycle): WorkoutBlock {
  const durationSec = roundToStep(distanceKm * BEGINNER_PACE_SEC_PER_KM, TIME_INCREMENT_SEC);
  return createTimedBlock('run', distanceKm, clamp(durationSec, TIME_INCREMENT_SEC, cycle.runSec));
}

function createTimedBlock(
  kind: 'run' | 'walk',
  distanceKm: number,
  durationSec: number,
): WorkoutBlock {
  return {
    repeatCount: 1,
    steps: [{ kind, distanceKm, zone: kind === 'run' ? 2 : 1, durationSec }],
  };
}

function floorToMeter(distanceKm: number): number {
  return Math.floor(distanceKm * METERS_PER_KM) / METERS_PER_KM;
}

function selectReasonKey(request: WorkoutRequest): WorkoutReasonKey {
  const { type, typeIndex, weekNumber, hasCovered5k } = request;
  if (type === 'long') return 'runWalkLong';
  if (typeIndex > 0) return getCyclicItem(GENERAL_REASONS, weekNumber + typeIndex);
  const { level, previousLevel } = request.runWalkProgress;
  if (previousLevel === 0) return hasCovered5k ? 'runWalkProgress' : 'runWalkFirst';
  if (level < previousLevel) return 'runWalkReturn';
  const isRepeatedCycle =
    selectCycle(request, level).runSec === selectCycle(request, previousLevel).runSec;
  return isRepeatedCycle ? 'runWalkRepeat' : 'runWalkProgress';
}
