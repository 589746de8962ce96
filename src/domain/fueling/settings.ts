import { parseDecimal } from '../input/parseDecimal';
import type { Parsed } from '../input/parsed';
import { roundToDecimals } from '../math/rounding';
import type { FuelSettings, Gel } from './types';

export const DEFAULT_FUEL_SETTINGS: FuelSettings = {
  gel: { carbsG: 25, sodiumMg: 50 },
  weather: 'mild',
};

export const GEL_RANGES: Record<keyof Gel, { min: number; max: number }> = {
  carbsG: { min: 15, max: 60 },
  sodiumMg: { min: 0, max: 400 },
};

const UNIT_PATTERNS: Record<keyof Gel, RegExp> = { carbsG: /gr?\s*$/i, sodiumMg: /mg\s*$/i };

export type GelFieldError = 'empty' | 'notNumber' | 'outOfRange' | 'saltGrams';

/** The largest fractional sodium entry that is taken for a label's grams of salt. */
const MAX_SALT_G = 2;

/** Parses a typed amount such as `22,5` or `50 mg`. */
export function parseGelField(field: keyof Gel, text: string): Parsed<number, GelFieldError> {
  if (text.trim() === '') return { error: 'empty' };
  const value = parseDecimal(text.replace(UNIT_PATTERNS[field], ''));
  if (value === null) return { error: 'notNumber' };
  const { min, max } = GEL_RANGES[field];
  if (value < min || value > max) return { error: 'outOfRange' };
  if (field === 'sodiumMg' && value < MAX_SALT_G && !Number.isInteger(value)) {
    return { error: 'saltGrams' };
  }
  return { value: roundToDecimals(value, 1) };
}
