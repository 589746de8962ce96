import { createTestServices, type TestServices } from '@dev/testing/createTestServices';
import { beforeEach, expect, it } from 'vitest';

import { deleteFormCheck } from './deleteFormCheck';
import { readFormResult } from './readFormResult';
import { saveFormCheck } from './saveFormCheck';

let services: TestServices;

beforeEach(async () => {
  services = await createTestServices();
});

function saveCheck(cadence: number): Promise<string> {
  services.clock.addMinutes(1);
  const measurement = { cadence, symmetryPct: 98, symmetryMarginPct: 3, stepCount: 54, tips: [] };
  return saveFormCheck(services, `clip-${cadence}`, measurement);
}

it('compares a check with the one before it, not with a later one', async () => {
  await saveCheck(160);
  await saveCheck(164);
  const id = await saveCheck(168);
  await saveCheck(172);

  expect(readFormResult(services, id)).toMatchObject({
    formCheck: { cadence: 168 },
    previousCheck: { cadence: 164 },
    clipUri: 'clip-168',
  });
});

it('keeps the measurement when the clip file is missing', async () => {
  const id = await saveCheck(168);
  services.clipFiles.state.clips = [];

  expect(readFormResult(services, id)).toMatchObject({
    formCheck: { cadence: 168 },
    clipUri: null,
  });
});

it('removes only the deleted check and its clip', async () => {
  await saveCheck(160);
  const id = await saveCheck(168);

  deleteFormCheck(services, id);

  expect(readFormResult(services, id)).toBeNull();
  expect(services.clipFiles.state.clips.map(({ uri }) => uri)).toEqual(['clip-160']);
});
