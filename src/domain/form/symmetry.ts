import { computeMean, computeSum } from '../math/statistics';
import { fitStepOscillation, type Bout } from './footStrikes';
import type { RunnerMotion } from './runnerTracking';
import { splitEvenly } from './sequences';

/** Recreational runners spend about this share of a step on the ground. */
const CONTACT_SHARE_OF_STEP = 0.7;
const MID_STANCE_PHASE = Math.PI / 2;
const STRIDE_PHASE = 4 * Math.PI;
/**
 * Sway towards the camera looks like a deeper step, repeats every stride and never averages out.
 * Close-up treadmill clips read about 10 %, twice what force plates show. The effect shrinks with
 * distance, and a crossing runner is farther away.
 */
const SYSTEMATIC_MARGIN_PCT: Record<RunnerMotion, number> = { inPlace: 11, crossing: 8 };

export type ContactDifference = { differencePct: number; marginPct: number };

/**
 * Estimates the left/right ground-contact time difference from the bounce. A longer contact sinks
 * deeper, which adds an oscillation at half the step rate. For a spring-mass runner, its share of
 * the vertical speed equals the time difference as a share of one step.
 */
export function estimateContactDifference(
  bouts: readonly Bout[],
  motion: RunnerMotion,
): ContactDifference {
  // Left and right cannot be matched between bouts, so each bout gives a magnitude.
  const estimatesByBout = bouts.map(listStrideEstimatesPct);
  const strideCount = estimatesByBout.flat().length;
  const magnitudes = estimatesByBout.map((estimates) => Math.abs(computeSum(estimates)));
  const deviations = estimatesByBout.flatMap(subtractMean);
  const degreesOfFreedom = Math.max(1, strideCount - bouts.length);
  const variance = computeSum(deviations.map((value) => value ** 2)) / degreesOfFreedom;
  // Errors in magnitudes do not cancel, so this is the standard error of one bout.
  const standardError = Math.sqrt((variance * bouts.length) / strideCount);
  const randomMarginPct = approximateTQuantile(degreesOfFreedom) * standardError;
  return {
    differencePct: Math.min(100, Math.round(computeSum(magnitudes) / strideCount)),
    marginPct: Math.ceil(Math.hypot(SYSTEMATIC_MARGIN_PCT[motion], randomMarginPct)),
  };
}

/** Student's t for 95 % coverage: within 10 % from two degrees of freedom upwards. */
function approximateTQuantile(degreesOfFreedom: number): number {
  return 2 + 4 / degreesOfFreedom;
}

function listStrideEstimatesPct({ samples }: Bout): number[] {
  const { amplitude } = fitStepOscillation(samples, 'descent');
  const residuals = subtractMean(
    samples.map(({ descent, phase }) => descent / amplitude - Math.cos(phase)),
  );
  const estimates = samples.map(({ phase }, index) => {
    const stepShare = 2 * (residuals[index] ?? 0) * Math.sin((phase - MID_STANCE_PHASE) / 2);
    return (100 * stepShare) / CONTACT_SHARE_OF_STEP;
  });
  const phases = samples.map(({ phase }) => phase);
  const strideCount = Math.round((Math.max(...phases) - Math.min(...phases)) / STRIDE_PHASE);
  return splitEvenly(estimates, strideCount).map(computeMean);
}

function subtractMean(values: readonly number[]): number[] {
  const mean = computeMean(values);
  return values.map((value) => value - mean);
}
