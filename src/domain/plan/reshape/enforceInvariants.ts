import type { LocalDate } from '../../calendar/localDate';
import { MAX_LONG_RUN_SHARE } from '../guardrails';
import { floorMeters } from '../meters';
import { LONG_TO_EASY_RATIO, reduceSlot, type Slot } from '../slots';
import type { IndexedWeek, ReshapeContext } from './context';
import { limitDay, recordDay, type DayState } from './dayState';

/**
 * Applies the long-run share and the single-run cap to the remaining `days` of `week`, and records
 * them. Each rule can tighten the other, so both repeat until the share holds. `fullLongRun` is the
 * long run that the 60 % rule refers to.
 */
export function enforceInvariants(
  context: ReshapeContext,
  week: IndexedWeek,
  days: readonly DayState[],
  asOfDate: LocalDate,
  fullLongRun: Slot | undefined,
): void {
  do {
    for (const state of days) {
      applySingleRunCap(context, state);
      recordDay(context, state, asOfDate);
    }
  } while (fullLongRun && applyLongRunShare(context, week, days, fullLongRun));
}

function applySingleRunCap({ ledger }: ReshapeContext, state: DayState): void {
  const { current } = state;
  if (current.meters === 0) return;
  const meters = ledger.applySingleRunCap(state.day, current.meters);
  if (meters === current.meters) return;
  // A race cannot be shortened, so an easy run replaces it.
  const type = current.type === 'race' ? 'easy' : current.type;
  limitDay(state, { ...current, type, meters }, 'singleRunCap');
}

/** Returns true where it changed the long run. */
function applyLongRunShare(
  { ledger }: ReshapeContext,
  week: IndexedWeek,
  days: readonly DayState[],
  fullLongRun: Slot,
): boolean {
  const state = days.find(({ current, isSkipped }) => current.type === 'long' && !isSkipped);
  if (!state) return false;
  const otherMeters =
    ledger.sumMeters(week.firstDay, week.dayCount) - ledger.sumMeters(state.day, 1);
  const meters = floorMeters((otherMeters * MAX_LONG_RUN_SHARE) / (1 - MAX_LONG_RUN_SHARE));
  if (state.current.meters <= meters) return false;

  if (meters < fullLongRun.meters * LONG_TO_EASY_RATIO) {
    limitDay(state, reduceSlot(fullLongRun, 'easy', LONG_TO_EASY_RATIO), 'longRunToEasy');
  } else {
    limitDay(state, { ...state.current, meters }, 'longRunShare');
  }
  return true;
}
