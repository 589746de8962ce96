import { addLocalDays, countDaysBetween, type LocalDate } from '../../calendar/localDate';
import { createRunIndex, type RunIndex } from '../matching/runIndex';
import type { Slot } from '../slots';
import type { ReshapeInput, TrainingWeek } from '../types';
import type { DayState } from './dayState';
import { listPlanEvents, type PlanEvents } from './planEvents';
import { LOOKBACK_DAYS, RunLedger } from './runLedger';

/** A week with its position in the plan. A `day` is an index into the plan's sessions. */
export interface IndexedWeek extends TrainingWeek {
  firstDay: number;
  dayCount: number;
}

/** A week before the events that fall in it. */
export interface ProjectedWeek {
  week: IndexedWeek;
  slots: Slot[];
}

/** The working state of one call of `reshapePlan`, which fills it in date order. */
export interface ReshapeContext {
  input: ReshapeInput;
  todayDay: number;
  runIndex: RunIndex;
  ledger: RunLedger;
  /** The numbered weeks finished so far. */
  pastWeeks: IndexedWeek[];
  /** A beginner's run days in each week finished so far, lead-ins included. */
  runCounts: number[];
  /** The days finished so far. */
  days: DayState[];
  getDate(day: number): LocalDate;
  /** Returns the events as they were known on `date`. */
  getEvents(date: LocalDate): PlanEvents;
}

export function createContext(input: ReshapeInput): ReshapeContext {
  const { race, savedPlan, runs, edits, today } = input;
  const runIndex = createRunIndex(runs, edits);

  // An imported base whose runs are no longer stored is treated as a self-reported one.
  const earlierRuns = runs.filter(({ date }) => date < race.startDate);
  const hasHistory = race.base.source === 'imported' && earlierRuns.length > 0;
  const ledger = new RunLedger(savedPlan.sessions.length, hasHistory ? null : race.base);
  for (const { date } of earlierRuns) {
    const day = countDaysBetween(race.startDate, date);
    if (day >= -LOOKBACK_DAYS) ledger.record(day, runIndex.getTotals(date));
  }

  const currentEvents = listPlanEvents(input, today);
  return {
    input,
    todayDay: countDaysBetween(race.startDate, today),
    runIndex,
    ledger,
    pastWeeks: [],
    runCounts: [],
    days: [],
    getDate: (day) => savedPlan.sessions[day]?.date ?? addLocalDays(race.startDate, day),
    getEvents: (date) => (date === today ? currentEvents : listPlanEvents(input, date)),
  };
}
