import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { createRaceArbitrary, getPropertyOptions } from '@dev/plan/arbitraries';
import { listSpacingViolations, TOLERANCE_KM } from '@dev/plan/invariantChecks';

import { countDaysBetween, getWeekday, listDates } from '../../calendar/localDate';
import { isHardType, listWeekSessions, sumSessionKm } from '../planSelectors';
import type { Race } from '../race';
import { reshapePlan } from '../reshape/reshapePlan';
import type { Plan, Session, TrainingWeek } from '../types';
import { buildPlan } from './buildPlan';

const TAPER_RATIOS = { '5k': [0.6], '10k': [0.6], half: [0.7, 0.45], marathon: [0.8, 0.6, 0.4] };
const WEEK_CEILINGS_KM = { '5k': 45, '10k': 55, half: 65, marathon: 90 };
const LONG_RUN_CEILINGS_KM = { '5k': 12, '10k': 16, half: 20, marathon: 32 };

interface BuiltWeek extends TrainingWeek {
  runs: Session[];
}

interface BuiltPlan {
  race: Race;
  easyPaceSecPerKm: number;
  plan: Plan;
  /** The numbered weeks. */
  weeks: BuiltWeek[];
}

function checkPlans(check: (built: BuiltPlan) => void) {
  const raceArbitrary = fc.oneof(createRaceArbitrary(728), createRaceArbitrary(140));
  const property = fc.property(
    raceArbitrary,
    fc.integer({ min: 220, max: 600 }),
    (race, easyPaceSecPerKm) => {
      const plan = buildPlan({ race, easyPaceSecPerKm });
      const weeks = plan.weeks
        .filter((week) => week.number > 0)
        .map((week) => ({
          ...week,
          runs: listWeekSessions(plan, week).filter(({ type }) => !['rest', 'race'].includes(type)),
        }));
      check({ race, easyPaceSecPerKm, plan, weeks });
    },
  );
  fc.assert(property, getPropertyOptions(120));
}

function expectAtMost(actualKm: number, limitKm: number) {
  expect(actualKm).toBeLessThanOrEqual(limitKm + TOLERANCE_KM);
}

function listPairs(weeks: BuiltWeek[]) {
  return weeks.slice(1).map((week, index) => ({ previous: weeks[index] as BuiltWeek, week }));
}

const growRunKm = (distanceKm: number) => distanceKm + Math.min(distanceKm * 0.1, 2);

