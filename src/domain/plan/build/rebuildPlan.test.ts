import { expect, it } from 'vitest';

import { createTestRace } from '@dev/plan/createTestRace';
import { describeLoad, describeWeek } from '@dev/plan/describeSessions';
import { followTestPlan } from '@dev/plan/PlanDriver';

import { listObsoleteEdits, requiresRebuild } from './rebuildPlan';

it('keeps the sessions before today', () => {
  const driver = followTestPlan('2027-01-15');
  const history = driver.plan.sessions.slice(0, 11);
  driver.editRace({ date: '2027-03-03', distance: 'half' });
  expect(driver.plan.sessions.slice(0, 11)).toEqual(history);
});

it('keeps a session that is already done today', () => {
  const driver = followTestPlan('2027-01-14');
  driver.addRun(11.5);
  driver.editRace({ runDays: [1, 3, 5, 0] });
  expect(driver.getSession()).toMatchObject({ type: 'tempo', targetKm: 11.5, status: 'done' });
});

it('bridges to a race on another weekday with a lead-in, and holds the volume', () => {
  const { weeks } = followTestPlan('2027-01-15').editRace({ date: '2027-03-03' }).plan;
  expect(weeks.slice(1, 4)).toMatchObject([
    { number: 2, endDate: '2027-01-14', plannedKm: 44 },
    { number: 0, startDate: '2027-01-15' },
    { number: 3, startDate: '2027-01-21', plannedKm: 44 },
  ]);
});

it('keeps the weekly volumes when only the run days change', () => {
  const { weeks } = followTestPlan('2027-01-15').editRace({ runDays: [1, 3, 5, 0] }).plan;
  expect(weeks.slice(0, 4).map(({ plannedKm }) => plannedKm)).toEqual([40, 44, 48.4, 38.7]);
});

it('eases a new long run that would follow yesterday’s hard session', () => {
  const driver = followTestPlan('2027-01-15').editRace({ runDays: [1, 3, 5, 6], longRunDay: 5 });
  expect(describeLoad(driver.getSession())).toBe('easy 9.2');
});

it('adds no second hard session to the week of the edit', () => {
  const driver = followTestPlan('2027-01-16').editRace({ runDays: [2, 4, 6], longRunDay: 2 });
  expect(
    describeWeek(driver.plan, '2027-01-16').filter((text) => text.startsWith('tempo')),
  ).toEqual(['tempo 11.5']);
});

it('continues from the last full week when the race is postponed in race week', () => {
  const { weeks } = followTestPlan('2027-04-22').editRace({ date: '2027-06-19' }).plan;
  const numberedWeeks = weeks.filter((week) => week.number > 0);
  expect(numberedWeeks.slice(14, 17).map(({ plannedKm }) => plannedKm)).toEqual([32.7, 26.1, 28.7]);
});

it('starts from a base that the runner lowered', () => {
  const base = { source: 'selfReported', weeklyKm: 25, longestRunKm: 8 } as const;
  expect(followTestPlan('2027-01-18').editRace({ base }).getWeek().plannedKm).toBe(25);
});

it('does not jump to a base that the runner raised', () => {
  const base = { source: 'selfReported', weeklyKm: 80, longestRunKm: 28 } as const;
  expect(followTestPlan('2027-01-18').editRace({ base }).getWeek().plannedKm).toBe(48.4);
});

it.each([
  [{ name: 'Spring Marathon', goalTimeSec: 14_400 }, false],
  [{ runDays: [6, 4, 2, 0] }, false],
  [{ runDays: [0, 2, 4, 5] }, true],
  [{ date: '2027-05-02' }, true],
] satisfies [Parameters<typeof createTestRace>[0], boolean][])(
  'requiresRebuild for %o is %s',
  (changes, expected) => {
    expect(requiresRebuild(createTestRace(), createTestRace(changes))).toBe(expected);
  },
);

it('lists moves and future skips as obsolete', () => {
  const { edits } = followTestPlan('2027-01-12')
    .addEdit({ kind: 'skip', date: '2027-01-12' })
    .addEdit({ kind: 'move', date: '2027-01-14', toDate: '2027-01-15' })
    .addEdit({ kind: 'skip', date: '2027-01-16' })
    .addEdit({ kind: 'illnessStart' }).input;
  expect(listObsoleteEdits(edits, '2027-01-12')).toEqual(edits.slice(1, 3));
});
