import { DAYS_PER_WEEK } from '../../calendar/localDate';
import type { SessionType } from '../../workouts/types';
import { floorMeters, sumMeters } from '../meters';
import { getPlannedType, isHardType } from '../planSelectors';
import { trimSlots } from '../scaleSlots';
import { isIntenseSlot, toEasySlot, toSlot, type Slot } from '../slots';
import type { Session } from '../types';

/**
 * Returns the slots that follow `history`. The first `elapsedDayCount` of `newSlots` are past: the
 * week keeps the sessions that it had on those days, and its remaining days adapt to them.
 */
export function joinSlots(
  history: readonly Session[],
  newSlots: readonly Slot[],
  elapsedDayCount: number,
): Slot[] {
  const elapsedSessions = history.slice(history.length - elapsedDayCount);
  const firstWeek = newSlots.slice(0, DAYS_PER_WEEK);
  const usedTypes = elapsedSessions.map(getPlannedType);
  const allowedHardCount = firstWeek.filter((slot) => isHardType(slot.type)).length;
  const previousType = history.at(-1)?.type ?? 'rest';

  const remainingSlots = firstWeek.slice(elapsedDayCount).map((slot, index) => {
    if (slot.meters === 0 || slot.type === 'easy') return slot;
    const isExcess =
      usedTypes.includes(slot.type) ||
      (isIntenseSlot(slot) && usedTypes.filter(isHardType).length >= allowedHardCount);
    if (isExcess || (index === 0 && needsEasyDayAfter(previousType))) return toEasySlot(slot);
    usedTypes.push(slot.type);
    return slot;
  });

  const budgetMeters = floorMeters(sumMeters(firstWeek) - sumMeters(elapsedSessions.map(toSlot)));
  return [...trimSlots(remainingSlots, budgetMeters), ...newSlots.slice(DAYS_PER_WEEK)];
}

function needsEasyDayAfter(type: SessionType): boolean {
  return type !== 'easy' && type !== 'rest';
}
