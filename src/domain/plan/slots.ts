import type { SessionType } from '../workouts/types';
import { DISTANCE_STEP_METERS, floorMeters, toMeters } from './meters';
import { isHardType } from './planSelectors';
import type { Prescription } from './types';

/** A day's type and distance, before `createWorkout` fills in its content. */
export interface Slot {
  type: SessionType;
  meters: number;
  allowsIntensity: boolean;
}

export const REST_SLOT: Slot = { type: 'rest', meters: 0, allowsIntensity: true };

/** Has no distance, which keeps the goal race outside weekly totals, guardrails and reshaping. */
export const GOAL_RACE_SLOT: Slot = { type: 'race', meters: 0, allowsIntensity: true };

const HARD_TO_EASY_RATIO = 0.8;
export const LONG_TO_EASY_RATIO = 0.6;

export function toSlot({ type, targetKm }: Prescription): Slot {
  return { type, meters: toMeters(targetKm), allowsIntensity: true };
}

export function isSameLoad(first: Slot, second: Slot): boolean {
  return first.type === second.type && first.meters === second.meters;
}

/** Hard sessions and tune-up races. */
export function isIntenseSlot(slot: Slot): boolean {
  return isHardType(slot.type) || slot.type === 'race';
}

/** Returns `slot` at `ratio` of its distance, in zones 1–2. */
export function reduceSlot(slot: Slot, type: 'easy' | 'long', ratio: number): Slot {
  const meters = Math.max(DISTANCE_STEP_METERS, floorMeters(slot.meters * ratio));
  return { type, meters, allowsIntensity: false };
}

/** Returns the easy run that replaces the run of `slot`. */
export function toEasySlot(slot: Slot): Slot {
  if (slot.type === 'long') return reduceSlot(slot, 'easy', LONG_TO_EASY_RATIO);
  return reduceSlot(slot, 'easy', isIntenseSlot(slot) ? HARD_TO_EASY_RATIO : 1);
}
