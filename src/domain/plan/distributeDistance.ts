import { computeSum } from '../math/statistics';
import { MIN_RUN_METERS } from './guardrails';
import { floorMeters, sumMeters } from './meters';

export interface RunRequest {
  /** 0 for a day that takes no distance. */
  weight: number;
  maxMeters: number;
}

interface Allocation extends RunRequest {
  exactMeters: number;
  meters: number;
}

/** Runs are multiples of this where their caps allow. One run takes the remainder. */
export const PREFERRED_STEP_METERS = 500;

/**
 * Splits `totalMeters` over `requests` by weight, within their caps, and returns each distance.
 * While runs would be under 2 km, those of least weight get 0, down to `minRunCount` runs.
 */
export function distributeDistance(
  totalMeters: number,
  requests: readonly RunRequest[],
  minRunCount: number,
): number[] {
  const allocations = requests.map(({ weight, maxMeters }) => ({
    weight,
    maxMeters,
    exactMeters: 0,
    meters: 0,
  }));
  const runs = allocations
    .filter((allocation) => allocation.weight > 0)
    .sort((first, second) => first.weight - second.weight);

  while (runs.length > minRunCount && totalMeters < runs.length * MIN_RUN_METERS) {
    const remainingCapacity = computeSum(runs.slice(1).map((run) => run.maxMeters));
    if (remainingCapacity < totalMeters) break;
    runs.shift();
  }

  assignExactShares(totalMeters, runs);
  roundShares(totalMeters, runs);
  return allocations.map((allocation) => allocation.meters);
}

/** Shares are proportional to weight. One outside its bounds is fixed there, and the rest re-split. */
function assignExactShares(totalMeters: number, runs: Allocation[]): void {
  const minMeters = Math.min(MIN_RUN_METERS, totalMeters / runs.length);
  const totalWeight = computeSum(runs.map((run) => run.weight));
  for (const run of runs) run.exactMeters = (totalMeters * run.weight) / totalWeight;

  const boundedRun =
    runs.find((run) => run.exactMeters > run.maxMeters) ??
    runs.find((run) => run.exactMeters < Math.min(minMeters, run.maxMeters));
  if (!boundedRun) return;
  boundedRun.exactMeters = Math.min(
    boundedRun.maxMeters,
    Math.max(minMeters, boundedRun.exactMeters),
  );
  assignExactShares(
    totalMeters - boundedRun.exactMeters,
    runs.filter((run) => run !== boundedRun),
  );
}

function roundShares(totalMeters: number, runs: Allocation[]): void {
  for (const run of runs) {
    const isShort = run.exactMeters < MIN_RUN_METERS;
    run.meters = floorMeters(run.exactMeters, isShort ? undefined : PREFERRED_STEP_METERS);
  }

  let remainingMeters = totalMeters - sumMeters(runs);
  while (remainingMeters > 0) {
    const run = findLargestShortfall(runs);
    if (!run) return;
    const meters = Math.min(PREFERRED_STEP_METERS, remainingMeters, run.maxMeters - run.meters);
    run.meters += meters;
    remainingMeters -= meters;
  }
}

function findLargestShortfall(runs: Allocation[]): Allocation | undefined {
  let largest: Allocation | undefined;
  for (const run of runs) {
    if (run.meters >= run.maxMeters) continue;
    if (!largest || run.exactMeters - run.meters >= largest.exactMeters - largest.meters) {
      largest = run;
    }
  }
  return largest;
}
