import type { WorkoutRequest } from './types';

/** The largest share of a week's distance that each kind of running above zone 2 may take. */
interface WorkShares {
  tempo: number;
  intervals: number;
  longRunFinish: number;
  /** Per session. A week has at most two sessions with strides. */
  strides: number;
}

// Each set totals at most 25 %, which keeps 75 % of the week in zones 1–2.
const REGULAR_SHARES: WorkShares = {
  tempo: 0.12,
  intervals: 0.08,
  longRunFinish: 0,
  strides: 0.025,
};
const FAST_FINISH_SHARES: WorkShares = {
  tempo: 0.09,
  intervals: 0.08,
  longRunFinish: 0.08,
  strides: 0,
};

const MIN_FAST_FINISH_WEEK_KM = 35;

/** Reads only fields that are equal for every day of a week, so that its sessions share one budget. */
export function getWorkShares(request: WorkoutRequest): WorkShares {
  const { phase, phaseWeekIndex, raceDistance } = request;
  // The peak of a 5K or 10K plan spends the whole budget on faster running.
  const isLongRace = raceDistance === 'half' || raceDistance === 'marathon';
  const isFastFinishWeek =
    (phase === 'build' && phaseWeekIndex % 2 === 1) ||
    (phase === 'peak' && phaseWeekIndex % 2 === 0 && isLongRace);
  const allowsFastFinish =
    !request.isStepBack && request.runWalk === 'none' && request.weekKm >= MIN_FAST_FINISH_WEEK_KM;
  return isFastFinishWeek && allowsFastFinish ? FAST_FINISH_SHARES : REGULAR_SHARES;
}
