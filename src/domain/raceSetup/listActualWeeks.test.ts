import { createTestRace } from '@dev/plan/createTestRace';
import { PlanDriver } from '@dev/plan/PlanDriver';
import { expect, it } from 'vitest';

import { listActualWeeks } from './listActualWeeks';

function listWeeks(driver: PlanDriver) {
  return listActualWeeks({ ...driver.input, plan: driver.plan }).filter(({ number }) => number > 0);
}

it('gives a past week the distance and the longest run that were run', () => {
  const driver = new PlanDriver(createTestRace()).openOn('2027-01-05');
  driver.addRun(4);
  driver.openOn('2027-01-07').addRun(3);
  expect(listWeeks(driver.openOn('2027-01-11'))[0]).toMatchObject({ plannedKm: 7, longRunKm: 4 });
});

it('gives a later week of rest no distance', () => {
  const driver = new PlanDriver(createTestRace());
  driver.addEdit({ kind: 'away', date: '2027-01-11', endDate: '2027-01-17', mode: 'rest' });
  expect(listWeeks(driver)[1]).toMatchObject({ plannedKm: 0, longRunKm: 0 });
});
