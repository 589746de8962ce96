import type { PaceGuide } from '../fitness/types';
import type { Prescription } from '../plan/types';
import type { Run, RunSummary } from '../runs/types';
import type { DistanceUnit } from '../units/distance';
import type { StoredText } from '../workouts/types';

/** The main conclusion about a run. It selects the headline. */
export type Finding =
  | 'estimate'
  | 'noDistance'
  | 'gpsJump'
  | 'totalsOnly'
  | 'shortRun'
  | 'runWalk'
  | 'stops'
  | 'easyTooFast'
  | 'easyControlled'
  | 'longSteady'
  | 'evenPace'
  | 'unevenPace'
  | 'negativeSplit'
  | 'fade'
  | 'heartRateDrift'
  | 'repeatsEven'
  | 'repeatsFade'
  | 'repeatsUneven'
  | 'sustainedEffort'
  | 'fastFinish'
  | 'workOnTarget'
  | 'workTooFast'
  | 'workTooSlow'
  | 'workNotFound'
  | 'raceGoalMet'
  | 'raceWellPaced'
  | 'raceFade'
  | 'raceFinished';

export type ObservationKey =
  | 'summary'
  | 'estimate'
  | 'noDistance'
  | 'averageHr'
  | 'totalsOnly'
  | 'gpsJump'
  | 'typicalSplit'
  | 'splitTrend'
  | 'runWalk'
  | 'stops'
  | 'halves'
  | 'halvesFaster'
  | 'halvesSlower'
  | 'lateFade'
  | 'splitRange'
  | 'heartRateSteady'
  | 'heartRateDrift'
  | 'easyTooFast'
  | 'easyInRange'
  | 'easyNearRange'
  | 'easySlower'
  | 'repeats'
  | 'repeatsPlanned'
  | 'repeatsRange'
  | 'repeatsFade'
  | 'sustained'
  | 'plannedWork'
  | 'finish'
  | 'workNotFound'
  | 'targetMet'
  | 'targetFaster'
  | 'targetSlower'
  | 'raceResult'
  | 'raceTime'
  | 'goalMet'
  | 'goalMissed'
  | 'overDistance'
  | 'underDistance'
  | 'longestRecent'
  | 'lowerHeartRate'
  | 'fasterThanUsual'
  | 'slowerThanUsual';

export type TipTopic =
  | 'record'
  | 'calibrate'
  | 'gps'
  | 'build'
  | 'runWalk'
  | 'stops'
  | 'slowDown'
  | 'form'
  | 'startSlower'
  | 'evenEffort'
  | 'fuel'
  | 'drift'
  | 'recover'
  | 'firstRepeat'
  | 'holdTarget'
  | 'byEffort'
  | 'afterRace';

/** One sentence. A parameter's suffix gives its unit: `Km`, `Sec`, `Pace`, `Gap` or `Pct`. */
export interface Observation extends StoredText<ObservationKey> {
  /** Set where the sentence is about the splits of one unit, and is shown in that unit only. */
  unit?: DistanceUnit;
}

export interface Assessment {
  finding: Finding;
  observations: Observation[];
  tip: TipTopic;
}

export interface CoachNote extends Assessment {
  /** Selects one of the wordings of the headline and the tip. */
  variantIndex: number;
}

export interface CoachSession extends Prescription {
  /** The paces that applied before the run. Null with no evidence of fitness. */
  paces: PaceGuide | null;
  /** Set for the goal race only. */
  goalTimeSec: number | null;
}

export interface CoachInput {
  run: Omit<Run, 'id' | 'isExcludedFromBests' | 'hasStartTime'>;
  /** The session that the run completed by itself. */
  session: CoachSession | null;
  /** Runs that started before `run`. Those older than the comparison window are ignored. */
  earlierRuns: RunSummary[];
}
