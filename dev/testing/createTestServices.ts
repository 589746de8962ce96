import { createFakeClock } from '../clock-fake';
import { createNodeDriver } from '../database/nodeDriver';
import { createDevEnvironment, type DevEnvironment } from '../devEnvironment';
import { SCENARIO_DATE } from '../scenarios/scenario';
import type { DatabaseDriver } from '@/db/databasePool';
import type { LocalDate } from '@/domain/calendar/localDate';
import { openAccountServices, type AccountServices } from '@/services/appServices';

export interface TestOptions {
  /** The clock is frozen at 07:04 on this date. By default it is Wednesday 2027-02-17. */
  today?: LocalDate;
  timeZone?: string;
  databaseDriver?: DatabaseDriver;
}

/** A signed-out environment with the in-memory API. */
export function createTestEnvironment(options: TestOptions = {}): DevEnvironment {
  const { today = SCENARIO_DATE, timeZone = 'UTC', databaseDriver = createNodeDriver() } = options;
  const clock = createFakeClock(timeZone, () => 0);
  clock.setDate(today);
  return createDevEnvironment({ clock, databaseDriver });
}

export type TestServices = AccountServices & DevEnvironment;

/** An account's services on an empty database, with the controls of the fakes. */
export async function createTestServices(options?: TestOptions): Promise<TestServices> {
  const environment = createTestEnvironment(options);
  return { ...(await openAccountServices(environment.services, 'test')), ...environment };
}
