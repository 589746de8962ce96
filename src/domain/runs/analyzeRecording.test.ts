import { createSplitRun } from '@dev/runs/createSplitRun';
import { toRunRecording, type FakeRun } from '@dev/runs/fakeRun';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { analyzeRecording } from './analyzeRecording';

function analyzeRun(run: FakeRun) {
  const { totals, detail } = analyzeRecording(toRunRecording(run), 0);
  const bestsSec = Object.fromEntries(
    detail.bestEfforts.map((effort) => [effort.distance, effort.durationSec]),
  );
  return { ...totals, ...detail, bestsSec };
}

function createTotalsRun(
  distanceKm: number,
  durationSec: number,
  overrides: Partial<FakeRun> = {},
) {
  return { externalId: 'totals', start: 0, distanceKm, durationSec, ...overrides };
}

/** Each interval is [seconds, metres, repeat count]. */
function createSampledRun(intervals: [number, number, number][]): FakeRun {
  let [elapsedSec, distanceM] = [0, 0];
  const distanceSamples = intervals.flatMap(([seconds, metres, length]) =>
    Array.from({ length }, () => ({
      elapsedSec: (elapsedSec += seconds),
      distanceM: (distanceM += metres),
    })),
  );
  return createTotalsRun(distanceM / 1000, elapsedSec, { distanceSamples });
}

describe('best efforts', () => {
  it('finds a segment that does not start on a split boundary', () => {
    const run = createSampledRun([
      [36, 100, 5],
      [24, 100, 10],
      [36, 100, 5],
    ]);
    expect(analyzeRun(run).bestEfforts).toEqual([
      { distance: '1k', durationSec: 240, isAveragePace: false },
    ]);
  });

  it('gives a run of exactly 5 km a 5K effort', () => {
    expect(analyzeRun(createSplitRun([300, 300, 290, 300, 300])).bestsSec).toEqual({
      '1k': 290,
      '5k': 1490,
    });
  });

  it('gives 3.2 km in 16:01 no 5K effort', () => {
    expect(analyzeRun(createTotalsRun(3.2, 961)).bestsSec).toEqual({ '1k': 300.3 });
  });

  it('excludes segments that contain a 95 s kilometre', () => {
    expect(analyzeRun(createSplitRun([330, 325, 95, 335, 330])).bestsSec).toEqual({ '1k': 325 });
  });

  it('excludes segments that contain 400 m in 5 s', () => {
    const run = createSampledRun([
      [6, 20, 300],
      [5, 400, 1],
      [6, 20, 200],
    ]);
    expect(analyzeRun(run).bestsSec).toEqual({ '1k': 300, '5k': 1500 });
  });

  it('excludes 60 s at 10 m/s', () => {
    expect(
      analyzeRun(
        createSampledRun([
          [3, 10, 150],
          [1, 10, 60],
          [3, 10, 150],
        ]),
      ).bestsSec,
    ).toEqual({ '1k': 300 });
  });

  it('floors the interval of a repeated timestamp at 1 s', () => {
    expect(
      analyzeRun(
        createSampledRun([
          [3, 10, 50],
          [0, 10, 1],
          [3, 10, 49],
        ]),
      ).bestsSec,
    ).toEqual({ '1k': 297 });
  });

  it('gives no effort to a section that beats a world record', () => {
    expect(
      analyzeRun(
        createSampledRun([
          [14, 100, 60],
          [60, 100, 40],
        ]),
      ).bestsSec,
    ).toEqual({});
  });

  it('labels the efforts of a run with one sample as average pace', () => {
    const distanceSamples = [{ elapsedSec: 3000, distanceM: 10_000 }];
    expect(analyzeRun(createTotalsRun(10, 3000, { distanceSamples }))).toMatchObject({
      analysis: null,
      bestEfforts: [
        { distance: '1k', durationSec: 300, isAveragePace: true },
        { distance: '5k', durationSec: 1500, isAveragePace: true },
        { distance: '10k', durationSec: 3000, isAveragePace: true },
      ],
    });
  });

  it('gives a treadmill run without distance no effort', () => {
    expect(analyzeRun(createTotalsRun(0, 1800))).toMatchObject({ analysis: null, bestEfforts: [] });
  });

  it('equals an exhaustive search over 100 m samples', () => {
    const intervalsSec = fc.array(fc.integer({ min: 18, max: 90 }), {
      minLength: 10,
      maxLength: 40,
    });
    const property = fc.property(intervalsSec, (seconds) => {
      const windowsSec = seconds
        .slice(9)
        .map((_, index) => seconds.slice(index, index + 10).reduce((sum, value) => sum + value));
      const run = createSampledRun(seconds.map((value) => [value, 100, 1]));
      expect(analyzeRun(run).bestsSec['1k']).toBe(Math.min(...windowsSec));
    });
    fc.assert(property, { seed: 1 });
  });
});

