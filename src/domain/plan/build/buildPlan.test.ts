import { describe, expect, it } from 'vitest';

import { createTestRace } from '@dev/plan/createTestRace';
import { describeLoad, describeWeek } from '@dev/plan/describeSessions';

import { findSession, isHardType } from '../planSelectors';
import type { TrainingBase } from '../race';
import { getDefaultRunDays } from '../runDays';
import type { Plan } from '../types';
import { buildPlan } from './buildPlan';

const build = (overrides?: Parameters<typeof createTestRace>[0], easyPaceSecPerKm = 360) =>
  buildPlan({ race: createTestRace(overrides), easyPaceSecPerKm });

const createBase = (
  weeklyKm: number,
  longestRunKm: number,
  source: TrainingBase['source'] = 'selfReported',
) => ({ source, weeklyKm, longestRunKm });

const findLongestRunKm = (plan: Plan) => Math.max(...plan.weeks.map((week) => week.longRunKm));
const findPeakKm = (plan: Plan) => Math.max(...plan.weeks.map((week) => week.plannedKm));
const listTypes = (plan: Plan, date: string) =>
  describeWeek(plan, date).map((text) => text.split(' ')[0]);

describe('calendar', () => {
  it('gives a race 112 days away 16 weeks after a one-day lead-in', () => {
    const { weeks } = build({ leadDays: 112 });
    expect(weeks[0]).toMatchObject({ number: 0, startDate: '2027-01-04', endDate: '2027-01-04' });
    expect(weeks.at(-1)?.number).toBe(16);
  });

  it('rejects a race 27 days after startDate', () => {
    expect(() => build({ leadDays: 27 })).toThrow(
      'raceDate must be 2027-02-01 to 2029-01-01, received 2027-01-31',
    );
  });

  it.each(['2027-04-17', '2027-04-19'])(
    'has no long or hard run in the two days before a race on %s',
    (date) => {
      const { sessions } = build({ date });
      expect(sessions.at(-1)?.date).toBe(date);
      expect(sessions.slice(-3).map(({ type }) => type)).toEqual(['easy', 'rest', 'race']);
    },
  );

  it('has 7 dates in the week of a daylight saving change', () => {
    expect(describeWeek(build(), '2027-03-28')).toHaveLength(7);
  });

  it('does not cap the first full week by a partial week', () => {
    const { weeks } = build({ startDate: '2027-01-13', date: '2027-04-25' });
    expect(weeks.slice(0, 2).map(({ plannedKm }) => plannedKm)).toEqual([30.5, 40]);
  });

  it('has only easy runs in the lead-in', () => {
    const plan = build({ startDate: '2027-01-13', date: '2027-04-25' });
    expect(listTypes(plan, '2027-01-13')).toEqual(['rest', 'easy', 'rest', 'easy', 'easy']);
  });

  it('starts the four phases in weeks 1, 6, 11 and 14', () => {
    const { weeks } = build();
    const findFirstWeek = (phase: string) => weeks.find((week) => week.phase === phase)?.number;
    expect(['base', 'build', 'peak', 'taper'].map(findFirstWeek)).toEqual([1, 6, 11, 14]);
  });
});

describe('starting point', () => {
  it.each([
    [createBase(40, 12, 'imported'), 44, 13.2],
    [createBase(40, 12), 40, 13.2],
    [createBase(80, 22), 80, 24],
    [createBase(0, 0), 10, 3.5],
  ])('starts from %o at %d km with a long run of %d km', (base, plannedKm, longRunKm) => {
    expect(build({ base }).weeks[0]).toMatchObject({ plannedKm, longRunKm });
  });

  it('shrinks a week whose runs would be longer than the long run', () => {
    expect(build({ base: createBase(40, 5) }).weeks[0]?.plannedKm).toBe(22);
  });

  it('gives a beginner run-walk on three non-consecutive days', () => {
    const { sessions } = build({ base: createBase(4, 2), runDays: [0, 1, 2, 3, 4] });
    expect(sessions.slice(0, 7).map(({ workout }) => workout.name.key)).toEqual([
      'rest',
      'runWalk',
      'rest',
      'runWalk',
      'rest',
      'rest',
      'runWalk',
    ]);
  });

  it('drops run days until each run is at least 2 km', () => {
    const plan = build({ base: createBase(10, 3), runDays: getDefaultRunDays(6, 0) });
    expect(describeWeek(plan, '2027-01-04').filter((text) => text !== 'rest')).toHaveLength(4);
  });
});

