import type { LocalDate, Weekday } from '../calendar/localDate';
import { SLOWEST_EVIDENCE_PACE_SEC_PER_KM } from '../fitness/estimateFitness';
import { parseDecimal } from '../input/parseDecimal';
import type { Parsed } from '../input/parsed';
import {
  RACE_DISTANCE_KM,
  type RaceDistance,
  type RaceSetup,
  type TrainingBase,
} from '../plan/race';
import { validateRaceDate } from '../plan/raceDate';
import { MAX_RUN_DAY_COUNT, MIN_RUN_DAY_COUNT } from '../plan/runDays';
import { parseDuration } from '../runs/parseDuration';
import { isFasterThanWorldRecord } from '../runs/worldRecords';
import { convertFromKm, convertToKm, type DistanceUnit } from '../units/distance';
import type { RaceFormValues } from './formValues';
import { getRecommendedRunDays } from './prefill';

export type RaceFormErrorCode =
  | 'distanceRequired'
  | 'dateRequired'
  | 'tooSoon'
  | 'tooLate'
  | 'notANumber'
  | 'outOfRange'
  | 'tooFewRunDays'
  | 'tooManyRunDays'
  | 'longRunDayNotRunDay'
  | 'nameTooLong'
  | 'notATime'
  | 'timeTooFast'
  | 'timeTooSlow'
  | 'resultDateRequired';

export type RaceFormErrors = Partial<Record<keyof RaceFormValues, RaceFormErrorCode>>;

export interface RaceFormContext {
  today: LocalDate;
  unit: DistanceUnit;
  /** The base that the form was prefilled with. */
  base: TrainingBase | null;
  /** The race being edited. */
  savedRace: RaceSetup | null;
}

export interface ParsedRaceForm {
  /** Null when there is any error. */
  setup: RaceSetup | null;
  errors: RaceFormErrors;
}

const DISTANCE_LIMITS_KM = {
  weeklyDistance: { min: 0, max: 250 },
  longestRun: { min: 0, max: 100 },
  weeklyMax: { min: 10, max: 250 },
};

export const MAX_RACE_NAME_LENGTH = 40;
const SLOWEST_GOAL_PACE_SEC_PER_KM = 900;
/** Half of the 0.1 to which distance fields are displayed. */
const DISPLAY_TOLERANCE = 0.0501;

export function parseRaceForm(values: RaceFormValues, context: RaceFormContext): ParsedRaceForm {
  const { distance, date, longRunDay, resultDate } = values;
  const name = values.name.trim().replace(/\s+/g, ' ');
  const weekly = parseDistanceField('weeklyDistance', values, context.unit, context.base?.weeklyKm);
  const longest = parseDistanceField(
    'longestRun',
    values,
    context.unit,
    context.base?.longestRunKm,
  );
  const weeklyMax = values.weeklyMax.trim()
    ? parseDistanceField('weeklyMax', values, context.unit, context.savedRace?.weeklyMaxKm)
    : null;
  const goal = distance && parseRaceTime(values.goalTime, distance, SLOWEST_GOAL_PACE_SEC_PER_KM);
  const result = parseRaceTime(
    values.resultTime,
    values.resultDistance,
    SLOWEST_EVIDENCE_PACE_SEC_PER_KM,
  );
  const runDays = resolveRunDays(values, context.unit);

  const errors: RaceFormErrors = {
    distance: distance ? undefined : 'distanceRequired',
    date: validateDate(date, context),
    weeklyDistance: weekly.error,
    longestRun: longest.error,
    runDays: validateRunDays(runDays, longRunDay),
    name: [...name].length > MAX_RACE_NAME_LENGTH ? 'nameTooLong' : undefined,
    goalTime: goal?.error,
    resultTime: result?.error,
    resultDate: result && !resultDate ? 'resultDateRequired' : undefined,
    weeklyMax: weeklyMax?.error,
  };
  if (!distance || !date || weekly.error || longest.error || Object.values(errors).some(Boolean)) {
    return { setup: null, errors };
  }

  const setup: RaceSetup = {
    name: name || null,
    distance,
    date,
    goalTimeSec: goal?.value ?? null,
    base: {
      source: isBaseImported(values, context) ? 'imported' : 'selfReported',
      weeklyKm: weekly.value,
      longestRunKm: longest.value,
    },
    runDays,
    longRunDay,
    weeklyMaxKm: weeklyMax?.value ?? null,
    recentResult:
      result?.value && resultDate
        ? {
            date: resultDate,
            distanceKm: RACE_DISTANCE_KM[values.resultDistance],
            durationSec: result.value,
          }
        : null,
    isRunWalk: values.isRunWalk,
  };
  return { setup, errors };
}

