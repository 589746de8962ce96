import { computeSum } from '@/domain/math/statistics';
import type { DistanceSample, HeartRateSample } from '@/domain/runs/types';
import { METERS_PER_KM } from '@/domain/units/distance';

import type { FakeRun } from './fakeRun';

export type PacedPart = [distanceKm: number, paceSecPerKm: number, bpm?: number];

const SAMPLE_INTERVAL_M = 20;

/** A densely sampled run whose parts each have a constant pace, for tests that state exact figures. */
export function createPacedRun(parts: PacedPart[], overrides: Partial<FakeRun> = {}): FakeRun {
  const distanceSamples: DistanceSample[] = [];
  const heartRateSamples: HeartRateSample[] = [];
  let elapsedSec = 0;
  let distanceM = 0;
  for (const [distanceKm, paceSecPerKm, bpm] of parts) {
    const sampleCount = Math.ceil((distanceKm * METERS_PER_KM) / SAMPLE_INTERVAL_M);
    for (let index = 0; index < sampleCount; index++) {
      elapsedSec += (distanceKm * paceSecPerKm) / sampleCount;
      distanceM += (distanceKm * METERS_PER_KM) / sampleCount;
      distanceSamples.push({ elapsedSec, distanceM });
      if (bpm !== undefined) heartRateSamples.push({ elapsedSec, bpm });
    }
  }
  return {
    externalId: 'paced-run',
    start: Date.parse('2027-02-17T06:00:00Z'),
    distanceKm: computeSum(parts.map(([distanceKm]) => distanceKm)),
    durationSec: elapsedSec,
    distanceSamples,
    heartRateSamples,
    ...overrides,
  };
}
