import { expect, it } from 'vitest';

import { createTestRace } from '@dev/plan/createTestRace';
import { followTestPlan, PlanDriver } from '@dev/plan/PlanDriver';

import { listMoveTargets } from './moves';

const validateDriverMove = ({ input, plan, today }: PlanDriver, date: string, toDate: string) =>
  listMoveTargets(input.race, plan, date, today).find(({ session }) => session.date === toDate)
    ?.refusal;

it.each([
  ['2027-01-14', '2027-01-15', null],
  ['2027-01-17', '2027-01-16', null],
  ['2027-01-12', '2027-01-13', 'notMovable'],
  ['2027-01-15', '2027-01-16', 'notMovable'],
  ['2027-04-25', '2027-04-24', 'notMovable'],
  ['2027-01-14', '2027-01-16', 'hardNextToLong'],
  ['2027-01-17', '2027-01-15', 'hardNextToLong'],
  ['2027-01-21', '2027-01-18', 'hardNextToLong'],
  ['2027-01-24', '2027-01-18', 'longNextToLong'],
  ['2027-04-20', '2027-04-23', 'tooCloseToRace'],
  ['2027-04-22', '2027-04-24', 'tooCloseToRace'],
])('validates a move from %s to %s as %s', (date, toDate, expected) => {
  expect(validateDriverMove(followTestPlan('2027-01-13'), date, toDate)).toBe(expected);
});

it('refuses two hard sessions in a row', () => {
  const base = { source: 'selfReported', weeklyKm: 50, longestRunKm: 16 } as const;
  const driver = new PlanDriver(createTestRace({ base, runDays: [0, 2, 3, 4, 6] }));
  expect(validateDriverMove(driver, '2027-01-05', '2027-01-06')).toBe('hardNextToHard');
});

it('refuses run-walk sessions on consecutive days', () => {
  const base = { source: 'selfReported', weeklyKm: 0, longestRunKm: 0 } as const;
  expect(
    validateDriverMove(new PlanDriver(createTestRace({ base })), '2027-01-05', '2027-01-06'),
  ).toBe('runWalkSpacing');
});

it('refuses a day of rest for a sore niggle', () => {
  const driver = followTestPlan('2027-01-12').report({ niggle: 'sore' });
  expect(validateDriverMove(driver, '2027-01-16', '2027-01-13')).toBe('dayUnavailable');
});

it('checks an eased session by its planned type', () => {
  const driver = followTestPlan('2027-01-14').report({ sleptBadly: true });
  expect(validateDriverMove(driver, '2027-01-14', '2027-01-16')).toBe('hardNextToLong');
});

it('lists the remaining days of the week with their refusals', () => {
  const { input, plan, today } = followTestPlan('2027-01-14');
  const targets = listMoveTargets(input.race, plan, today, today);
  expect(targets.map(({ session, refusal }) => [session.date, refusal])).toEqual([
    ['2027-01-15', null],
    ['2027-01-16', 'hardNextToLong'],
    ['2027-01-17', null],
  ]);
});
