import { describe, expect, it } from 'vitest';

import { syncDay } from './syncDay';
import { listPlanChanges } from '@/db/planChangeQueries';
import { generateRun } from '@dev/runs/generateRun';
import { createTestTraining, type TestTraining } from '@dev/testing/createTestTraining';

const TODAY = '2027-02-17';

function addPlannedRun({ health, readSession }: TestTraining) {
  const distanceKm = readSession(TODAY).targetKm;
  health.addRuns([generateRun({ kind: 'tempo', date: TODAY, distanceKm, timeZone: 'UTC' })]);
}

async function syncNextMorning({ clock, services }: TestTraining) {
  clock.addDays(1);
  await syncDay(services);
}

describe('syncDay', () => {
  it("marks yesterday's session missed where no run arrived", async () => {
    const training = await createTestTraining();
    await syncNextMorning(training);
    expect(training.readSession(TODAY).status).toBe('missed');
  });

  it('marks a session missed when the health store fails', async () => {
    const training = await createTestTraining();
    training.health.setReadFailure(true);
    await syncNextMorning(training);
    expect(training.readSession(TODAY).status).toBe('missed');
  });

  it("imports yesterday's run before it reshapes, so that no change is recorded", async () => {
    const training = await createTestTraining();
    addPlannedRun(training);
    await syncNextMorning(training);
    expect(listPlanChanges(training.services.db, training.race.id)).toEqual([]);
  });

  it('restores the long run when the missed run arrives late', async () => {
    const training = await createTestTraining();
    const longRun = training.readSession('2027-02-20');
    await syncNextMorning(training);
    addPlannedRun(training);
    await syncDay(training.services);
    expect(training.readSession('2027-02-20')).toEqual(longRun);
  });
});
