import { expect, it } from 'vitest';

import { getDefaultRunDays, recommendRunDayCount } from './runDays';

it.each([
  [9.9, 3],
  [10, 4],
  [44.9, 4],
  [45, 5],
  [70, 5],
  [70.1, 6],
])('recommends for %d km a week %i run days', (weeklyKm, expected) => {
  expect(recommendRunDayCount(weeklyKm)).toBe(expected);
});

it.each([
  [3, 0, [0, 2, 4]],
  [4, 6, [1, 3, 5, 6]],
  [6, 0, [0, 2, 3, 4, 5, 6]],
] as const)('spreads %i run days around longRunDay %i', (runDayCount, longRunDay, expected) => {
  expect(getDefaultRunDays(runDayCount, longRunDay)).toEqual(expected);
});

it('rejects a runDayCount of 7', () => {
  expect(() => getDefaultRunDays(7, 0)).toThrow('runDayCount must be 3-6, received 7');
});
