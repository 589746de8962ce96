import { computeMean, computeMedian } from '../math/statistics';
import { PROFILE_BIN_M } from '../runs/paceProfile';
import type { PaceProfile } from '../runs/types';
import { METERS_PER_KM } from '../units/distance';

/** A part of a pace profile. */
export interface Stretch {
  startKm: number;
  distanceKm: number;
  /** Seconds per km. NaN where the stretch has no valid bin. */
  pace: number;
}

const BIN_KM = PROFILE_BIN_M / METERS_PER_KM;
const FAST_PERCENTILE = 0.1;
/** A bin up to this much slower than the run's fast pace belongs to a repeat. */
const REPEAT_PACE_RATIO = 1.12;
const MIN_REPEAT_BIN_COUNT = 2;
const MIN_TRIMMED_BIN_COUNT = 4;

function listPaces(profile: PaceProfile): number[] {
  return profile.filter((pace) => pace !== null);
}

/** Measures from `startKm` to `endKm`, both rounded to a bin. */
export function measureStretch(profile: PaceProfile, startKm: number, endKm = Infinity): Stretch {
  const bins = profile.slice(Math.round(startKm / BIN_KM), Math.round(endKm / BIN_KM));
  return { startKm, distanceKm: bins.length * BIN_KM, pace: computeMean(listPaces(bins)) };
}

export function getEndKm({ startKm, distanceKm }: Stretch): number {
  return startKm + distanceKm;
}

/** Finds the stretch that gains the most time on the run's mean pace (maximum subarray). */
export function findFastStretch(profile: PaceProfile): Stretch {
  const meanPace = computeMean(listPaces(profile));
  let best = { gain: 0, startIndex: 0, endIndex: 0 };
  let gain = 0;
  let startIndex = 0;
  profile.forEach((pace, index) => {
    if (gain <= 0) [gain, startIndex] = [0, index];
    gain += meanPace - (pace ?? meanPace);
    if (gain > best.gain) best = { gain, startIndex, endIndex: index + 1 };
  });
  return measureStretch(profile, best.startIndex * BIN_KM, best.endIndex * BIN_KM);
}

/** Returns the mean pace of the bins outside `stretches`. NaN where there are none. */
export function measurePaceOutside(profile: PaceProfile, stretches: Stretch[]): number {
  const outside = profile.filter((_, index) => {
    const middleKm = (index + 0.5) * BIN_KM;
    return !stretches.some((stretch) => middleKm > stretch.startKm && middleKm < getEndKm(stretch));
  });
  return computeMean(listPaces(outside));
}

/** Lists the stretches run near the run's fast pace, in order. */
export function findRepeats(profile: PaceProfile): Stretch[] {
  // A median of three removes single noisy bins and keeps the edges of a repeat.
  const smoothed = profile.map((_, index) =>
    computeMedian(listPaces(profile.slice(Math.max(0, index - 1), index + 2))),
  );
  const sorted = smoothed.filter(Number.isFinite).sort((left, right) => left - right);
  const maxPace = (sorted[Math.floor(sorted.length * FAST_PERCENTILE)] ?? 0) * REPEAT_PACE_RATIO;

  const repeats: Stretch[] = [];
  let startIndex = 0;
  [...smoothed, Infinity].forEach((pace, index) => {
    if (pace <= maxPace) return;
    if (index - startIndex >= MIN_REPEAT_BIN_COUNT) {
      repeats.push(measureRepeat(profile, startIndex, index));
    }
    startIndex = index + 1;
  });
  return repeats.filter(({ pace }) => Number.isFinite(pace));
}

/** The first and last bin can include recovery, so a long enough repeat is timed without them. */
function measureRepeat(profile: PaceProfile, startIndex: number, endIndex: number): Stretch {
  const [startKm, endKm] = [startIndex * BIN_KM, endIndex * BIN_KM];
  const marginKm = endIndex - startIndex >= MIN_TRIMMED_BIN_COUNT ? BIN_KM : 0;
  const { pace } = measureStretch(profile, startKm + marginKm, endKm - marginKm);
  return { startKm, distanceKm: endKm - startKm, pace };
}
