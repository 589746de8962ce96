import { expect, it } from 'vitest';

import { computeCarbLoadG, findRaceWeekFueling, listCarbLoadDates } from './carbLoad';

const date = '2027-04-25';

it.each([
  [30, 240],
  [70, 560],
  [62.3, 498],
  [200, 1600],
])('gives %d kg %i g a day', (weightKg, expectedG) => {
  expect(computeCarbLoadG(weightKg)).toBe(expectedG);
});

it.each(['half', 'marathon'] as const)('loads on the 3 days before a %s', (distance) => {
  expect(listCarbLoadDates({ date, distance })).toEqual(['2027-04-22', '2027-04-23', '2027-04-24']);
});

it.each(['5k', '10k'] as const)('does not load before a %s', (distance) => {
  expect(findRaceWeekFueling({ date, distance }, '2027-04-24')).toBeNull();
});

it.each([
  ['2027-04-18', null],
  ['2027-04-19', { kind: 'beforeCarbLoad', startDate: '2027-04-22' }],
  ['2027-04-22', { kind: 'carbLoad', dayNumber: 1 }],
  ['2027-04-24', { kind: 'carbLoad', dayNumber: 3 }],
  ['2027-04-25', { kind: 'raceDay' }],
  ['2027-04-26', null],
])('on %s finds %j', (today, expectedDay) => {
  expect(findRaceWeekFueling({ date, distance: 'marathon' }, today)).toEqual(expectedDay);
});
