import { describe, expect, it } from 'vitest';

import { computePaceSecPerKm, computeRaceTimeSec, computeVdot } from './danielsGilbert';

// Rows of Daniels' tables. Race times are for 5K, 10K, half and marathon.
const TABLE = [
  { vdot: 30, raceTimesSec: [1840, 3826, 8464, 17357], thresholdPace: 384, intervalPace: 355 },
  { vdot: 40, raceTimesSec: [1448, 3003, 6659, 13785], thresholdPace: 306, intervalPace: 282 },
  { vdot: 50, raceTimesSec: [1197, 2481, 5495, 11449], thresholdPace: 255, intervalPace: 235 },
  { vdot: 60, raceTimesSec: [1023, 2122, 4689, 9805], thresholdPace: 220, intervalPace: 203 },
];

describe('computeVdot', () => {
  it.each([
    [1200, 49.81],
    [1620, 34.96],
  ])('rates 5 km in %i s as %f', (durationSec, expectedVdot) => {
    expect(computeVdot(5, durationSec)).toBeCloseTo(expectedVdot, 2);
  });
});

describe.each(TABLE)('at VDOT $vdot', ({ vdot, raceTimesSec, thresholdPace, intervalPace }) => {
  it.each(
    [5, 10, 21.0975, 42.195].map((distanceKm, index) => [distanceKm, Number(raceTimesSec[index])]),
  )('predicts %f km within 0.2 percent of %i s', (distanceKm, expectedSec) => {
    expect(Math.abs(computeRaceTimeSec(vdot, distanceKm) / expectedSec - 1)).toBeLessThan(0.002);
  });

  it('gives threshold pace within 1 s/km', () => {
    expect(Math.abs(computePaceSecPerKm(vdot, 0.88) - thresholdPace)).toBeLessThanOrEqual(1);
  });

  it('gives interval pace within 1 s/km', () => {
    expect(Math.abs(computePaceSecPerKm(vdot, 0.975) - intervalPace)).toBeLessThanOrEqual(1);
  });
});
