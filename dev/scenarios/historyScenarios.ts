import type { DevEnvironment } from '../devEnvironment';
import { generateRunHistory } from '../runs/generateRunHistory';
import type { ScenarioGroup } from './scenario';
import { seedTraining } from './seedTraining';
import { countImportedRuns } from '@/db/runQueries';
import { addLocalDays, DAYS_PER_WEEK } from '@/domain/calendar/localDate';
import type { AccountServices } from '@/services/appServices';
import { getToday } from '@/services/clock';
import { syncDay } from '@/services/syncDay';

const RUNS_PER_WEEK = 5;
const HISTORY_WEEK_COUNT = 3;
/** The plan's first seven weeks, and the history before them. */
const SEEDED_WEEK_COUNT = 7 + HISTORY_WEEK_COUNT;

/** Seeds week 7 of a marathon plan, then imports older runs until there are `runCount`. */
export async function seedRunCount(
  environment: DevEnvironment,
  runCount: number,
): Promise<AccountServices> {
  const { clock, health } = environment;
  const services = await seedTraining(environment, { historyWeekCount: HISTORY_WEEK_COUNT });
  const missingCount = runCount - countImportedRuns(services.db);
  const olderRuns = generateRunHistory({
    endDate: addLocalDays(getToday(clock), -SEEDED_WEEK_COUNT * DAYS_PER_WEEK),
    weekCount: Math.ceil(missingCount / RUNS_PER_WEEK),
    weeklyKm: 44,
    timeZone: clock.getTimeZone(),
  });
  // Samples are slow to generate, and only Run Detail reads those of an older run.
  health.addRuns(olderRuns.slice(0, missingCount).map((run) => ({ ...run, recipe: undefined })));
  await syncDay(services);
  return services;
}

export const historyScenarios: ScenarioGroup = {
  'history-50': {
    description: 'Week 7 with 50 runs, for the benchmarks',
    prepare: (environment) => seedRunCount(environment, 50),
  },
  'history-5000': {
    description: 'Week 7 with 5,000 runs, for the benchmarks. It loads slowly',
    prepare: (environment) => seedRunCount(environment, 5000),
  },
};
