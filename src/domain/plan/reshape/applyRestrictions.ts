import { countDaysBetween, type LocalDate } from '../../calendar/localDate';
import { isIntenseSlot, reduceSlot, REST_SLOT, toEasySlot, type Slot } from '../slots';
import type { ReshapeContext } from './context';
import { hasRunInFull, limitDay, type DayState } from './dayState';
import type { Restriction, RestrictionReason } from './planEvents';

const TIRED_LONG_RUN_RATIO = 0.9;
const SORE_RETURN_RATIO = 0.5;
const ILLNESS_RETURN_RATIO = 0.7;
const RACE_RECOVERY_RATIO = 0.7;

/** These affect only a hard session or a long run: an easy or rest day stays as it is. */
const MORNING_REASONS: readonly RestrictionReason[] = ['mildNiggle', 'sleptBadly', 'readiness'];
const REST_REASONS: readonly RestrictionReason[] = [
  'illnessRest',
  'soreRest',
  'awayRest',
  'raceRest',
];

export function isRestRestriction({ reason }: Restriction): boolean {
  return REST_REASONS.includes(reason);
}

/** Applies those of `restrictions` that cover the date of `state`. */
export function applyRestrictions(
  context: ReshapeContext,
  state: DayState,
  restrictions: readonly Restriction[],
): void {
  for (const restriction of restrictions) {
    const { reason } = restriction;
    if (!coversDate(restriction, state.date) || isExempt(context, state, restriction)) continue;
    const limit = computeLimit(state.planned, reason);
    if (limit) limitDay(state, limit, reason);
    // An unchanged day carries the reason too, which keeps a session from being moved onto it.
    if (!MORNING_REASONS.includes(reason) && reason !== 'soreReturn') state.reason ??= reason;
  }
}

function coversDate({ startDate, endDate }: Restriction, date: LocalDate): boolean {
  return startDate <= date && date <= endDate;
}

function isExempt(
  { ledger, runIndex }: ReshapeContext,
  { day, date, planned }: DayState,
  restriction: Restriction,
): boolean {
  if (restriction.reason === 'soreReturn') {
    const hasRunSince =
      ledger.countIdleDaysBefore(day) < countDaysBetween(restriction.startDate, date);
    if (hasRunSince) return true;
  }
  // Pain, illness or a trip reported after the day's run does not rewrite that run.
  if (restriction.madeOn !== date || planned.meters === 0) return false;
  if (restriction.reason === 'mildNiggle') {
    return hasRunInFull(runIndex.getTotals(date), planned.meters);
  }
  const isHealthOrTrip = isRestRestriction(restriction) || restriction.reason === 'soreReturn';
  return isHealthOrTrip && runIndex.findMatchingRuns(date, [planned.meters]).length > 0;
}

function computeLimit(planned: Slot, reason: RestrictionReason): Slot | null {
  if (REST_REASONS.includes(reason)) return REST_SLOT;
  if (reason === 'soreReturn') return reduceSlot(planned, 'easy', SORE_RETURN_RATIO);
  if (reason === 'illnessReturn') return reduceSlot(planned, 'easy', ILLNESS_RETURN_RATIO);
  if (reason === 'raceEasy') return reduceSlot(planned, 'easy', RACE_RECOVERY_RATIO);
  if (!MORNING_REASONS.includes(reason) || isIntenseSlot(planned)) return toEasySlot(planned);
  return planned.type === 'long' ? reduceSlot(planned, 'long', TIRED_LONG_RUN_RATIO) : null;
}
