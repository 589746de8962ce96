import type { DistanceSample } from './types';

const MAX_INTERVAL_SPEED_MPS = 12;
const MIN_INTERVAL_SEC = 1;
const MAX_SUSTAINED_SPEED_MPS = 8;
const SUSTAINED_WINDOW_SEC = 30;

/** Returns the index of each sample that ends an interval within a GPS jump. Linear time. */
export function findJumpIndexes(samples: DistanceSample[]): Set<number> {
  const jumpIndexes = new Set<number>();
  let windowStartIndex = 0;
  let lastFlaggedIndex = 0;

  samples.forEach((sample, index) => {
    if (getSpeedMps(samples[index - 1], sample) > MAX_INTERVAL_SPEED_MPS) {
      jumpIndexes.add(index);
      // The window restarts, or this one interval would flag the 30 s on each side of it.
      windowStartIndex = index;
      return;
    }
    while (fillsWindow(samples[windowStartIndex + 1], sample)) windowStartIndex++;
    const windowStart = samples[windowStartIndex];
    if (!fillsWindow(windowStart, sample)) return;
    if (getSpeedMps(windowStart, sample) <= MAX_SUSTAINED_SPEED_MPS) return;

    lastFlaggedIndex = Math.max(lastFlaggedIndex, windowStartIndex);
    while (lastFlaggedIndex < index) jumpIndexes.add(++lastFlaggedIndex);
  });
  return jumpIndexes;
}

function fillsWindow(start: DistanceSample | undefined, end: DistanceSample): boolean {
  return start !== undefined && end.elapsedSec - start.elapsedSec >= SUSTAINED_WINDOW_SEC;
}

function getSpeedMps(start: DistanceSample | undefined, end: DistanceSample): number {
  if (!start) return 0;
  const intervalSec = Math.max(MIN_INTERVAL_SEC, end.elapsedSec - start.elapsedSec);
  return (end.distanceM - start.distanceM) / intervalSec;
}
