import { createSplitRun } from '@dev/runs/createSplitRun';
import type { FakeRun } from '@dev/runs/fakeRun';
import { generateRunHistory } from '@dev/runs/generateRunHistory';
import { createTestServices, type TestServices } from '@dev/testing/createTestServices';
import { beforeEach, describe, expect, it, vi } from 'vitest';

import { findPersonalBest } from '@/db/bestEffortQueries';
import { updateHealthImportState } from '@/db/healthImportQueries';
import { findRun, listRunSummaries, listRunWeekPage } from '@/db/runQueries';

import { connectHealth } from './connectHealth';
import { deleteRun } from './deleteRun';
import { importRuns } from './importRuns';
import { setRunExcludedFromBests } from './setRunExcludedFromBests';

const GARMIN_RUN = createSplitRun(Array(10).fill(300), { externalId: 'garmin' });
const STRAVA_RUN = createRun('2027-02-15T07:00:04Z', {
  externalId: 'strava',
  distanceKm: 10.02,
  durationSec: 2996,
});
const HISTORY = generateRunHistory({ endDate: '2027-02-14', weekCount: 12, timeZone: 'UTC' });

let services: TestServices;

beforeEach(async () => {
  services = await createTestServices({ timeZone: 'Europe/London' });
  services.health.setAccess('granted');
});

function createRun(time: string, overrides: Partial<FakeRun> = {}): FakeRun {
  return {
    externalId: time,
    start: Date.parse(time),
    distanceKm: 10,
    durationSec: 3000,
    ...overrides,
  };
}

function listRuns() {
  return listRunSummaries(services.db, '2000-01-01', '2099-12-31');
}

async function syncRuns(...runs: FakeRun[]) {
  services.health.addRuns(runs);
  await importRuns(services);
  return listRuns();
}

async function rereadStore() {
  updateHealthImportState(services.db, { cursor: null });
  return syncRuns();
}

describe('paging', () => {
  it('reports progress after each page', async () => {
    const onProgress = vi.fn();
    services.health.addRuns(HISTORY);
    await importRuns(services, onProgress);
    expect(onProgress.mock.calls).toEqual([[25], [50], [60]]);
  });

  it('keeps the stored pages when a read fails', async () => {
    services.health.addRuns(HISTORY);
    const status = await importRuns(services, () => services.health.setReadFailure(true));
    expect(status).toMatchObject({ runCount: 25, lastError: 'readFailed', lastImportAt: null });
  });

  it('resumes after the last stored page', async () => {
    const onProgress = vi.fn();
    services.health.addRuns(HISTORY);
    await importRuns(services, () => services.health.setReadFailure(true));
    services.health.setReadFailure(false);
    expect(await importRuns(services, onProgress)).toMatchObject({ runCount: 60, lastError: null });
    expect(onProgress.mock.calls).toEqual([[25], [35]]);
  });

  it('serializes concurrent imports', async () => {
    const onProgress = vi.fn();
    services.health.addRuns(HISTORY);
    await Promise.all([importRuns(services), importRuns(services, onProgress)]);
    expect(onProgress.mock.calls).toEqual([[0]]);
  });

  it('changes nothing when the whole store is read again', async () => {
    const runs = await syncRuns(GARMIN_RUN, STRAVA_RUN, ...HISTORY);
    expect(await rereadStore()).toEqual(runs);
  });
});

describe('access', () => {
  it('does not prompt', async () => {
    services.health.setAccess('notAsked');
    expect((await importRuns(services)).access).toBe('notAsked');
  });

  it.each(['granted', 'denied'] as const)('stores the prompt outcome %s', async (outcome) => {
    services.health.setAccess('notAsked');
    services.health.setRequestOutcome(outcome);
    expect((await connectHealth(services)).access).toBe(outcome);
  });

  it('reports denied, and keeps the runs, when access returns to notAsked', async () => {
    await syncRuns(GARMIN_RUN);
    services.health.setAccess('notAsked');
    expect(await importRuns(services)).toMatchObject({ access: 'denied', runCount: 1 });
  });

  it('deletes nothing after an empty read', async () => {
    await syncRuns(GARMIN_RUN);
    services.health.state.changes = [];
    expect(await rereadStore()).toHaveLength(1);
  });
});

describe('duplicates', () => {
  it('keeps the run id and takes the figures of a richer recording', async () => {
    const [run] = await syncRuns(STRAVA_RUN);
    expect(await syncRuns(GARMIN_RUN)).toMatchObject([{ id: run.id, distanceKm: 10 }]);
  });

  it('ignores the figures of a poorer recording', async () => {
    await syncRuns(GARMIN_RUN);
    expect(await syncRuns(STRAVA_RUN)).toMatchObject([{ distanceKm: 10 }]);
  });

  it.each([
    ['07:09:59', 1],
    ['07:10:00', 2],
  ])('with a second 50-minute start at %s keeps %s run(s)', async (time, runCount) => {
    expect(await syncRuns(GARMIN_RUN, createRun(`2027-02-15T${time}Z`))).toHaveLength(runCount);
  });

  it('prefers a whole run to a richer recording of its first part', async () => {
    expect(await syncRuns(createSplitRun([300, 300, 300]), STRAVA_RUN)).toMatchObject([
      { distanceKm: 10.02 },
    ]);
  });

  it('separates two parts when the recording that covered both is deleted', async () => {
    const part = { distanceKm: 4, durationSec: 1200 };
    await syncRuns(
      createRun('2027-02-15T07:00:00Z', part),
      createRun('2027-02-15T07:25:00Z', part),
    );
    expect(await syncRuns(GARMIN_RUN)).toHaveLength(1);
    services.health.deleteRun('garmin');
    expect(await syncRuns()).toMatchObject([part, part]);
  });

  it('applies a correction of the same externalId', async () => {
    await syncRuns(STRAVA_RUN);
    expect(await syncRuns({ ...STRAVA_RUN, distanceKm: 9.5 })).toMatchObject([{ distanceKm: 9.5 }]);
  });

  it('keeps the splits when a later read has lost the samples', async () => {
    await syncRuns(GARMIN_RUN);
    const [run] = await syncRuns({ ...GARMIN_RUN, distanceSamples: [] });
    expect(findRun(services.db, run.id)?.analysis?.splits.km).toHaveLength(10);
  });
});

