import {
  addLocalDays,
  countDaysBetween,
  DAYS_PER_WEEK,
  type LocalDate,
} from '../../calendar/localDate';
import { limitVolume, toVolume, type Volume } from '../guardrails';
import { findSession, findWeek, listWeekSessions, sumSessionKm } from '../planSelectors';
import type { Race, TrainingBase } from '../race';
import { countPlanWeeks } from '../raceDate';
import { createSessionFactory } from '../sessionFactory';
import { toSlot } from '../slots';
import type { Plan, PlanEdit, Session, TrainingWeek } from '../types';
import { joinSlots } from './joinSlots';
import { scheduleWeeks } from './scheduleWeeks';
import { computeFirstWeekLimit, continueWeekVolumes } from './weekVolumes';

interface RebuildInput {
  /** Keeps the `id` and `startDate` of `previousRace`. */
  race: Race;
  previousRace: Race;
  /** Reshaped for `today`. */
  previousPlan: Plan;
  /** No later than `previousRace.date`: a race after that is a new race. */
  today: LocalDate;
  easyPaceSecPerKm: number | null;
}

/** False where only the name, the goal time or the recent result changed. */
export function requiresRebuild(previousRace: Race, race: Race): boolean {
  return (
    previousRace.distance !== race.distance ||
    previousRace.date !== race.date ||
    previousRace.longRunDay !== race.longRunDay ||
    previousRace.weeklyMaxKm !== race.weeklyMaxKm ||
    previousRace.isRunWalk !== race.isRunWalk ||
    previousRace.runDays.length !== race.runDays.length ||
    previousRace.runDays.some((weekday) => !race.runDays.includes(weekday)) ||
    !isSameBase(previousRace.base, race.base)
  );
}

/** Lists the edits that refer to sessions which a rebuild replaces. */
export function listObsoleteEdits(edits: readonly PlanEdit[], today: LocalDate): PlanEdit[] {
  return edits.filter(
    (edit) => edit.kind === 'move' || (edit.kind === 'skip' && edit.date > today),
  );
}

/** Returns the new saved plan: the sessions before today as they are, and the rest built afresh. */
export function rebuildPlan(input: RebuildInput): Plan {
  const { race, previousPlan, easyPaceSecPerKm } = input;
  const joinDate = getJoinDate(input);
  const joinWeek = findWeek(previousPlan, joinDate);
  if (!joinWeek) {
    throw new RangeError(`today must be within previousPlan, received ${input.today}`);
  }

  // A week under way is laid out again where the new race date keeps its boundaries. Otherwise it
  // ends early, and a lead-in bridges to the first new week.
  const keepsJoinWeek =
    joinWeek.number > 0 && countDaysBetween(joinWeek.endDate, race.date) % DAYS_PER_WEEK === 0;
  const scheduleStartDate = keepsJoinWeek ? joinWeek.startDate : joinDate;
  const keptWeeks = listWeeksBefore(previousPlan, scheduleStartDate);
  const pastWeeks = keptWeeks.filter((week) => week.number > 0);

  const firstWeekLimit = computeJoinLimit(input, joinWeek, joinDate, pastWeeks.length > 0);
  const weekCount = countPlanWeeks(scheduleStartDate, race.date);
  const origin = { pastWeeks, firstWeekLimit };
  const volumes = continueWeekVolumes(race, origin, weekCount, easyPaceSecPerKm);
  const schedule = scheduleWeeks(race, scheduleStartDate, volumes, pastWeeks);

  const history = previousPlan.sessions.filter((session) => session.date < joinDate);
  const weeks = [...keptWeeks, ...schedule.weeks];
  const slots = [
    ...history.map(toSlot),
    ...joinSlots(history, schedule.slots, countDaysBetween(scheduleStartDate, joinDate)),
  ];
  const { createSession } = createSessionFactory(race, weeks, slots, easyPaceSecPerKm);
  const sessions = slots.map(
    (slot, day): Session =>
      history[day] ?? createSession(day, addLocalDays(race.startDate, day), slot),
  );
  return { computedOn: joinDate, weeks, sessions };
}

/** A session that is already done today is history too. */
function getJoinDate({ previousRace, previousPlan, today }: RebuildInput): LocalDate {
  const isDone = findSession(previousPlan, today)?.status === 'done';
  return isDone && today < previousRace.date ? addLocalDays(today, 1) : today;
}

function listWeeksBefore(plan: Plan, date: LocalDate): TrainingWeek[] {
  return plan.weeks
    .filter((week) => week.startDate < date)
    .map((week) => {
      if (week.endDate < date) return week;
      const shortWeek = { ...week, endDate: addLocalDays(date, -1) };
      if (week.longRunKm > 0) return shortWeek;
      // What is left of the race week of a postponed race counts as a lead-in: it sets no limit.
      return {
        ...shortWeek,
        number: 0,
        plannedKm: sumSessionKm(listWeekSessions(plan, shortWeek)),
      };
    });
}

/** A week under way caps the first new week, so that repeated edits cannot raise the volume. */
function computeJoinLimit(
  { race, previousRace }: RebuildInput,
  joinWeek: TrainingWeek,
  joinDate: LocalDate,
  hasPastWeeks: boolean,
): Partial<Volume> {
  const usesBase = !hasPastWeeks || !isSameBase(previousRace.base, race.base);
  const baseLimit = usesBase ? computeFirstWeekLimit(race.base) : {};
  if (joinWeek.number === 0 || joinWeek.startDate === joinDate) return baseLimit;
  // Race week has a reduced volume and no long run, so it is not a valid volume limit.
  if (joinWeek.longRunKm === 0 && race.date !== previousRace.date) return baseLimit;
  return limitVolume(toVolume(joinWeek), baseLimit);
}

function isSameBase(first: TrainingBase, second: TrainingBase): boolean {
  return first.weeklyKm === second.weeklyKm && first.longestRunKm === second.longestRunKm;
}
