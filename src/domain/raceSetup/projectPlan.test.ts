import { describe, expect, it } from 'vitest';

import { addLocalDays } from '../calendar/localDate';
import { planWeekVolumes } from '../plan/build/weekVolumes';
import type { RaceDistance, RaceSetup } from '../plan/race';
import { countPlanWeeks } from '../plan/raceDate';
import { listAlternatives, projectPlan } from './projectPlan';
import { createDefaultSetup } from '@dev/plan/createDefaultSetup';

const today = '2027-02-15';

function createSetup(distance: RaceDistance, weeklyKm: number) {
  const base = { source: 'imported', weeklyKm, longestRunKm: weeklyKm / 3 } as const;
  return createDefaultSetup({ distance, date: '2027-06-06', base });
}

function planWeeks(setup: RaceSetup) {
  return planWeekVolumes(setup, countPlanWeeks(today, setup.date), null);
}

function projectSetup(setup: RaceSetup) {
  return projectPlan(setup, planWeeks(setup));
}

describe('projectPlan', () => {
  it.each([
    ['marathon', 60, false],
    ['marathon', 40, true],
    ['half', 30, false],
    ['half', 15, true],
    ['10k', 15, false],
    ['10k', 0, true],
    ['5k', 0, false],
  ] as const)(
    'for a %s from %i km a week sets isUnderprepared to %s',
    (distance, weeklyKm, expected) => {
      expect(projectSetup(createSetup(distance, weeklyKm)).isUnderprepared).toBe(expected);
    },
  );

  it('leaves a lead-in out of the weeks and the peak', () => {
    const week = { phase: 'base', isStepBack: false } as const;
    const weeks = [
      { ...week, number: 0, plannedKm: 35, longRunKm: 0 },
      { ...week, number: 1, plannedKm: 30, longRunKm: 10 },
    ];
    expect(projectPlan(createSetup('10k', 30), weeks)).toMatchObject({
      weeks: [{ number: 1 }],
      peakWeekKm: 30,
      longestRunKm: 10,
    });
  });
});

describe('listAlternatives', () => {
  const setup = { ...createSetup('marathon', 40), goalTimeSec: 14_400 };

  it('offers the shorter distance without the goal, a later date and run-walk', () => {
    expect(listAlternatives(setup, today, planWeeks)).toMatchObject([
      {
        kind: 'shorterDistance',
        setup: { distance: 'half', goalTimeSec: null },
        projection: { isUnderprepared: false },
      },
      { kind: 'laterDate', projection: { isUnderprepared: false } },
      { kind: 'runWalk', setup: { isRunWalk: true }, projection: { isUnderprepared: true } },
    ]);
  });

  it('offers a beginner a 5K or a later date in place of a 10K', () => {
    expect(listAlternatives(createSetup('10k', 0), today, planWeeks)).toMatchObject([
      { setup: { distance: '5k' }, projection: { isUnderprepared: false } },
      { kind: 'laterDate', projection: { isUnderprepared: false } },
      { kind: 'runWalk' },
    ]);
  });

  it('offers the earliest sufficient date', () => {
    const laterDate = String(listAlternatives(setup, today, planWeeks)[1]?.setup.date);
    expect(projectSetup({ ...setup, date: addLocalDays(laterDate, -7) }).isUnderprepared).toBe(
      true,
    );
  });

  it('offers no date when a year is not enough', () => {
    const alternatives = listAlternatives(createSetup('marathon', 10), today, planWeeks);
    expect(alternatives.map(({ kind }) => kind)).toEqual(['shorterDistance', 'runWalk']);
  });

  it('offers no run-walk when it is already chosen', () => {
    const setup = { ...createSetup('marathon', 10), isRunWalk: true };
    const alternatives = listAlternatives(setup, today, planWeeks);
    expect(alternatives.map(({ kind }) => kind)).not.toContain('runWalk');
  });
});
