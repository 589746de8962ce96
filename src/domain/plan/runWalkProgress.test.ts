import { expect, it } from 'vitest';

import { listMoveTargets } from './edits/moves';
import { isOpenRun, listWeekSessions } from './planSelectors';
import type { Race } from './race';
import { createTestRace } from '@dev/plan/createTestRace';
import { PlanDriver } from '@dev/plan/PlanDriver';

/** Runs on Tuesday, Thursday and Sunday from 2027-01-04. Week 3 starts on 01-18 with 120 s runs. */
function createBeginnerPlan(overrides: Partial<Race> = {}): PlanDriver {
  const base = { source: 'selfReported', weeklyKm: 0, longestRunKm: 0 } as const;
  return new PlanDriver(createTestRace({ distance: '5k', base, runDays: [0, 2, 4], ...overrides }));
}

function findNextWorkout({ plan }: PlanDriver) {
  return plan.sessions.find(isOpenRun)?.workout;
}

it('advances after a week with two of its three runs', () => {
  const driver = createBeginnerPlan().followUntil('2027-01-15').openOn('2027-01-18');
  expect(findNextWorkout(driver)?.reason).toEqual({
    key: 'runWalkProgress',
    params: { runSec: 120 },
  });
});

it('repeats a week with one run', () => {
  const driver = createBeginnerPlan().followUntil('2027-01-13').openOn('2027-01-18');
  expect(findNextWorkout(driver)?.reason).toEqual({ key: 'runWalkRepeat', params: { runSec: 90 } });
});

it('goes back one level for a week without a run', () => {
  const driver = createBeginnerPlan().followUntil('2027-01-18').openOn('2027-01-25');
  expect(findNextWorkout(driver)?.reason).toEqual({ key: 'runWalkReturn', params: { runSec: 90 } });
});

it('counts a run that matched no session', () => {
  const driver = createBeginnerPlan().followUntil('2027-01-13').openOn('2027-01-18');
  driver.addRun(2, '2027-01-16');
  expect(findNextWorkout(driver)?.name.params?.runSec).toBe(120);
});

it('stays at the first cycle in week 12 for a runner who has not run', () => {
  const driver = createBeginnerPlan().openOn('2027-03-22');
  expect(findNextWorkout(driver)?.name.params?.runSec).toBe(60);
});

it('keeps continuous running after a break, once a week of it is completed', () => {
  const driver = createBeginnerPlan().followUntil('2027-03-15').openOn('2027-03-29');
  expect(findNextWorkout(driver)?.name.key).toBe('easy');
});

it('makes the race run-walk for a runner who never reached continuous running', () => {
  const driver = createBeginnerPlan().followUntil('2027-02-01').openOn('2027-04-25');
  expect(driver.getSession().workout.reason.key).toBe('raceRunWalk');
});

it.each([
  [null, 'raceNovice', 3],
  [1800, 'race5k', 5],
])('with goalTimeSec %s, gives the race the reason %s in zone %i', (goalTimeSec, key, paceZone) => {
  expect(createBeginnerPlan({ goalTimeSec }).getSession('2027-04-25').workout).toMatchObject({
    reason: { key },
    paceZone,
  });
});

it('reports no change where a guardrail trims the distance and leaves the minutes', () => {
  const driver = createBeginnerPlan();
  for (const date of ['2027-01-05', '2027-01-07', '2027-01-10', '2027-01-12']) {
    driver.openOn(date).addRun(3.2);
  }
  expect(driver.openOn('2027-01-14').getSession()).toMatchObject({
    targetKm: 3.5,
    original: { targetKm: expect.toSatisfy((targetKm: number) => targetKm > 3.5) },
    status: 'planned',
    changeReason: null,
  });
});

it('keeps three non-consecutive days in a run-walk week after week 9', () => {
  const driver = createBeginnerPlan({ runDays: [0, 1, 2, 5, 6] }).openOn('2027-03-08');
  const runDates = listWeekSessions(driver.plan, driver.getWeek())
    .filter(isOpenRun)
    .map(({ date }) => date);
  expect(runDates).toEqual(['2027-03-09', '2027-03-12', '2027-03-14']);
});

it('refuses a move next to another run in a run-walk week after week 9', () => {
  const { input, plan, today } = createBeginnerPlan().openOn('2027-03-08');
  const targets = listMoveTargets(input.race, plan, '2027-03-09', today);
  expect(targets.find(({ session }) => session.date === '2027-03-10')?.refusal).toBe(
    'runWalkSpacing',
  );
});

it('adds no run day to a week under way when a late run ends run-walk', () => {
  const driver = createBeginnerPlan({ runDays: [0, 1, 2, 5, 6] })
    .followUntil('2027-03-03')
    .openOn('2027-03-10');
  driver.addRun(3.5, '2027-03-05');
  expect(driver.getSession('2027-03-13').type).toBe('rest');
});

it('keeps continuous running after a stored week of it, whatever the earlier run counts', () => {
  const driver = createBeginnerPlan().followUntil('2027-03-15');
  driver.update({ runs: driver.input.runs.filter(({ date }) => date >= '2027-02-01') });
  expect(findNextWorkout(driver)?.name.key).toBe('easyStrides');
});
