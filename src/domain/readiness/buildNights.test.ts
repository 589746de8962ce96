import { createDayChecks, repeatNight } from '@dev/testing/createDayChecks';
import { describe, expect, it } from 'vitest';

import { buildNights } from './buildNights';
import type { HrvSample, Night, NightSamples } from './types';

/** `start` and `end` are `DDTHH:mm` in February 2027, Istanbul time. */
function createInterval(start: string, end = start) {
  const parseTime = (time: string) => Date.parse(`2027-02-${time}:00+03:00`);
  return { startMs: parseTime(start), endMs: parseTime(end) };
}

function createSample(time: string, value: number, source = 'watch'): HrvSample {
  return { ...createInterval(time), value, source, method: 'sdnn' };
}

function buildNight(samples: Partial<NightSamples>, storedNights: Night[] = []) {
  return buildNights({
    samples: { asleep: [], heartRate: [], restingHr: [], hrv: [], ...samples },
    dates: ['2027-02-17'],
    timeZone: 'Europe/Istanbul',
    storedNights,
  })[0];
}

const asleep = [createInterval('16T23:00', '17T07:00')];

describe('sleep', () => {
  it('counts overlapping intervals once', () => {
    const overlapping = [createInterval('16T23:30', '17T06:30'), ...asleep];
    expect(buildNight({ asleep: overlapping })?.sleepMin).toBe(480);
  });

  it('dates an interval that ends before midnight by the final waking', () => {
    const split = [createInterval('16T22:00', '16T23:40'), createInterval('17T00:00', '17T06:00')];
    expect(buildNight({ asleep: split })?.sleepMin).toBe(460);
  });

  it('leaves out the following night', () => {
    const next = [createInterval('17T22:00', '17T23:50'), createInterval('17T23:55', '18T06:00')];
    expect(buildNight({ asleep: [...asleep, ...next] })?.sleepMin).toBe(480);
  });

  it('measures elapsed time across a daylight saving change', () => {
    const interval = {
      startMs: Date.parse('2027-03-27T23:00:00Z'),
      endMs: Date.parse('2027-03-28T07:00:00+01:00'),
    };
    const nights = buildNights({
      samples: { asleep: [interval], heartRate: [], restingHr: [], hrv: [] },
      dates: ['2027-03-27', '2027-03-28'],
      timeZone: 'Europe/London',
      storedNights: [],
    });
    expect(nights.map(({ sleepMin }) => sleepMin)).toEqual([null, 420]);
  });
});

describe('resting heart rate', () => {
  const restingHr = [createSample('17T15:00', 58)];
  const heartRate = [48, 48, 48, 49, 49, 50, 50, 51, 51, 52, 52, 110].map((value, index) =>
    createSample(`17T02:${10 + index}`, value),
  );

  it('prefers the median heart rate during sleep', () => {
    expect(buildNight({ asleep, heartRate, restingHr })).toMatchObject({
      restingHr: 50,
      restingHrMethod: 'sleepMedian',
      restingHrSource: 'watch',
    });
  });

  it('uses the reported value with 11 heart-rate samples', () => {
    expect(buildNight({ asleep, heartRate: heartRate.slice(1), restingHr })).toMatchObject({
      restingHr: 58,
      restingHrMethod: 'reported',
    });
  });

  it('takes no heart rate from a nap', () => {
    const nap = [createInterval('17T02:00', '17T03:00')];
    expect(buildNight({ asleep: nap, heartRate })?.restingHr).toBeNull();
  });

  it('prefers a reported value inside the sleep window', () => {
    const samples = [...restingHr, createSample('17T05:00', 51)];
    expect(buildNight({ asleep, restingHr: samples })?.restingHr).toBe(51);
  });

  it('uses the latest reported value of the day', () => {
    const samples = [...restingHr, createSample('17T09:00', 51)];
    expect(buildNight({ restingHr: samples })?.restingHr).toBe(58);
  });

  it('ignores the all-day sample of the day before, which overlaps the sleep window', () => {
    const allDay = { ...createInterval('16T00:01', '16T23:58'), value: 60, source: 'watch' };
    expect(buildNight({ asleep, restingHr: [allDay] })?.restingHr).toBeNull();
  });
});

describe('HRV', () => {
  it('averages the non-zero samples inside the sleep window', () => {
    const hrv = [
      createSample('16T23:30', 50),
      createSample('17T02:00', 0),
      createSample('17T04:00', 70),
      createSample('17T09:00', 20),
    ];
    expect(buildNight({ asleep, hrv })).toMatchObject({ hrv: 60, hrvMethod: 'sdnn' });
  });

  it('uses morning samples, but not afternoon ones, without a sleep window', () => {
    const hrv = [createSample('17T07:00', 55), createSample('17T18:00', 20)];
    expect(buildNight({ hrv })?.hrv).toBe(55);
  });

  it('selects the source with the longest history when two wrote the night', () => {
    const hrv = [createSample('17T03:00', 35, 'ring'), createSample('17T04:00', 60)];
    const storedNights = createDayChecks(...repeatNight(5, { hrv: 60 }), {}).slice(0, -1);
    expect(buildNight({ asleep, hrv }, storedNights)).toMatchObject({
      hrv: 60,
      hrvSource: 'watch',
    });
  });
});

it('keeps the stored values after an empty read', () => {
  const stored = { restingHr: 52, hrv: 61, sleepMin: 430 };
  expect(buildNight({}, createDayChecks(stored))).toMatchObject(stored);
});