describe('splits', () => {
  it('ends with a partial split', () => {
    const { analysis } = analyzeRun(createSampledRun([[30, 100, 25]]));
    expect(analysis?.splits.km.map((split) => [split.distanceKm, split.durationSec])).toEqual([
      [1, 300],
      [1, 300],
      [0.5, 150],
    ]);
  });

  it('measures miles from the samples', () => {
    const { analysis } = analyzeRun(createSplitRun([300, 300, 360, 360]));
    expect(analysis?.splits.mi.map(({ durationSec }) => durationSec)).toEqual([483, 556, 281]);
  });

  it('gives each half its time and heart rate', () => {
    const heartRateSamples = [
      { elapsedSec: 100, bpm: 140 },
      { elapsedSec: 500, bpm: 144 },
      { elapsedSec: 900, bpm: 160 },
    ];
    const { analysis } = analyzeRun(createSplitRun([300, 300, 330, 330], { heartRateSamples }));
    expect(analysis?.halves).toEqual([
      { distanceKm: 2, durationSec: 600, avgHr: 142, hasGpsJump: false },
      { distanceKm: 2, durationSec: 660, avgHr: 160, hasGpsJump: false },
    ]);
  });

  it('flags only the split with a GPS jump', () => {
    const { analysis } = analyzeRun(createSplitRun([330, 325, 95, 335]));
    expect(analysis?.splits.km.map(({ hasGpsJump }) => hasGpsJump)).toEqual([
      false,
      false,
      true,
      false,
    ]);
  });

  it('leaves a pause out of its split and keeps it in the best effort', () => {
    const pauses = [{ startSec: 400, endSec: 700 }];
    const { analysis, bestsSec } = analyzeRun(
      createSplitRun([300, 600, 300, 300, 300], { pauses }),
    );
    expect([analysis?.splits.km[1]?.durationSec, bestsSec['5k']]).toEqual([300, 1800]);
  });

  it('leaves an unpaused stop out of the moving time', () => {
    expect(
      analyzeRun(
        createSampledRun([
          [3, 10, 100],
          [1, 0, 60],
          [3, 10, 100],
        ]),
      ).analysis?.movingSec,
    ).toBe(600);
  });

  it('counts samples between distance updates as moving', () => {
    const intervals = Array.from({ length: 100 }, (): [number, number, number][] => [
      [1, 0, 2],
      [1, 10, 1],
    ]);
    expect(analyzeRun(createSampledRun(intervals.flat())).analysis?.movingSec).toBe(300);
  });

  it('ignores samples that cover half of the total distance', () => {
    expect(
      analyzeRun(createSplitRun([300, 300], { distanceKm: 4, durationSec: 1200 })).analysis,
    ).toBeNull();
  });
});

describe('heart rate and cadence', () => {
  it('ignores sensor dropouts and samples in a pause', () => {
    const heartRateSamples = [
      { elapsedSec: 10, bpm: 0 },
      { elapsedSec: 20, bpm: 150 },
      { elapsedSec: 150, bpm: 90 },
    ];
    const pauses = [{ startSec: 100, endSec: 200 }];
    expect(analyzeRun(createTotalsRun(5, 1500, { heartRateSamples, pauses })).avgHr).toBe(150);
  });

  it('treats a reported average of 0 as missing', () => {
    expect(analyzeRun(createTotalsRun(5, 1500, { avgHr: 0 })).avgHr).toBeNull();
  });

  it.each([
    [4300, 172],
    [300, null],
    [null, null],
  ])('maps stepCount %s in 25 minutes to cadence %s', (stepCount, cadence) => {
    expect(analyzeRun(createTotalsRun(5, 1500, { stepCount })).cadence).toBe(cadence);
  });
});

describe('a pause that lasts until the end of the recording', () => {
  const run = createTotalsRun(5, 1500, {
    elapsedSec: 2160,
    pauses: [
      { startSec: 600, endSec: 660 },
      { startSec: 1560, endSec: 2159.5 },
    ],
  });

  it('is excluded from elapsedSec', () => {
    expect(analyzeRun(run).elapsedSec).toBe(1560);
  });

  it('is excluded from an effort at average pace', () => {
    expect(analyzeRun(run).bestsSec['5k']).toBe(1560);
  });
});
