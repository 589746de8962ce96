import { describe, expect, it } from 'vitest';

import { createTestRace } from '@dev/plan/createTestRace';
import { followTestPlan, PlanDriver } from '@dev/plan/PlanDriver';

import { listLinkableRuns, listLinkSuggestions } from './linkSuggestions';

const TUESDAY = '2027-01-12';
const WEDNESDAY = '2027-01-13';
const THURSDAY = '2027-01-14';
const SATURDAY = '2027-01-16';
const SUNDAY = '2027-01-17';

const listSuggestedDates = ({ plan, input, today }: PlanDriver) =>
  listLinkSuggestions(plan, input.runs, today).map(({ session }) => session.date);

describe('automatic matching', () => {
  it.each([
    [7.49, 'planned'],
    [7.5, 'done'],
    [9.2, 'done'],
    [12.5, 'done'],
    [12.51, 'planned'],
  ])('leaves a 10 km session after a run of %d km %s', (distanceKm, expected) => {
    const driver = followTestPlan(TUESDAY);
    driver.addRun(distanceKm);
    expect(driver.getSession().status).toBe(expected);
  });

  it('takes the closest of several runs', () => {
    const driver = followTestPlan(TUESDAY);
    driver.addRun(8, TUESDAY, 360);
    const closestRun = driver.addRun(10.5, TUESDAY, 1080);
    expect(driver.getSession().runIds).toEqual([closestRun.id]);
  });

  it.each([
    [419, 2],
    [420, 0],
  ])(
    'counts 5 km from minute 360 and 5 km from minute %i as %i linked runs',
    (startMin, expected) => {
      const driver = followTestPlan(TUESDAY);
      driver.addRun(5, TUESDAY, 360);
      driver.addRun(5, TUESDAY, startMin);
      expect(driver.getSession().runIds).toHaveLength(expected);
    },
  );

  it.each([7, 14])('completes 9.2 km, reshaped from 11.5 km, with a run of %d km', (distanceKm) => {
    const driver = followTestPlan(THURSDAY).report({ sleptBadly: true });
    driver.addRun(distanceKm);
    expect(driver.getSession()).toMatchObject({ status: 'done', original: { type: 'tempo' } });
  });

  it('completes the race', () => {
    const driver = followTestPlan(TUESDAY).openOn('2027-04-25');
    driver.addRun(42.6);
    expect(driver.openOn('2027-04-28').getSession('2027-04-25').status).toBe('done');
  });

  it('counts an unmatched run as distance run', () => {
    const driver = followTestPlan(TUESDAY).openOn(WEDNESDAY);
    driver.addRun(10);
    expect(driver.getSession(SUNDAY).targetKm).toBe(15.4);
  });
});

describe('links', () => {
  it('suggests the missed session for a run a day late', () => {
    const driver = followTestPlan(TUESDAY).openOn(WEDNESDAY);
    driver.addRun(10);
    expect(listSuggestedDates(driver)).toEqual([TUESDAY]);
  });

  it('suggests tomorrow’s long run for a run a day early', () => {
    const driver = followTestPlan(SATURDAY);
    driver.addRun(15);
    expect(listSuggestedDates(driver)).toEqual([SUNDAY]);
  });

  it('suggests today’s session for an indoor run without a distance', () => {
    const driver = followTestPlan(SATURDAY);
    driver.addRun(0);
    expect(listSuggestedDates(driver)).toEqual([SATURDAY]);
  });

  it('suggests nothing for a run from before the plan', () => {
    const driver = new PlanDriver(createTestRace({ startDate: TUESDAY }));
    driver.addRun(9, '2027-01-11');
    expect(listSuggestedDates(driver)).toEqual([]);
  });

  it('suggests nothing for matched runs', () => {
    expect(listSuggestedDates(followTestPlan(SUNDAY))).toEqual([]);
  });

  it('lists an old unmatched run for a missed session', () => {
    const driver = followTestPlan(TUESDAY).openOn(SUNDAY);
    const run = driver.addRun(4, WEDNESDAY);
    expect(listLinkableRuns(driver.plan, driver.input.runs, driver.getSession(TUESDAY))).toEqual([
      run,
    ]);
  });

  it('completes a session with a linked run of another date', () => {
    const driver = followTestPlan(SATURDAY);
    const run = driver.addRun(15);
    driver.addEdit({ kind: 'linkRun', date: SUNDAY, runId: run.id });
    expect(driver.getSession(SUNDAY)).toMatchObject({ status: 'done', runIds: [run.id] });
  });

  it('reopens a session whose run is unlinked', () => {
    const driver = followTestPlan(TUESDAY);
    const run = driver.addRun(10);
    driver.addEdit({ kind: 'unlinkRun', runId: run.id });
    expect(driver.getSession()).toMatchObject({ status: 'planned', runIds: [] });
  });
});

it.each([
  [11, SATURDAY],
  [14, SUNDAY],
])(
  'suggests %i km on a 7.1 km day before a 15.4 km long run for %s',
  (distanceKm, expectedDate) => {
    const driver = followTestPlan(SATURDAY);
    driver.addRun(distanceKm);
    expect(listSuggestedDates(driver)).toEqual([expectedDate]);
  },
);
