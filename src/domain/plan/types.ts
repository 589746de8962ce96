import type { LocalDate } from '../calendar/localDate';
import type { DayCheck } from '../readiness/types';
import type { RunSummary } from '../runs/types';
import type { Phase, SessionType, Workout } from '../workouts/types';
import type { Race } from './race';

/** A rest session is never `done` or `missed`: it stays `planned` or `reshaped`. */
export type SessionStatus = 'planned' | 'done' | 'missed' | 'skipped' | 'reshaped';

/** Why a session or week differs from what was planned. Its text is `changes.reasons.<reason>`. */
export type ChangeReason =
  | 'sleptBadly'
  | 'readiness'
  | 'mildNiggle'
  | 'soreRest'
  | 'soreReturn'
  | 'illnessRest'
  | 'illnessReturn'
  | 'awayRest'
  | 'awayEasy'
  | 'raceRest'
  | 'raceEasy'
  | 'tuneUp'
  | 'beforeTuneUp'
  | 'afterTuneUp'
  | 'tuneUpWeek'
  | 'gap'
  | 'moved'
  | 'skipped'
  | 'spacing'
  | 'longRunShare'
  | 'longRunToEasy'
  | 'singleRunCap'
  | 'lowCompletion'
  | 'recentVolume'
  | 'reprojected'
  | 'restored'
  | 'raceEdited';

export interface Prescription {
  type: SessionType;
  targetKm: number;
  /** Holds the session's `paceZone` and `reason`, with its name and steps. */
  workout: Workout;
}

/** One date of the plan. A tune-up race has the type `race` too: the goal race is on `race.date`. */
export interface Session extends Prescription {
  /** Derived from `raceId` and `date`, so it survives reshaping and rebuilding. */
  id: string;
  raceId: string;
  date: LocalDate;
  /** 0 in a lead-in. */
  weekNumber: number;
  fuelPractice: boolean;
  status: SessionStatus;
  /** The runs that complete the session: several for a split recording. */
  runIds: string[];
  /** What was planned before an event changed it. Null for an unchanged or re-projected session. */
  original: Prescription | null;
  changeReason: ChangeReason | null;
}

export interface WeekVolume {
  /** 0 for a lead-in. A race edit that shifts the week boundaries adds a second lead-in. */
  number: number;
  phase: Phase;
  isStepBack: boolean;
  /** Fixed when the week starts and lowered only by the gap rule. Excludes the goal race. */
  plannedKm: number;
  /** The long run as planned before reshaping. 0 in a lead-in and in race week. */
  longRunKm: number;
}

/** Identified by `startDate`. Has 7 dates, except a lead-in and a week cut short by a race edit. */
export interface TrainingWeek extends WeekVolume {
  startDate: LocalDate;
  endDate: LocalDate;
  /** Set where `plannedKm` is under the saved plan's. */
  changeReason: ChangeReason | null;
}

export interface Plan {
  /** The date for which the plan was last built or reshaped. */
  computedOn: LocalDate;
  weeks: TrainingWeek[];
  /** One session for every date from `race.startDate` to `race.date`, in date order. */
  sessions: Session[];
}

/** The last date without running after a race, and the last with easy running only. */
export interface RecoveryDates {
  restEndDate: LocalDate;
  easyEndDate: LocalDate;
}

export type PlanEditDetails =
  | { kind: 'skip'; date: LocalDate }
  /** Exchanges the sessions of two dates. A move is an exchange with a rest day. */
  | { kind: 'move'; date: LocalDate; toDate: LocalDate }
  | { kind: 'away'; date: LocalDate; endDate: LocalDate; mode: 'rest' | 'easy' }
  /** Added with a race that is saved while the runner recovers from the one before. */
  | ({ kind: 'raceRecovery' } & RecoveryDates)
  | { kind: 'illnessStart' }
  /** The runner is better and has had 24 hours without fever. */
  | { kind: 'illnessEnd' }
  | { kind: 'tuneUp'; date: LocalDate; distanceKm: number }
  /** Overrides readiness `easy` on `date`. */
  | { kind: 'keepOriginal'; date: LocalDate }
  /** `date` is the session's. The latest link or unlink of a run holds. */
  | { kind: 'linkRun'; date: LocalDate; runId: string }
  | { kind: 'unlinkRun'; runId: string };

export type PlanEdit = PlanEditDetails & { id: string; madeOn: LocalDate };

export interface ReshapeInput {
  race: Race;
  /** The result of `buildPlan` or `rebuildPlan`. Reshaping never changes it. */
  savedPlan: Plan;
  /** The last result of `reshapePlan`, or `savedPlan` straight after a build or rebuild. */
  previousPlan: Plan;
  /** Those within `getReshapeRange(race)`, in any order. */
  runs: RunSummary[];
  /** Those within `getReshapeRange(race)`, in any order. */
  dayChecks: DayCheck[];
  /** All edits of the race and of every illness, in the order made. */
  edits: PlanEdit[];
  today: LocalDate;
  easyPaceSecPerKm: number | null;
}

/** One row of "See what changed". */
export interface SessionChange {
  date: LocalDate;
  before: Prescription;
  after: Prescription;
  reason: ChangeReason;
}

export interface WeekChange {
  weekNumber: number;
  startDate: LocalDate;
  beforeKm: number;
  afterKm: number;
  reason: ChangeReason;
}

export interface PlanDiff {
  /** Changes in the current week, and later ones that an event made directly. */
  sessions: SessionChange[];
  /** Later weeks whose distance was re-projected. */
  weeks: WeekChange[];
}

/** Its text is `changes.moveRefusals.<refusal>`. */
export type MoveRefusal =
  | 'notMovable'
  | 'dayUnavailable'
  | 'hardNextToHard'
  | 'hardNextToLong'
  | 'longNextToLong'
  | 'runWalkSpacing'
  | 'tooCloseToRace';

export interface MoveTarget {
  /** The session now on the target date: a rest day makes it a move, a run makes it a swap. */
  session: Session;
  refusal: MoveRefusal | null;
}

/** Its text is `changes.tuneUpRefusals.<refusal>`, with `minDistance` and `maxDistance`. */
export type TuneUpRefusal = 'notEligible' | 'tooShort' | 'tooLong' | 'tooCloseToRace';

export interface LinkSuggestion {
  run: RunSummary;
  session: Session;
}

export interface SoreNiggleState {
  /** 1 on the day of the first report. */
  dayCount: number;
  /** The runner has not reported on the niggle today. */
  isFollowUpDue: boolean;
  /** From the fourth day in a row: prompt rest and a clinician. */
  shouldPromptRest: boolean;
}

export interface IllnessState {
  /** 1 on the day of the report. */
  dayCount: number;
}

export interface GapSummary {
  /** The first date without running. */
  startDate: LocalDate;
  dayCount: number;
  resumeWeekKm: number;
}
