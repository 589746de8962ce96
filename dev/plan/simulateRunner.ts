import { addLocalDays, listDates, type LocalDate } from '@/domain/calendar/localDate';
import { isOpenRun } from '@/domain/plan/planSelectors';
import type { Race } from '@/domain/plan/race';
import { getDefaultRunDays, recommendRunDayCount } from '@/domain/plan/runDays';
import type { Plan } from '@/domain/plan/types';
import type { RunSummary } from '@/domain/runs/types';

import { createTestRace } from './createTestRace';
import { listCapViolations } from './invariantChecks';
import { PlanDriver } from './PlanDriver';

export interface Behaviour {
  /** The probability of running a prescribed session. */
  adherence: number;
  /** The probability of readiness `easy` on a morning. */
  easyMorningRate: number;
}

/** One day's draws, uniform in 0–1. The adaptive and the static plan get the same ones. */
interface DayDraws {
  date: LocalDate;
  run: number;
  morning: number;
  distance: number;
}

export interface Outcome {
  /** The largest planned week over that of the saved plan, which full adherence reproduces. */
  peakWeekRatio: number;
  longestRunKm: number;
  prescribedRunCount: number;
  overCapRunCount: number;
}

interface SimulatedRunner {
  race: Race;
  draws: DayDraws[];
}

const BASE_RANGE_KM = { min: 20, max: 70 };
const LONGEST_RUN_SHARE = 0.33;
const DISTANCE_ERROR_RATIO = 0.03;

export function createRunner(random: () => number): SimulatedRunner {
  const weeklyKm = Math.round(
    BASE_RANGE_KM.min + random() * (BASE_RANGE_KM.max - BASE_RANGE_KM.min),
  );
  const race = createTestRace({
    base: {
      source: 'selfReported',
      weeklyKm,
      longestRunKm: Math.round(weeklyKm * LONGEST_RUN_SHARE),
    },
    runDays: getDefaultRunDays(recommendRunDayCount(weeklyKm), 0),
  });
  const draws = listDates(race.startDate, addLocalDays(race.date, -1)).map((date) => ({
    date,
    run: random(),
    morning: random(),
    distance: random(),
  }));
  return { race, draws };
}

/** Simulates the plan one day at a time. A static plan is the saved plan, never reshaped. */
export function simulateRunner(
  { race, draws }: SimulatedRunner,
  behaviour: Behaviour,
  mode: 'adaptive' | 'static',
): Outcome {
  const driver = new PlanDriver(race);
  const { savedPlan } = driver.input;
  const runs: RunSummary[] = [];
  const shownSessions = [...savedPlan.sessions];
  let overCapRunCount = 0;

  draws.forEach(({ date, run, morning, distance }, day) => {
    if (savedPlan.sessions[day]?.type === 'rest') return;
    if (mode === 'adaptive') {
      driver.input = { ...driver.input, runs, today: date };
      driver.report({ readiness: morning < behaviour.easyMorningRate ? 'easy' : 'go' });
    }
    const session = driver.getSession(date);
    shownSessions[day] = session;
    if (!isOpenRun(session)) return;

    const shownPlan = { ...savedPlan, sessions: shownSessions.slice(0, day + 1) };
    overCapRunCount += listCapViolations(shownPlan, { race, runs, today: date }).length;
    const distanceKm = session.targetKm * (1 + (2 * distance - 1) * DISTANCE_ERROR_RATIO);
    if (run < behaviour.adherence) runs.push(driver.createRun(distanceKm, date));
  });

  return {
    peakWeekRatio: getPeakWeekKm(driver.plan) / getPeakWeekKm(savedPlan),
    longestRunKm: Math.max(0, ...runs.map((run) => run.distanceKm)),
    prescribedRunCount: shownSessions.slice(0, -1).filter(isOpenRun).length,
    overCapRunCount,
  };
}

function getPeakWeekKm(plan: Plan): number {
  return Math.max(...plan.weeks.map((week) => week.plannedKm));
}
