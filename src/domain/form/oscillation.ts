import { computeMean } from '../math/statistics';

/** The component `amplitude` × cos(reference phase + `phase`) of a signal. */
export type Oscillation = {
  amplitude: number;
  phase: number;
  /** The share of the signal's variance that the component explains, about 0-1. */
  periodicity: number;
};

/** Projects `values` onto a sinusoid that has `referencePhases` at those samples. */
export function fitOscillation(
  values: readonly number[],
  referencePhases: readonly number[],
  weights: readonly number[] = values.map(() => 1),
): Oscillation {
  const meanWeight = computeMean(weights);
  const computeWeightedMean = (mapValue: (value: number, phase: number) => number): number => {
    let sum = 0;
    values.forEach((value, index) => {
      sum += (weights[index] ?? 0) * mapValue(value, referencePhases[index] ?? 0);
    });
    return sum / (meanWeight * values.length);
  };
  const mean = computeWeightedMean((value) => value);
  const variance = computeWeightedMean((value) => (value - mean) ** 2);
  const real = 2 * computeWeightedMean((value, phase) => (value - mean) * Math.cos(phase));
  const imaginary = -2 * computeWeightedMean((value, phase) => (value - mean) * Math.sin(phase));
  const amplitude = Math.hypot(real, imaginary);
  return {
    amplitude,
    phase: Math.atan2(imaginary, real),
    periodicity: variance > 0 ? amplitude ** 2 / (2 * variance) : 0,
  };
}

/** Returns the equivalent of `angle` between -π and π. */
export function wrapAngle(angle: number): number {
  return Math.atan2(Math.sin(angle), Math.cos(angle));
}
