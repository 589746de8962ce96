import type { RaceDistance } from '../plan/race';
import type { WorkoutNameKey, WorkoutReasonKey } from './textKeys';

export type SessionType = 'easy' | 'long' | 'tempo' | 'intervals' | 'rest' | 'race';
export type Phase = 'base' | 'build' | 'peak' | 'taper';

/** Recovery, easy, marathon, threshold and interval. */
export type PaceZone = 1 | 2 | 3 | 4 | 5;

/** Text stored as an i18n key with parameters, so that it follows the language and unit. */
export interface StoredText<Key extends string = string> {
  key: Key;
  params?: Record<string, number>;
}

export interface WorkoutStep {
  /** `runWalk` alternates 4 minutes of running with 1 minute of walking over its distance. */
  kind: 'warmUp' | 'run' | 'runWalk' | 'work' | 'stride' | 'recovery' | 'walk' | 'coolDown';
  distanceKm: number;
  zone: PaceZone;
  /** Set where the step is prescribed by time, as in run-walk sessions. */
  durationSec?: number;
  /** The step is run at race pace, for which `zone` is the nearest zone. */
  isRacePace?: boolean;
}

export interface WorkoutBlock {
  repeatCount: number;
  steps: WorkoutStep[];
}

/** A session's content. The steps, with their repeats, add up to the session's `targetKm`. */
export interface Workout {
  name: StoredText<WorkoutNameKey>;
  paceZone: PaceZone;
  reason: StoredText<WorkoutReasonKey>;
  blocks: WorkoutBlock[];
}

/** A level is the number of the week that a beginner who completes every week would be in. */
export interface RunWalkProgress {
  level: number;
  /** The level of the week before, or 0 where there is none. */
  previousLevel: number;
}

/** A day as the plan laid it out: all that `createWorkout` needs to fill in the content. */
export interface WorkoutRequest {
  type: SessionType;
  targetKm: number;
  raceDistance: RaceDistance;
  daysToRace: number;
  /** 0 in the lead-in. */
  weekNumber: number;
  phase: Phase;
  /** Zero-based index of the week within its phase. */
  phaseWeekIndex: number;
  isStepBack: boolean;
  weekKm: number;
  /** Zero-based index among the week's sessions of the same type. */
  typeIndex: number;
  previousType: SessionType | null;
  nextType: SessionType | null;
  /** `beginner`: every run is run-walk, by minutes. `longRuns`: only long runs and the race are. */
  runWalk: 'none' | 'beginner' | 'longRuns';
  runWalkProgress: RunWalkProgress;
  /** A beginner with no goal time, who races to finish. */
  isNoviceRace?: boolean;
  /** A recent recorded run is 5 km or longer, so a beginner skips the shortest cycles. */
  hasCovered5k?: boolean;
  /** False while hard running is suspended: the workout then stays in zones 1–2. */
  allowsIntensity: boolean;
}