/** True while the base fields still show the figures of the imported runs. */
export function isBaseImported(values: RaceFormValues, { base, unit }: RaceFormContext): boolean {
  return (
    base?.source === 'imported' &&
    parseDistanceField('weeklyDistance', values, unit, base.weeklyKm).value === base.weeklyKm &&
    parseDistanceField('longestRun', values, unit, base.longestRunKm).value === base.longestRunKm
  );
}

/** Returns 0 while the text is not a number. */
export function getWeeklyKm(values: RaceFormValues, unit: DistanceUnit): number {
  return convertToKm(parseDecimal(values.weeklyDistance) ?? 0, unit);
}

export function resolveRunDays(values: RaceFormValues, unit: DistanceUnit): Weekday[] {
  return values.runDays ?? getRecommendedRunDays(getWeeklyKm(values, unit), values.longRunDay);
}

/** Returns null for blank text. */
export function parseRaceTime(
  text: string,
  distance: RaceDistance,
  slowestPaceSecPerKm = SLOWEST_GOAL_PACE_SEC_PER_KM,
): Parsed<number, RaceFormErrorCode> | null {
  if (!text.trim()) return null;
  const distanceKm = RACE_DISTANCE_KM[distance];
  const validateTime = (durationSec: number): RaceFormErrorCode | null => {
    if (durationSec === 0 || isFasterThanWorldRecord(distanceKm, durationSec)) return 'timeTooFast';
    return durationSec / distanceKm > slowestPaceSecPerKm ? 'timeTooSlow' : null;
  };
  const durationSec = parseDuration(text, (candidateSec) => validateTime(candidateSec) === null);
  if (durationSec === null) return { error: 'notATime' };
  const error = validateTime(durationSec);
  return error ? { error } : { value: durationSec };
}

/** Text that still shows `prefilledKm` parses to it exactly, whatever the display rounded away. */
function parseDistanceField(
  field: keyof typeof DISTANCE_LIMITS_KM,
  values: RaceFormValues,
  unit: DistanceUnit,
  prefilledKm: number | null = null,
): Parsed<number, RaceFormErrorCode> {
  const distance = parseDecimal(values[field]);
  if (distance === null) return { error: 'notANumber' };
  if (
    prefilledKm !== null &&
    Math.abs(distance - convertFromKm(prefilledKm, unit)) < DISPLAY_TOLERANCE
  ) {
    return { value: prefilledKm };
  }
  const { min, max } = getDistanceLimits(field, unit);
  return distance < min || distance > max
    ? { error: 'outOfRange' }
    : { value: convertToKm(distance, unit) };
}

/** Returns whole numbers in `unit`, so that the limits a message names are themselves accepted. */
export function getDistanceLimits(
  field: keyof typeof DISTANCE_LIMITS_KM,
  unit: DistanceUnit,
): { min: number; max: number } {
  const { min, max } = DISTANCE_LIMITS_KM[field];
  return { min: Math.ceil(convertFromKm(min, unit)), max: Math.floor(convertFromKm(max, unit)) };
}

function validateDate(
  date: LocalDate | null,
  { today, savedRace }: RaceFormContext,
): RaceFormErrorCode | undefined {
  if (!date) return 'dateRequired';
  // A saved race stays editable in its last four weeks.
  return date === savedRace?.date ? undefined : (validateRaceDate(date, today) ?? undefined);
}

function validateRunDays(
  runDays: readonly Weekday[],
  longRunDay: Weekday,
): RaceFormErrorCode | undefined {
  if (runDays.length < MIN_RUN_DAY_COUNT) return 'tooFewRunDays';
  if (runDays.length > MAX_RUN_DAY_COUNT) return 'tooManyRunDays';
  return runDays.includes(longRunDay) ? undefined : 'longRunDayNotRunDay';
}
