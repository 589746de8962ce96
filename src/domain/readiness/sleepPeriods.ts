import { MS_PER_MINUTE } from '../calendar/localDate';
import type { TimeInterval } from './types';

/** Asleep intervals at most this far apart belong to one sleep period. */
const MAX_AWAKE_GAP_MS = 180 * MS_PER_MINUTE;

/** A shorter period is a nap, whose heart values are not comparable with a night's. */
const MIN_SLEEP_WINDOW_MS = 180 * MS_PER_MINUTE;

export interface SleepPeriod extends TimeInterval {
  /** Length of the union of the period's asleep intervals. */
  asleepMs: number;
}

/** Groups asleep intervals, which overlap when several apps write them, into periods. */
export function findSleepPeriods(asleep: readonly TimeInterval[]): SleepPeriod[] {
  const intervals = asleep
    .filter(({ startMs, endMs }) => endMs > startMs)
    .sort((a, b) => a.startMs - b.startMs);
  const periods: SleepPeriod[] = [];
  for (const { startMs, endMs } of intervals) {
    const period = periods.at(-1);
    if (!period || startMs - period.endMs > MAX_AWAKE_GAP_MS) {
      periods.push({ startMs, endMs, asleepMs: endMs - startMs });
    } else if (endMs > period.endMs) {
      period.asleepMs += endMs - Math.max(startMs, period.endMs);
      period.endMs = endMs;
    }
  }
  return periods;
}

/** Returns the sleep periods that are long enough to take heart values from. */
export function findSleepWindows(asleep: readonly TimeInterval[]): SleepPeriod[] {
  return findSleepPeriods(asleep).filter(({ asleepMs }) => asleepMs >= MIN_SLEEP_WINDOW_MS);
}
