import { describe, expect, it } from 'vitest';

import { createTestRace } from '@dev/plan/createTestRace';
import { describeLoad, describeWeek } from '@dev/plan/describeSessions';
import { createRunSummary, followTestPlan, PlanDriver } from '@dev/plan/PlanDriver';

import { canKeepOriginal } from '../edits/keepOriginal';
import { getReshapeRange } from './reshapePlan';

const MONDAY = '2027-01-11';
const TUESDAY = '2027-01-12';
const WEDNESDAY = '2027-01-13';
const THURSDAY = '2027-01-14';
const FRIDAY = '2027-01-15';
const SATURDAY = '2027-01-16';
const SUNDAY = '2027-01-17';

const describeDay = (driver: PlanDriver, date?: string) => describeLoad(driver.getSession(date));

it('reads runs from 30 days before the plan to race day', () => {
  expect(getReshapeRange(createTestRace())).toEqual({
    startDate: '2026-12-05',
    endDate: '2027-04-25',
  });
});

it('equals the saved plan when every session is completed', () => {
  const driver = followTestPlan('2027-04-25');
  expect(driver.plan.sessions.map(describeLoad)).toEqual(
    driver.input.savedPlan.sessions.map(describeLoad),
  );
});

describe('a missed or skipped run', () => {
  it('turns missed on the next day', () => {
    expect(followTestPlan(TUESDAY).openOn(WEDNESDAY).getSession(TUESDAY).status).toBe('missed');
  });

  it('is dropped, and the long run shrinks to 35 % of the week', () => {
    const driver = followTestPlan(TUESDAY).openOn(WEDNESDAY);
    expect(describeWeek(driver.plan, MONDAY).slice(2)).toEqual([
      'rest',
      'tempo 11.5',
      'rest',
      'easy 7.1',
      'long 10',
    ]);
  });

  it('turns the long run into an easy run at 60 % where less would be left', () => {
    const driver = followTestPlan(THURSDAY).addEdit({ kind: 'skip', date: THURSDAY });
    expect(driver.getSession().status).toBe('skipped');
    expect(driver.getSession(SUNDAY)).toMatchObject({
      type: 'easy',
      targetKm: 9.2,
      status: 'reshaped',
      changeReason: 'longRunToEasy',
      original: { type: 'long', targetKm: 15.4 },
    });
  });

  it.each([
    [9.5, 15.4],
    [9.4, 15],
  ])('leaves after %d of 10 km a long run of %d km', (distanceKm, expected) => {
    const driver = followTestPlan(TUESDAY);
    driver.addRun(distanceKm);
    expect(driver.getSession(SUNDAY).targetKm).toBe(expected);
  });

  it('is not mentioned in the reason of the next day', () => {
    const driver = followTestPlan(THURSDAY);
    expect(driver.getSession(FRIDAY).workout.reason.key).toBe('restAfterTempo');
    expect(driver.openOn(FRIDAY).getSession().workout.reason.key).toBe('restAdaptation');
  });

  it('is reverted by a run that arrives late', () => {
    const driver = followTestPlan(TUESDAY).openOn(THURSDAY);
    driver.addRun(10, TUESDAY);
    expect(driver.getSession(TUESDAY).status).toBe('done');
    expect(driver.getSession(SUNDAY)).toMatchObject({ targetKm: 15.4, status: 'planned' });
  });
});

