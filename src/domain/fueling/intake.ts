import { SECONDS_PER_HOUR } from '../calendar/localDate';
import { SALT_TAB_SODIUM_MG } from './sodium';
import type { PracticeRun } from './types';

export interface Intake {
  carbsG: number;
  fluidMl: number;
  sodiumMg: number;
  carbRateGPerHour: number;
}

const SPORTS_DRINK_CARBS_G_PER_ML = 0.06;
const SPORTS_DRINK_SODIUM_MG_PER_ML = 0.4;

export function computeIntake({ servings, gel, durationSec }: PracticeRun): Intake {
  const { gelCount, waterMl, sportsDrinkMl, otherCarbsG, saltTabCount } = servings;
  const carbsG = gelCount * gel.carbsG + sportsDrinkMl * SPORTS_DRINK_CARBS_G_PER_ML + otherCarbsG;
  const sodiumMg =
    gelCount * gel.sodiumMg +
    sportsDrinkMl * SPORTS_DRINK_SODIUM_MG_PER_ML +
    saltTabCount * SALT_TAB_SODIUM_MG;
  return {
    carbsG: Math.round(carbsG),
    fluidMl: waterMl + sportsDrinkMl,
    sodiumMg: Math.round(sodiumMg),
    carbRateGPerHour: Math.round((carbsG * SECONDS_PER_HOUR) / durationSec),
  };
}
