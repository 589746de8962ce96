export function computeSum(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

/** Returns NaN when `values` is empty. */
export function computeMean(values: readonly number[]): number {
  return computeSum(values) / values.length;
}

/** Returns NaN when `values` is empty. */
export function computeMedian(values: readonly number[]): number {
  const sorted = [...values].sort((a, b) => a - b);
  const middleIndex = (sorted.length - 1) / 2;
  return computeMean(sorted.slice(Math.floor(middleIndex), Math.ceil(middleIndex) + 1));
}

/** The population standard deviation. Returns NaN when `values` is empty. */
export function computeStandardDeviation(values: readonly number[]): number {
  const mean = computeMean(values);
  return Math.sqrt(computeMean(values.map((value) => (value - mean) ** 2)));
}
