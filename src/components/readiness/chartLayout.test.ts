import { expect, it } from 'vitest';

import { computeChartLayout } from './chartLayout';

function createPoints(values: (number | null)[]) {
  return values.map((value) => ({ date: '2027-02-17', value, isOutOfRange: false }));
}

it('interrupts the line at a night without a value', () => {
  const points = createPoints([50, 50, null, 50]);
  expect(computeChartLayout({ points, baseline: null }, 80).linePath).toBe(
    'M10.0 52.0L30.0 52.0M70.0 52.0',
  );
});

it('extends the value axis to the threshold', () => {
  const baseline = { mean: 50, threshold: 55 };
  expect(computeChartLayout({ points: createPoints([49, 51]), baseline }, 80).ticks).toEqual([
    48, 51, 54,
  ]);
});
