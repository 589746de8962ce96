import { createSplitRun } from '@dev/runs/createSplitRun';
import { createTestServices, type TestServices } from '@dev/testing/createTestServices';
import { beforeEach, expect, it } from 'vitest';

import { findPersonalBest } from '@/db/bestEffortQueries';
import { listRunSummaries } from '@/db/runQueries';

import { connectHealth } from './connectHealth';
import { deleteRun } from './deleteRun';
import { addManualRun, updateManualRun } from './saveManualRun';

const MANUAL_RUN = {
  date: '2027-02-15',
  startMinute: null,
  distanceKm: 5.2,
  durationSec: 1560,
  avgHr: null,
};

let services: TestServices;

beforeEach(async () => {
  services = await createTestServices();
});

function listRuns() {
  return listRunSummaries(services.db, '2027-01-01', '2027-12-31');
}

/** Imports 5 km in 25 minutes from 07:00 on the date of `MANUAL_RUN`. */
async function importWatchRun() {
  services.health.addRuns([createSplitRun([300, 300, 300, 300, 300])]);
  await connectHealth(services);
  return listRuns();
}

it('stores a run with average-pace bests', () => {
  const { run } = addManualRun(services, MANUAL_RUN);
  expect(findPersonalBest(services.db, '5k')).toMatchObject({
    runId: run.id,
    durationSec: 1500,
    isAveragePace: true,
  });
});

it("ends today's run without a start time no later than now", () => {
  const { run } = addManualRun(services, { ...MANUAL_RUN, date: '2027-02-17' });
  expect(run.start).toBe(Date.parse('2027-02-17T06:38:00Z'));
});

it('sets no best from an estimate', () => {
  addManualRun(services, MANUAL_RUN, { isEstimate: true });
  expect(findPersonalBest(services.db, '1k')).toBeNull();
});

it('reports a second identical entry as a duplicate', () => {
  addManualRun(services, MANUAL_RUN);
  expect([addManualRun(services, MANUAL_RUN).status, listRuns().length]).toEqual(['duplicate', 1]);
});

it('reports an entry that overlaps an imported run as a duplicate', async () => {
  await importWatchRun();
  expect(addManualRun(services, { ...MANUAL_RUN, startMinute: 420, distanceKm: 3 }).status).toBe(
    'duplicate',
  );
});

it('replaces a manual run with its recording, under the same id', async () => {
  const { run } = addManualRun(services, MANUAL_RUN);
  expect(await importWatchRun()).toMatchObject([{ id: run.id, source: 'health', distanceKm: 5 }]);
});

it('replaces an estimate with a recording within 25 % of its distance', async () => {
  addManualRun(
    services,
    { ...MANUAL_RUN, distanceKm: 6.5, durationSec: 2400 },
    { isEstimate: true },
  );
  expect(await importWatchRun()).toMatchObject([{ isEstimate: false, distanceKm: 5 }]);
});

it('keeps an evening entry beside a similar morning recording', async () => {
  addManualRun(services, { ...MANUAL_RUN, startMinute: 1080 });
  expect(await importWatchRun()).toHaveLength(2);
});

it('keeps an entry that the runner confirmed as separate', async () => {
  addManualRun(services, MANUAL_RUN, { isSeparateRun: true });
  expect(await importWatchRun()).toHaveLength(2);
});

it('keeps the typed distance of a treadmill run that recorded none', async () => {
  addManualRun(services, MANUAL_RUN);
  services.health.addRuns([createSplitRun([], { durationSec: 1500 })]);
  await connectHealth(services);
  expect(listRuns()).toMatchObject([{ distanceKm: 5.2 }]);
});

it('imports a recording after its manual entry was deleted', async () => {
  deleteRun(services, addManualRun(services, MANUAL_RUN).run.id);
  expect(await importWatchRun()).toHaveLength(1);
});

it('turns an edited estimate into a run that sets bests', () => {
  const { run } = addManualRun(services, MANUAL_RUN, { isEstimate: true });
  updateManualRun(services, run.id, { ...MANUAL_RUN, date: '2027-02-14', distanceKm: 5 });
  expect(findPersonalBest(services.db, '5k')).toMatchObject({
    runId: run.id,
    date: '2027-02-14',
    durationSec: 1560,
  });
});

it('refuses to edit an imported run', async () => {
  const [run] = await importWatchRun();
  expect(() => updateManualRun(services, run.id, MANUAL_RUN)).toThrow(RangeError);
});

it('sets the half marathon best from a run entered as 13.1 miles', () => {
  addManualRun(services, { ...MANUAL_RUN, distanceKm: 21.082, durationSec: 6200 });
  expect(findPersonalBest(services.db, 'half')?.durationSec).toBe(6200);
});

it('sets no half marathon best from a run of 13 miles', () => {
  addManualRun(services, { ...MANUAL_RUN, distanceKm: 20.921, durationSec: 6200 });
  expect(findPersonalBest(services.db, 'half')).toBeNull();
});
