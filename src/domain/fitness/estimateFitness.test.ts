import { describe, expect, it } from 'vitest';

import { addLocalDays } from '../calendar/localDate';
import type { RaceResult } from '../plan/race';
import { estimateFitness, type FitnessRun } from './estimateFitness';

const today = '2027-03-01';

function createRun(daysAgo: number, overrides: Partial<FitnessRun> = {}): FitnessRun {
  return {
    date: addLocalDays(today, -daysAgo),
    distanceKm: 10,
    durationSec: 3600,
    isEstimate: false,
    ...overrides,
  };
}

function createRuns(lastDaysAgo = 0) {
  return Array.from({ length: 14 }, (_, index) => createRun(lastDaysAgo + index * 2));
}

function createResult(daysAgo: number, durationSec = 1200) {
  return { date: addLocalDays(today, -daysAgo), distanceKm: 5, durationSec };
}

function estimateFitnessToday(runs: FitnessRun[], raceResults: RaceResult[] = []) {
  return estimateFitness({ runs, raceResults, today });
}

describe('estimateFitness', () => {
  it.each([
    ['no runs', []],
    ['two runs', [createRun(1), createRun(3)]],
    ['only estimates', createRuns().map((run) => ({ ...run, isEstimate: true }))],
    ['only impossible paces', createRuns().map((run) => ({ ...run, durationSec: 24 }))],
    ['only walks', createRuns().map((run) => ({ ...run, durationSec: 8000 }))],
    ['only runs older than 12 weeks', createRuns(85)],
  ])('returns null with %s', (_, runs) => {
    expect(estimateFitnessToday(runs)).toBeNull();
  });

  it('derives fitness from the habitual pace', () => {
    expect(estimateFitnessToday(createRuns())).toEqual({
      vdot: expect.closeTo(38.7, 1),
      source: 'runs',
      habitualPaceSecPerKm: 360,
      weeklyKm: 35,
    });
  });

  it('ignores one unusually fast run', () => {
    expect(
      estimateFitnessToday([...createRuns(), createRun(1, { durationSec: 2400 })])?.vdot,
    ).toBeCloseTo(38.7, 1);
  });

  it('rises when a second fast run agrees', () => {
    const fastRuns = [createRun(1, { durationSec: 2400 }), createRun(5, { durationSec: 2700 })];
    expect(estimateFitnessToday([...createRuns(), ...fastRuns])?.vdot).toBeCloseTo(45.3, 1);
  });

  it('keeps weeklyKm through a three-week taper', () => {
    expect(estimateFitnessToday([...createRuns(21), createRun(7)])?.weeklyKm).toBe(35);
  });

  it.each([
    [340, 340],
    [390, 360],
    [440, 400],
  ])(
    'takes plan runs at %i s/km after a baseline of 360 as a habitual pace of %i',
    (paceSecPerKm, expected) => {
      const planRuns = [...createRuns(), ...createRuns(28), ...createRuns(56)].map((run) => ({
        ...run,
        durationSec: run.distanceKm * paceSecPerKm,
      }));
      const fitness = estimateFitness({
        runs: [...createRuns(84), ...planRuns],
        raceResults: [],
        today,
        planStartDate: addLocalDays(today, -83),
      });
      expect(fitness?.habitualPaceSecPerKm).toBeCloseTo(expected);
    },
  );

  it('does not slow the habitual pace for a break that began before all the evidence', () => {
    const fitness = estimateFitness({
      runs: [...createRuns(110), createRun(1), createRun(3), createRun(5)],
      raceResults: [],
      today,
      planStartDate: addLocalDays(today, -109),
    });
    expect(fitness?.habitualPaceSecPerKm).toBe(360);
  });

  it('lowers a race result for a break that began more than 12 weeks ago', () => {
    const fitness = estimateFitnessToday([createRun(100)], [createResult(100)]);
    expect(fitness?.vdot).toBeCloseTo(49.81 * 0.8, 1);
  });

  it('prefers a recent race result to training runs', () => {
    expect(estimateFitnessToday(createRuns(), [createResult(10)])).toMatchObject({
      vdot: expect.closeTo(49.81, 2),
      source: 'raceResult',
    });
  });

  it('takes the latest of several results', () => {
    expect(
      estimateFitnessToday([], [createResult(40), createResult(3, 1620), createResult(20)])?.vdot,
    ).toBeCloseTo(34.96, 2);
  });

  it('fades an old result towards the training runs', () => {
    expect(estimateFitnessToday(createRuns(), [createResult(300)])).toMatchObject({
      vdot: expect.closeTo(41, 1),
      source: 'runs',
    });
  });

  it.each([
    [7, 0.994],
    [14, 0.973],
    [28, 0.931],
    [42, 0.889],
    [75, 0.8],
  ])('multiplies fitness after %i days without running by %f', (dayCount, factor) => {
    expect(
      Number(estimateFitnessToday(createRuns(dayCount))?.vdot) /
        Number(estimateFitnessToday(createRuns())?.vdot),
    ).toBeCloseTo(factor, 3);
  });

  it('does not restore fitness with the first run after a break', () => {
    expect(estimateFitnessToday([...createRuns(28), createRun(0)])?.vdot).toBeCloseTo(36.1, 1);
  });
});
