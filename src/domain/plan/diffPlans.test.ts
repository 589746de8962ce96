import { expect, it } from 'vitest';

import { describeLoad } from '@dev/plan/describeSessions';
import { followTestPlan } from '@dev/plan/PlanDriver';

import { diffPlans } from './diffPlans';
import type { PlanDiff } from './types';

const describeRows = ({ sessions }: PlanDiff) =>
  sessions.map(
    ({ date, before, after, reason }) =>
      `${date}: ${describeLoad(before)} > ${describeLoad(after)}, ${reason}`,
  );

it('is empty for a day run as planned', () => {
  const driver = followTestPlan('2027-01-12');
  const before = driver.plan;
  expect(diffPlans(before, driver.followUntil('2027-01-13').plan)).toEqual({
    sessions: [],
    weeks: [],
  });
});

it('lists an eased session and its effect on the long run', () => {
  const driver = followTestPlan('2027-01-14');
  const before = driver.plan;
  expect(describeRows(diffPlans(before, driver.report({ sleptBadly: true }).plan))).toEqual([
    '2027-01-14: tempo 11.5 > easy 9.2, sleptBadly',
    '2027-01-17: long 15.4 > long 14.1, longRunShare',
  ]);
});

it('shows a skipped run as rest', () => {
  const driver = followTestPlan('2027-01-17');
  const before = driver.plan;
  driver.addEdit({ kind: 'skip', date: '2027-01-17' });
  expect(describeRows(diffPlans(before, driver.plan))).toEqual([
    '2027-01-17: long 15.4 > rest, skipped',
  ]);
});

it('names a session that returns to its original restored', () => {
  const driver = followTestPlan('2027-01-17').report({ sleptBadly: true });
  const before = driver.plan;
  expect(describeRows(diffPlans(before, driver.report({ sleptBadly: false }).plan))).toEqual([
    '2027-01-17: long 13.8 > long 15.4, restored',
  ]);
});

it('summarizes later weeks by their distance', () => {
  const driver = followTestPlan('2027-01-25');
  const before = driver.plan;
  expect(diffPlans(before, driver.openOn('2027-02-10').plan).weeks[0]).toEqual({
    weekNumber: 7,
    startDate: '2027-02-15',
    beforeKm: 51.3,
    afterKm: 37.1,
    reason: 'reprojected',
  });
});

it('uses defaultReason for the changes of a rebuild', () => {
  const driver = followTestPlan('2027-01-18');
  const before = driver.plan;
  const diff = diffPlans(before, driver.editRace({ weeklyMaxKm: 40 }).plan, 'raceEdited');
  expect(new Set([...diff.sessions, ...diff.weeks].map(({ reason }) => reason))).toEqual(
    new Set(['raceEdited']),
  );
});
