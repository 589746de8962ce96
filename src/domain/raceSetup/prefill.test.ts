import { describe, expect, it } from 'vitest';

import { addLocalDays } from '../calendar/localDate';
import { computeRacePrefill, getRecommendedRunDays } from './prefill';

// A Wednesday.
const today = '2027-02-17';

function createRun(daysAgo: number, distanceKm: number) {
  return { date: addLocalDays(today, -daysAgo), distanceKm };
}

describe('computeRacePrefill', () => {
  it.each([
    ['no runs', []],
    ['only runs without distance', [createRun(2, 0)]],
    ['only runs over 30 days old', [createRun(31, 10)]],
  ])('returns no base with %s', (_, runs) => {
    expect(computeRacePrefill(runs, today).base).toBeNull();
  });

  it('takes the mean week from 28 days and the longest run from 30', () => {
    const runs = [createRun(1, 12), createRun(28, 8), createRun(30, 21), createRun(31, 30)];
    expect(computeRacePrefill(runs, today).base).toEqual({
      source: 'imported',
      weeklyKm: 5,
      longestRunKm: 21,
    });
  });

  it('ends the 28 days today once today has a run', () => {
    expect(computeRacePrefill([createRun(0, 12), createRun(28, 8)], today).base?.weeklyKm).toBe(3);
  });

  it('takes the long-run day from the weekday of the longest runs', () => {
    const runs = [createRun(4, 18), createRun(11, 16), createRun(18, 17), createRun(3, 21)];
    expect(computeRacePrefill(runs, today).longRunDay).toBe(6);
  });

  it('defaults the long-run day to Sunday when the longest runs differ', () => {
    expect(computeRacePrefill([createRun(4, 18), createRun(1, 16)], today).longRunDay).toBe(0);
  });
});

describe('getRecommendedRunDays', () => {
  it('returns 5 run days for 50 km a week', () => {
    expect(getRecommendedRunDays(50, 0)).toHaveLength(5);
  });
});
