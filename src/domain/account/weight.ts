import { parseDecimal } from '../input/parseDecimal';
import type { Parsed } from '../input/parsed';
import { roundToDecimals } from '../math/rounding';

export const MIN_WEIGHT_KG = 30;
export const MAX_WEIGHT_KG = 200;
const KG_PER_POUND = 0.45359237;

export type WeightError = 'empty' | 'notNumber' | 'outOfRange';

/** Parses a typed body weight such as `70,5` or `70 kg`, rounded to 0.1 kg. */
export function parseWeightKg(text: string): Parsed<number, WeightError> {
  if (text.trim() === '') return { error: 'empty' };
  const weightKg = parseDecimal(text.replace(/kg\s*$/i, ''));
  if (weightKg === null) return { error: 'notNumber' };
  if (weightKg < MIN_WEIGHT_KG || weightKg > MAX_WEIGHT_KG) return { error: 'outOfRange' };
  return { value: roundToDecimals(weightKg, 1) };
}

export function convertKgToPounds(weightKg: number): number {
  return weightKg / KG_PER_POUND;
}
