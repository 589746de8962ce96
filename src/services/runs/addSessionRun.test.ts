import { createTestTraining } from '@dev/testing/createTestTraining';
import { expect, it } from 'vitest';

import { listUndoableActions } from '../plan/planActions';
import { addSessionRun } from './addSessionRun';
import { deleteRun } from './deleteRun';

const TODAY = '2027-02-17';
const SHORT_RUN = { date: TODAY, startMinute: null, distanceKm: 2, durationSec: 720, avgHr: null };

it('completes the session with a run that is outside the match tolerance', async () => {
  const { services, readSession } = await createTestTraining();
  const { run } = addSessionRun(services, SHORT_RUN, TODAY);
  expect(readSession(TODAY)).toMatchObject({ status: 'done', runIds: [run.id] });
});

it('stores no link for a run that matches by distance', async () => {
  const { services, readSession } = await createTestTraining();
  const distanceKm = Number(readSession(TODAY)?.targetKm);
  addSessionRun(services, { ...SHORT_RUN, distanceKm, durationSec: 3000 }, TODAY);
  expect(listUndoableActions(services)).toEqual([]);
});

it('leaves the session open for a run dated more than a day from it', async () => {
  const { services, readSession } = await createTestTraining();
  addSessionRun(services, { ...SHORT_RUN, date: '2027-02-14' }, TODAY);
  expect(readSession(TODAY)?.status).toBe('planned');
});

it('reopens the session, and offers no undo of the link, when the run is deleted', async () => {
  const { services, readSession } = await createTestTraining();
  deleteRun(services, addSessionRun(services, SHORT_RUN, TODAY).run.id);
  expect(readSession(TODAY)?.status).toBe('planned');
  expect(listUndoableActions(services)).toEqual([]);
});
