import { generateRun } from '@dev/runs/generateRun';
import { seedTraining } from '@dev/scenarios/seedTraining';
import { createTestEnvironment } from '@dev/testing/createTestServices';
import { expect, it } from 'vitest';

import { findLatestRunSummary } from '@/db/runQueries';
import { findSession } from '@/domain/plan/planSelectors';

import { readTraining } from '../plan/readTraining';
import { deleteRun } from './deleteRun';
import { importRuns } from './importRuns';

const DATE = '2027-02-17';

/** A runner on the morning after `DATE`, whose run at 22:30 has not synced yet. */
async function seedLateRun() {
  const environment = createTestEnvironment({ today: DATE });
  const services = await seedTraining(environment);
  const readSession = () => {
    const training = readTraining(services);
    return training && findSession(training.plan, DATE);
  };
  const distanceKm = 0.92 * (readSession()?.targetKm ?? 0);
  const run = generateRun({
    kind: 'easy',
    date: DATE,
    distanceKm,
    timeZone: 'UTC',
    startMinute: 1350,
  });
  environment.clock.addDays(1);
  await importRuns(services);
  return { services, health: environment.health, run, readStatus: () => readSession()?.status };
}

it('turns a missed session into done when its run arrives a day late', async () => {
  const { services, health, run, readStatus } = await seedLateRun();
  expect(readStatus()).toBe('missed');
  health.addRuns([run]);
  await importRuns(services);
  expect(readStatus()).toBe('done');
});

it('does not match a run without distance', async () => {
  const { services, health, run, readStatus } = await seedLateRun();
  health.addRuns([{ ...run, distanceKm: 0, recipe: undefined }]);
  await importRuns(services);
  expect(readStatus()).toBe('missed');
});

it.each(['runner', 'store'])('reverts the match when the %s deletes the run', async (actor) => {
  const { services, health, run, readStatus } = await seedLateRun();
  health.addRuns([run]);
  await importRuns(services);
  if (actor === 'store') {
    health.deleteRun(run.externalId);
    await importRuns(services);
  } else {
    deleteRun(services, findLatestRunSummary(services.db)?.id ?? '');
  }
  expect(readStatus()).toBe('missed');
});
