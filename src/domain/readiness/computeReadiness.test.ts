import { createDayChecks, LAST_NIGHT_DATE, repeatNight } from '@dev/testing/createDayChecks';
import { describe, expect, it } from 'vitest';

import { computeReadiness } from './computeReadiness';
import type { StoredDayCheck } from './types';

const NORMAL = { restingHr: 50, hrv: 60 };

function assessNights(...nights: Partial<StoredDayCheck>[]) {
  return computeReadiness(createDayChecks(...nights), LAST_NIGHT_DATE);
}

describe('thresholds', () => {
  it.each([
    [{ restingHr: 54.9, hrv: 60 }, 'go'],
    [{ restingHr: 55, hrv: 60 }, 'easy'],
    [{ restingHr: 50, hrv: 51.1 }, 'go'],
    [{ restingHr: 50, hrv: 51 }, 'easy'],
    [{ restingHr: 40, hrv: 90 }, 'go'],
    [{ restingHr: 56 }, 'easy'],
    [{ hrv: 60 }, 'go'],
    [{ restingHr: 50, hrv: 0 }, 'go'],
    [{ restingHr: 0, hrv: 0 }, 'unknown'],
    [{}, 'unknown'],
  ])('assesses %o against 50 bpm and 60 ms as %s', (lastNight, expected) => {
    expect(assessNights(...repeatNight(14, NORMAL), lastNight).readiness).toBe(expected);
  });

  it('includes a rise of exactly 5 bpm for every one-decimal mean from 40 to 90', () => {
    const results = Array.from({ length: 501 }, (_, index) =>
      assessNights(...repeatNight(14, { restingHr: (400 + index) / 10 }), {
        restingHr: (450 + index) / 10,
      }),
    );
    expect(new Set(results.map(({ readiness }) => readiness))).toEqual(new Set(['easy']));
  });

  it('includes a drop of exactly 15 % for every integer mean from 10 to 200', () => {
    const results = Array.from({ length: 191 }, (_, index) =>
      assessNights(...repeatNight(14, { hrv: 10 + index }), { hrv: ((10 + index) * 85) / 100 }),
    );
    expect(new Set(results.map(({ readiness }) => readiness))).toEqual(new Set(['easy']));
  });
});

describe('baseline', () => {
  it.each([
    [6, 'unknown'],
    [7, 'go'],
  ])('assesses %i nights, last night included, as %s', (nightCount, expected) => {
    expect(assessNights(...repeatNight(nightCount, NORMAL)).readiness).toBe(expected);
  });

  it('counts nights for each metric separately', () => {
    const nights = [...repeatNight(4, { restingHr: 50 }), ...repeatNight(4, { hrv: 60 }), NORMAL];
    expect(assessNights(...nights).readiness).toBe('unknown');
  });

  it('averages the 14 days before last night and no others', () => {
    const nights = [{ restingHr: 99 }, { restingHr: 64 }, ...repeatNight(13, NORMAL)];
    expect(assessNights(...nights, { restingHr: 80 }).restingHr.baseline?.mean).toBe(51);
  });

  it('leaves zero and missing values out of the mean', () => {
    const nights = [...repeatNight(6, NORMAL), { hrv: 0 }, {}, NORMAL];
    expect(assessNights(...nights).hrv.baseline?.mean).toBe(60);
  });

  it.each([{ hrvSource: 'ring' }, { hrvMethod: 'rmssd' as const }])(
    'starts a new HRV baseline after a change to %o',
    (change) => {
      const result = assessNights(...repeatNight(14, NORMAL), { ...NORMAL, hrv: 35, ...change });
      expect(result).toMatchObject({
        readiness: 'go',
        hrv: { baseline: null, nightCount: 1, hasOtherSeries: true },
      });
    },
  );

  it('returns to the first baseline after one night with another device', () => {
    const nights = [...repeatNight(13, NORMAL), { hrv: 20, hrvSource: 'ring' }, NORMAL];
    expect(assessNights(...nights).hrv.baseline?.mean).toBe(60);
  });

  it('keeps a stored easy after the value is replaced by a normal one', () => {
    const lastNight = { restingHr: 51, readiness: 'easy' as const };
    expect(assessNights(...repeatNight(14, NORMAL), lastNight).readiness).toBe('easy');
  });

  it('averages sleep over the earlier nights that have it', () => {
    expect(assessNights({ sleepMin: 400 }, {}, { sleepMin: 480 }, { sleepMin: 300 }).sleep).toEqual(
      {
        lastNightMin: 300,
        baselineMin: 440,
      },
    );
  });
});

describe('pattern', () => {
  it.each([
    [[50, 50, 50, 50, 58], 'singleNight'],
    [[58, 50, 50, 50, 50, 58], 'singleNight'],
    [[50, 50, 50, 58, 58], 'repeated'],
    [[50, 50, 55, 57, 58], 'trend'],
    [[58, 50, 58, 50, 58], 'trend'],
    [[58, 58, 58, 58, 50], null],
  ])('classifies recent resting heart rates %j as %s', (values, expected) => {
    const recentNights = values.map((restingHr) => ({ restingHr }));
    expect(assessNights(...repeatNight(10, NORMAL), ...recentNights).pattern).toBe(expected);
  });

  it('counts earlier easy days whose values were replaced', () => {
    const easyNights = repeatNight(2, { restingHr: 51, readiness: 'easy' });
    const result = assessNights(...repeatNight(12, NORMAL), ...easyNights, { restingHr: 57 });
    expect(result.pattern).toBe('trend');
  });
});
