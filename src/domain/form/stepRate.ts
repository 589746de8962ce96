import { computeSum } from '../math/statistics';
import { fitOscillation } from './oscillation';
import type { MotionSample } from './runnerTracking';
import { SAMPLE_RATE_HZ } from './samplingPlan';
import { splitEvenly } from './sequences';

const MIN_CADENCE = 90;
const MAX_CADENCE = 240;
const CADENCE_RESOLUTION = 2;
/** Short windows keep one spectral peak when the cadence drifts. */
const WINDOW_SAMPLE_COUNT = 3 * SAMPLE_RATE_HZ;

/**
 * Returns the step rate, in radians per sample, that best explains the bounce and the leg spread.
 * Either signal alone can peak at half or double the rate.
 */
export function findStepRate(passes: readonly MotionSample[][]): number {
  const windows = passes.flatMap((pass) =>
    splitEvenly(pass, Math.ceil(pass.length / WINDOW_SAMPLE_COUNT)),
  );
  let best = { stepRate: 0, score: -1 };
  for (let cadence = MIN_CADENCE; cadence <= MAX_CADENCE; cadence += CADENCE_RESOLUTION) {
    const stepRate = (2 * Math.PI * cadence) / (60 * SAMPLE_RATE_HZ);
    const score = computeSum(windows.map((samples) => scoreWindow(samples, stepRate)));
    if (score > best.score) best = { stepRate, score };
  }
  return best.stepRate;
}

function scoreWindow(samples: MotionSample[], stepRate: number): number {
  const phases = samples.map((_, index) => index * stepRate);
  const bounce = fitOscillation(
    samples.map(({ descent }) => descent),
    phases,
  );
  const spread = fitOscillation(
    samples.map(({ legSpread }) => legSpread),
    phases,
  );
  return samples.length * Math.sqrt(bounce.periodicity * spread.periodicity);
}
