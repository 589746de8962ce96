import { createFuelLog } from '@dev/fueling/createFuelLog';
import fc from 'fast-check';
import { expect, it } from 'vitest';

import { computeSum } from '../math/statistics';
import { buildFuelPlan, type FuelPlanInput } from './buildFuelPlan';
import { GEL_RANGES } from './settings';
import { GUT_SCORES, WEATHERS, type FuelPlan } from './types';

const logArbitrary = fc
  .tuple(fc.integer({ min: 0, max: 110 }), fc.constantFrom(...GUT_SCORES, 4, 4, 5, 5))
  .map(([rate, gutScore]) => createFuelLog(rate, gutScore));

const inputArbitrary = fc.record({
  durationSec: fc.integer({ min: 15 * 60, max: 7 * 3600 }),
  weightKg: fc.integer({ min: 300, max: 2000 }).map((tenths) => tenths / 10),
  caffeineOk: fc.boolean(),
  weather: fc.constantFrom(...WEATHERS),
  gel: fc.record({
    carbsG: fc.integer(GEL_RANGES.carbsG),
    sodiumMg: fc.integer(GEL_RANGES.sodiumMg),
  }),
  logs: fc.array(logArbitrary, { maxLength: 5 }),
});

function assertProperty(check: (plan: FuelPlan, input: FuelPlanInput) => void) {
  const property = fc.property(inputArbitrary, (input) => check(buildFuelPlan(input), input));
  fc.assert(property, { seed: 8, numRuns: 1000 });
}

function sumStops({ stops, gel }: FuelPlan) {
  const gelCount = stops.filter(({ gelNumber }) => gelNumber !== null).length;
  const saltTabCount = computeSum(stops.map((stop) => stop.saltTabCount));
  const saltFreeGelCount = stops.filter(({ isGelSaltFree }) => isGelSaltFree).length;
  return {
    gelCount,
    saltFreeGelCount,
    saltTabCount,
    carbsG: gelCount * gel.carbsG,
    fluidMl: computeSum(stops.map((stop) => stop.fluidMl)),
    sodiumMg: (gelCount - saltFreeGelCount) * gel.sodiumMg + saltTabCount * 250,
  };
}

function expectWithin(value: number, min: number, max: number) {
  expect(value).toBeGreaterThanOrEqual(min - 1e-9);
  expect(value).toBeLessThanOrEqual(max + 1e-9);
}

it('adds up to the hourly rates within one serving', () => {
  assertProperty((plan) => {
    const hours = plan.durationSec / 3600;
    const totals = sumStops(plan);
    const { carbsG = 0, fluidMl = 0, sodiumMg = 0 } = plan.rates ?? {};
    expectWithin(totals.carbsG - carbsG * hours, -plan.gel.carbsG, plan.gel.carbsG);
    expectWithin(totals.fluidMl - fluidMl * hours, -50, 50);
    expectWithin(totals.sodiumMg - sodiumMg * hours, -125, 125);
  });
});

it('packs exactly what the stops use', () => {
  assertProperty((plan) => {
    expect(sumStops(plan)).toMatchObject({
      gelCount: plan.gelCount,
      saltFreeGelCount: plan.saltFreeGelCount,
      saltTabCount: plan.saltTabCount,
    });
  });
});

it('keeps fluid within 400-800 ml/h, as stated and as delivered', () => {
  assertProperty((plan) => {
    if (!plan.rates) return;
    expectWithin(plan.rates.fluidMl, 400, 800);
    expectWithin((sumStops(plan).fluidMl * 3600) / plan.durationSec, 400, 800);
  });
});

it('keeps sodium within 300-600 mg/h, as stated and as delivered', () => {
  assertProperty((plan) => {
    if (!plan.rates) return;
    expectWithin(plan.rates.sodiumMg, 300, 600);
    expectWithin((sumStops(plan).sodiumMg * 3600) / plan.durationSec, 300, 600);
  });
});

it('gives caffeine only with caffeineOk, once, in the final third and up to 200 mg', () => {
  assertProperty(({ stops, durationSec }, { caffeineOk }) => {
    const caffeineStops = stops.filter(({ caffeineMg }) => caffeineMg > 0);
    expect(caffeineStops).toHaveLength(caffeineOk ? 1 : 0);
    for (const { atMin, caffeineMg } of caffeineStops) {
      expectWithin(atMin * 60, (durationSec * 2) / 3, durationSec - 60);
      expectWithin(caffeineMg, 90, 200);
    }
  });
});

it('has no gel in the last 10 minutes', () => {
  assertProperty(({ stops, durationSec }) => {
    const lateStops = stops.filter(({ atMin }) => atMin * 60 > durationSec - 600);
    expect(lateStops.filter(({ gelNumber }) => gelNumber !== null)).toEqual([]);
  });
});

it('lists stops at distinct times in order, with water for every gel and salt tab', () => {
  assertProperty(({ stops }) => {
    const timesMin = stops.map(({ atMin }) => atMin);
    expect(timesMin).toEqual([...new Set(timesMin)].sort((a, b) => a - b));
    const dryStops = stops.filter(({ fluidMl }) => fluidMl === 0);
    expect(dryStops.filter((stop) => stop.gelNumber !== null || stop.saltTabCount > 0)).toEqual([]);
  });
});
