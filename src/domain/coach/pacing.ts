import { computeMean, computeMedian } from '../math/statistics';
import { computePace, listComparableSplits } from '../runs/splits';
import type { RunSegment, SampleAnalysis } from '../runs/types';
import type { DistanceUnit } from '../units/distance';
import { findFastStretch, getEndKm, measureStretch } from './stretches';
import type { CoachInput, Observation } from './types';

export interface Pacing {
  shape: 'even' | 'uneven' | 'negativeSplit' | 'fade';
  observations: Observation[];
  hasLongStops: boolean;
  /** Null unless the run is steady, long enough and has heart rate in both halves. */
  heartRate: Observation | null;
}

const UNITS: readonly DistanceUnit[] = ['km', 'mi'];
const MAX_JUMP_SHARE = 0.02;
const MIN_PACING_KM = 2;
const NEGATIVE_SPLIT_RATIO = 0.02;
const FADE_RATIO = 0.03;
/** Split variation is the mean absolute deviation of the km splits, as a share of their mean. */
const MAX_EVEN_VARIATION = 0.04;
const MAX_TREND_VARIATION = 0.11;
const MIN_RANGE_SPLIT_COUNT = 2;
const MIN_TREND_SPLIT_COUNT = 3;
const LATE_FADE = { minStartShare: 0.55, minKm: 2, minSlowdownRatio: 1.08 };
const LONG_STOPS = { minSec: 120, minShare: 0.05 };
const DRIFT = { minSec: 40 * 60, maxPaceChangeRatio: 0.05, maxSteadyPct: 5 };

/** True where GPS jumps hold so much of the distance that the average pace is wrong. */
export function hasMajorGpsJump({ analysis, distanceKm }: CoachInput['run']): boolean {
  return analysis !== null && analysis.jumpKm > MAX_JUMP_SHARE * distanceKm;
}

export function isTooShortForPacing({ distanceKm }: CoachInput['run']): boolean {
  return distanceKm < MIN_PACING_KM;
}

/** Returns null where the run has no reliable pace for each half. */
export function analyzePacing(run: CoachInput['run']): Pacing | null {
  const { analysis } = run;
  if (!analysis || hasMajorGpsJump(run) || isTooShortForPacing(run)) return null;
  const firstPace = measureHalfPace(analysis, analysis.halves[0], 0);
  const secondPace = measureHalfPace(analysis, analysis.halves[1], run.distanceKm / 2);
  const changeRatio = secondPace / firstPace - 1;
  if (!Number.isFinite(changeRatio)) return null;

  const variation = computeVariation(listSplitPaces(analysis, 'km'));
  const shape = classifyShape(changeRatio, variation);
  const hasLongStops =
    analysis.stoppedSec >= Math.max(LONG_STOPS.minSec, LONG_STOPS.minShare * analysis.movingSec);
  const isSteady =
    !hasLongStops &&
    variation <= MAX_EVEN_VARIATION &&
    Math.abs(changeRatio) <= DRIFT.maxPaceChangeRatio;
  const params = { firstPace, secondPace };
  const observations: Record<Pacing['shape'], Observation[]> = {
    even: [{ key: 'halves', params }],
    uneven: [...observeSplitRange(analysis), { key: 'halves', params }],
    negativeSplit: [{ key: 'halvesFaster', params }],
    fade: [observeLateFade(analysis, run.distanceKm) ?? { key: 'halvesSlower', params }],
  };
  return {
    shape,
    observations: observations[shape],
    hasLongStops,
    heartRate: isSteady ? observeHeartRate(analysis, changeRatio) : null,
  };
}

export function observeGpsJump(analysis: SampleAnalysis): Observation[] {
  return [
    { key: 'gpsJump', params: { jumpKm: analysis.jumpKm } },
    ...observeSplits(analysis, (paces) => ({
      key: 'typicalSplit',
      params: { typicalPace: computeMedian(paces) },
    })),
    ...observeSplitTrend(listSplitPaces(analysis, 'km')),
  ];
}

