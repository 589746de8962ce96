import type { RaceSetup } from '../plan/race';
import type { PaceZone } from '../workouts/types';

export interface Fitness {
  vdot: number;
  /** The kind of evidence that weighs most in `vdot`. */
  source: 'raceResult' | 'runs';
  /** The median pace of recent runs, slowed after a break. Null with too few runs. */
  habitualPaceSecPerKm: number | null;
  /** The mean week of 28 days, now or three weeks ago if larger, so that a taper does not lower it. */
  weeklyKm: number;
}

export interface PaceRange {
  fastSecPerKm: number;
  slowSecPerKm: number;
}

export interface PaceGuide {
  zones: Record<PaceZone, PaceRange>;
  race: PaceRange;
}

export interface FinishRange {
  fastSec: number;
  slowSec: number;
}

/** The parts of a race that its pace and finish time depend on. */
export type RaceTarget = Pick<RaceSetup, 'distance' | 'goalTimeSec' | 'base' | 'isRunWalk'>;
