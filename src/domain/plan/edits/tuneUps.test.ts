import { expect, it } from 'vitest';

import { followTestPlan } from '@dev/plan/PlanDriver';

import { validateTuneUp } from './tuneUps';

it.each([
  ['2027-01-14', 15.4, null],
  ['2027-01-17', 10, null],
  ['2027-04-11', 10, null],
  ['2027-01-14', 15.5, 'tooLong'],
  ['2027-01-14', 0.5, 'tooShort'],
  ['2027-01-14', NaN, 'tooShort'],
  ['2027-01-16', 5, 'notEligible'],
  ['2027-01-10', 5, 'notEligible'],
  ['2027-04-20', 5, 'tooCloseToRace'],
])('validates a tune-up on %s of %d km as %s', (date, distanceKm, expected) => {
  const { input, plan, today } = followTestPlan('2027-01-11');
  expect(validateTuneUp(input.race, plan, { date, distanceKm }, today)).toBe(expected);
});
