import { describe, expect, it } from 'vitest';

import { buildFuelPlan, type FuelPlanInput } from './buildFuelPlan';
import { DEFAULT_FUEL_SETTINGS } from './settings';
import { computeStopDistance } from './stopDistance';

function buildPlan(overrides: Partial<FuelPlanInput> = {}) {
  return buildFuelPlan({
    ...DEFAULT_FUEL_SETTINGS,
    durationSec: 4 * 3600,
    weightKg: 80,
    caffeineOk: false,
    logs: [],
    ...overrides,
  });
}

it('spaces the gels of a 4-hour marathon 25 minutes apart', () => {
  expect(buildPlan().stops.map(({ atMin }) => atMin)).toEqual([
    20, 45, 70, 95, 120, 145, 170, 195, 220,
  ]);
});

it('prescribes nothing one second under 60 minutes', () => {
  expect(buildPlan({ durationSec: 3599 })).toMatchObject({ rates: null, stops: [], gelCount: 0 });
});

it('prescribes one gel at 60 minutes', () => {
  expect(buildPlan({ durationSec: 3600 })).toMatchObject({
    rates: { carbsG: 30, fluidMl: 500, sodiumMg: 450 },
    gelCount: 1,
  });
});

it.each([
  [14_400, 'mild', 500],
  [14_401, 'mild', 400],
  [14_400, 'warm', 650],
  [14_400, 'hot', 800],
  [14_401, 'hot', 700],
] as const)('gives %i s in %s weather %i ml/h', (durationSec, weather, expectedRate) => {
  expect(buildPlan({ durationSec, weather }).rates?.fluidMl).toBe(expectedRate);
});

it.each([
  [0, 7, 450],
  [50, 5, 450],
  [200, 0, 450],
  [240, 0, 540],
])('tops gels of %i mg sodium up with %i salt tabs, to %i mg/h', (sodiumMg, saltTabCount, rate) => {
  expect(buildPlan({ gel: { carbsG: 25, sodiumMg } })).toMatchObject({
    saltTabCount,
    rates: { sodiumMg: rate },
  });
});

it.each([
  [14_400, 70, { carbsG: 140, hoursBeforeStart: 3 }],
  [14_400, 150, { carbsG: 200, hoursBeforeStart: 3 }],
  [1500, 70, { carbsG: 70, hoursBeforeStart: 2 }],
  [1500, null, { carbsG: null, hoursBeforeStart: 2 }],
])('plans the meal before %i s at %s kg', (durationSec, weightKg, expectedMeal) => {
  expect(buildPlan({ durationSec, weightKg }).meal).toEqual(expectedMeal);
});

it('replaces the gels that would take sodium over 600 mg/h', () => {
  expect(buildPlan({ gel: { carbsG: 25, sodiumMg: 400 } })).toMatchObject({
    gelCount: 9,
    saltFreeGelCount: 3,
    saltTabCount: 0,
    rates: { sodiumMg: 600 },
  });
});

describe('caffeine', () => {
  const listCaffeineStops = (overrides: Partial<FuelPlanInput>) =>
    buildPlan({ caffeineOk: true, ...overrides }).stops.filter(({ caffeineMg }) => caffeineMg > 0);

  it('is capped at 200 mg, at the start of the final third', () => {
    expect(listCaffeineStops({})).toMatchObject([{ atMin: 160, caffeineMg: 200 }]);
  });

  it('is 3 mg/kg under the cap', () => {
    expect(listCaffeineStops({ weightKg: 55 })).toMatchObject([{ caffeineMg: 165 }]);
  });

  it('joins a stop that follows within 5 minutes', () => {
    expect(listCaffeineStops({ durationSec: 210 * 60 })).toMatchObject([
      { atMin: 145, gelNumber: 6 },
    ]);
  });

  it('is left out without a weight', () => {
    expect(listCaffeineStops({ weightKg: null })).toEqual([]);
  });

  it('has its distance rounded up into the final third', () => {
    const distances = listCaffeineStops({}).map((stop) =>
      computeStopDistance(stop, 14_400, 42.195),
    );
    expect(distances).toEqual([28.5]);
  });
});