describe('guardrails', () => {
  it('grows by 10 %, also after the step-back week', () => {
    expect(
      build()
        .weeks.slice(0, 5)
        .map(({ plannedKm }) => plannedKm),
    ).toEqual([40, 44, 48.4, 38.7, 42.5]);
  });

  it('keeps the long run in a step-back week where its share allows', () => {
    const { weeks } = build({ base: createBase(50, 10), runDays: getDefaultRunDays(5, 0) });
    expect(weeks.slice(2, 4).map(({ longRunKm }) => longRunKm)).toEqual([13.3, 13.3]);
  });

  it.each([
    [30, 15.4],
    [40, 20.7],
    [50, 25.5],
    [60, 29.6],
  ])('reaches from an imported base of %i km a longest run of %d km', (weeklyKm, expected) => {
    expect(findLongestRunKm(build({ base: createBase(weeklyKm, weeklyKm / 4, 'imported') }))).toBe(
      expected,
    );
  });

  it('stops at the runner’s weekly maximum', () => {
    expect(findPeakKm(build({ weeklyMaxKm: 45 }))).toBe(45);
  });

  it('keeps a base that is above the weekly ceiling', () => {
    expect(findPeakKm(build({ distance: 'half', base: createBase(70, 20) }))).toBe(70);
  });

  it('limits the long run to 3 h 30 min at easy pace', () => {
    expect(findLongestRunKm(build({ base: createBase(80, 28) }, 480))).toBe(26.2);
  });

  it('tapers a marathon from its peak of 54.5 km', () => {
    expect(
      build()
        .weeks.slice(-3)
        .map(({ plannedKm }) => plannedKm),
    ).toEqual([43.6, 32.7, 11.2]);
  });
});

describe('sessions', () => {
  it('lays out a 44 km week on four days', () => {
    expect(describeWeek(build(), '2027-01-11')).toEqual([
      'rest',
      'easy 10',
      'rest',
      'tempo 11.5',
      'rest',
      'easy 7.1',
      'long 15.4',
    ]);
  });

  it.each([
    [19, 5, 0],
    [20, 5, 1],
    [45, 4, 1],
    [45, 5, 2],
  ])('gives %i km on %i run days %i hard sessions', (weeklyKm, runDayCount, expected) => {
    const { sessions } = build({
      base: createBase(weeklyKm, 15),
      runDays: getDefaultRunDays(runDayCount, 0),
    });
    expect(sessions.slice(0, 7).filter(({ type }) => isHardType(type))).toHaveLength(expected);
  });

  it('has no hard session where every run day borders on the long run', () => {
    expect(listTypes(build({ runDays: [6, 0, 1] }), '2027-01-11')).toEqual([
      'easy',
      'rest',
      'rest',
      'rest',
      'rest',
      'easy',
      'long',
    ]);
  });

  it('puts the second-longest run of a marathon peak week before the long run', () => {
    expect(describeWeek(build(), '2027-03-15')).toEqual([
      'rest',
      'easy 10.1',
      'rest',
      'tempo 12',
      'rest',
      'easy 13.5',
      'long 18.9',
    ]);
  });

  it('keeps one hard session in race week', () => {
    expect(build().sessions.slice(-7).map(describeLoad)).toEqual([
      'rest',
      'tempo 5.6',
      'rest',
      'easy 5.6',
      'rest',
      'rest',
      'race 42.195',
    ]);
  });

  it.each([
    [257, false],
    [258, true],
  ])('sets fuelPractice on a 14 km long run at %i s/km to %s', (easyPaceSecPerKm, expected) => {
    expect(findSession(build({}, easyPaceSecPerKm), '2027-01-10')?.fuelPractice).toBe(expected);
  });
});
