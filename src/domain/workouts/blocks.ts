import { roundToDecimals } from '../math/rounding';
import type { RaceDistance } from '../plan/race';
import type { PaceZone, WorkoutBlock, WorkoutStep } from './types';

/** The zone nearest to race pace. */
export const RACE_PACE_ZONE: Record<RaceDistance, PaceZone> = {
  '5k': 5,
  '10k': 4,
  half: 3,
  marathon: 3,
};

export function createSingleBlock(
  kind: WorkoutStep['kind'],
  distanceKm: number,
  zone: PaceZone,
): WorkoutBlock {
  return { repeatCount: 1, steps: [{ kind, distanceKm, zone }] };
}

/** Subtracts without the binary fraction error that would show in stored steps. */
export function subtractKm(totalKm: number, usedKm: number): number {
  return roundToDecimals(totalKm - usedKm, 6);
}

/** Returns the item at `index`, wrapping around the end of `items`. */
export function getCyclicItem<Item>(items: readonly [Item, ...Item[]], index: number): Item {
  return items[index % items.length] ?? items[0];
}
