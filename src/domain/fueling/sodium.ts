import { SECONDS_PER_HOUR } from '../calendar/localDate';

interface SodiumPlan {
  rateMgPerHour: number;
  saltTabCount: number;
  saltFreeGelCount: number;
}

export const SALT_TAB_SODIUM_MG = 250;
export const MAX_SODIUM_MG_PER_HOUR = 600;
const TARGET_SODIUM_MG_PER_HOUR = 450;
const SALT_G_PER_SODIUM_MG = 2.54 / 1000;

export function convertSodiumToSaltG(sodiumMg: number): number {
  return sodiumMg * SALT_G_PER_SODIUM_MG;
}

/** Tops the gels' sodium up to the target, or replaces the gels that would exceed the maximum. */
export function planSodium(durationSec: number, gelCount: number, gelSodiumMg: number): SodiumPlan {
  const hours = durationSec / SECONDS_PER_HOUR;
  const ownGelCount = Math.min(
    gelCount,
    Math.floor((MAX_SODIUM_MG_PER_HOUR * hours) / gelSodiumMg),
  );
  const fromGelsMg = ownGelCount * gelSodiumMg;
  const shortfallMg = TARGET_SODIUM_MG_PER_HOUR * hours - fromGelsMg;
  return {
    rateMgPerHour: Math.max(TARGET_SODIUM_MG_PER_HOUR, Math.round(fromGelsMg / hours)),
    saltTabCount: Math.max(0, Math.round(shortfallMg / SALT_TAB_SODIUM_MG)),
    saltFreeGelCount: gelCount - ownGelCount,
  };
}