describe('deletion', () => {
  it('removes a run that the store deleted, with its bests', async () => {
    await syncRuns(GARMIN_RUN);
    services.health.deleteRun('garmin');
    expect([await syncRuns(), findPersonalBest(services.db, '5k')]).toEqual([[], null]);
  });

  it('falls back to the remaining duplicate', async () => {
    const [run] = await syncRuns(GARMIN_RUN, STRAVA_RUN);
    services.health.deleteRun('garmin');
    expect(await syncRuns()).toMatchObject([{ id: run.id, distanceKm: 10.02 }]);
  });

  it('imports neither recording of a deleted run again', async () => {
    const [run] = await syncRuns(GARMIN_RUN, STRAVA_RUN);
    deleteRun(services, run.id);
    expect(await rereadStore()).toEqual([]);
  });

  it('does not import a later duplicate of a deleted run', async () => {
    const [run] = await syncRuns(GARMIN_RUN);
    deleteRun(services, run.id);
    expect(await syncRuns(STRAVA_RUN)).toEqual([]);
  });
});

describe('records', () => {
  it('drops impossible records', async () => {
    const tooFast = createRun('2027-02-10T07:00:00Z', { distanceKm: 7.9, durationSec: 24 });
    const motionless = createRun('2027-02-11T07:00:00Z', { distanceKm: 0, durationSec: 28_800 });
    expect(await syncRuns(tooFast, motionless)).toEqual([]);
  });

  it('stores a treadmill run without distance', async () => {
    const treadmill = { distanceKm: 0, durationSec: 1800 };
    expect(await syncRuns(createRun('2027-02-10T07:00:00Z', treadmill))).toMatchObject([treadmill]);
  });

  it('uses elapsed time for the best of a paused run', async () => {
    await syncRuns(createRun('2027-02-10T07:00:00Z', { elapsedSec: 3300 }));
    expect(findPersonalBest(services.db, '10k')?.durationSec).toBe(3300);
  });
});

describe('dates', () => {
  it('dates a run by its own offset', async () => {
    expect(await syncRuns(createRun('2027-01-10T21:30:00Z', { utcOffsetMin: 180 }))).toMatchObject([
      { date: '2027-01-11' },
    ]);
  });

  it('keeps the date of a run without an offset after travel', async () => {
    await syncRuns(createRun('2027-01-10T21:30:00Z'));
    services.clock.state.timeZone = 'Asia/Tokyo';
    expect(await rereadStore()).toMatchObject([{ date: '2027-01-10' }]);
  });

  it('gives four dates to four runs across a daylight saving change', async () => {
    services.clock.setDate('2027-04-01');
    const times = ['27T00:30Z', '28T00:30Z', '29T00:30+01:00', '30T00:30+01:00'];
    const runs = await syncRuns(...times.map((time) => createRun(`2027-03-${time}`)));
    expect(runs.map(({ date }) => date)).toEqual([
      '2027-03-27',
      '2027-03-28',
      '2027-03-29',
      '2027-03-30',
    ]);
  });

  it('counts Monday 00:30 in Istanbul in the new week', async () => {
    services.clock.state.timeZone = 'Europe/Istanbul';
    await syncRuns(createRun('2027-02-01T00:30:00+03:00'));
    expect(listRunWeekPage(services.db, null).weeks).toMatchObject([{ startDate: '2027-02-01' }]);
  });

  it('totals one week across the year boundary', async () => {
    await syncRuns(
      createRun('2026-12-31T07:00Z', { distanceKm: 5 }),
      createRun('2027-01-02T07:00Z', { distanceKm: 7 }),
    );
    expect(listRunWeekPage(services.db, null).weeks).toMatchObject([{ distanceKm: 12 }]);
  });
});

describe('queries', () => {
  it('pages whole weeks, newest first', async () => {
    await syncRuns(...HISTORY, GARMIN_RUN);
    const firstPage = listRunWeekPage(services.db, null);
    const lastPage = listRunWeekPage(services.db, firstPage.nextBeforeDate);
    expect(firstPage.weeks.map(({ runs }) => runs.length)).toEqual([1, 5, 5, 5, 5, 5, 5]);
    expect([lastPage.weeks.length, lastPage.nextBeforeDate]).toEqual([6, null]);
  });

  it('moves the personal best while its run is excluded, also after a duplicate arrives', async () => {
    const [, fastRun] = await syncRuns(
      createRun('2027-02-10T07:00Z', { durationSec: 3600 }),
      STRAVA_RUN,
    );
    setRunExcludedFromBests(services, fastRun.id, true);
    await syncRuns(GARMIN_RUN);
    expect(findPersonalBest(services.db, '10k')?.durationSec).toBe(3600);
    setRunExcludedFromBests(services, fastRun.id, false);
    expect(findPersonalBest(services.db, '10k')?.durationSec).toBe(3000);
  });
});
