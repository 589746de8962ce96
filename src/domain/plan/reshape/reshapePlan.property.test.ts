import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { createRaceArbitrary, getPropertyOptions } from '@dev/plan/arbitraries';
import {
  listCapViolations,
  listShareViolations,
  listSpacingViolations,
  TOLERANCE_KM,
} from '@dev/plan/invariantChecks';
import { PlanDriver } from '@dev/plan/PlanDriver';
import { applyPlanEvent, planEventArbitrary, type PlanEvent } from '@dev/plan/randomEvents';

import { addLocalDays, listDates } from '../../calendar/localDate';
import { findWeek, isOpenRun, listWeekSessions, sumSessionKm } from '../planSelectors';
import type { Plan, ReshapeInput, Session } from '../types';
import { reshapePlan } from './reshapePlan';

interface Step {
  event: PlanEvent;
  /** The inputs before and after the event. `previousPlan` is the plan that each gave. */
  before: ReshapeInput;
  after: ReshapeInput;
  plan: Plan;
}

const RUN_CORRECTIONS = ['lateRun', 'deleteRun'];

/** `createCheck` runs once for each sequence of events, and its result after each event. */
function checkSequences(createCheck: () => (step: Step) => void) {
  const events = fc.array(planEventArbitrary, { minLength: 1, maxLength: 90, size: 'max' });
  const property = fc.property(createRaceArbitrary(126), events, (race, sequence) => {
    const driver = new PlanDriver(race);
    const check = createCheck();
    for (const event of sequence) {
      if (driver.today === driver.input.race.date) return;
      const before = driver.input;
      applyPlanEvent(driver, event);
      check({ event, before, after: driver.input, plan: driver.plan });
    }
  });
  fc.assert(property, getPropertyOptions(25));
}

function checkSteps(check: (step: Step) => void) {
  checkSequences(() => check);
}

const toPrescription = ({ date, type, targetKm, workout, original }: Session) => ({
  date,
  type,
  targetKm,
  workout,
  original,
});

