import { computeMean, computeSum } from '../math/statistics';
import { fitStepOscillation, type Bout } from './footStrikes';
import { splitEvenly } from './sequences';

/** Recreational runners spend about this share of a step on the ground. */
const CONTACT_SHARE_OF_STEP = 0.7;
const MID_STANCE_PHASE = Math.PI / 2;
const STRIDE_PHASE = 4 * Math.PI;
/** Two standard errors: about 95 % coverage. */
const STANDARD_ERROR_FACTOR = 2;
/**
 * Sway towards the camera looks like a deeper step, repeats every stride and never averages out.
 * Real clips read up to this difference, while force plates rarely show over half of it.
 */
const SYSTEMATIC_MARGIN_PCT = 11;

export type ContactDifference = { differencePct: number; marginPct: number };

/**
 * Estimates the left/right ground-contact time difference from the bounce. A longer contact sinks
 * deeper, which adds an oscillation at half the step rate. For a spring-mass runner, its share of
 * the vertical speed equals the time difference as a share of one step.
 */
export function estimateContactDifference(bouts: readonly Bout[]): ContactDifference {
  // Left and right cannot be matched between bouts, so each bout gives a magnitude.
  const estimatesByBout = bouts.map(listStrideEstimatesPct);
  const strideCount = estimatesByBout.flat().length;
  const magnitudes = estimatesByBout.map((estimates) => Math.abs(computeSum(estimates)));
  const deviations = estimatesByBout.flatMap(subtractMean);
  const variance =
    computeSum(deviations.map((value) => value ** 2)) / Math.max(1, strideCount - bouts.length);
  // Errors in magnitudes do not cancel, so this is the standard error of one bout.
  const standardError = Math.sqrt((variance * bouts.length) / strideCount);
  return {
    differencePct: Math.min(100, Math.round(computeSum(magnitudes) / strideCount)),
    marginPct: Math.ceil(Math.hypot(SYSTEMATIC_MARGIN_PCT, STANDARD_ERROR_FACTOR * standardError)),
  };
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
