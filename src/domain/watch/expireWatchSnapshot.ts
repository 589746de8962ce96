import type { LocalDate } from '../calendar/localDate';
import type { WatchSnapshot } from './types';

/** Returns `snapshot` on its own date, and one with no session or readiness on any other. */
export function expireWatchSnapshot(snapshot: WatchSnapshot, today: LocalDate): WatchSnapshot {
  if (snapshot.date === today) return snapshot;
  return { date: today, readiness: null, daysToRace: null, day: { kind: 'outdated' } };
}
