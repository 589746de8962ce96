import { addLocalDays } from '../calendar/localDate';
import { computeMedian } from '../math/statistics';
import { computePace } from '../runs/splits';
import type { RunSummary } from '../runs/types';
import type { CoachInput, Observation } from './types';

const RECENT_DAY_COUNT = 28;
const MIN_RECENT_RUN_COUNT = 5;
const MIN_SIMILAR_RUN_COUNT = 3;
const MIN_LONGEST_GAIN_KM = 0.5;
const SIMILAR_PACE_RATIO = 0.03;
const MIN_HEART_RATE_FALL_BPM = 4;
const UNUSUAL_PACE_RATIO = 0.05;
const DISTANCE_TOLERANCE_RATIO = 0.1;

export function observeSummary({ run }: CoachInput): Observation {
  const { distanceKm, durationSec } = run;
  return { key: 'summary', params: { distanceKm, durationSec, averagePace: computePace(run) } };
}

/** Gives at most one observation: the most notable difference from the plan or from recent runs. */
export function observeComparison(input: CoachInput): Observation[] {
  const { run, earlierRuns } = input;
  const startDate = addLocalDays(run.date, -RECENT_DAY_COUNT);
  const recentRuns = earlierRuns.filter(
    ({ date, distanceKm }) => date >= startDate && distanceKm > 0,
  );
  const measuredRuns = recentRuns.filter(({ isEstimate }) => !isEstimate);
  const observation =
    observePlannedDistance(input) ??
    (measuredRuns.length >= MIN_RECENT_RUN_COUNT
      ? (observeLongest(input, recentRuns) ??
        observeLowerHeartRate(input, measuredRuns) ??
        observeUnusualPace(input, measuredRuns))
      : null);
  return observation ? [observation] : [];
}

function observePlannedDistance({ run, session }: CoachInput): Observation | null {
  if (!session) return null;
  const { targetKm } = session;
  const differenceKm = run.distanceKm - targetKm;
  if (Math.abs(differenceKm) <= DISTANCE_TOLERANCE_RATIO * targetKm) return null;
  return {
    key: differenceKm > 0 ? 'overDistance' : 'underDistance',
    params: { differenceKm: Math.abs(differenceKm), targetKm },
  };
}

function observeLongest({ run }: CoachInput, recentRuns: RunSummary[]): Observation | null {
  const differenceKm = run.distanceKm - Math.max(...recentRuns.map(({ distanceKm }) => distanceKm));
  return differenceKm >= MIN_LONGEST_GAIN_KM
    ? { key: 'longestRecent', params: { differenceKm } }
    : null;
}

function observeLowerHeartRate({ run }: CoachInput, recentRuns: RunSummary[]): Observation | null {
  const heartRates = recentRuns
    .filter((other) => Math.abs(computePace(other) / computePace(run) - 1) <= SIMILAR_PACE_RATIO)
    .flatMap(({ avgHr }) => avgHr ?? []);
  if (run.avgHr === null || heartRates.length < MIN_SIMILAR_RUN_COUNT) return null;
  const differenceBpm = Math.round(computeMedian(heartRates)) - run.avgHr;
  return differenceBpm >= MIN_HEART_RATE_FALL_BPM
    ? { key: 'lowerHeartRate', params: { averageBpm: run.avgHr, differenceBpm } }
    : null;
}

/** A session has its own target, which makes the usual pace irrelevant. */
function observeUnusualPace(
  { run, session }: CoachInput,
  recentRuns: RunSummary[],
): Observation | null {
  const usualPace = computeMedian(recentRuns.map(computePace));
  const difference = computePace(run) - usualPace;
  if (session || Math.abs(difference) < UNUSUAL_PACE_RATIO * usualPace) return null;
  return {
    key: difference < 0 ? 'fasterThanUsual' : 'slowerThanUsual',
    params: { paceGap: Math.abs(difference), usualPace },
  };
}