/** Compares the first third of `paces` with the last, by medians, which need no true distance. */
function observeSplitTrend(paces: number[]): Observation[] {
  const splitCount = Math.floor(paces.length / 3);
  if (splitCount < MIN_TREND_SPLIT_COUNT) return [];
  const firstPace = computeMedian(paces.slice(0, splitCount));
  const lastPace = computeMedian(paces.slice(-splitCount));
  const hasTrend = Math.abs(lastPace / firstPace - 1) >= FADE_RATIO;
  return hasTrend ? [{ key: 'splitTrend', params: { firstPace, lastPace } }] : [];
}

function observeSplitRange(analysis: SampleAnalysis): Observation[] {
  return observeSplits(analysis, (paces) => ({
    key: 'splitRange',
    params: { fastPace: Math.min(...paces), slowPace: Math.max(...paces) },
  }));
}

/** Gives one observation a unit, so that its figures agree with the splits table in that unit. */
function observeSplits(
  analysis: SampleAnalysis,
  createObservation: (paces: number[]) => Observation,
): Observation[] {
  return UNITS.map((unit) => {
    const paces = listSplitPaces(analysis, unit);
    const hasRange = paces.length >= MIN_RANGE_SPLIT_COUNT;
    return { unit, paces: hasRange ? paces : listSplitPaces(analysis, 'km') };
  })
    .filter(({ paces }) => paces.length > 0)
    .map(({ unit, paces }) => ({ ...createObservation(paces), unit }));
}

function listSplitPaces({ splits }: SampleAnalysis, unit: DistanceUnit): number[] {
  return listComparableSplits(splits[unit], unit).map(computePace);
}

function measureHalfPace(
  { paceProfile }: SampleAnalysis,
  half: RunSegment,
  startKm: number,
): number {
  if (!half.hasGpsJump) return computePace(half);
  return measureStretch(paceProfile ?? [], startKm, startKm + half.distanceKm).pace;
}

function computeVariation(paces: number[]): number {
  const meanPace = computeMean(paces);
  return computeMean(paces.map((pace) => Math.abs(pace - meanPace))) / meanPace;
}

function classifyShape(changeRatio: number, variation: number): Pacing['shape'] {
  // A change between the halves accounts for a variation of half its size.
  const isErratic = variation > Math.max(MAX_TREND_VARIATION, Math.abs(changeRatio) * 0.75);
  if (isErratic) return 'uneven';
  if (changeRatio >= FADE_RATIO) return 'fade';
  if (changeRatio <= -NEGATIVE_SPLIT_RATIO) return 'negativeSplit';
  return variation > MAX_EVEN_VARIATION ? 'uneven' : 'even';
}

function observeLateFade({ paceProfile }: SampleAnalysis, distanceKm: number): Observation | null {
  if (!paceProfile) return null;
  const heldKm = getEndKm(findFastStretch(paceProfile));
  const before = measureStretch(paceProfile, 0, heldKm);
  const after = measureStretch(paceProfile, heldKm);
  const isLateFade =
    heldKm >= LATE_FADE.minStartShare * distanceKm &&
    after.distanceKm >= LATE_FADE.minKm &&
    after.pace >= LATE_FADE.minSlowdownRatio * before.pace;
  return isLateFade
    ? { key: 'lateFade', params: { heldKm, firstPace: before.pace, secondPace: after.pace } }
    : null;
}

/** Drift is the fall in speed per heartbeat from the first half to the second. */
function observeHeartRate(analysis: SampleAnalysis, paceChangeRatio: number): Observation | null {
  const [{ avgHr: firstBpm }, { avgHr: secondBpm }] = analysis.halves;
  if (analysis.movingSec < DRIFT.minSec || firstBpm === null || secondBpm === null) return null;
  const driftPct = 100 * (1 - firstBpm / secondBpm / (1 + paceChangeRatio));
  if (Math.abs(driftPct) < DRIFT.maxSteadyPct) {
    return { key: 'heartRateSteady', params: { firstBpm, secondBpm } };
  }
  // A large fall usually comes from the sensor or the terrain, and says nothing about the runner.
  return driftPct > 0 && secondBpm > firstBpm
    ? { key: 'heartRateDrift', params: { firstBpm, secondBpm, driftPct } }
    : null;
}
