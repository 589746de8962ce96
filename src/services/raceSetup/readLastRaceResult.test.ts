import { createTestTraining } from '@dev/testing/createTestTraining';
import { expect, it } from 'vitest';

import { readLastRaceResult } from './readLastRaceResult';

it('returns the marathon that was run yesterday', async () => {
  const { services } = await createTestTraining({ daysToRace: -1, leadDayCount: 34 });
  expect(readLastRaceResult(services)).toMatchObject({ date: '2027-02-16', distanceKm: 42.195 });
});

it('returns null before race day', async () => {
  const { services } = await createTestTraining({ daysToRace: 30, leadDayCount: 34 });
  expect(readLastRaceResult(services)).toBeNull();
});
