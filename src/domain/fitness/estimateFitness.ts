import { addLocalDays, countDaysBetween, type LocalDate } from '../calendar/localDate';
import { clamp } from '../math/clamp';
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
  /** Set during a plan. `runs` must then reach back `FITNESS_WINDOW_DAYS` before this date. */
  planStartDate?: LocalDate;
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
/** The slow end of the easy range, relative to the habitual pace that the range is built on. */
const PRESCRIBED_PACE_RATIO = 1.1;
const LONGEST_TAPER_DAYS = 21;

/** Returns null when neither a race result nor enough runs give evidence. */
export function estimateFitness(evidence: FitnessEvidence): Fitness | null {
  const { runs, raceResults, today, planStartDate } = evidence;
  const pastRuns = runs.filter((run) => run.date <= today);
  const measuredRuns = listMeasuredRuns(pastRuns, today);
  const baselineRuns = planStartDate ? listBaselineRuns(pastRuns, planStartDate) : measuredRuns;
  const training =
    measuredRuns.length >= MIN_RUN_COUNT ? summarizeTraining(measuredRuns, baselineRuns) : null;
  const result = findLatestResult(raceResults, today);
  if (!training && !result) return null;

  const resultWeight = result ? (training ? computeResultWeight(result.date, today) : 1) : 0;
  const resultVdot = result ? computeVdot(result.distanceKm, result.durationSec) : 0;
  const blendedVdot = resultWeight * resultVdot + (1 - resultWeight) * (training?.vdot ?? 0);

  // The evidence already reflects any break that began before it.
  const source = resultWeight >= 0.5 ? 'raceResult' : 'runs';
  const windowStart = addLocalDays(today, -FITNESS_WINDOW_DAYS);
  const runDates = pastRuns
    .map((run) => run.date)
    .filter((date) => !result || date >= result.date)
    .filter((date) => source === 'raceResult' || date >= windowStart);
  const detrainingFactor = computeDetrainingFactor(runDates, today);
  return {
    vdot: blendedVdot * detrainingFactor,
    source,
    habitualPaceSecPerKm: training && training.habitualPaceSecPerKm / detrainingFactor,
    weeklyKm: Math.max(
      computeMeanWeeklyKm(pastRuns, today),
      computeMeanWeeklyKm(pastRuns, addLocalDays(today, -LONGEST_TAPER_DAYS)),
    ),
  };
}

/** Lists the runs that are evidence, from `FITNESS_WINDOW_DAYS` before `date` onward. */
function listMeasuredRuns(runs: readonly FitnessRun[], date: LocalDate): FitnessRun[] {
  const windowStart = addLocalDays(date, -FITNESS_WINDOW_DAYS);
  return runs.filter((run) => run.date >= windowStart && !run.isEstimate && isPlausibleEffort(run));
}

/** Lists the runs made before any pace was prescribed: those before the plan, or else its first. */
function listBaselineRuns(runs: readonly FitnessRun[], planStartDate: LocalDate): FitnessRun[] {
  const measuredRuns = listMeasuredRuns(runs, planStartDate).sort((first, second) =>
    first.date.localeCompare(second.date),
  );
  const earlierRunCount = measuredRuns.filter((run) => run.date < planStartDate).length;
  return measuredRuns.slice(0, Math.max(MIN_RUN_COUNT, earlierRunCount));
}

function computeMedianPace(runs: readonly FitnessRun[]): number {
  return computeMedian(runs.map((run) => run.durationSec / run.distanceKm));
}

/**
 * The plan asks for easy runs slower than the baseline. Only slowing beyond its easy range counts,
 * or following the plan would lower the fitness and slow the paces again.
 */
function computeHabitualPace(
  runs: readonly FitnessRun[],
  baselineRuns: readonly FitnessRun[],
): number {
  const paceSecPerKm = computeMedianPace(runs);
  return clamp(computeMedianPace(baselineRuns), paceSecPerKm / PRESCRIBED_PACE_RATIO, paceSecPerKm);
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

function summarizeTraining(
  runs: readonly FitnessRun[],
  baselineRuns: readonly FitnessRun[],
): {
  vdot: number;
  habitualPaceSecPerKm: number;
} {
  const habitualPaceSecPerKm = computeHabitualPace(runs, baselineRuns);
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
