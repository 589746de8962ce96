import { createSingleBlock, RACE_PACE_ZONE, subtractKm } from './blocks';
import { CONTINUOUS, isRaceWeek, selectHardFormat, type HardFormat } from './hardFormats';
import type { WorkoutNameKey, WorkoutReasonKey } from './textKeys';
import type { PaceZone, Workout, WorkoutBlock, WorkoutRequest, WorkoutStep } from './types';
import { getWorkShares } from './workShares';
import { floorToStep } from '../math/rounding';
import { METERS_PER_KM } from '../units/distance';

interface MainSet {
  repeatCount: number;
  workMeters: number;
  recoveryMeters: number;
}

const LIMITS = {
  tempo: { zone: 4, maxWorkMeters: 10_000, minRepeatCount: 2, recoveryRatio: 0.2 },
  intervals: { zone: 5, maxWorkMeters: 6000, minRepeatCount: 4, recoveryRatio: 0.5 },
} as const;

type Limits = (typeof LIMITS)[keyof typeof LIMITS];

const REPEAT_LENGTHS_METERS = [3000, 2000, 1600, 1200, 1000, 800, 600, 400, 300, 200];
const MAX_REPEAT_COUNT = 10;
const MIN_RECOVERY_METERS = 200;
const METERS_INCREMENT = 100;
const ROUND_EFFORT_INCREMENT_METERS = 500;
const MIN_ROUND_EFFORT_METERS = 1500;
const MAX_SHORT_REPEAT_METERS = 400;

/** The main set leaves at least 30 % of the session for the warm-up and the cool-down. */
const MAX_MAIN_SET_SHARE = 0.7;
const WARM_UP_SHARE = 0.6;
const MAX_WARM_UP_KM = 3;
/** A longer last step is an easy run, not a cool-down. */
const MAX_COOL_DOWN_KM = 3;

/** Returns null when the session or its week is too short to hold any work. */
export function createHardWorkout(
  request: WorkoutRequest,
  type: 'tempo' | 'intervals',
): Workout | null {
  const limits = LIMITS[type];
  const format = selectHardFormat(request);
  const weekLimitMeters = request.weekKm * getWorkShares(request)[type] * METERS_PER_KM;
  const mainSet = fitMainSet(
    format,
    limits,
    Math.min(weekLimitMeters, limits.maxWorkMeters) * format.workRatio,
    request.targetKm * MAX_MAIN_SET_SHARE * METERS_PER_KM,
  );
  if (mainSet.workMeters === 0) return null;

  const zone = format.isRacePace ? RACE_PACE_ZONE[request.raceDistance] : limits.zone;
  return {
    name: {
      key: selectNameKey(type, format, mainSet),
      params: { repeatCount: mainSet.repeatCount, distanceKm: mainSet.workMeters / METERS_PER_KM },
    },
    paceZone: zone,
    reason: { key: selectReasonKey(request, format, mainSet) },
    blocks: createBlocks(request.targetKm, mainSet, zone, format.isRacePace),
  };
}

/** Takes the longest repeat, up to the format's, of which enough fit. Otherwise one unbroken effort. */
function fitMainSet(
  format: HardFormat,
  limits: Limits,
  maxWorkMeters: number,
  maxSetMeters: number,
): MainSet {
  if (format.repeatMeters !== CONTINUOUS) {
    for (const workMeters of REPEAT_LENGTHS_METERS) {
      if (workMeters > format.repeatMeters) continue;
      const recoveryMeters = Math.max(
        MIN_RECOVERY_METERS,
        floorToStep(workMeters * limits.recoveryRatio, METERS_INCREMENT),
      );
      const repeatCount = Math.floor(
        Math.min(
          MAX_REPEAT_COUNT,
          maxWorkMeters / workMeters,
          maxSetMeters / (workMeters + recoveryMeters),
        ),
      );
      const isShortest = workMeters === MIN_RECOVERY_METERS;
      if (repeatCount >= (isShortest ? 2 : limits.minRepeatCount))
        return { repeatCount, workMeters, recoveryMeters };
    }
  }
  const maxMeters = Math.min(maxWorkMeters, maxSetMeters);
  return {
    repeatCount: 1,
    workMeters: floorToStep(
      maxMeters,
      maxMeters >= MIN_ROUND_EFFORT_METERS ? ROUND_EFFORT_INCREMENT_METERS : METERS_INCREMENT,
    ),
    recoveryMeters: 0,
  };
}

function createBlocks(
  targetKm: number,
  mainSet: MainSet,
  zone: PaceZone,
  isRacePace: boolean,
): WorkoutBlock[] {
  const { repeatCount, workMeters, recoveryMeters } = mainSet;
  const steps: WorkoutStep[] = [
    { kind: 'work', distanceKm: workMeters / METERS_PER_KM, zone, isRacePace },
  ];
  if (recoveryMeters > 0)
    steps.push({ kind: 'recovery', distanceKm: recoveryMeters / METERS_PER_KM, zone: 1 });

  const easyKm = subtractKm(
    targetKm,
    (repeatCount * (workMeters + recoveryMeters)) / METERS_PER_KM,
  );
  const roundedWarmUpKm =
    floorToStep(easyKm * WARM_UP_SHARE * METERS_PER_KM, METERS_INCREMENT) / METERS_PER_KM;
  const warmUpKm = Math.min(
    MAX_WARM_UP_KM,
    roundedWarmUpKm > 0 ? roundedWarmUpKm : easyKm * WARM_UP_SHARE,
  );
  const lastStepKm = subtractKm(easyKm, warmUpKm);
  return [
    createSingleBlock('warmUp', warmUpKm, 2),
    { repeatCount, steps },
    createSingleBlock(lastStepKm > MAX_COOL_DOWN_KM ? 'run' : 'coolDown', lastStepKm, 2),
  ];
}

function selectNameKey(
  type: 'tempo' | 'intervals',
  format: HardFormat,
  mainSet: MainSet,
): WorkoutNameKey {
  const isContinuous = mainSet.repeatCount === 1;
  if (format.isRacePace) return isContinuous ? 'racePace' : 'racePaceRepeats';
  if (type === 'intervals') return 'repeats';
  return isContinuous ? 'tempo' : 'tempoRepeats';
}

function selectReasonKey(
  request: WorkoutRequest,
  format: HardFormat,
  mainSet: MainSet,
): WorkoutReasonKey {
  if (isRaceWeek(request)) return 'sharpener';
  const isTempo = request.type === 'tempo';
  if (request.phase === 'taper') return isTempo ? 'tempoTaper' : 'intervalsTaper';
  if (request.isStepBack) return isTempo ? 'tempoStepBack' : 'intervalsStepBack';
  if (format.isRacePace) return isTempo ? 'tempoRacePace' : 'intervalsRacePace';
  if (isTempo) {
    if (mainSet.repeatCount === 1) return 'tempoContinuous';
    return request.phase === 'base' && request.phaseWeekIndex < 2
      ? 'tempoIntroduction'
      : 'tempoRepeats';
  }
  if (mainSet.workMeters <= MAX_SHORT_REPEAT_METERS) return 'intervalsShort';
  return request.phase === 'peak' ? 'intervalsEconomy' : 'intervalsLong';
}
