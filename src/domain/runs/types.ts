import type { LocalDate } from '../calendar/localDate';
import type { DistanceUnit } from '../units/distance';

/** The totals of a run that counts: not a duplicate, not deleted and not an impossible record. */
export interface RunSummary {
  id: string;
  source: 'health' | 'manual';
  /** Epoch milliseconds. */
  start: number;
  utcOffsetMin: number;
  /** The local date of `start`, fixed at import. */
  date: LocalDate;
  /** 0 for an indoor run that recorded no distance. */
  distanceKm: number;
  /** Active time, without pauses. */
  durationSec: number;
  /** Time from start to end, with pauses except one that lasts until the end. */
  elapsedSec: number;
  avgHr: number | null;
  /** True for "I did it" saved unchanged. An estimate counts as distance, and sets no best or pace. */
  isEstimate: boolean;
}

/** Seconds are counted from the start of the run. */
export interface Pause {
  startSec: number;
  endSec: number;
}

export interface DistanceSample {
  elapsedSec: number;
  /** Cumulative distance since the start of the run. */
  distanceM: number;
}

export interface HeartRateSample {
  elapsedSec: number;
  bpm: number;
}

/** One running workout as a health store holds it. Several recordings can describe the same run. */
export interface RunRecording {
  externalId: string;
  /** Epoch milliseconds. */
  start: number;
  /** Null where the store has no offset for the workout. */
  utcOffsetMin: number | null;
  distanceKm: number;
  durationSec: number;
  elapsedSec: number;
  /** The writer's own average, used only where `heartRateSamples` is empty. */
  avgHr: number | null;
  stepCount: number | null;
  pauses: Pause[];
  /** In time order. Empty for a recording with totals only. */
  distanceSamples: DistanceSample[];
  heartRateSamples: HeartRateSample[];
}

/** A stretch of a run: a split or a half. */
export interface RunSegment {
  distanceKm: number;
  /** Moving time, without pauses and stops. */
  durationSec: number;
  avgHr: number | null;
  /** True where the segment contains a GPS jump, so that its pace is not reliable. */
  hasGpsJump: boolean;
}

/** The moving pace, in seconds per km, of each 100 m in order. Null where it has a GPS jump. */
export type PaceProfile = (number | null)[];

/** The figures that an import computes from samples. */
export interface SampleAnalysis {
  movingSec: number;
  /** Pauses and stops, without any standstill after the last movement. */
  stoppedSec: number;
  /** The distance recorded within GPS jumps. */
  jumpKm: number;
  paceProfile: PaceProfile | null;
  maxHr: number | null;
  /** The last split of each list can be shorter than the unit. */
  splits: Record<DistanceUnit, RunSegment[]>;
  /** The first and second half by distance. */
  halves: [RunSegment, RunSegment];
}

export const BEST_DISTANCES = ['1k', '5k', '10k', 'half', 'marathon'] as const;
export type BestDistance = (typeof BEST_DISTANCES)[number];

export interface BestEffort {
  distance: BestDistance;
  /** Elapsed time, with pauses. */
  durationSec: number;
  /** True where the run has totals only, and the time is its average pace over the distance. */
  isAveragePace: boolean;
}

export interface RunDetail {
  /** Steps per minute. */
  cadence: number | null;
  /** Null for a run with totals only. */
  analysis: SampleAnalysis | null;
  bestEfforts: BestEffort[];
}

export type RunTotals = Omit<RunSummary, 'id'>;

/** A recording or a manual entry in the form in which it is stored. */
export interface AnalyzedRecording {
  totals: RunTotals;
  detail: RunDetail;
  /** False for a manual run with a date only, whose `start` is nominal. */
  hasStartTime: boolean;
  /** True for a manual run that the runner confirmed is not a similar run of the same date. */
  isSeparateRun: boolean;
}

export interface Run extends RunSummary, RunDetail {
  /** False for a manual run with a date only. */
  hasStartTime: boolean;
  isExcludedFromBests: boolean;
}
