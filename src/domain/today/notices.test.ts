import { createTestRace } from '@dev/plan/createTestRace';
import { PlanDriver } from '@dev/plan/PlanDriver';
import { expect, it } from 'vitest';

import { deriveTodayState } from './deriveTodayState';
import { rankNotices } from './notices';

const TUESDAY = '2027-01-12';
const WEDNESDAY = '2027-01-13';
const FRIDAY = '2027-01-15';
const SUNDAY = '2027-01-17';
const NO_NOTICES = { primary: null, secondary: [] };

const followUntil = (date: string) => new PlanDriver(createTestRace()).followUntil(date);

function rankDriverNotices(driver: PlanDriver, dismissedIds: string[] = [], today = driver.today) {
  const input = { ...driver.input, plan: driver.plan, today };
  const state = deriveTodayState(input);
  if (!('session' in state)) throw new Error(`Expected a day of the plan, received ${state.kind}`);
  return rankNotices(input, state, dismissedIds);
}

it('has no notice for a runner who follows the plan', () => {
  expect(rankDriverNotices(followUntil(WEDNESDAY))).toEqual(NO_NOTICES);
});

it('reports a missed run the next morning, with the long run that it shortened', () => {
  expect(rankDriverNotices(followUntil(TUESDAY).openOn(WEDNESDAY)).primary).toMatchObject({
    kind: 'missed',
    missedSession: { date: TUESDAY },
    changedSession: { date: SUNDAY },
  });
});

it('stops reporting a missed run once a later run is done', () => {
  const driver = followUntil(TUESDAY).openOn(WEDNESDAY).followUntil(FRIDAY);
  expect(rankDriverNotices(driver)).toEqual(NO_NOTICES);
});

it('does not attribute a change to a run missed in the previous week', () => {
  const driver = followUntil(SUNDAY).openOn('2027-01-19');
  driver.report({ niggle: 'sore' });
  driver.openOn('2027-01-21').report({ niggle: 'none' });
  expect(rankDriverNotices(driver)).toEqual(NO_NOTICES);
});

it('omits a dismissed notice', () => {
  const driver = followUntil(TUESDAY).openOn(WEDNESDAY);
  expect(rankDriverNotices(driver, ['missed:race:2027-01-12'])).toEqual(NO_NOTICES);
});

it('has no notice while the plan is outdated', () => {
  const driver = followUntil(TUESDAY).report({ niggle: 'sore' });
  expect(rankDriverNotices(driver, [], WEDNESDAY)).toEqual(NO_NOTICES);
});

it('offers to link a run of another distance, and reports no miss for its date', () => {
  const driver = followUntil(TUESDAY);
  driver.addRun(2);
  expect(rankDriverNotices(driver.openOn(WEDNESDAY))).toMatchObject({
    primary: { kind: 'link' },
    secondary: [],
  });
});

it('gives one summary after a gap', () => {
  expect(rankDriverNotices(followUntil(TUESDAY).openOn('2027-01-26'))).toMatchObject({
    primary: { kind: 'gap', gap: { dayCount: 15 } },
    secondary: [],
  });
});

it('asks only about the niggle during a gap that it caused', () => {
  const driver = followUntil(TUESDAY).report({ niggle: 'sore' }).openOn('2027-01-26');
  expect(rankDriverNotices(driver)).toMatchObject({ primary: { kind: 'sore' }, secondary: [] });
});

it('keeps the prompt to rest after the answer on day 4', () => {
  const driver = followUntil(TUESDAY).report({ niggle: 'sore' }).openOn(FRIDAY);
  expect(rankDriverNotices(driver.report({ niggle: 'sore' })).primary).toMatchObject({
    sore: { dayCount: 4, isFollowUpDue: false, shouldPromptRest: true },
  });
});

it('asks about an illness from its second day', () => {
  const driver = followUntil(TUESDAY).addEdit({ kind: 'illnessStart' });
  expect(rankDriverNotices(driver)).toEqual(NO_NOTICES);
  expect(rankDriverNotices(driver.openOn(WEDNESDAY)).primary?.kind).toBe('illness');
});

it('repeats the short long run warning from the first day of the taper, below the session', () => {
  const driver = followUntil('2027-04-04');
  expect(rankDriverNotices(driver)).toEqual(NO_NOTICES);
  expect(rankDriverNotices(driver.followUntil('2027-04-05'))).toMatchObject({
    primary: null,
    secondary: [{ kind: 'shortLongRun' }],
  });
});

it('gives no summary of a gap while the runner is still away', () => {
  const driver = followUntil(TUESDAY).addEdit({
    kind: 'away',
    date: TUESDAY,
    endDate: '2027-01-25',
    mode: 'rest',
  });
  expect(rankDriverNotices(driver.openOn('2027-01-21'))).toEqual(NO_NOTICES);
});

it('warns at the taper where the sufficient long runs were planned and not run', () => {
  const race = createTestRace({ base: { source: 'imported', weeklyKm: 60, longestRunKm: 18 } });
  const driver = new PlanDriver(race).followUntil('2027-01-18');
  driver.openOn('2027-04-05');
  expect(rankDriverNotices(driver).secondary).toMatchObject([{ kind: 'shortLongRun' }]);
});