describe('readiness easy, sleptBadly or a mild niggle', () => {
  it.each([
    [{ sleptBadly: true }, 'sleptBadly'],
    [{ readiness: 'easy' }, 'readiness'],
    [{ niggle: 'mild' }, 'mildNiggle'],
  ] as const)('with %o makes a hard session easy at 80 %%', (fields, changeReason) => {
    expect(followTestPlan(THURSDAY).report(fields).getSession()).toMatchObject({
      type: 'easy',
      targetKm: 9.2,
      status: 'reshaped',
      changeReason,
      original: { type: 'tempo', targetKm: 11.5 },
    });
  });

  it('drops a long run to 90 % in zones 1–2', () => {
    const session = followTestPlan('2027-03-21').report({ sleptBadly: true }).getSession();
    expect(session.original?.workout.name.key).toBe('longRacePaceFinish');
    expect(session.workout.blocks).toEqual([
      { repeatCount: 1, steps: [{ kind: 'run', distanceKm: 17, zone: 2 }] },
    ]);
  });

  it('leaves an easy session unchanged', () => {
    const driver = followTestPlan(TUESDAY);
    const { plan } = driver;
    expect(driver.report({ sleptBadly: true }).plan).toEqual(plan);
  });

  it('does not multiply reductions', () => {
    const driver = followTestPlan(SUNDAY).report({
      sleptBadly: true,
      readiness: 'easy',
      niggle: 'mild',
    });
    expect(describeDay(driver)).toBe('long 13.8');
  });

  it('lets the runner keep the original over readiness', () => {
    const driver = followTestPlan(THURSDAY).report({ readiness: 'easy' });
    expect(canKeepOriginal(driver.getSession())).toBe(true);
    expect(describeDay(driver.addEdit({ kind: 'keepOriginal', date: THURSDAY }))).toBe(
      'tempo 11.5',
    );
  });

  it('does not let the runner keep the original with a niggle', () => {
    const driver = followTestPlan(THURSDAY).report({ readiness: 'easy', niggle: 'mild' });
    expect(canKeepOriginal(driver.getSession())).toBe(false);
    expect(describeDay(driver.addEdit({ kind: 'keepOriginal', date: THURSDAY }))).toBe('easy 9.2');
  });

  it('does not rewrite a past session when its night arrives late', () => {
    const driver = followTestPlan(FRIDAY).report({ date: THURSDAY, readiness: 'easy' });
    expect(describeDay(driver, THURSDAY)).toBe('tempo 11.5');
  });
});

describe('a sore niggle', () => {
  it('gives two days of rest, then an easy run at 50 %', () => {
    const { plan } = followTestPlan(TUESDAY).report({ niggle: 'sore' });
    expect(describeWeek(plan, MONDAY).slice(1, 6)).toEqual([
      'rest',
      'rest',
      'easy 5.7',
      'rest',
      'easy 7.1',
    ]);
  });

  it('halves the first run back where the third day is a rest day', () => {
    expect(describeDay(followTestPlan(WEDNESDAY).report({ niggle: 'sore' }), SATURDAY)).toBe(
      'easy 3.5',
    );
  });

  it('keeps a session that was already run', () => {
    const driver = followTestPlan(SATURDAY);
    driver.addRun(7.1);
    driver.report({ niggle: 'sore' });
    expect([describeDay(driver), describeDay(driver, SUNDAY)]).toEqual(['easy 7.1', 'rest']);
  });

  it('extends the rest while it stays sore', () => {
    const driver = followTestPlan(TUESDAY).report({ niggle: 'sore' }).openOn(WEDNESDAY);
    expect(describeDay(driver.report({ niggle: 'sore' }), THURSDAY)).toBe('rest');
  });

  it('keeps each run at 50 % until it is cleared', () => {
    const driver = followTestPlan(TUESDAY).report({ niggle: 'sore' }).followUntil(SATURDAY);
    expect(describeDay(driver)).toBe('easy 3.5');
    expect(describeDay(driver.report({ niggle: 'none' }))).toBe('easy 7.1');
  });

  it('marks a session of the next week reshaped', () => {
    const driver = followTestPlan(SUNDAY).report({ niggle: 'sore' });
    expect(driver.getSession('2027-01-19')).toMatchObject({ targetKm: 5.2, status: 'reshaped' });
  });
});

