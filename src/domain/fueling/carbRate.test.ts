import { expect, it } from 'vitest';

import { getCarbRateGPerHour } from './carbRate';

it.each([
  [3599, 0],
  [3600, 30],
  [5400, 30],
  [5401, 60],
])('gives a run of %i s %i g/h', (durationSec, expectedRate) => {
  expect(getCarbRateGPerHour(durationSec)).toBe(expectedRate);
});
