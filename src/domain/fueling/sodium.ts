import { SECONDS_PER_HOUR } from '../calendar/localDate';

export const SALT_TAB_SODIUM_MG = 250;
export const MAX_SODIUM_MG_PER_HOUR = 600;
const TARGET_SODIUM_MG_PER_HOUR = 450;
const SALT_G_PER_SODIUM_MG = 2.54 / 1000;

export function convertSodiumToSaltG(sodiumMg: number): number {
  return sodiumMg * SALT_G_PER_SODIUM_MG;
}

/** Tops `gelSodiumMg` up to the target. `rateMgPerHour` exceeds it where the gels alone do. */
export function planSodium(
  durationSec: number,
  gelSodiumMg: number,
): { rateMgPerHour: number; saltTabCount: number } {
  const hours = durationSec / SECONDS_PER_HOUR;
  const shortfallMg = TARGET_SODIUM_MG_PER_HOUR * hours - gelSodiumMg;
  return {
    rateMgPerHour: Math.max(TARGET_SODIUM_MG_PER_HOUR, Math.round(gelSodiumMg / hours)),
    saltTabCount: Math.max(0, Math.round(shortfallMg / SALT_TAB_SODIUM_MG)),
  };
}
