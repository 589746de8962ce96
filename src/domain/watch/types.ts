import type { LocalDate } from '../calendar/localDate';
import type { PaceRange } from '../fitness/types';
import type { Prescription } from '../plan/types';
import type { BadgeState } from '../readiness/badgeState';
import type { RunSummary } from '../runs/types';
import type { RecoveryAdvice } from '../today/types';
import type { ProfileStep } from '../today/workoutShape';

export type WatchSession = Prescription & { date: LocalDate };
export type WatchRun = Pick<RunSummary, 'distanceKm' | 'durationSec' | 'isEstimate'>;

interface WatchTarget {
  session: WatchSession;
  /** Null where the session is run by feel. */
  paceRange: PaceRange | null;
}

export type WatchDay =
  | (WatchTarget & { kind: 'run'; steps: ProfileStep[] })
  | (WatchTarget & { kind: 'raceDay'; goalTimeSec: number | null })
  | { kind: 'rest'; nextSession: WatchSession | null }
  | { kind: 'skipped'; session: WatchSession; nextSession: WatchSession | null }
  | { kind: 'done'; run: WatchRun }
  | { kind: 'afterRace'; finishSec: number | null; recoveryStage: RecoveryAdvice['stage'] }
  /** The plan has not been reshaped for this date, so its session can still change. */
  | { kind: 'outdated' }
  | { kind: 'beforePlan'; startDate: LocalDate }
  | { kind: 'noRace' }
  | { kind: 'free'; lastRun: (WatchRun & { date: LocalDate }) | null };

/** All that the watch face draws. JSON-safe, and independent of language and unit. */
export interface WatchSnapshot {
  /** The only date on which the snapshot may be shown. */
  date: LocalDate;
  /** Null for a free runner, and after the race, where the recovery advice replaces it. */
  readiness: BadgeState['kind'] | null;
  /** Null without an upcoming race, on race day and for a free runner. */
  daysToRace: number | null;
  day: WatchDay;
}