describe('illness', () => {
  it('rests each day until the runner is better', () => {
    const driver = followTestPlan(TUESDAY).addEdit({ kind: 'illnessStart' }).openOn(THURSDAY);
    expect(describeWeek(driver.plan, MONDAY).slice(1, 4)).toEqual(['rest', 'rest', 'rest']);
  });

  it('returns with three easy days at 70 %', () => {
    const driver = followTestPlan(TUESDAY).addEdit({ kind: 'illnessStart' }).openOn(THURSDAY);
    driver.addEdit({ kind: 'illnessEnd' });
    expect(describeWeek(driver.plan, MONDAY).slice(3, 6)).toEqual(['easy 8', 'rest', 'easy 4.9']);
  });

  it('makes a long run in the first three days back easy at 70 %', () => {
    const driver = followTestPlan(TUESDAY).addEdit({ kind: 'illnessStart' }).openOn(SUNDAY);
    expect(describeWeek(driver.addEdit({ kind: 'illnessEnd' }).plan, MONDAY)[6]).toBe('easy 10.7');
  });

  it('falls under the gap rule when it lasts a week', () => {
    const driver = followTestPlan(MONDAY).addEdit({ kind: 'illnessStart' }).openOn('2027-01-19');
    expect(driver.addEdit({ kind: 'illnessEnd' }).getWeek().plannedKm).toBe(34);
  });
});

describe('time away', () => {
  const away = { kind: 'away', date: MONDAY, endDate: SUNDAY } as const;

  it('clears the range for rest', () => {
    const { plan } = followTestPlan(MONDAY).addEdit({ ...away, mode: 'rest' });
    expect(new Set(describeWeek(plan, MONDAY))).toEqual(new Set(['rest']));
  });

  it('leaves only easy runs for easy', () => {
    const { plan } = followTestPlan(MONDAY).addEdit({ ...away, mode: 'easy' });
    expect(describeWeek(plan, MONDAY).filter((text) => text !== 'rest')).toEqual([
      'easy 10',
      'easy 9.2',
      'easy 7.1',
      'easy 9.2',
    ]);
  });

  it('projects the return from a long trip before it begins', () => {
    const driver = followTestPlan('2027-01-05').addEdit({ ...away, mode: 'rest' });
    expect(driver.getWeek('2027-01-18')).toMatchObject({ plannedKm: 34, changeReason: 'gap' });
  });

  it('never reshapes the race', () => {
    const driver = followTestPlan(MONDAY).addEdit({ ...away, endDate: '2027-05-01', mode: 'rest' });
    expect(driver.getSession('2027-04-25')).toMatchObject({
      type: 'race',
      status: 'planned',
      changeReason: null,
    });
  });
});

describe('a tune-up race', () => {
  it('has two easy days before it', () => {
    const driver = followTestPlan(MONDAY)
      .addEdit({ kind: 'move', date: THURSDAY, toDate: FRIDAY })
      .addEdit({ kind: 'tuneUp', date: SUNDAY, distanceKm: 10 });
    expect(describeWeek(driver.plan, MONDAY).slice(4)).toEqual(['easy 9.2', 'easy 7.1', 'race 10']);
  });

  it.each([
    [11.9, 'tempo'],
    [12, 'easy'],
  ])('of %d km makes the hard session four days later %s', (distanceKm, expected) => {
    const driver = followTestPlan(MONDAY).addEdit({ kind: 'tuneUp', date: SUNDAY, distanceKm });
    expect(driver.getSession('2027-01-21').type).toBe(expected);
  });

  it('takes extra distance from the other runs of its week', () => {
    const driver = new PlanDriver(createTestRace({ longRunDay: 2, runDays: [2, 4, 6, 0] }));
    driver
      .followUntil('2027-01-06')
      .addEdit({ kind: 'tuneUp', date: '2027-01-09', distanceKm: 14 });
    const weekKm = driver.plan.sessions
      .slice(0, 7)
      .reduce((total, { targetKm }) => total + targetKm, 0);
    expect([describeDay(driver, '2027-01-09'), weekKm]).toEqual(['race 14', 40]);
  });
});

