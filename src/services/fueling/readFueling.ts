import type { AccountServices } from '../appServices';
import type { Training } from '../plan/readTraining';
import { findFuelSettings, listFuelLogsSince, listLatestFuelLogs } from '@/db/fuelingQueries';
import { getProfile } from '@/db/profileQueries';
import { estimateWorkoutSec } from '@/domain/fitness/duration';
import { estimateFinishSec, type FinishEstimate } from '@/domain/fitness/prediction';
import { buildFuelPlan } from '@/domain/fueling/buildFuelPlan';
import { GUT_TRAINING_LOG_COUNT } from '@/domain/fueling/carbRate';
import { assessGutTraining, type GutTraining } from '@/domain/fueling/gutTraining';
import { findPracticeRun, isPromptDue, type PracticeContext } from '@/domain/fueling/practice';
import { DEFAULT_FUEL_SETTINGS } from '@/domain/fueling/settings';
import type { FuelLog, FuelPlan, FuelSettings, PracticeRun } from '@/domain/fueling/types';
import { findSession } from '@/domain/plan/planSelectors';
import type { Race } from '@/domain/plan/race';
import type { Session } from '@/domain/plan/types';
import { computePrescribedPaces } from '@/domain/planHistory/planFitness';

/** What is stored about fueling for one race. Both lists of logs are newest first. */
export interface FuelingRecords {
  settings: FuelSettings;
  weightKg: number | null;
  caffeineOk: boolean;
  /** Those that decide the carbohydrate rate, including logs of an archived race. */
  latestLogs: FuelLog[];
  planLogs: FuelLog[];
}

export interface Fueling extends FuelingRecords {
  race: Race;
  finish: FinishEstimate;
  fuelPlan: FuelPlan;
  gutTraining: GutTraining;
  practiceContext: PracticeContext;
  /** Newest first. */
  unloggedRuns: PracticeRun[];
}

export function readFuelingRecords(
  { db }: Pick<AccountServices, 'db'>,
  race: Race,
): FuelingRecords {
  const { weightKg, caffeineOk } = getProfile(db);
  return {
    settings: findFuelSettings(db, race.id) ?? DEFAULT_FUEL_SETTINGS,
    weightKg,
    caffeineOk,
    latestLogs: listLatestFuelLogs(db, GUT_TRAINING_LOG_COUNT),
    planLogs: listFuelLogsSince(db, race.startDate),
  };
}

/** Without a goal or a prediction, the race session's estimate includes its walk breaks. */
function estimateFinish({ race, plan, fitness }: Training): FinishEstimate {
  const finish = estimateFinishSec(race, fitness);
  const session = findSession(plan, race.date);
  return finish.source === 'default' && session?.type === 'race'
    ? { ...finish, durationSec: estimateWorkoutSec(session.workout, null) }
    : finish;
}

export function deriveFueling(training: Training, records: FuelingRecords): Fueling {
  const { race, plan, paces, runs } = training;
  const { settings, weightKg, caffeineOk, latestLogs: logs, planLogs } = records;
  const finish = estimateFinish(training);
  const { durationSec } = finish;
  const practiceContext = { raceDurationSec: durationSec, gel: settings.gel, logs, paces, runs };
  // A run changes the paces, and with them the servings. A prompt repeats those of the morning's note.
  const createSessionContext = (session: Session): PracticeContext =>
    session.type === 'long' && isPromptDue(session, training.today)
      ? { ...practiceContext, paces: computePrescribedPaces(training, session.date) }
      : practiceContext;
  return {
    ...records,
    race,
    finish,
    fuelPlan: buildFuelPlan({ ...settings, durationSec, weightKg, caffeineOk, logs }),
    gutTraining: assessGutTraining(logs, durationSec),
    practiceContext,
    unloggedRuns: plan.sessions
      .filter(({ status, date }) => status === 'done' && !planLogs.some((log) => log.date === date))
      .flatMap((session) => findPracticeRun(session, createSessionContext(session)) ?? [])
      .reverse(),
  };
}
