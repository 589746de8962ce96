import { createFuelLog } from '@dev/fueling/createFuelLog';
import { describe, expect, it } from 'vitest';

import { getCarbRateGPerHour } from './carbRate';

const MARATHON_SEC = 4 * 3600;
const comfortableLog = createFuelLog(60, 4);
const comfortableLogs = [comfortableLog, comfortableLog, comfortableLog];

it.each([
  [3599, 0, 0],
  [3600, 30, 30],
  [5400, 30, 30],
  [5401, 60, 90],
])('gives a run of %i s %i g/h, and %i after gut training', (durationSec, rate, trainedRate) => {
  expect(getCarbRateGPerHour(durationSec, [])).toBe(rate);
  expect(getCarbRateGPerHour(durationSec, comfortableLogs)).toBe(trainedRate);
});

describe('the three-log rule', () => {
  it('stays at 60 g/h with two comfortable logs', () => {
    expect(getCarbRateGPerHour(MARATHON_SEC, comfortableLogs.slice(1))).toBe(60);
  });

  it('stays at 60 g/h when the third latest log has gutScore 3', () => {
    const logs = [comfortableLog, comfortableLog, createFuelLog(60, 3), comfortableLog];
    expect(getCarbRateGPerHour(MARATHON_SEC, logs)).toBe(60);
  });

  it('ignores the fourth latest log', () => {
    expect(getCarbRateGPerHour(MARATHON_SEC, [...comfortableLogs, createFuelLog(0, 1)])).toBe(90);
  });

  it.each([
    [0, 60],
    [30, 60],
    [45, 75],
    [60, 90],
    [80, 90],
  ])('turns a lowest intake of %i g/h into %i g/h', (lowestRate, expectedRate) => {
    const logs = [createFuelLog(85, 5), createFuelLog(lowestRate, 4), createFuelLog(90, 5)];
    expect(getCarbRateGPerHour(MARATHON_SEC, logs)).toBe(expectedRate);
  });
});
