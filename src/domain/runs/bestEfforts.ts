import { roundToDecimals } from '../math/rounding';
import { RACE_DISTANCE_KM } from '../plan/race';
import { interpolatePoint, type TrackPoint } from './track';
import { BEST_DISTANCES, type BestDistance, type BestEffort } from './types';
import { isFasterThanWorldRecord } from './worldRecords';
import { METERS_PER_KM } from '../units/distance';

export const BEST_DISTANCE_KM: Record<BestDistance, number> = { '1k': 1, ...RACE_DISTANCE_KM };

/** Absorbs floating-point error, so that a run of exactly the target distance has an effort. */
const DISTANCE_TOLERANCE_M = 0.001;

/** Finds the fastest rolling segment of each distance that has no GPS jump. Linear time. */
export function findBestEfforts(track: TrackPoint[]): BestEffort[] {
  const efforts = splitAtJumps(track).flatMap(findSectionEfforts);
  efforts.sort((left, right) => left.durationSec - right.durationSec);
  return BEST_DISTANCES.flatMap(
    (distance) => efforts.find((effort) => effort.distance === distance) ?? [],
  );
}

/** Gives the efforts of a run with totals only, at its average pace over `elapsedSec`. */
export function computeAveragePaceEfforts(distanceKm: number, elapsedSec: number): BestEffort[] {
  return BEST_DISTANCES.filter((distance) => BEST_DISTANCE_KM[distance] <= distanceKm).map(
    (distance) =>
      createEffort(distance, (elapsedSec * BEST_DISTANCE_KM[distance]) / distanceKm, true),
  );
}

function splitAtJumps(track: TrackPoint[]): TrackPoint[][] {
  const sections: TrackPoint[][] = [];
  let section: TrackPoint[] = [];
  for (const point of track) {
    if (point.jumpDistanceM !== section[0]?.jumpDistanceM) {
      section = [];
      sections.push(section);
    }
    section.push(point);
  }
  return sections;
}

function findSectionEfforts(section: TrackPoint[]): BestEffort[] {
  const efforts = BEST_DISTANCES.map((distance) =>
    createEffort(
      distance,
      findFastestSec(section, BEST_DISTANCE_KM[distance] * METERS_PER_KM),
      false,
    ),
  ).filter(({ durationSec }) => Number.isFinite(durationSec));

  // A section that beats one world record was not covered on foot, so none of its efforts count.
  const isImpossible = efforts.some(({ distance, durationSec }) =>
    isFasterThanWorldRecord(BEST_DISTANCE_KM[distance], durationSec),
  );
  return isImpossible ? [] : efforts;
}

/**
 * Returns Infinity where `section` is shorter than `targetM`. With linear interpolation the fastest
 * segment starts or ends on a point, so it is enough to try both for every point.
 */
function findFastestSec(section: TrackPoint[], targetM: number): number {
  return Math.min(
    findFastestFromPointSec(section, targetM),
    findFastestToPointSec(section, targetM),
  );
}

function findFastestFromPointSec(section: TrackPoint[], targetM: number): number {
  let fastestSec = Infinity;
  let index = 1;
  for (const start of section) {
    const endM = start.distanceM + targetM - DISTANCE_TOLERANCE_M;
    while ((section[index]?.distanceM ?? Infinity) < endM) index++;
    const before = section[index - 1];
    const after = section[index];
    if (!before || !after) break;
    const end = interpolatePoint(before, after, endM);
    fastestSec = Math.min(fastestSec, end.elapsedSec - start.elapsedSec);
  }
  return fastestSec;
}

function findFastestToPointSec(section: TrackPoint[], targetM: number): number {
  let fastestSec = Infinity;
  let index = 0;
  for (const end of section) {
    const startM = end.distanceM - targetM;
    while ((section[index]?.distanceM ?? Infinity) <= startM) index++;
    const before = index > 0 ? section[index - 1] : undefined;
    const after = section[index];
    if (!before || !after) continue;
    const start = interpolatePoint(before, after, startM);
    fastestSec = Math.min(fastestSec, end.elapsedSec - start.elapsedSec);
  }
  return fastestSec;
}

function createEffort(
  distance: BestDistance,
  durationSec: number,
  isAveragePace: boolean,
): BestEffort {
  return { distance, durationSec: roundToDecimals(durationSec, 1), isAveragePace };
}
