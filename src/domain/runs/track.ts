import { findJumpIndexes } from './gpsJumps';
import { sumPausedSec } from './pauses';
import type { DistanceSample, Pause, RunRecording } from './types';
import { METERS_PER_KM } from '../units/distance';

/** Every field is cumulative from the start of the run, and never decreases. */
export interface TrackPoint extends DistanceSample {
  movingSec: number;
  /** The part of `distanceM` that was covered in GPS jumps. */
  jumpDistanceM: number;
}

const MIN_INTERVAL_COUNT = 2;
/** Admits one sample a mile, the coarsest that still describes pacing. */
const MAX_MEAN_INTERVAL_M = 1700;
const MAX_TOTAL_MISMATCH_RATIO = 0.05;
const MIN_MOVING_SPEED_MPS = 0.5;
/** Shorter standstills are a device that updates distance less often than it writes samples. */
const MIN_STOP_SEC = 10;

/** Returns null where the samples are too few, or disagree with the recording's total distance. */
export function buildTrack(recording: RunRecording): TrackPoint[] | null {
  const samples = normalizeSamples(recording.distanceSamples);
  const intervalCount = samples.length - 1;
  const sampledM = samples.at(-1)?.distanceM ?? 0;
  const scale = (recording.distanceKm * METERS_PER_KM) / sampledM;
  const isUsable =
    intervalCount >= MIN_INTERVAL_COUNT &&
    sampledM / intervalCount <= MAX_MEAN_INTERVAL_M &&
    Math.abs(scale - 1) <= MAX_TOTAL_MISMATCH_RATIO;
  if (!isUsable) return null;

  // The total is what the runner sees, so a 10.00 km run has ten splits and a 10K effort.
  for (const sample of samples) sample.distanceM *= scale;
  return accumulateTrack(samples, recording.pauses);
}

/** Returns the point at `distanceM` between two consecutive points. */
export function interpolatePoint(
  start: TrackPoint,
  end: TrackPoint,
  distanceM: number,
): TrackPoint {
  const spanM = end.distanceM - start.distanceM;
  const ratio = spanM > 0 ? (distanceM - start.distanceM) / spanM : 0;
  return {
    distanceM,
    elapsedSec: start.elapsedSec + ratio * (end.elapsedSec - start.elapsedSec),
    movingSec: start.movingSec + ratio * (end.movingSec - start.movingSec),
    jumpDistanceM: start.jumpDistanceM + ratio * (end.jumpDistanceM - start.jumpDistanceM),
  };
}

/** Copies `samples` from an origin at 0 s and 0 m, without those that go back in time or distance. */
function normalizeSamples(samples: DistanceSample[]): DistanceSample[] {
  let previous = { elapsedSec: 0, distanceM: 0 };
  const normalized = [previous];
  for (const { elapsedSec, distanceM } of samples) {
    const isOrigin = elapsedSec === 0 && distanceM === 0;
    if (!isOrigin && elapsedSec >= previous.elapsedSec && distanceM >= previous.distanceM) {
      previous = { elapsedSec, distanceM };
      normalized.push(previous);
    }
  }
  return normalized;
}

function accumulateTrack(samples: DistanceSample[], pauses: Pause[]): TrackPoint[] {
  const jumpIndexes = findJumpIndexes(samples);
  let previous: TrackPoint = { elapsedSec: 0, distanceM: 0, movingSec: 0, jumpDistanceM: 0 };
  let standstillSec = 0;

  return samples.map(({ elapsedSec, distanceM }, index) => {
    const intervalM = distanceM - previous.distanceM;
    const pausedSec = sumPausedSec(pauses, previous.elapsedSec, elapsedSec);
    const activeSec = elapsedSec - previous.elapsedSec - pausedSec;
    let { movingSec, jumpDistanceM } = previous;
    if (intervalM > MIN_MOVING_SPEED_MPS * activeSec) {
      movingSec += activeSec + (standstillSec < MIN_STOP_SEC ? standstillSec : 0);
      standstillSec = 0;
    } else {
      standstillSec += activeSec;
    }
    if (jumpIndexes.has(index)) jumpDistanceM += intervalM;
    previous = { elapsedSec, distanceM, movingSec, jumpDistanceM };
    return previous;
  });
}
