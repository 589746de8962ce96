import { expect, it } from 'vitest';

import { importRuns } from '../runs/importRuns';
import { updatePlan } from './applyPlanInput';
import { predictFinishRange } from '@/domain/fitness/prediction';
import { computePrescribedPaces } from '@/domain/planHistory/planFitness';
import { generateRun } from '@dev/runs/generateRun';
import { followPlan, requireTraining } from '@dev/scenarios/seedTraining';
import { createTestTraining } from '@dev/testing/createTestTraining';

const SAVED_TODAY = { daysToRace: 111, leadDayCount: 111 };

it('predicts no slower finish on race day for a runner who kept to every prescribed pace', async () => {
  const environment = await createTestTraining(SAVED_TODAY);
  const { services, race } = environment;
  const predictFastSec = () =>
    Number(predictFinishRange(race, requireTraining(services).fitness)?.fastSec);
  const initialFastSec = predictFastSec();

  await followPlan(environment, services, race.date);
  expect(predictFastSec()).toBeLessThanOrEqual(initialFastSec);
});

it('takes no paces from the runs of run-walk weeks', async () => {
  const { services } = await createTestTraining({ weeklyKm: 0 });
  const { runs, paces } = requireTraining(services);
  expect(runs.length).toBeGreaterThan(3);
  expect(paces).toBeNull();
});

it('recovers the paces of an earlier morning after later runs have changed them', async () => {
  const base = { source: 'selfReported', weeklyKm: 30, longestRunKm: 10 } as const;
  const environment = await createTestTraining({ ...SAVED_TODAY, weeklyKm: 0, setup: { base } });
  const { services } = environment;
  await followPlan(environment, services, '2027-03-10');

  const training = requireTraining(services);
  expect(training.paces).not.toBeNull();
  expect(computePrescribedPaces(training, '2027-02-20')).toBeNull();
});

it('changes nothing in a second update after the first one extended the run-walk weeks', async () => {
  const { services, clock, health, readPlan } = await createTestTraining({
    ...SAVED_TODAY,
    weeklyKm: 0,
    leadDayCount: 500,
    daysToRace: 500,
  });
  const timeZone = clock.getTimeZone();
  health.addRuns(
    ['2027-05-04', '2027-05-11', '2027-05-18'].map((date) =>
      generateRun({ kind: 'easy', date, distanceKm: 3, timeZone, easyPaceSecPerKm: 660 }),
    ),
  );
  clock.setDate('2027-05-19');
  await importRuns(services);
  const plan = readPlan();
  updatePlan(services);
  expect(readPlan()).toEqual(plan);
});
