import { distributeDistance } from './distributeDistance';
import { countAllowedHardSessions, MIN_HARD_SESSION_METERS, type Volume } from './guardrails';
import { sumMeters } from './meters';
import { isHardType } from './planSelectors';
import { MIN_RUN_DAY_COUNT } from './runDays';
import { REST_SLOT, type Slot } from './slots';

/** Returns the week at a lower `volume`. No run becomes longer or harder, and none moves. */
export function scaleSlots(
  slots: readonly Slot[],
  volume: Volume,
  maxRunMeters: number,
  isTaper: boolean,
): Slot[] {
  const plannedLongRunMeters = slots.find((slot) => slot.type === 'long')?.meters ?? 0;
  const longRunMeters = Math.min(plannedLongRunMeters, volume.longRunMeters);
  const distances = distributeDistance(
    volume.weekMeters - longRunMeters,
    slots.map(({ type, meters }) => ({
      weight: type === 'long' ? 0 : meters,
      maxMeters: Math.min(meters, maxRunMeters),
    })),
    MIN_RUN_DAY_COUNT - 1,
  );
  const scaledSlots = slots.map((slot, index) =>
    resizeSlot(slot, slot.type === 'long' ? longRunMeters : (distances[index] ?? 0)),
  );
  return limitHardSessions(scaledSlots, isTaper);
}

/** Shortens the runs in proportion until they fit `budgetMeters`. One left under 2 km may be dropped. */
export function trimSlots(slots: readonly Slot[], budgetMeters: number): Slot[] {
  if (sumMeters(slots) <= budgetMeters) return [...slots];
  const distances = distributeDistance(
    Math.max(0, budgetMeters),
    slots.map(({ meters }) => ({ weight: meters, maxMeters: meters })),
    1,
  );
  return slots.map((slot, index) => resizeSlot(slot, distances[index] ?? 0));
}

function resizeSlot(slot: Slot, meters: number): Slot {
  if (meters === slot.meters) return slot;
  if (meters === 0) return REST_SLOT;
  const isTooShort = isHardType(slot.type) && meters < MIN_HARD_SESSION_METERS;
  return { ...slot, type: isTooShort ? 'easy' : slot.type, meters };
}

function limitHardSessions(slots: Slot[], isTaper: boolean): Slot[] {
  const runCount = slots.filter((slot) => slot.meters > 0).length;
  const allowedCount = Math.max(
    isTaper ? 1 : 0,
    countAllowedHardSessions(sumMeters(slots), runCount),
  );
  const hardSlots = slots.filter((slot) => isHardType(slot.type));
  const excessSlots = hardSlots.slice(0, Math.max(0, hardSlots.length - allowedCount));
  return slots.map((slot) => (excessSlots.includes(slot) ? { ...slot, type: 'easy' } : slot));
}
