import fc from 'fast-check';

import { addLocalDays, type Weekday } from '@/domain/calendar/localDate';
import { RACE_DISTANCES, type Race } from '@/domain/plan/race';

import { createTestRace } from './createTestRace';

const WEEKDAYS: Weekday[] = [0, 1, 2, 3, 4, 5, 6];

/** Set PROPERTY_SEED and PROPERTY_SCALE to explore other and more cases than the suite does. */
export function getPropertyOptions(runCount: number): { seed: number; numRuns: number } {
  return {
    seed: Number(process.env.PROPERTY_SEED ?? 20270104),
    numRuns: runCount * Number(process.env.PROPERTY_SCALE ?? 1),
  };
}

export const runDaysArbitrary = fc
  .shuffledSubarray(WEEKDAYS, { minLength: 3, maxLength: 6 })
  .map((runDays) => ({ runDays, longRunDay: runDays[0] ?? 0 }));

export function createRaceArbitrary(maxLeadDays: number): fc.Arbitrary<Race> {
  return fc
    .record({
      distance: fc.constantFrom(...RACE_DISTANCES),
      startOffset: fc.nat(6),
      leadDays: fc.integer({ min: 28, max: maxLeadDays }),
      days: runDaysArbitrary,
      source: fc.constantFrom('imported' as const, 'selfReported' as const),
      weeklyKm: fc.oneof(fc.nat(15_000), fc.nat(4000)).map((value) => value / 100),
      longestPercent: fc.nat(70),
      weeklyMaxKm: fc.option(fc.integer({ min: 10, max: 120 }), { freq: 2 }),
      isRunWalk: fc.boolean(),
    })
    .map(({ startOffset, days, source, weeklyKm, longestPercent, ...fields }) =>
      createTestRace({
        ...fields,
        ...days,
        startDate: addLocalDays('2027-01-04', startOffset),
        base: { source, weeklyKm, longestRunKm: Math.round(weeklyKm * longestPercent) / 100 },
      }),
    );
}
