import { computeMedian, computeSum } from '../math/statistics';
import { findBouts, fitStepOscillation, type Bout } from './footStrikes';
import type { MotionSample, RunnerMotion } from './runnerTracking';
import { SAMPLE_RATE_HZ } from './samplingPlan';
import { splitAtGaps } from './sequences';
import { findStepRate } from './stepRate';
import { estimateContactDifference } from './symmetry';
import { selectTips } from './tips';
import type { FormAnalysis } from './types';

const MIN_STEP_COUNT = 8;
const MIN_PASS_SAMPLE_COUNT = SAMPLE_RATE_HZ;
/** Less movement than this in the whole clip is not a person. */
const MIN_MOVING_SAMPLE_COUNT = 4;

/** `samples` has one entry per frame, null where the runner was not tracked. */
export function measureGait(
  samples: readonly (MotionSample | null)[],
  motion: RunnerMotion,
): FormAnalysis {
  if (samples.filter((sample) => sample?.descent).length < MIN_MOVING_SAMPLE_COUNT) {
    return { status: 'refused', reason: 'noRunner' };
  }
  const passes = splitAtGaps(samples).filter((pass) => pass.length >= MIN_PASS_SAMPLE_COUNT);
  const stepRate = findStepRate(passes);
  const bouts = passes.flatMap((pass) => findBouts(pass, stepRate));
  const stepCount = computeSum(bouts.map(({ strikeTimesSec }) => strikeTimesSec.length - 1));
  if (stepCount < MIN_STEP_COUNT) return { status: 'refused', reason: 'tooFewSteps' };

  // Equal to the step count scaled to 20 observed seconds, times 3.
  const cadence = Math.round((60 * stepCount) / computeSum(bouts.map(measureObservedSec)));
  const bouncePct = Math.round(
    computeMedian(bouts.map((bout) => measureBouncePct(bout, stepRate))),
  );
  const contact = estimateContactDifference(bouts, motion);
  return {
    status: 'measured',
    cadence,
    symmetryPct: 100 - contact.differencePct,
    symmetryMarginPct: contact.marginPct,
    stepCount,
    tips: selectTips({ cadence, bouncePct, contact }),
  };
}

function measureObservedSec({ strikeTimesSec }: Bout): number {
  return Math.max(...strikeTimesSec) - Math.min(...strikeTimesSec);
}

/** Converts the amplitude of the descent per frame to the travel from lowest to highest. */
function measureBouncePct({ samples }: Bout, stepRate: number): number {
  return (100 * fitStepOscillation(samples, 'descent').amplitude) / Math.sin(stepRate / 2);
}
