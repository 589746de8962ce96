import { fitOscillation, wrapAngle, type Oscillation } from './oscillation';
import type { MotionSample } from './runnerTracking';
import { SAMPLE_RATE_HZ } from './samplingPlan';
import { splitAtGaps } from './sequences';

/** A Hann window of four steps has a null at the stride rate, so asymmetry does not shift the phase. */
const WINDOW_STEP_COUNT = 4;
const MIN_BOUNCE_PERIODICITY = 0.55;
const MIN_LEG_PERIODICITY = 0.25;
const MIN_LEG_SPREAD_AMPLITUDE = 0.008;
const MIN_BOUT_STRIKE_COUNT = 3;
/** The top of the bounce comes a quarter of a step before the fastest descent. */
const APEX_PHASE = -Math.PI / 2;
const MAX_LEG_PHASE_ERROR = Math.PI / 2;

/** `phase` grows by 2π a step, and is a multiple of 2π at a foot strike: the fastest descent. */
type PhasedSample = MotionSample & { phase: number };

/** An unbroken stretch of running. */
export type Bout = { samples: PhasedSample[]; strikeTimesSec: number[] };

/** Returns the stretches of `pass` in which someone runs near `stepRate` radians per sample. */
export function findBouts(pass: readonly MotionSample[], stepRate: number): Bout[] {
  return splitAtGaps(pass.map((_, index) => assignPhase(pass, index, stepRate)))
    .map((samples) => unwrapPhases(samples, stepRate))
    .filter(isRunning)
    .map((samples) => ({ samples, strikeTimesSec: findStrikeTimes(samples) }))
    .filter(({ strikeTimesSec }) => strikeTimesSec.length >= MIN_BOUT_STRIKE_COUNT);
}

export function fitStepOscillation(
  samples: readonly PhasedSample[],
  signal: keyof MotionSample,
): Oscillation {
  return fitOscillation(
    samples.map((sample) => sample[signal]),
    samples.map(({ phase }) => phase),
  );
}

function assignPhase(
  pass: readonly MotionSample[],
  centerIndex: number,
  stepRate: number,
): PhasedSample | null {
  const radius = Math.floor((WINDOW_STEP_COUNT * Math.PI) / stepRate);
  const startIndex = Math.max(0, centerIndex - radius);
  const descents = pass.slice(startIndex, centerIndex + radius + 1).map(({ descent }) => descent);
  const phases = descents.map((_, index) => (startIndex + index - centerIndex) * stepRate);
  const weights = phases.map((phase) => 1 + Math.cos(phase / WINDOW_STEP_COUNT));
  const { phase, periodicity } = fitOscillation(descents, phases, weights);
  const sample = pass[centerIndex];
  return sample && periodicity >= MIN_BOUNCE_PERIODICITY ? { ...sample, phase } : null;
}

function unwrapPhases(samples: readonly PhasedSample[], stepRate: number): PhasedSample[] {
  let expectedPhase = 0;
  return samples.map((sample) => {
    const phase = expectedPhase + wrapAngle(sample.phase - expectedPhase);
    expectedPhase = phase + stepRate;
    return { ...sample, phase };
  });
}

/** A runner's legs are widest at the top of the bounce, a walker's at the bottom. */
function isRunning(samples: readonly PhasedSample[]): boolean {
  const { amplitude, phase, periodicity } = fitStepOscillation(samples, 'legSpread');
  return (
    amplitude >= MIN_LEG_SPREAD_AMPLITUDE &&
    periodicity >= MIN_LEG_PERIODICITY &&
    Math.abs(wrapAngle(-phase - APEX_PHASE)) <= MAX_LEG_PHASE_ERROR
  );
}

/** Times are measured from the first sample. */
function findStrikeTimes(samples: readonly PhasedSample[]): number[] {
  const stepPositions = samples.map(({ phase }) => phase / (2 * Math.PI));
  return stepPositions.flatMap((position, index) => {
    const nextPosition = stepPositions[index + 1] ?? position;
    const strike = Math.floor(nextPosition);
    if (strike <= position) return [];
    return (index + (strike - position) / (nextPosition - position)) / SAMPLE_RATE_HZ;
  });
}
