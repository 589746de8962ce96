import type { Assessment, CoachNote } from './types';

/** Every headline and tip has this many wordings. */
const VARIANT_COUNT = 3;

/**
 * Selects the wording that no note with the same finding or tip uses, else the one whose use is
 * furthest away. `nearbyNotes` are ordered from the nearest run to the furthest.
 */
export function selectVariantIndex(assessment: Assessment, nearbyNotes: CoachNote[]): number {
  const usedIndexes = nearbyNotes
    .filter(({ finding, tip }) => finding === assessment.finding || tip === assessment.tip)
    .map(({ variantIndex }) => variantIndex);
  const distances = Array.from({ length: VARIANT_COUNT }, (_, variantIndex) =>
    usedIndexes.includes(variantIndex) ? usedIndexes.indexOf(variantIndex) : Infinity,
  );
  return distances.indexOf(Math.max(...distances));
}
