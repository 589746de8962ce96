import { expect, it } from 'vitest';

import { createPacedRun } from '@dev/runs/createPacedRun';
import { createTestServices, type TestServices } from '@dev/testing/createTestServices';
import { createTestTraining } from '@dev/testing/createTestTraining';

import { listRunSummaries } from '@/db/runQueries';
import { coachNotes } from '@/db/schema/coachNotes';

import { applyPlanAction } from '../plan/planActions';
import { connectHealth } from '../runs/connectHealth';
import { deleteRun } from '../runs/deleteRun';
import { addManualRun, updateManualRun } from '../runs/saveManualRun';
import { refreshCoachNote } from './refreshCoachNote';

const MANUAL_RUN = {
  date: '2027-02-16',
  startMinute: null,
  distanceKm: 5,
  durationSec: 1800,
  avgHr: null,
};

async function importEqualRuns(services: TestServices): Promise<string[]> {
  services.health.addRuns(
    ['11', '12', '13', '14'].map((day) =>
      createPacedRun([[5, 360]], {
        externalId: day,
        start: Date.parse(`2027-02-${day}T07:00:00Z`),
      }),
    ),
  );
  await connectHealth(services);
  return listRunSummaries(services.db, '2027-02-11', '2027-02-14').map(({ id }) => id);
}

it('stores no note during an import', async () => {
  const services = await createTestServices();
  await importEqualRuns(services);
  expect(services.db.select().from(coachNotes).all()).toEqual([]);
});

it('rotates the wording over equal runs', async () => {
  const services = await createTestServices();
  const runIds = await importEqualRuns(services);
  expect(runIds.map((id) => refreshCoachNote(services, id)?.variantIndex)).toEqual([0, 1, 2, 0]);
});

it('keeps the wording that a note had when first opened', async () => {
  const services = await createTestServices();
  const runIds = await importEqualRuns(services);
  for (const id of [...runIds].reverse()) refreshCoachNote(services, id);
  expect(runIds.map((id) => refreshCoachNote(services, id)?.variantIndex)).toEqual([0, 2, 1, 0]);
});

it('follows an edit of the run', async () => {
  const services = await createTestServices();
  const { id } = addManualRun(services, MANUAL_RUN).run;
  refreshCoachNote(services, id);
  updateManualRun(services, id, { ...MANUAL_RUN, distanceKm: 6 });
  expect(refreshCoachNote(services, id)?.observations[0]?.params?.averagePace).toBe(300);
});

it('follows an unlink and a link', async () => {
  const { services } = await createTestTraining();
  const date = '2027-02-16';
  const runId = listRunSummaries(services.db, date, date)[0]?.id ?? '';
  const hasEasyTarget = () =>
    refreshCoachNote(services, runId)?.observations[0]?.key.startsWith('easy');
  const results = [hasEasyTarget()];
  applyPlanAction(services, { kind: 'unlinkRun', runId });
  results.push(hasEasyTarget());
  applyPlanAction(services, { kind: 'linkRun', date, runId });
  results.push(hasEasyTarget());
  expect(results).toEqual([true, false, true]);
});

it('deletes the note with its run', async () => {
  const services = await createTestServices();
  const { id } = addManualRun(services, MANUAL_RUN).run;
  refreshCoachNote(services, id);
  deleteRun(services, id);
  expect(refreshCoachNote(services, id)).toBeNull();
  expect(services.db.select().from(coachNotes).all()).toEqual([]);
});
