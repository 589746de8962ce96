import { expect, it } from 'vitest';

import { createTestServices } from '@dev/testing/createTestServices';

import { readRunOverview } from './readRunOverview';
import { addManualRun } from './saveManualRun';
import { setRunExcludedFromBests } from './setRunExcludedFromBests';

async function addFourRuns() {
  const services = await createTestServices();
  const runIds = [600, 620, 640, 660].map((durationSec, index) => {
    const run = {
      date: `2027-02-1${index}`,
      startMinute: null,
      distanceKm: 2,
      durationSec,
      avgHr: null,
    };
    return addManualRun(services, run).run.id;
  });
  const listRanks = () => runIds.map((id) => readRunOverview(services, id)?.efforts[0]?.rank);
  return { services, runIds, listRanks };
}

it('ranks the three fastest efforts', async () => {
  const { listRanks } = await addFourRuns();
  expect(listRanks()).toEqual(['first', 'second', 'third', null]);
});

it('gives an excluded run no rank', async () => {
  const { services, runIds, listRanks } = await addFourRuns();
  setRunExcludedFromBests(services, runIds[0] ?? '', true);
  expect(listRanks()).toEqual([null, 'first', 'second', 'third']);
});
