import type { DevEnvironment } from '../devEnvironment';
import { generateRunHistory } from '../runs/generateRunHistory';
import type { ScenarioGroup } from './scenario';
import { seedAccount } from './seedAccount';
import { seedRace } from './seedTraining';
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
  services: AccountServices,
  runCount: number,
): Promise<void> {
  const { clock, health } = environment;
  await seedRace(environment, services, { historyWeekCount: HISTORY_WEEK_COUNT });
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
}

export const historyScenarios: ScenarioGroup = {
  'history-50': {
    description: 'Week 7 with 50 runs, for the benchmarks',
    prepare: async (environment) => seedRunCount(environment, await seedAccount(environment), 50),
  },
  'history-5000': {
    description: 'Week 7 with 5,000 runs, for the benchmarks. It loads slowly',
    prepare: async (environment) => seedRunCount(environment, await seedAccount(environment), 5000),
  },
};
