import { expect, it } from 'vitest';

import { countPlanWeeks, getRaceDateRange, validateRaceDate } from './raceDate';

it.each([
  ['2027-01-31', 'tooSoon'],
  ['2027-02-01', null],
  ['2029-01-01', null],
  ['2029-01-02', 'tooLate'],
])('validates raceDate %s on 2027-01-04 as %s', (raceDate, expected) => {
  expect(validateRaceDate(raceDate, '2027-01-04')).toBe(expected);
});

it('names the earliest and the latest raceDate', () => {
  expect(getRaceDateRange('2027-01-04')).toEqual({
    earliestDate: '2027-02-01',
    latestDate: '2029-01-01',
  });
});

it.each([
  ['2027-04-24', 15],
  ['2027-04-25', 16],
  ['2027-04-26', 16],
])('counts the weeks from 2027-01-04 to %s as %i', (raceDate, expected) => {
  expect(countPlanWeeks('2027-01-04', raceDate)).toBe(expected);
});
