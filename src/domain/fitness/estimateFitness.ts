import { addLocalDays, countDaysBetween, type LocalDate } from '../calendar/localDate';
import { computeMedian } from '../math/statistics';
import type { RaceResult } from '../plan/race';
import type { RunSummary } from '../runs/types';
import { computeMeanWeeklyKm } from '../runs/weeklyMean';
import { computeOxygenCost, computeVdot } from './danielsGilbert';
import { computeDetrainingFactor } from './detraining';
import type { Fitness } from './types';

export type FitnessRun = Pick<RunSummary, 'date' | 'distanceKm' | 'durationSec' | 'isEstimate'>;

interface FitnessEvidence {
  runs: readonly FitnessRun[];
  raceResults: readonly RaceResult[];
  today: LocalDate;
}

export const FITNESS_WINDOW_DAYS = 84;
export const MAX_RESULT_AGE_DAYS = 365;
const FULL_WEIGHT_RESULT_AGE_DAYS = 42;

/** With fewer runs, one all-out effort could be mistaken for the habitual pace. */
const MIN_RUN_COUNT = 3;
const MIN_EVIDENCE_KM = 1.5;
/** The world records lie just under this VDOT. */
const MAX_VDOT = 87;
export const SLOWEST_EVIDENCE_PACE_SEC_PER_KM = 720;
/** Recreational runners train a little harder than Daniels' easy range of 62–70 %. */
const HABITUAL_VDOT_FRACTION = 0.74;

/** Returns null when neither a race result nor enough runs give evidence. */
export function estimateFitness({ runs, raceResults, today }: FitnessEvidence): Fitness | null {
  const pastRuns = runs.filter((run) => run.date <= today);
  const windowStart = addLocalDays(today, -FITNESS_WINDOW_DAYS);
  const measuredRuns = pastRuns.filter(
    (run) => run.date >= windowStart && !run.isEstimate && isPlausibleEffort(run),
  );
  const training = measuredRuns.length >= MIN_RUN_COUNT ? summarizeTraining(measuredRuns) : null;
  const result = findLatestResult(raceResults, today);
  if (!training && !result) return null;

  const resultWeight = result ? (training ? computeResultWeight(result.date, today) : 1) : 0;
  const resultVdot = result ? computeVdot(result.distanceKm, result.durationSec) : 0;
  const blendedVdot = resultWeight * resultVdot + (1 - resultWeight) * (training?.vdot ?? 0);

  // A result already reflects any break before it.
  const runDates = pastRuns.map((run) => run.date).filter((date) => !result || date >= result.date);
  const detrainingFactor = computeDetrainingFactor(runDates, today);
  return {
    vdot: blendedVdot * detrainingFactor,
    source: resultWeight >= 0.5 ? 'raceResult' : 'runs',
    habitualPaceSecPerKm: training && training.habitualPaceSecPerKm / detrainingFactor,
    weeklyKm: computeMeanWeeklyKm(pastRuns, today),
  };
}

/** False for an effort that is too short to judge, a walk, or faster than a world record. */
function isPlausibleEffort({
  distanceKm,
  durationSec,
}: Pick<RaceResult, 'distanceKm' | 'durationSec'>): boolean {
  return (
    distanceKm >= MIN_EVIDENCE_KM &&
    durationSec > 0 &&
    durationSec / distanceKm <= SLOWEST_EVIDENCE_PACE_SEC_PER_KM &&
    computeVdot(distanceKm, durationSec) <= MAX_VDOT
  );
}

function summarizeTraining(runs: readonly FitnessRun[]): {
  vdot: number;
  habitualPaceSecPerKm: number;
} {
  const habitualPaceSecPerKm = computeMedian(runs.map((run) => run.durationSec / run.distanceKm));
  // The median of the best three ignores one mismeasured run, and moves only when a second agrees.
  const bestVdots = runs
    .map((run) => computeVdot(run.distanceKm, run.durationSec))
    .sort((first, second) => second - first)
    .slice(0, MIN_RUN_COUNT);
  const habitualVdot = computeOxygenCost(habitualPaceSecPerKm) / HABITUAL_VDOT_FRACTION;
  return {
    vdot: Math.min(MAX_VDOT, Math.max(habitualVdot, computeMedian(bestVdots))),
    habitualPaceSecPerKm,
  };
}

function findLatestResult(
  raceResults: readonly RaceResult[],
  today: LocalDate,
): RaceResult | undefined {
  const earliestDate = addLocalDays(today, -MAX_RESULT_AGE_DAYS);
  return raceResults
    .filter(
      (result) => result.date >= earliestDate && result.date <= today && isPlausibleEffort(result),
    )
    .sort((first, second) => countDaysBetween(first.date, second.date))[0];
}

function computeResultWeight(resultDate: LocalDate, today: LocalDate): number {
  const remainingDayCount = MAX_RESULT_AGE_DAYS - countDaysBetween(resultDate, today);
  return Math.min(1, remainingDayCount / (MAX_RESULT_AGE_DAYS - FULL_WEIGHT_RESULT_AGE_DAYS));
}
