import type { LocalDate, Weekday } from '../calendar/localDate';
import type { Race } from '../plan/race';
import type {
  ChangeReason,
  GapSummary,
  LinkSuggestion,
  Plan,
  PlanEdit,
  Session,
  SoreNiggleState,
  TrainingWeek,
} from '../plan/types';
import type { DayCheck, Niggle } from '../readiness/types';
import type { RunSummary } from '../runs/types';

export interface TodayInput {
  today: LocalDate;
  race: Race;
  plan: Plan;
  edits: PlanEdit[];
  runs: RunSummary[];
  dayChecks: DayCheck[];
}

/** The totals of one run, or of the recordings that count as one. */
export type CombinedRunTotals = Pick<
  RunSummary,
  'distanceKm' | 'durationSec' | 'avgHr' | 'isEstimate'
>;

/** Why a session is unchanged on a morning that would ease a harder one. */
export type UnchangedNote = 'keptOriginal' | 'alreadyEasy' | 'alreadyRest' | 'raceCaution';

export interface PlanDayState {
  kind: 'run' | 'rest' | 'done' | 'skipped';
  session: Session;
  /** The stored plan was computed for an earlier date, and the daily sync has yet to reshape it. */
  isOutdated: boolean;
  daysToRace: number;
  week: TrainingWeek;
  weekCount: number;
  weekSessions: Session[];
  /** All running in `week`, linked to a session or not. */
  weekRunKm: number;
  /** The run that completed `session`. */
  run: CombinedRunTotals | null;
  nextSession: Session | null;
  sleptBadly: boolean;
  niggle: Niggle | null;
  /** True during a sore niggle or an illness. */
  isRecovering: boolean;
  /** Explains the day in place of the workout's own reason. */
  changeReason: ChangeReason | null;
  unchangedNote: UnchangedNote | null;
}

export type RecoveryAdvice =
  | { stage: 'rest'; remainingDayCount: number; easyEndDate: LocalDate }
  | { stage: 'easy'; easyEndDate: LocalDate }
  | { stage: 'recovered' };

export interface AfterRaceState {
  kind: 'afterRace';
  /** Its `durationSec` includes pauses. Null where no run was recorded on race day. */
  run: CombinedRunTotals | null;
  /** The first recording of `run`. */
  runId: string | null;
  /** False where `run` is too short to be the whole race, or is an estimate. */
  isFinished: boolean;
  recovery: RecoveryAdvice;
}

/** `beforePlan` follows a change of clock or time zone to a date before `race.startDate`. */
export type TodayState = PlanDayState | AfterRaceState | { kind: 'beforePlan' };

export type NoticeDetails =
  | { kind: 'sore'; sore: SoreNiggleState }
  | { kind: 'illness' }
  | { kind: 'link'; suggestion: LinkSuggestion }
  | { kind: 'gap'; gap: GapSummary }
  | { kind: 'missed'; missedSession: Session; changedSession: Session | null }
  | { kind: 'missedWeekday'; weekday: Weekday }
  | { kind: 'shortLongRun'; longestRunKm: number };

/** `id` stays the same for as long as the notice has the same subject. */
export type Notice = NoticeDetails & { id: string };
