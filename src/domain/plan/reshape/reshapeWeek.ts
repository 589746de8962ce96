import { countDaysBetween } from '../../calendar/localDate';
import type { Session } from '../types';
import { applyEvents, createDayStates, type WeekOutcome } from './applyEvents';
import type { IndexedWeek, ProjectedWeek, ReshapeContext } from './context';
import { createHistoryState, recordDay, type DayState } from './dayState';
import { enforceInvariants } from './enforceInvariants';
import { lowerWeekForGap } from './projectWeek';

/** Appends the days of one week to `context.days`, and returns the reshaped week. */
export function reshapeWeek(context: ReshapeContext, projected: ProjectedWeek): IndexedWeek {
  const { input, todayDay } = context;
  const { firstDay, dayCount, endDate } = projected.week;
  const endDay = firstDay + dayCount;

  if (findHistory(context, endDay - 1)) {
    appendHistory(context, endDay);
    const endedBeforeRebuild = endDate < input.savedPlan.computedOn;
    return endedBeforeRebuild ? projected.week : lowerWeekForGap(context, projected).week;
  }

  // A week that was rebuilt while under way begins again on the date of the rebuild.
  const rebuildDay = countDaysBetween(input.race.startDate, input.savedPlan.computedOn);
  const openingDay = Math.max(firstDay, rebuildDay);
  appendHistory(context, openingDay);
  const planned = capWeek(context, projected, openingDay);
  const evaluateFrom = (fromDay: number, openingDays: readonly DayState[]): WeekOutcome => {
    const asOfDate = fromDay < todayDay ? context.getDate(fromDay) : input.today;
    return applyEvents(context, planned, { fromDay, asOfDate, openingDays });
  };

  const opening = evaluateFrom(openingDay, []);
  let outcome = opening;
  appendHistory(context, endDay);

  // A day on which the app stayed closed gets the session that it would have shown.
  for (let day = context.days.length; day < endDay; day++) {
    if (day > openingDay && day <= todayDay) outcome = evaluateFrom(day, opening.days);
    for (const state of outcome.days) if (state.day === day) appendDay(context, state);
  }
  return endDate < input.today ? lowerWeekForGap(context, projected).week : outcome.week;
}

/** Applies the invariants as they stood before the week began: a re-projection, with no original. */
function capWeek(
  context: ReshapeContext,
  projected: ProjectedWeek,
  fromDay: number,
): ProjectedWeek {
  const days = createDayStates(context, projected);
  enforceInvariants(
    context,
    projected.week,
    days.filter((state) => state.day >= fromDay),
    context.getDate(Math.min(fromDay - 1, context.todayDay)),
    projected.slots.find((slot) => slot.type === 'long'),
  );
  return { week: projected.week, slots: days.map((state) => state.current) };
}

/** Returns the stored session of a day that the runner has seen and that is now over. */
export function findHistory({ input }: ReshapeContext, day: number): Session | undefined {
  const { previousPlan, savedPlan, today } = input;
  const session = previousPlan.sessions[day];
  if (!session) return undefined;
  const isOver = session.date < today && session.date <= previousPlan.computedOn;
  return isOver || session.date < savedPlan.computedOn ? session : undefined;
}

function appendHistory(context: ReshapeContext, endDay: number): void {
  const { skippedDates } = context.getEvents(context.input.today);
  for (let day = context.days.length; day < endDay; day++) {
    const session = findHistory(context, day);
    if (!session) return;
    appendDay(context, createHistoryState(day, session, skippedDates.has(session.date)));
  }
}

function appendDay(context: ReshapeContext, state: DayState): void {
  context.days.push(state);
  recordDay(context, state, context.input.today);
}
