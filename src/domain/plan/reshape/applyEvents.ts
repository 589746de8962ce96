import type { LocalDate } from '../../calendar/localDate';
import { floorMeters, sumMeters, toMeters } from '../meters';
import { trimSlots } from '../scaleSlots';
import { isIntenseSlot, type Slot } from '../slots';
import { applyRestrictions, isRestRestriction } from './applyRestrictions';
import type { IndexedWeek, ProjectedWeek, ReshapeContext } from './context';
import { createDayState, limitDay, recordDay, type DayState } from './dayState';
import { enforceInvariants } from './enforceInvariants';
import { enforceSpacing } from './enforceSpacing';
import { NO_HARD_SESSION_DAYS } from './gapRule';
import type { PlanEvents } from './planEvents';
import { lowerWeekForGap } from './projectWeek';

export interface WeekOutcome {
  week: IndexedWeek;
  /** The days from `fromDay` to the end of the week. */
  days: DayState[];
}

interface WeekEvaluation {
  /** Earlier days are finished and recorded in the ledger. */
  fromDay: number;
  /** Runs, edits and day checks after this date are ignored. */
  asOfDate: LocalDate;
  /** The days as they stood when the week began. No session may exceed its own there. */
  openingDays: readonly DayState[];
}

export function createDayStates(
  context: ReshapeContext,
  { week, slots }: ProjectedWeek,
): DayState[] {
  return slots.map((slot, index) =>
    createDayState(week.firstDay + index, context.getDate(week.firstDay + index), index, slot),
  );
}

/** Applies every event and invariant to the rest of a week, and records it in the ledger. */
export function applyEvents(
  context: ReshapeContext,
  projected: ProjectedWeek,
  { fromDay, asOfDate, openingDays }: WeekEvaluation,
): WeekOutcome {
  const events = context.getEvents(asOfDate);
  const { startDate, endDate } = projected.week;
  const restrictions = events.restrictions.filter(
    (restriction) => restriction.startDate <= endDate && restriction.endDate >= startDate,
  );
  const days = applyEdits(createDayStates(context, projected), events).filter(
    (state) => state.day >= fromDay,
  );

  // Rest comes first, because the days without running decide whether the gap rule applies.
  const restRestrictions = restrictions.filter(isRestRestriction);
  for (const state of days) {
    applyRestrictions(context, state, restRestrictions);
    recordDay(context, state, asOfDate);
  }

  const lowered = lowerWeekForGap(context, projected);
  for (const state of days) {
    limitAfterGap(context, state, lowered === projected ? undefined : lowered.slots);
    applyRestrictions(context, state, restrictions);
    limitToOpening(state, openingDays);
  }
  enforceSpacing(days, context.days[fromDay - 1]);
  fitTuneUp(context, projected, days);

  const fullLongRun = lowered.slots.find((slot) => slot.type === 'long');
  enforceInvariants(context, lowered.week, days, asOfDate, fullLongRun);
  return { week: lowered.week, days };
}

function applyEdits(days: DayState[], { moves, tuneUps, skippedDates }: PlanEvents): DayState[] {
  const findDay = (date: LocalDate) => days.find((state) => state.date === date);
  const slotsBeforeMoves = days.map((state) => state.planned);

  for (const move of moves) {
    const source = findDay(move.date);
    const target = source && findDay(move.toDate);
    if (!source || !target) continue;
    [source.sourceIndex, target.sourceIndex] = [target.sourceIndex, source.sourceIndex];
  }

  days.forEach((state, index) => {
    const movedSlot = slotsBeforeMoves[state.sourceIndex];
    if (movedSlot && movedSlot !== slotsBeforeMoves[index]) replaceSlot(state, movedSlot, 'moved');
    state.isSkipped = skippedDates.has(state.date);
  });

  for (const { date, distanceKm } of tuneUps) {
    const state = findDay(date);
    const slot: Slot = { type: 'race', meters: toMeters(distanceKm), allowsIntensity: true };
    if (state) replaceSlot(state, slot, 'tuneUp');
  }
  return days;
}

function replaceSlot(state: DayState, slot: Slot, reason: 'moved' | 'tuneUp'): void {
  state.replaced = state.planned;
  state.planned = slot;
  state.current = slot;
  state.reason = reason;
}

function limitAfterGap(
  { ledger }: ReshapeContext,
  state: DayState,
  loweredSlots: readonly Slot[] | undefined,
): void {
  const loweredSlot = loweredSlots?.[state.sourceIndex];
  const isEasyOnly = ledger.isAfterGap(state.day, NO_HARD_SESSION_DAYS);
  if (isEasyOnly) {
    const type = isIntenseSlot(state.current) ? 'easy' : state.current.type;
    limitDay(state, { type, meters: state.current.meters, allowsIntensity: false }, 'gap');
  }
  if (loweredSlot && state.current.type !== 'race') limitDay(state, loweredSlot, 'gap');
}

/** A tune-up race is the runner's own choice, and the one session that may exceed its opening. */
function limitToOpening(state: DayState, openingDays: readonly DayState[]): void {
  const opening = openingDays.find(({ sourceIndex }) => sourceIndex === state.sourceIndex);
  if (!opening || state.current.type === 'race') return;
  limitDay(state, opening.current, opening.reason ?? 'reprojected');
}

/** Takes the distance that a tune-up race adds from the week's other runs. */
function fitTuneUp(context: ReshapeContext, projected: ProjectedWeek, days: DayState[]): void {
  const tuneUps = days.filter((state) => state.planned.type === 'race' && state.current.meters > 0);
  const finishedDays = context.days.slice(projected.week.firstDay, days[0]?.day);
  const hadTuneUp = finishedDays.some((state) => state.current.type === 'race');
  if (tuneUps.length === 0 && !hadTuneUp) return;

  const toSlots = (states: DayState[]) => states.map((state) => state.current);
  const budgetMeters = sumMeters(projected.slots) - sumMeters(toSlots(finishedDays));
  const otherDays = days.filter((state) => !tuneUps.includes(state));
  trimDays(otherDays, budgetMeters - sumMeters(toSlots(tuneUps)));
  trimDays(tuneUps, budgetMeters);
}

function trimDays(days: DayState[], budgetMeters: number): void {
  const slots = days.map((state) => state.current);
  if (sumMeters(slots) <= budgetMeters) return;
  trimSlots(slots, floorMeters(budgetMeters)).forEach((slot, index) => {
    const state = days[index];
    if (state)
      limitDay(state, slot.type === 'race' ? { ...slot, type: 'easy' } : slot, 'tuneUpWeek');
  });
}
