import { createFuelLog } from '@dev/fueling/createFuelLog';
import fc from 'fast-check';
import { expect, it } from 'vitest';

import { computeIntake } from './intake';
import { buildPracticeNote, isPromptDue } from './practice';
import { DEFAULT_FUEL_SETTINGS, GEL_RANGES } from './settings';

const log = createFuelLog(60, 5);
const context = { raceDurationSec: 4 * 3600, gel: DEFAULT_FUEL_SETTINGS.gel, logs: [] };

it('has no note one second under 60 minutes', () => {
  expect(buildPracticeNote(3599, context)).toBeNull();
});

it.each([
  [3600, { carbRateGPerHour: 30, gelTimesMin: [20], fluidMl: 500 }],
  [5400, { carbRateGPerHour: 30, gelTimesMin: [20, 70], fluidMl: 750 }],
  [5401, { carbRateGPerHour: 60, gelTimesMin: [20, 40, 60, 80], fluidMl: 750 }],
])('lists the supplies for a run of %i s', (durationSec, expectedNote) => {
  expect(buildPracticeNote(durationSec, context)).toEqual(expectedNote);
});

it.each([
  [14_400, 90],
  [3000, 60],
])('after gut training for a race of %i s, rehearses %i g/h', (raceDurationSec, expectedRate) => {
  const note = buildPracticeNote(7200, { ...context, raceDurationSec, logs: [log, log, log] });
  expect(note?.carbRateGPerHour).toBe(expectedRate);
});

it.each([
  [4, 5],
  [3, 4],
] as const)('after gutScore %i, carries %i gels for 102 minutes', (gutScore, gelCount) => {
  const note = buildPracticeNote(102 * 60, { ...context, logs: [createFuelLog(60, gutScore)] });
  expect(note?.gelTimesMin).toHaveLength(gelCount);
});

it('reaches 60 g/h on any run over 90 minutes, with gels at distinct times', () => {
  const durations = fc.integer({ min: 5401, max: 5 * 3600 });
  const property = fc.property(durations, fc.integer(GEL_RANGES.carbsG), (durationSec, carbsG) => {
    const note = buildPracticeNote(durationSec, { ...context, gel: { carbsG, sodiumMg: 0 } });
    const gelCount = new Set(note?.gelTimesMin).size;
    expect((gelCount * carbsG * 3600) / durationSec).toBeGreaterThanOrEqual(60);
  });
  fc.assert(property, { seed: 8, numRuns: 1000 });
});

it.each([
  ['2027-02-15', true],
  ['2027-02-16', false],
])('on %s, the prompt for a run on 2027-02-13 is due: %s', (today, isDue) => {
  expect(isPromptDue(log, today)).toBe(isDue);
});

it('counts gels, sports drink, food and salt tabs in the intake', () => {
  const servings = {
    gelCount: 3,
    waterMl: 400,
    sportsDrinkMl: 500,
    otherCarbsG: 20,
    saltTabCount: 1,
    caffeineMg: 0,
  };
  expect(computeIntake({ ...log, servings })).toEqual({
    carbsG: 125,
    carbRateGPerHour: 63,
    fluidMl: 900,
    sodiumMg: 600,
  });
});
