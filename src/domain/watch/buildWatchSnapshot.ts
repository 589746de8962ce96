import { countDaysBetween, type LocalDate } from '../calendar/localDate';
import type { PaceGuide } from '../fitness/types';
import type { Session } from '../plan/types';
import { getBadgeState } from '../readiness/badgeState';
import { computeReadiness } from '../readiness/computeReadiness';
import { getRecoveryKind, type HealthReports } from '../readiness/getRecoveryKind';
import type { StoredDayCheck } from '../readiness/types';
import type { RunSummary } from '../runs/types';
import { deriveTodayState } from '../today/deriveTodayState';
import type { PlanDayState, TodayInput } from '../today/types';
import { findMainPaceRange, listProfileSteps } from '../today/workoutShape';
import type { WatchDay, WatchRun, WatchSession, WatchSnapshot } from './types';

type WatchTraining = TodayInput & { paces: PaceGuide | null };

export interface WatchInput {
  today: LocalDate;
  isPro: boolean;
  healthReports: HealthReports;
  /** Null where no race is set. */
  training: WatchTraining | null;
  /** Those of the readiness baseline, up to `today`. */
  dayChecks: StoredDayCheck[];
  isHealthConnected: boolean;
  lastRun: RunSummary | null;
}

export function buildWatchSnapshot(input: WatchInput): WatchSnapshot {
  const { today, isPro, training, dayChecks, isHealthConnected, lastRun } = input;
  if (!isPro) {
    const run = lastRun && { ...toWatchRun(lastRun), date: lastRun.date };
    return { date: today, readiness: null, daysToRace: null, day: { kind: 'free', lastRun: run } };
  }

  const recoveryKind = getRecoveryKind(training, input.healthReports);
  const assessment = computeReadiness(dayChecks, today);
  const badgeState = getBadgeState(assessment, { recoveryKind, isHealthConnected });
  const day: WatchDay = training ? buildTrainingDay(training) : { kind: 'noRace' };
  const daysToRace = training ? countDaysBetween(today, training.race.date) : 0;
  return {
    date: today,
    readiness: day.kind === 'afterRace' ? null : badgeState.kind,
    daysToRace: daysToRace > 0 ? daysToRace : null,
    day,
  };
}

function buildTrainingDay(training: WatchTraining): WatchDay {
  const state = deriveTodayState(training);
  if (state.kind === 'beforePlan')
    return { kind: 'beforePlan', startDate: training.race.startDate };
  if (state.kind === 'afterRace') {
    const finishSec = state.isFinished && state.run ? state.run.durationSec : null;
    return { kind: 'afterRace', finishSec, recoveryStage: state.recovery.stage };
  }
  return state.isOutdated ? { kind: 'outdated' } : buildPlanDay(state, training);
}

function buildPlanDay(state: PlanDayState, { race, paces }: WatchTraining): WatchDay {
  const session = toWatchSession(state.session);
  // While the runner recovers, the date of the next run is not known.
  const nextSession =
    state.nextSession && !state.isRecovering ? toWatchSession(state.nextSession) : null;
  if (state.run) return { kind: 'done', run: toWatchRun(state.run) };
  if (state.kind === 'rest') return { kind: 'rest', nextSession };
  if (state.kind === 'skipped') return { kind: 'skipped', session, nextSession };

  const paceRange = findMainPaceRange(session.workout, paces);
  return state.daysToRace === 0
    ? { kind: 'raceDay', session, paceRange, goalTimeSec: race.goalTimeSec }
    : { kind: 'run', session, paceRange, steps: listProfileSteps(session.workout, paces) };
}

function toWatchSession({ date, type, targetKm, workout }: Session): WatchSession {
  return { date, type, targetKm, workout };
}

function toWatchRun({ distanceKm, durationSec, isEstimate }: WatchRun): WatchRun {
  return { distanceKm, durationSec, isEstimate };
}