describe('a gap', () => {
  it.each([
    ['2027-01-18', 34],
    ['2027-01-25', 28],
    ['2027-02-08', 20],
  ])('from 01-11 to %s resumes at %d of 40 km', (date, expected) => {
    expect(followTestPlan(MONDAY).openOn(date).getWeek().plannedKm).toBe(expected);
  });

  it('replaces the step-back of its week', () => {
    expect(followTestPlan(MONDAY).openOn('2027-01-25').getWeek().isStepBack).toBe(false);
  });

  it('resumes at no less than 10 km', () => {
    const base = { source: 'selfReported', weeklyKm: 12, longestRunKm: 4 } as const;
    expect(new PlanDriver(createTestRace({ base })).openOn('2027-03-01').getWeek().plannedKm).toBe(
      10,
    );
  });

  it('suspends hard sessions for 7 days from the return', () => {
    const driver = followTestPlan(MONDAY).openOn('2027-01-19');
    expect(['2027-01-21', '2027-01-28'].map((date) => driver.getSession(date).type)).toEqual([
      'easy',
      'tempo',
    ]);
  });

  it('is counted from the day the race was saved', () => {
    const driver = new PlanDriver(createTestRace(), [createRunSummary('old', '2026-12-10', 14)]);
    expect(describeDay(driver, '2027-01-07')).toBe('tempo 10.5');
  });

  it('disappears when the runs are backfilled, as after a lapse of Pro', () => {
    const { runs } = followTestPlan('2027-02-01').input;
    const driver = followTestPlan(MONDAY).update({ today: '2027-02-01', runs });
    expect(driver.getWeek().plannedKm).toBe(42.5);
    expect(driver.plan.sessions.filter(({ status }) => status === 'missed')).toEqual([]);
  });
});

describe('later weeks', () => {
  it('grow from plannedKm, not from the distance run', () => {
    expect(followTestPlan(SUNDAY).openOn('2027-01-18').getWeek().plannedKm).toBe(48.4);
  });

  it('hold flat after a week under 50 % complete', () => {
    const driver = followTestPlan(FRIDAY).openOn('2027-01-18');
    expect(driver.getWeek()).toMatchObject({ plannedKm: 44, changeReason: 'lowCompletion' });
  });

  it('stay within 140 % of the best recent week', () => {
    const base = { source: 'imported', weeklyKm: 40, longestRunKm: 14 } as const;
    const runs = [createRunSummary('a', '2027-01-01', 6), createRunSummary('b', '2027-01-03', 14)];
    const driver = new PlanDriver(createTestRace({ base }), runs);
    expect(driver.getWeek()).toMatchObject({ plannedKm: 28, changeReason: 'recentVolume' });
  });

  it('cap a long run by the longest run of 30 days, and stay planned', () => {
    const driver = followTestPlan(SUNDAY).addEdit({ kind: 'skip', date: SUNDAY });
    expect(driver.getSession('2027-01-24')).toMatchObject({
      targetKm: 15.4,
      status: 'planned',
      original: null,
    });
  });

  it('do not grow after the week began, even after a longer run', () => {
    const driver = followTestPlan(SUNDAY).openOn('2027-01-19');
    driver.addRun(20);
    expect(driver.getSession('2027-01-24').targetKm).toBe(15.4);
  });
});

describe('a move', () => {
  it('exchanges the two days, marks them reshaped and keeps the long run whole', () => {
    const driver = followTestPlan(THURSDAY).addEdit({
      kind: 'move',
      date: THURSDAY,
      toDate: FRIDAY,
    });
    expect(describeWeek(driver.plan, MONDAY).slice(3)).toEqual([
      'rest',
      'tempo 11.5',
      'easy 7.1',
      'long 15.4',
    ]);
    expect(driver.getSession(FRIDAY)).toMatchObject({ status: 'reshaped', changeReason: 'moved' });
  });

  it('eases a hard session that ends up beside the long run', () => {
    const driver = followTestPlan(THURSDAY).addEdit({
      kind: 'move',
      date: THURSDAY,
      toDate: SATURDAY,
    });
    expect(driver.getSession(SATURDAY)).toMatchObject({ type: 'easy', changeReason: 'spacing' });
  });

  it('restores a hard session that is moved off a date with sleptBadly', () => {
    const driver = followTestPlan(THURSDAY).report({ sleptBadly: true });
    driver.addEdit({ kind: 'move', date: THURSDAY, toDate: FRIDAY });
    expect(describeDay(driver, FRIDAY)).toBe('tempo 11.5');
  });
});
