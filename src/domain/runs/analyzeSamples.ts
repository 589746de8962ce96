import { computeMean } from '../math/statistics';
import { METERS_PER_KM, getKmPerUnit, type DistanceUnit } from '../units/distance';
import { buildPaceProfile } from './paceProfile';
import { interpolatePoint, type TrackPoint } from './track';
import type { HeartRateSample, RunSegment, SampleAnalysis } from './types';

/** A shorter remainder after the last whole split has no meaningful pace. */
const MIN_SPLIT_M = 50;

export function analyzeSamples(track: TrackPoint[], heartRates: HeartRateSample[]): SampleAnalysis {
  const { distanceM: totalM = 0, movingSec = 0, jumpDistanceM = 0 } = track.at(-1) ?? {};
  const lastMovingPoint = track[findFirstIndex(track, (point) => point.movingSec >= movingSec)];
  const maxHr = heartRates.reduce((maximum, { bpm }) => Math.max(maximum, bpm), 0);

  function measureSegment(startM: number, endM: number): RunSegment {
    const start = findPointAt(track, startM);
    const end = findPointAt(track, endM);
    const startIndex = findFirstIndex(
      heartRates,
      ({ elapsedSec }) => elapsedSec > start.elapsedSec,
    );
    const endIndex = findFirstIndex(heartRates, ({ elapsedSec }) => elapsedSec > end.elapsedSec);
    return {
      distanceKm: Math.round(endM - startM) / METERS_PER_KM,
      durationSec: Math.round(end.movingSec) - Math.round(start.movingSec),
      avgHr: computeAverageHr(heartRates.slice(startIndex, endIndex)),
      hasGpsJump: end.jumpDistanceM > start.jumpDistanceM,
    };
  }

  function measureSplits(unit: DistanceUnit): RunSegment[] {
    const unitM = getKmPerUnit(unit) * METERS_PER_KM;
    const splitCount = Math.ceil((totalM - MIN_SPLIT_M) / unitM);
    return Array.from({ length: splitCount }, (_, index) =>
      measureSegment(index * unitM, Math.min(totalM, (index + 1) * unitM)),
    );
  }

  return {
    movingSec: Math.round(movingSec),
    stoppedSec: Math.round((lastMovingPoint?.elapsedSec ?? 0) - movingSec),
    jumpKm: Math.round(jumpDistanceM) / METERS_PER_KM,
    paceProfile: buildPaceProfile(track),
    maxHr: maxHr > 0 ? Math.round(maxHr) : null,
    splits: { km: measureSplits('km'), mi: measureSplits('mi') },
    halves: [measureSegment(0, totalM / 2), measureSegment(totalM / 2, totalM)],
  };
}

export function computeAverageHr(heartRates: HeartRateSample[]): number | null {
  if (heartRates.length === 0) return null;
  return Math.round(computeMean(heartRates.map(({ bpm }) => bpm)));
}

function findPointAt(track: TrackPoint[], distanceM: number): TrackPoint {
  const index = findFirstIndex(track, (point) => point.distanceM >= distanceM);
  const after = track[index];
  if (!after) throw new RangeError('distanceM is beyond the last point of track');
  return interpolatePoint(track[index - 1] ?? after, after, distanceM);
}

/** Binary search. Returns `items.length` where no item satisfies the monotonic `predicate`. */
function findFirstIndex<Item>(items: Item[], predicate: (item: Item) => boolean): number {
  let lowIndex = 0;
  let highIndex = items.length;
  while (lowIndex < highIndex) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2);
    const item = items[middleIndex];
    if (item !== undefined && predicate(item)) highIndex = middleIndex;
    else lowIndex = middleIndex + 1;
  }
  return lowIndex;
}
