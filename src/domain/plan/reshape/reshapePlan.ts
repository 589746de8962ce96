import { addLocalDays, type LocalDate } from '../../calendar/localDate';
import { countWeekDays } from '../planSelectors';
import type { Race } from '../race';
import { isBeginner } from '../runDays';
import { GOAL_RACE_SLOT, toSlot } from '../slots';
import type { Plan, ReshapeInput, TrainingWeek } from '../types';
import { createContext } from './context';
import { createSessions } from './createSessions';
import { projectWeek } from './projectWeek';
import { reshapeWeek } from './reshapeWeek';
import { LOOKBACK_DAYS } from './runLedger';
import { recordRunCount, spaceRunWalkWeek } from './runWalkWeeks';

/** The dates whose runs and day checks `reshapePlan` reads. Older history plays no part. */
export function getReshapeRange(race: Race): { startDate: LocalDate; endDate: LocalDate } {
  return { startDate: addLocalDays(race.startDate, -LOOKBACK_DAYS), endDate: race.date };
}

/**
 * Recomputes today's and later sessions from the saved plan and everything that has happened since.
 * `previousPlan` supplies only the prescriptions of past days, so the function is idempotent, and
 * removing an input undoes its effect.
 */
export function reshapePlan(input: ReshapeInput): Plan {
  const { race, savedPlan, today } = input;
  const context = createContext(input);
  const savedSlots = savedPlan.sessions.map((session) =>
    session.date === race.date ? GOAL_RACE_SLOT : toSlot(session),
  );

  const weeks = savedPlan.weeks.map((savedWeek, index): TrainingWeek => {
    const firstDay = context.days.length;
    const dayCount = countWeekDays(savedWeek);
    const saved = spaceRunWalkWeek(context, {
      week: { ...savedWeek, firstDay, dayCount },
      slots: savedSlots.slice(firstDay, firstDay + dayCount),
    });
    const weeksToRace = savedPlan.weeks.length - 1 - index;
    const week = reshapeWeek(context, projectWeek(context, saved, weeksToRace));
    if (week.number > 0) context.pastWeeks.push(week);
    if (isBeginner(race.base)) recordRunCount(context, week);

    const { isStepBack, plannedKm, longRunKm, changeReason } = week;
    return { ...savedWeek, isStepBack, plannedKm, longRunKm, changeReason };
  });

  return { computedOn: today, weeks, sessions: createSessions(context, weeks) };
}