describe('reshapePlan, after any sequence of events', () => {
  it('keeps every run within the single-run cap', () => {
    checkSteps(({ after, plan }) => expect(listCapViolations(plan, after)).toEqual([]));
  });

  it('keeps every long run ahead within 35 % of its week', () => {
    checkSteps(({ after, plan }) => expect(listShareViolations(plan, after)).toEqual([]));
  });

  it('keeps every week within its distance in the saved plan', () => {
    checkSteps(({ after: { savedPlan, today }, plan }) => {
      const excessWeeks = savedPlan.weeks.filter((savedWeek, index) => {
        const savedKm = Math.max(
          savedWeek.plannedKm,
          sumSessionKm(listWeekSessions(savedPlan, savedWeek)),
        );
        const sessions = listWeekSessions(plan, savedWeek);
        const weekKm = Math.max(plan.weeks[index]?.plannedKm ?? Infinity, sumSessionKm(sessions));
        return savedWeek.endDate >= today && weekKm > savedKm + TOLERANCE_KM;
      });
      expect(excessWeeks).toEqual([]);
    });
  });

  it('makes no session longer or harder than when its week began', () => {
    checkSequences(() => {
      let opening: Session[] = [];
      return ({ event, before, after, plan }) => {
        // The runner's own rearrangements and corrections of the record set a new reference.
        const isReset = [...RUN_CORRECTIONS, 'move', 'editRace', 'unlink'].includes(event.kind);
        // A week begins with all that its first day brings, and `follow` adds a run as it leaves.
        const leavesFirstDay = event.kind === 'follow' && opening[0]?.date === before.today;
        if (isReset || leavesFirstDay) opening = [];
        const week = findWeek(plan, after.today);
        if (week?.startDate === after.today && before.savedPlan === after.savedPlan) {
          opening = listWeekSessions(plan, week);
        }
        const grownSessions = plan.sessions.filter((session) => {
          const first = opening.find(({ date }) => date === session.date);
          if (!first || session.type === 'race') return false;
          const isHarder = session.type !== first.type && !['easy', 'rest'].includes(session.type);
          return (
            isHarder ||
            session.workout.paceZone > first.workout.paceZone ||
            session.targetKm > first.targetKm
          );
        });
        expect(grownSessions).toEqual([]);
      };
    });
  });

  it('keeps hard sessions apart from each other and from the long run', () => {
    checkSteps(({ after, plan }) => expect(listSpacingViolations(plan, after.today)).toEqual([]));
  });

  it('has a session for every date, an unchanged race, and runs in every later week', () => {
    checkSteps(({ after: { race, savedPlan, edits, today }, plan }) => {
      expect(plan.sessions.map(({ date }) => date)).toEqual(listDates(race.startDate, race.date));
      expect(plan.sessions.at(-1)?.targetKm).toBe(savedPlan.sessions.at(-1)?.targetKm);
      const emptyWeeks = plan.weeks.filter(
        (week) =>
          week.number > 0 &&
          week.startDate > addLocalDays(today, 1) &&
          !edits.some((edit) => edit.kind === 'away' && edit.endDate >= week.startDate) &&
          sumSessionKm(listWeekSessions(plan, week).filter(isOpenRun)) === 0,
      );
      expect(emptyWeeks).toEqual([]);
    });
  });

  it('raises no week by over 10 %, across gaps and race edits too', () => {
    checkSteps(({ after, plan }) => {
      const weeks = plan.weeks.filter((week) => week.number > 0);
      const steepWeeks = weeks.filter((week, index) => {
        const limitKm = Math.max(10, (weeks[index - 1]?.plannedKm ?? Infinity) * 1.1);
        return (
          week.startDate >= after.savedPlan.computedOn && week.plannedKm > limitKm + TOLERANCE_KM
        );
      });
      expect(steepWeeks).toEqual([]);
    });
  });

  it('changes nothing when it runs again', () => {
    checkSteps(({ after, plan }) => expect(reshapePlan(after)).toEqual(plan));
  });

  it('restores the plan exactly when the last input is removed', () => {
    checkSteps(({ event, before, after, plan }) => {
      if (before.today !== after.today || event.kind === 'editRace') return;
      expect(reshapePlan({ ...before, previousPlan: plan })).toEqual(before.previousPlan);
    });
  });

  it('never rewrites a past session, and changes its status only for a run', () => {
    checkSteps(({ event, before, plan }) => {
      const listPast = ({ sessions }: Plan) => sessions.filter(({ date }) => date < before.today);
      const past = listPast(before.previousPlan);
      expect(listPast(plan).map(toPrescription)).toEqual(past.map(toPrescription));
      if ([...RUN_CORRECTIONS, 'link', 'unlink'].includes(event.kind)) return;
      expect(listPast(plan)).toEqual(past);
    });
  });

  it('never rewrites a past week, except for a late or deleted run', () => {
    checkSteps(({ event, before, plan }) => {
      if (RUN_CORRECTIONS.includes(event.kind)) return;
      const pastWeeks = before.previousPlan.weeks.filter(({ endDate }) => endDate < before.today);
      expect(plan.weeks.slice(0, pastWeeks.length)).toEqual(pastWeeks);
    });
  });

  it('gives the same distances after an absence as after daily reshaping', () => {
    checkSteps(({ event, before, after, plan }) => {
      if (event.kind !== 'absence') return;
      const dailyPlan = listDates(before.today, after.today).reduce(
        (previousPlan, today) => reshapePlan({ ...before, previousPlan, today }),
        before.previousPlan,
      );
      const summarizeSessions = ({ sessions }: Plan) =>
        sessions.map(({ date, type, targetKm, status }) => `${date} ${type} ${targetKm} ${status}`);
      expect(summarizeSessions(plan)).toEqual(summarizeSessions(dailyPlan));
    });
  });
});
