import type { DevEnvironment } from '../devEnvironment';
import { seedTraining, type TrainingSeed } from '../scenarios/seedTraining';
import { createTestEnvironment } from './createTestServices';
import { getPlan } from '@/db/planQueries';
import { findCurrentRace } from '@/db/raceQueries';
import type { LocalDate } from '@/domain/calendar/localDate';
import { findSession } from '@/domain/plan/planSelectors';
import type { Race } from '@/domain/plan/race';
import type { Plan, Session } from '@/domain/plan/types';
import type { AccountServices } from '@/services/appServices';

export interface TestTraining extends DevEnvironment {
  services: AccountServices;
  race: Race;
  readPlan: () => Plan;
  readSession: (date: LocalDate) => Session | null | undefined;
}

/** A runner partway through a plan: by default in week 7, on 2027-02-17, with a tempo run today. */
export async function createTestTraining(seed?: TrainingSeed): Promise<TestTraining> {
  const environment = createTestEnvironment();
  const services = await seedTraining(environment, { historyWeekCount: 5, ...seed });
  const race = findCurrentRace(services.db);
  if (!race) throw new Error('seedTraining saved no race');
  const readPlan = (): Plan => getPlan(services.db, race.id);
  return {
    ...environment,
    services,
    race,
    readPlan,
    readSession: (date) => findSession(readPlan(), date),
  };
}
