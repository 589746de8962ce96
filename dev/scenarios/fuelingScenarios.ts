import type { DevEnvironment } from '../devEnvironment';
import { generateFakeNights } from '../nights-fake';
import type { Scenario, ScenarioGroup } from './scenario';
import { followPlan, seedTraining, type TrainingSeed } from './seedTraining';
import { upsertFuelLog } from '@/db/fuelingQueries';
import { addLocalDays } from '@/domain/calendar/localDate';
import type { GutScore } from '@/domain/fueling/types';
import type { AccountServices } from '@/services/appServices';
import { getToday } from '@/services/clock';
import { deriveFueling, readFuelingRecords, type Fueling } from '@/services/fueling/readFueling';
import { readTraining } from '@/services/plan/readTraining';

interface FuelingSeed extends TrainingSeed {
  /** For the latest long runs, oldest first. */
  gutScores?: GutScore[];
  /** The days for which the runner then follows the plan without logging. */
  laterDayCount?: number;
}

const NIGHT_COUNT = 15;

export function readFueling(services: AccountServices): Fueling {
  const training = readTraining(services);
  if (!training) throw new Error('readFueling requires a saved race');
  return deriveFueling(training, readFuelingRecords(services, training.race));
}

/** Logs the latest unlogged long runs as their notes prescribe. `gutScores` are oldest first. */
export function seedFuelLogs(services: AccountServices, gutScores: GutScore[]): void {
  const runs = readFueling(services).unloggedRuns.slice(0, gutScores.length).reverse();
  gutScores.forEach((gutScore, index) => {
    const run = runs[index];
    if (!run) throw new RangeError(`gutScores has more entries than the ${runs.length} long runs`);
    upsertFuelLog(services.db, { ...run, gutScore });
  });
}

async function seedFueling(environment: DevEnvironment, seed: FuelingSeed): Promise<void> {
  const services = await seedTraining(environment, seed);
  seedFuelLogs(services, seed.gutScores ?? []);
  const endDate = addLocalDays(getToday(environment.clock), seed.laterDayCount ?? 0);
  environment.health.addNights(generateFakeNights(endDate, NIGHT_COUNT));
  await followPlan(environment, services, endDate);
}

function createScenario(description: string, seed: FuelingSeed): Scenario {
  return { description, prepare: (environment) => seedFueling(environment, seed) };
}

const SHORT_PLAN: TrainingSeed = { daysToRace: 25, leadDayCount: 34 };

export const fuelingScenarios: ScenarioGroup = {
  'fueling-prompt': createScenario('The morning after a long run that has no fuel log', {
    gutScores: [4, 2, 3, 3, 4, 5],
    laterDayCount: 4,
  }),
  'fueling-unlocked': createScenario('Three comfortable long runs unlock 90 g/h', {
    gutScores: [4, 3, 4, 4, 5, 5],
    daysToRace: 53,
    laterDayCount: 3,
  }),
  'fueling-upset': createScenario('An upset stomach on the last long run', {
    gutScores: [4, 5, 2],
  }),
  'fueling-caffeine': createScenario('A marathon at 80 kg with caffeine', {
    ...SHORT_PLAN,
    account: { weightKg: 80, caffeineOk: true },
  }),
  'fueling-carb-load': createScenario('A marathon in 3 days at 70 kg', {
    daysToRace: 3,
    leadDayCount: 34,
  }),
  'fueling-5k': createScenario('A 5K without a goal time', {
    ...SHORT_PLAN,
    account: { caffeineOk: true },
    setup: { name: null, distance: '5k', goalTimeSec: null },
  }),
  'fueling-no-weight': createScenario('A half marathon without a body weight', {
    ...SHORT_PLAN,
    account: { weightKg: null },
    setup: { name: null, distance: 'half', goalTimeSec: null },
  }),
};
