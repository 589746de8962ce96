import { readFueling, seedFuelLogs } from '@dev/scenarios/fuelingScenarios';
import { createTestTraining } from '@dev/testing/createTestTraining';
import { expect, it } from 'vitest';

import { editProfile } from '../account/editProfile';
import { editRace } from '../plan/editRace';
import { deleteRace } from '../plan/deleteRace';
import { saveRace } from '../plan/saveRace';
import { deleteRun } from '../runs/deleteRun';
import {
  deleteFuelLog,
  listLatestFuelLogs,
  upsertFuelLog,
  upsertFuelSettings,
} from '@/db/fuelingQueries';
import { fuelLogs, fuelPlans } from '@/db/schema/fueling';
import { runs } from '@/db/schema/runs';
import type { FuelLog } from '@/domain/fueling/types';

const LARGE_GEL_SETTINGS = { gel: { carbsG: 40, sodiumMg: 20 }, weather: 'hot' } as const;
const LAST_LONG_RUN_DATE = '2027-02-13';

/** A runner whose last three long runs each had 6 gels and a comfortable stomach. */
async function createTrainedRunner() {
  const training = await createTestTraining();
  const { services } = training;
  seedFuelLogs(services, [4, 5, 4]);
  for (const log of readFueling(services).latestLogs) {
    upsertFuelLog(services.db, { ...log, servings: { ...log.servings, gelCount: 6 } });
  }
  return training;
}

const listGelSizes = (logs: FuelLog[]) => logs.map(({ gel }) => gel.carbsG);

it('prefills the latest long run from its note', async () => {
  const { services } = await createTestTraining();
  expect(readFueling(services).unloggedRuns[0]).toMatchObject({
    date: LAST_LONG_RUN_DATE,
    servings: { gelCount: 5, waterMl: 950, sportsDrinkMl: 0 },
  });
});

it('prefills the servings of the morning’s note after a result has changed the paces', async () => {
  // With a Wednesday race and Monday long runs, the latest is two days old and still prompted for.
  const { services, race } = await createTestTraining({ daysToRace: 70, setup: { longRunDay: 1 } });
  const { servings } = readFueling(services).unloggedRuns[0] ?? {};

  const recentResult = { date: '2027-02-16', distanceKm: 5, durationSec: 1080 };
  editRace(services, { ...race, recentResult });
  expect(readFueling(services).unloggedRuns[0]).toMatchObject({
    date: '2027-02-15',
    servings,
  });
});

it('raises the race rate with three comfortable logs', async () => {
  const { services } = await createTrainedRunner();
  expect(readFueling(services).fuelPlan.rates?.carbsG).toBe(90);
});

it('lowers the race rate when one of three logs is deleted', async () => {
  const { services } = await createTrainedRunner();
  deleteFuelLog(services.db, LAST_LONG_RUN_DATE);
  expect(readFueling(services).fuelPlan.rates?.carbsG).toBe(60);
});

it('follows the weight', async () => {
  const { services } = await createTrainedRunner();
  editProfile(services, { weightKg: 50, caffeineOk: true });
  expect(readFueling(services).fuelPlan.caffeineMg).toBe(150);
});

it('follows the goal time', async () => {
  const { services, race } = await createTrainedRunner();
  editRace(services, { ...race, goalTimeSec: 5 * 3600 });
  expect(readFueling(services).fuelPlan.rates?.fluidMl).toBe(400);
});

it('keeps the logs through a change of the race date', async () => {
  const { services, race } = await createTrainedRunner();
  editRace(services, { ...race, date: '2027-04-18' });
  expect(readFueling(services).latestLogs).toHaveLength(3);
});

it('leaves earlier logs unchanged when the gel changes', async () => {
  const { services, race } = await createTrainedRunner();
  upsertFuelSettings(services.db, race.id, LARGE_GEL_SETTINGS);
  const { fuelPlan, latestLogs } = readFueling(services);
  expect(fuelPlan.gel.carbsG).toBe(40);
  expect(listGelSizes(latestLogs)).toEqual([25, 25, 25]);
});

it('leaves out the log of a deleted run', async () => {
  const { services, readSession } = await createTrainedRunner();
  deleteRun(services, readSession(LAST_LONG_RUN_DATE)?.runIds[0] ?? '');
  expect(listLatestFuelLogs(services.db, 3).map(({ date }) => date)).toEqual([
    '2027-02-06',
    '2027-01-30',
  ]);
});

it('counts the logs of an archived race as practice for the next', async () => {
  const { services, race } = await createTrainedRunner();
  saveRace(services, { ...race, date: '2027-06-20' });
  expect(readFueling(services).gutTraining.stage).toBe('unlocked');
});

it('deletes the fueling plan and logs with the race, and keeps the runs', async () => {
  const { services, race } = await createTrainedRunner();
  const { db } = services;
  upsertFuelSettings(db, race.id, LARGE_GEL_SETTINGS);
  const storedRuns = db.select().from(runs).all();

  deleteRace(services);

  expect(db.select().from(fuelPlans).all()).toEqual([]);
  expect(db.select().from(fuelLogs).all()).toEqual([]);
  expect(db.select().from(runs).all()).toEqual(storedRuns);
});
