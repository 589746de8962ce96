import type { FakeRun } from './fakeRun';
import { METERS_PER_KM } from '@/domain/units/distance';

/** A run with one distance sample a kilometre, for tests that state exact figures. */
export function createSplitRun(splitsSec: number[], overrides: Partial<FakeRun> = {}): FakeRun {
  let elapsedSec = 0;
  const distanceSamples = splitsSec.map((splitSec, index) => {
    elapsedSec += splitSec;
    return { elapsedSec, distanceM: (index + 1) * METERS_PER_KM };
  });
  return {
    externalId: 'split-run',
    start: Date.parse('2027-02-15T07:00:00Z'),
    distanceKm: splitsSec.length,
    durationSec: elapsedSec,
    distanceSamples,
    ...overrides,
  };
}