describe('buildPlan, for any race', () => {
  it('has a session for every date, in 7-day weeks that end on race day', () => {
    checkPlans(({ race, plan, weeks }) => {
      expect(plan.sessions.map(({ date }) => date)).toEqual(listDates(race.startDate, race.date));
      expect(weeks).toHaveLength(Math.floor(plan.sessions.length / 7));
      expect(weeks.at(-1)?.endDate).toBe(race.date);
      expect(weeks.filter((week) => countDaysBetween(week.startDate, week.endDate) !== 6)).toEqual(
        [],
      );
    });
  });

  it('fills each week with runs in tenths of a km that add up to plannedKm', () => {
    checkPlans(({ weeks }) => {
      for (const { runs, plannedKm } of weeks) {
        expect(sumSessionKm(runs)).toBe(plannedKm);
        expect(runs.filter(({ targetKm }) => Number(targetKm.toFixed(1)) !== targetKm)).toEqual([]);
      }
    });
  });

  it('starts within the base or its floors', () => {
    checkPlans(({ race: { base }, weeks: [week] }) => {
      const ratio = base.source === 'imported' ? 1.1 : 1;
      expectAtMost(week?.plannedKm ?? NaN, Math.max(10, base.weeklyKm * ratio));
      expectAtMost(week?.longRunKm ?? NaN, Math.max(3.5, growRunKm(base.longestRunKm)));
      expect(week?.plannedKm).toBeGreaterThanOrEqual(10);
    });
  });

  it('raises no week by over 10 % and no long run by over min(10 %, 2 km)', () => {
    checkPlans(({ weeks }) => {
      for (const { previous, week } of listPairs(weeks)) {
        expectAtMost(week.plannedKm, previous.plannedKm * 1.1);
        expectAtMost(week.longRunKm, growRunKm(previous.longRunKm));
      }
    });
  });

  it('steps back to 80 % every fourth week before the taper', () => {
    checkPlans(({ weeks }) => {
      for (const { previous, week } of listPairs(weeks)) {
        expect(week.isStepBack).toBe(week.number % 4 === 0 && week.phase !== 'taper');
        if (!week.isStepBack) continue;
        expectAtMost(week.plannedKm, previous.plannedKm * 0.8);
        expectAtMost(previous.plannedKm * 0.8 - 0.1, week.plannedKm);
        expectAtMost(Math.min(previous.longRunKm, week.plannedKm * 0.35 - 0.1), week.longRunKm);
      }
    });
  });

  it('keeps the long run the longest run, and within 35 % of its week', () => {
    checkPlans(({ weeks }) => {
      for (const { runs, longRunKm, plannedKm } of weeks.slice(0, -1)) {
        const longRuns = runs.filter(({ type }) => type === 'long');
        expect(longRuns.map(({ targetKm }) => targetKm)).toEqual([longRunKm]);
        expect(Math.max(...runs.map(({ targetKm }) => targetKm))).toBe(longRunKm);
        expectAtMost(longRunKm, plannedKm * 0.35);
      }
    });
  });

  it('stays under the weekly and long-run ceilings', () => {
    checkPlans(({ race, easyPaceSecPerKm, weeks }) => {
      const ceilingKm = Math.max(race.base.weeklyKm, WEEK_CEILINGS_KM[race.distance]);
      const longestKm = Math.max(...weeks.map((week) => week.longRunKm));
      const peakKm = Math.max(...weeks.map((week) => week.plannedKm));
      expectAtMost(peakKm, Math.min(ceilingKm, race.weeklyMaxKm ?? Infinity));
      expectAtMost(
        longestKm,
        Math.min(LONG_RUN_CEILINGS_KM[race.distance], 12_600 / easyPaceSecPerKm),
      );
    });
  });

  it('tapers within its ratios and never rises', () => {
    checkPlans(({ race, weeks }) => {
      const ratios = TAPER_RATIOS[race.distance];
      const taper = listPairs(weeks).filter(({ week }) => week.phase === 'taper');
      const recentWeeks = weeks.slice(0, -ratios.length).slice(-4);
      const peakKm = Math.max(...recentWeeks.map((week) => week.plannedKm));
      expect(taper).toHaveLength(ratios.length);
      taper.forEach(({ previous, week }, index) => {
        expectAtMost(week.plannedKm, Math.min(previous.plannedKm, peakKm * (ratios[index] ?? 0)));
      });
    });
  });

  it('keeps race week light, with rest on the day before the race', () => {
    checkPlans(({ race, plan, weeks }) => {
      const runs = weeks.at(-1)?.runs ?? [];
      const hardRuns = runs.filter(({ type }) => type !== 'easy');
      expect(plan.sessions.slice(-2).map(({ type }) => type)).toEqual(['rest', 'race']);
      expect(runs.length).toBeGreaterThan(0);
      expectAtMost(
        Math.max(...runs.map((run) => run.targetKm)),
        (weeks.at(-2)?.longRunKm ?? 0) / 2,
      );
      expect(hardRuns.length).toBeLessThanOrEqual(1);
      expect(
        hardRuns.filter(
          ({ type, date }) => type === 'long' || countDaysBetween(date, race.date) < 3,
        ),
      ).toEqual([]);
    });
  });

  it('spaces hard sessions, and has no more than the week allows', () => {
    checkPlans(({ race, plan, weeks }) => {
      expect(listSpacingViolations(plan, race.startDate)).toEqual([]);
      for (const { runs, plannedKm, phase } of weeks) {
        const allowedCount = plannedKm >= 45 && runs.length >= 5 ? 2 : Number(plannedKm >= 20);
        const hardCount = runs.filter(({ type }) => isHardType(type)).length;
        expect(hardCount).toBeLessThanOrEqual(Math.max(allowedCount, Number(phase === 'taper')));
      }
    });
  });

  it('runs 3–6 times a week on the chosen days, at least 2 km before the taper', () => {
    checkPlans(({ race, weeks }) => {
      const runs = weeks.filter((week) => week.phase !== 'taper').flatMap((week) => week.runs);
      const runCounts = weeks.slice(0, -1).map((week) => week.runs.length);
      expect(runCounts.filter((count) => count < 3 || count > race.runDays.length)).toEqual([]);
      expect(runs.filter(({ targetKm }) => targetKm < 2)).toEqual([]);
      if (race.base.weeklyKm < 10) return;
      expect(runs.filter(({ date }) => !race.runDays.includes(getWeekday(date)))).toEqual([]);
    });
  });

  it('keeps work steps within their shares, and steps equal to the session', () => {
    checkPlans(({ weeks }) => {
      for (const { runs, plannedKm } of weeks) {
        const steps = runs.flatMap(({ type, workout }) =>
          workout.blocks.flatMap(({ repeatCount, steps: blockSteps }) =>
            blockSteps.map((step) => ({ ...step, type, totalKm: step.distanceKm * repeatCount })),
          ),
        );
        const sumKm = (predicate: (step: (typeof steps)[number]) => boolean) =>
          steps.filter(predicate).reduce((total, step) => total + step.totalKm, 0);
        expect(sumKm(() => true)).toBeCloseTo(plannedKm, 3);
        expectAtMost(
          sumKm((step) => step.type === 'tempo' && step.kind === 'work'),
          plannedKm * 0.12,
        );
        expectAtMost(
          sumKm((step) => step.type === 'intervals' && step.kind === 'work'),
          plannedKm * 0.08,
        );
        expectAtMost(
          sumKm((step) => step.zone > 2),
          plannedKm * 0.25,
        );
      }
    });
  });

  it('is unchanged by the first reshape', () => {
    checkPlans(({ race, easyPaceSecPerKm, plan }) => {
      const input = { race, savedPlan: plan, previousPlan: plan, easyPaceSecPerKm };
      const today = race.startDate;
      const reshaped = reshapePlan({ ...input, runs: [], dayChecks: [], edits: [], today });
      expect(reshaped).toEqual(plan);
    });
  });
});
