import type { Pause } from './types';

/** A watch can write a resume event as it ends a paused workout. */
const FINAL_PAUSE_TOLERANCE_SEC = 2;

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

/** Returns `elapsedSec` without a pause that lasts until the recording ends. */
export function trimFinalPause(pauses: Pause[], elapsedSec: number): number {
  const finalPause = pauses.find(({ endSec }) => endSec >= elapsedSec - FINAL_PAUSE_TOLERANCE_SEC);
  return Math.min(elapsedSec, finalPause?.startSec ?? elapsedSec);
}
