import { describe, expect, it } from 'vitest';

import { listRunSummaries } from '@/db/runQueries';
import { connectHealth } from '@/services/runs/connectHealth';
import { createSplitRun } from '@dev/runs/createSplitRun';
import { createTestServices } from '@dev/testing/createTestServices';

import { readSharedRun } from './readSharedRun';

/** Imports 5 km runs on the three days before today. The first is the fastest. */
async function readSharedRuns() {
  const services = await createTestServices();
  services.health.addRuns(
    ['2027-02-14', '2027-02-15', '2027-02-16'].map((date, index) =>
      createSplitRun(Array<number>(5).fill(300 + 10 * index), {
        externalId: date,
        start: Date.parse(`${date}T07:00:00Z`),
      }),
    ),
  );
  await connectHealth(services);
  const runs = listRunSummaries(services.db, '2027-02-14', '2027-02-16');
  return runs.map(({ id }) => readSharedRun(services, id));
}

describe('readSharedRun', () => {
  it('reports the longest personal best, on the run that holds it', async () => {
    expect((await readSharedRuns()).map((run) => run?.bestDistance)).toEqual(['5k', null, null]);
  });

  it('reports the current streak only on a recent run', async () => {
    expect((await readSharedRuns()).map((run) => run?.streakDayCount)).toEqual([null, null, 3]);
  });

  it('returns null for an unknown runId', async () => {
    expect(readSharedRun(await createTestServices(), 'unknown')).toBeNull();
  });
});
