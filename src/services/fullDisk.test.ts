import { sql } from 'drizzle-orm';
import { beforeEach, expect, it } from 'vitest';

import { refreshCoachNote } from './coach/refreshCoachNote';
import { applyPlanAction } from './plan/planActions';
import { readTraining } from './plan/readTraining';
import { readHealthStatus } from './runs/readHealthStatus';
import { addManualRun } from './runs/saveManualRun';
import { syncDay } from './syncDay';
import { createTestTraining, type TestTraining } from '@dev/testing/createTestTraining';
import { generateRun } from '@dev/runs/generateRun';
import { listDates } from '@/domain/calendar/localDate';

const MANUAL_RUN = {
  date: '2027-02-17',
  startMinute: null,
  distanceKm: 9,
  durationSec: 2900,
  avgHr: null,
};

let training: TestTraining;

beforeEach(async () => {
  training = await createTestTraining();
});

/** Fails the last write of a plan update as SQLITE_FULL can: with the transaction rolled back. */
function failPlanUpdates() {
  training.services.db.run(sql`
    create temp trigger full_disk before insert on plan_changes
    begin select raise(rollback, 'database or disk is full'); end`);
}

it('keeps the plan and its inputs when a plan action fails at its last write', () => {
  const { services } = training;
  const expectedTraining = readTraining(services);
  failPlanUpdates();
  expect(() => applyPlanAction(services, { kind: 'sleptBadly' })).toThrow();
  expect(readTraining(services)).toEqual(expectedTraining);
});

it('applies a failed plan action on a retry', () => {
  const { services } = training;
  failPlanUpdates();
  expect(() => applyPlanAction(services, { kind: 'sleptBadly' })).toThrow();
  services.db.run(sql`drop trigger full_disk`);
  applyPlanAction(services, { kind: 'sleptBadly' });
  expect(training.readSession('2027-02-17')?.type).toBe('easy');
});

it('imports every run once after an import that filled the disk', async () => {
  const { services, health } = training;
  const { runCount } = readHealthStatus(services);
  const dates = listDates('2026-01-01', '2026-03-01');
  health.addRuns(dates.map((date) => generateRun({ date, distanceKm: 10, timeZone: 'UTC' })));
  // SQLite raises a lower limit to the current page count.
  services.db.all(sql`PRAGMA max_page_count = 1`);
  await expect(syncDay(services)).rejects.toThrow();

  services.db.all(sql`PRAGMA max_page_count = 100000`);
  await syncDay(services);
  expect(readHealthStatus(services).runCount - runCount).toBe(60);
});

it('returns a coach note that cannot be stored', () => {
  const { services } = training;
  const { run } = addManualRun(services, MANUAL_RUN);
  services.db.run(sql`PRAGMA query_only = ON`);
  expect(refreshCoachNote(services, run.id)).toMatchObject({ finding: expect.any(String) });
});
