import { expect, it } from 'vitest';

import { isPlausibleRun } from './plausibility';

it.each([
  [10, 3000],
  [42.195, 7500],
  [95, 62_555],
  [0.4, 60],
  [0, 1800],
])('accepts %s km in %s s', (distanceKm, durationSec) => {
  expect(isPlausibleRun(distanceKm, durationSec)).toBe(true);
});

it.each([
  [7.9, 24],
  [0, 28_800],
  [0, 20],
  [5, 0],
  [4.9, 660],
  [0.05, 20],
  [0.5, 7200],
  [-5, 1500],
  [NaN, 1500],
  [5, NaN],
])('rejects %s km in %s s', (distanceKm, durationSec) => {
  expect(isPlausibleRun(distanceKm, durationSec)).toBe(false);
});
