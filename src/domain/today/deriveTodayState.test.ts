import { createTestRace } from '@dev/plan/createTestRace';
import { PlanDriver } from '@dev/plan/PlanDriver';
import { describe, expect, it } from 'vitest';

import { deriveTodayState } from './deriveTodayState';

const MONDAY = '2027-01-11';
const TUESDAY = '2027-01-12';
const SATURDAY = '2027-01-16';
const SUNDAY = '2027-01-17';
const RACE_DATE = '2027-04-25';

const followUntil = (date: string) => new PlanDriver(createTestRace()).followUntil(date);
const deriveState = (driver: PlanDriver, today = driver.today) =>
  deriveTodayState({ ...driver.input, plan: driver.plan, today });

describe('a day of the plan', () => {
  it('gives a run day its week and countdown', () => {
    expect(deriveState(followUntil(TUESDAY))).toMatchObject({
      kind: 'run',
      week: { number: 2 },
      weekCount: 16,
      daysToRace: 103,
      isOutdated: false,
    });
  });

  it('names the next run on a rest day', () => {
    expect(deriveState(followUntil(MONDAY))).toMatchObject({
      kind: 'rest',
      nextSession: { date: TUESDAY },
    });
  });

  it('adds up the recordings that complete the session', () => {
    const driver = followUntil(SUNDAY);
    driver.addRun(7, SUNDAY, 420);
    driver.addRun(8, SUNDAY, 470);
    expect(deriveState(driver)).toMatchObject({
      kind: 'done',
      run: { distanceKm: 15, durationSec: 5400, avgHr: null },
    });
  });

  it('counts an unmatched run in weekRunKm', () => {
    const driver = followUntil(MONDAY);
    driver.addRun(3);
    expect(deriveState(driver)).toMatchObject({ kind: 'rest', run: null, weekRunKm: 3 });
  });

  it('marks a plan computed for an earlier date as outdated', () => {
    expect(deriveState(followUntil(MONDAY), TUESDAY)).toMatchObject({ isOutdated: true });
  });

  it('returns beforePlan for a date before startDate', () => {
    expect(deriveState(followUntil(MONDAY), '2027-01-03')).toEqual({ kind: 'beforePlan' });
  });

  it('explains a planned rest day by the illness under way', () => {
    expect(deriveState(followUntil(MONDAY).addEdit({ kind: 'illnessStart' }))).toMatchObject({
      changeReason: 'illnessRest',
      isRecovering: true,
    });
  });

  it.each([
    [MONDAY, 'alreadyRest'],
    [SATURDAY, 'alreadyEasy'],
    [SUNDAY, null],
    [RACE_DATE, 'raceCaution'],
  ])('after sleptBadly on %s, has the unchangedNote %s', (date, unchangedNote) => {
    expect(deriveState(followUntil(date).report({ sleptBadly: true }))).toMatchObject({
      unchangedNote,
    });
  });

  it('notes that the original was kept against readiness', () => {
    const driver = followUntil(SUNDAY)
      .report({ readiness: 'easy' })
      .addEdit({ kind: 'keepOriginal', date: SUNDAY });
    expect(deriveState(driver)).toMatchObject({ unchangedNote: 'keptOriginal' });
  });
});

describe('after the race', () => {
  it('shows the result on race day, without the warm-up', () => {
    const driver = followUntil(RACE_DATE);
    driver.addRun(1, RACE_DATE, 400);
    driver.addRun(42.5, RACE_DATE, 540);
    expect(deriveState(driver)).toMatchObject({
      kind: 'afterRace',
      isFinished: true,
      run: { distanceKm: 42.5 },
    });
  });

  it('includes a pause in the finish time', () => {
    const driver = followUntil(RACE_DATE);
    driver.addRun(42.2);
    const runs = driver.input.runs.map((run) => ({
      ...run,
      durationSec: 14_000,
      elapsedSec: 14_600,
    }));
    expect(deriveTodayState({ ...driver.input, plan: driver.plan, runs })).toMatchObject({
      run: { durationSec: 14_600 },
    });
  });

  it.each([20, 34, 39])('does not count %i km as a finished marathon', (distanceKm) => {
    const driver = followUntil(RACE_DATE);
    driver.addRun(distanceKm);
    expect(deriveState(driver.openOn('2027-04-26'))).toMatchObject({
      isFinished: false,
      run: { distanceKm },
    });
  });

  it.each([
    ['2027-04-26', { stage: 'rest', remainingDayCount: 7 }],
    ['2027-05-02', { stage: 'rest', remainingDayCount: 1 }],
    ['2027-05-03', { stage: 'easy', easyEndDate: '2027-05-16' }],
    ['2027-05-17', { stage: 'recovered' }],
  ])('on %s, advises %o', (date, recovery) => {
    expect(deriveState(followUntil(MONDAY).openOn(date))).toMatchObject({ run: null, recovery });
  });
});

it('presents a tune-up race under its own name and purpose', () => {
  const driver = new PlanDriver(createTestRace()).followUntil('2027-01-17');
  driver.addEdit({ kind: 'tuneUp', date: '2027-01-17', distanceKm: 10 });
  expect(deriveTodayState({ ...driver.input, plan: driver.plan })).toMatchObject({
    session: { workout: { name: { key: 'tuneUp' } } },
    changeReason: null,
  });
});
