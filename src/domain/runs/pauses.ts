import type { Pause } from './types';

/** Returns how many seconds from `startSec` to `endSec` lie inside the disjoint `pauses`. */
export function sumPausedSec(pauses: Pause[], startSec: number, endSec: number): number {
  let pausedSec = 0;
  for (const pause of pauses) {
    pausedSec += Math.max(0, Math.min(endSec, pause.endSec) - Math.max(startSec, pause.startSec));
  }
  return pausedSec;
}

export function isPaused(pauses: Pause[], elapsedSec: number): boolean {
  return pauses.some(({ startSec, endSec }) => elapsedSec > startSec && elapsedSec < endSec);
}
