import { SECONDS_PER_MINUTE } from '../calendar/localDate';
import { getCarbRateGPerHour, isLongEffort, requiresFuel } from './carbRate';
import { computeFluidMl, FLUID_STEP_ML, getFluidRateMlPerHour } from './fluid';
import { planSodium } from './sodium';
import { listDrinkTimesMin, listGelTimesMin, STOP_RESOLUTION_MIN } from './stopTimes';
import type { FuelLog, FuelPlan, FuelSettings, FuelStop } from './types';

export interface FuelPlanInput extends FuelSettings {
  durationSec: number;
  weightKg: number | null;
  caffeineOk: boolean;
  /** Newest first. */
  logs: readonly FuelLog[];
}

type FuelSchedule = Pick<
  FuelPlan,
  'rates' | 'stops' | 'gelCount' | 'saltFreeGelCount' | 'saltTabCount'
>;

const CAFFEINE_MG_PER_KG = 3;
const MAX_CAFFEINE_MG = 200;
const LONG_RACE_MEAL = { carbsGPerKg: 2, hoursBeforeStart: 3 };
const SHORT_RACE_MEAL = { carbsGPerKg: 1, hoursBeforeStart: 2 };
const MAX_MEAL_CARBS_G = 200;
const EMPTY_SCHEDULE: FuelSchedule = {
  rates: null,
  stops: [],
  gelCount: 0,
  saltFreeGelCount: 0,
  saltTabCount: 0,
};

export function buildFuelPlan(input: FuelPlanInput): FuelPlan {
  const { durationSec, weightKg, caffeineOk, gel } = input;
  const schedule = requiresFuel(durationSec) ? buildSchedule(input) : EMPTY_SCHEDULE;
  const caffeineMg = caffeineOk && weightKg !== null ? computeCaffeineMg(weightKg) : 0;
  return {
    ...schedule,
    durationSec,
    gel,
    stops: caffeineMg > 0 ? addCaffeine(schedule.stops, durationSec, caffeineMg) : schedule.stops,
    caffeineMg,
    meal: planMeal(durationSec, weightKg),
  };
}

function buildSchedule({ durationSec, gel, weather, logs }: FuelPlanInput): FuelSchedule {
  const carbRateGPerHour = getCarbRateGPerHour(durationSec, logs);
  const gelTimesMin = listGelTimesMin({ durationSec, carbRateGPerHour, gelCarbsG: gel.carbsG });
  const timesMin = listDrinkTimesMin(gelTimesMin, durationSec);
  const fluidStepCount = computeFluidMl(durationSec, weather) / FLUID_STEP_ML;
  const gelCount = gelTimesMin.length;
  const { rateMgPerHour, saltTabCount, saltFreeGelCount } = planSodium(
    durationSec,
    gelCount,
    gel.sodiumMg,
  );

  return {
    rates: {
      carbsG: carbRateGPerHour,
      fluidMl: getFluidRateMlPerHour(durationSec, weather),
      sodiumMg: rateMgPerHour,
    },
    gelCount,
    saltFreeGelCount,
    saltTabCount,
    stops: timesMin.map((atMin, index) => {
      const gelIndex = gelTimesMin.indexOf(atMin);
      const hasGel = gelIndex !== -1;
      return {
        atMin,
        gelNumber: hasGel ? gelIndex + 1 : null,
        isGelSaltFree: hasGel && countEvenShare(saltFreeGelCount, gelCount, gelIndex) > 0,
        // The larger drinks come first, so that the amount changes at most once in the race.
        fluidMl: Math.ceil((fluidStepCount - index) / timesMin.length) * FLUID_STEP_ML,
        saltTabCount: countEvenShare(saltTabCount, timesMin.length, index),
        caffeineMg: 0,
      };
    }),
  };
}

/** Returns how many of `itemCount` items fall at `index` when spread evenly over `slotCount`. */
function countEvenShare(itemCount: number, slotCount: number, index: number): number {
  return (
    Math.round((itemCount * (index + 1)) / slotCount) - Math.round((itemCount * index) / slotCount)
  );
}

function computeCaffeineMg(weightKg: number): number {
  return Math.min(MAX_CAFFEINE_MG, Math.round(weightKg * CAFFEINE_MG_PER_KG));
}

/** Puts the dose at the start of the final third, or at a stop that follows within minutes. */
function addCaffeine(stops: FuelStop[], durationSec: number, caffeineMg: number): FuelStop[] {
  const atMin = Math.ceil((durationSec * 2) / 3 / SECONDS_PER_MINUTE);
  const earlierStops = stops.filter((stop) => stop.atMin < atMin);
  const laterStops = stops.slice(earlierStops.length);
  const [nextStop, ...remainingStops] = laterStops;
  if (nextStop && nextStop.atMin - atMin <= STOP_RESOLUTION_MIN) {
    return [...earlierStops, { ...nextStop, caffeineMg }, ...remainingStops];
  }
  const caffeineStop = {
    atMin,
    gelNumber: null,
    isGelSaltFree: false,
    fluidMl: 0,
    saltTabCount: 0,
    caffeineMg,
  };
  return [...earlierStops, caffeineStop, ...laterStops];
}

function planMeal(durationSec: number, weightKg: number | null): FuelPlan['meal'] {
  const { carbsGPerKg, hoursBeforeStart } = isLongEffort(durationSec)
    ? LONG_RACE_MEAL
    : SHORT_RACE_MEAL;
  return {
    carbsG:
      weightKg === null ? null : Math.min(MAX_MEAL_CARBS_G, Math.round(weightKg * carbsGPerKg)),
    hoursBeforeStart,
  };
}
