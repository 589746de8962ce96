import type { LocalDate } from '../calendar/localDate';

export interface Gel {
  carbsG: number;
  sodiumMg: number;
}

export const WEATHERS = ['mild', 'warm', 'hot'] as const;
export type Weather = (typeof WEATHERS)[number];

export interface FuelSettings {
  gel: Gel;
  weather: Weather;
}

/** 1 is the worst. */
export const GUT_SCORES = [1, 2, 3, 4, 5] as const;
export type GutScore = (typeof GUT_SCORES)[number];

/** What a runner took on one run, in the units in which they count it. */
export interface Servings {
  gelCount: number;
  waterMl: number;
  sportsDrinkMl: number;
  otherCarbsG: number;
  saltTabCount: number;
  caffeineMg: number;
}

/** A long run that can have a fuel log. */
export interface PracticeRun {
  sessionId: string;
  date: LocalDate;
  durationSec: number;
  /** For a logged run, the gel as it was then: a later change of gel leaves the log as it is. */
  gel: Gel;
  servings: Servings;
}

export interface FuelLog extends PracticeRun {
  gutScore: GutScore;
}

export interface FuelStop {
  atMin: number;
  /** Counts from 1. Null at a stop without a gel. */
  gelNumber: number | null;
  isGelSaltFree: boolean;
  fluidMl: number;
  saltTabCount: number;
  caffeineMg: number;
}

export interface HourlyRates {
  carbsG: number;
  fluidMl: number;
  sodiumMg: number;
}

export interface FuelPlan {
  durationSec: number;
  gel: Gel;
  /** Null for a race that is too short to need fuel. */
  rates: HourlyRates | null;
  stops: FuelStop[];
  gelCount: number;
  /** Those of `gelCount` that must be a gel without sodium, in place of `gel`. */
  saltFreeGelCount: number;
  saltTabCount: number;
  caffeineMg: number;
  meal: { carbsG: number | null; hoursBeforeStart: number };
}

export interface PracticeNote {
  carbRateGPerHour: number;
  gelTimesMin: number[];
  fluidMl: number;
}
