import { isLocalDate, type LocalDate } from '../calendar/localDate';
import { getDateInZone, getInstantInZone } from '../calendar/timeZone';
import { parseDecimal } from '../input/parseDecimal';
import type { Parsed } from '../input/parsed';
import { convertToKm, type DistanceUnit } from '../units/distance';
import { parseDuration } from './parseDuration';
import { parseTimeOfDay } from './parseTimeOfDay';
import {
  isPlausibleHeartRate,
  isPlausibleRun,
  isTooSlowForRun,
  MAX_RUN_KM,
  MAX_RUN_SEC,
  MIN_RUN_KM,
} from './plausibility';
import { isFasterThanWorldRecord } from './worldRecords';

export const EARLIEST_MANUAL_RUN_DATE: LocalDate = '1970-01-01';

/** The Add run form's fields as typed. */
export interface ManualRunFields {
  date: string;
  /** Optional, like `avgHr`. */
  startTime: string;
  distance: string;
  duration: string;
  avgHr: string;
}

export interface ManualRun {
  date: LocalDate;
  /** Minutes after local midnight, where the runner gave a time. */
  startMinute: number | null;
  distanceKm: number;
  durationSec: number;
  avgHr: number | null;
}

export interface CurrentTime {
  /** Epoch milliseconds. */
  now: number;
  timeZone: string;
}

export interface ManualRunErrors {
  date?: 'invalid' | 'future' | 'tooOld';
  startTime?: 'invalid' | 'future';
  distance?: 'required' | 'invalid' | 'tooShort' | 'tooLong';
  duration?: 'required' | 'invalid' | 'tooShort' | 'tooLong' | 'tooFast' | 'tooSlow';
  avgHr?: 'invalid' | 'outOfRange';
}

export type ManualRunResult = { ok: true; run: ManualRun } | { ok: false; errors: ManualRunErrors };

type ParsedField<Value, Field extends keyof ManualRunErrors> = Parsed<
  Value,
  NonNullable<ManualRunErrors[Field]>
>;

export function parseManualRun(
  fields: ManualRunFields,
  { now, timeZone, unit }: CurrentTime & { unit: DistanceUnit },
): ManualRunResult {
  const date = parseDateField(fields.date.trim(), getDateInZone(now, timeZone));
  const startTime = parseStartTimeField(fields.startTime, date.value, { now, timeZone });
  const distance = parseDistanceField(fields.distance, unit);
  const duration = parseDurationField(fields.duration, distance.value);
  const avgHr = parseHeartRateField(fields.avgHr);
  if (date.error || startTime.error || distance.error || duration.error || avgHr.error) {
    return {
      ok: false,
      errors: {
        ...(date.error && { date: date.error }),
        ...(startTime.error && { startTime: startTime.error }),
        ...(distance.error && { distance: distance.error }),
        ...(duration.error && { duration: duration.error }),
        ...(avgHr.error && { avgHr: avgHr.error }),
      },
    };
  }
  return {
    ok: true,
    run: {
      date: date.value,
      startMinute: startTime.value,
      distanceKm: distance.value,
      durationSec: duration.value,
      avgHr: avgHr.value,
    },
  };
}

function parseDateField(text: string, today: LocalDate): ParsedField<LocalDate, 'date'> {
  if (!isLocalDate(text)) return { error: 'invalid' };
  if (text > today) return { error: 'future' };
  return text < EARLIEST_MANUAL_RUN_DATE ? { error: 'tooOld' } : { value: text };
}

function parseStartTimeField(
  text: string,
  date: LocalDate | undefined,
  { now, timeZone }: CurrentTime,
): ParsedField<number | null, 'startTime'> {
  if (text.trim() === '') return { value: null };
  const startMinute = parseTimeOfDay(text);
  if (startMinute === null) return { error: 'invalid' };
  const isFuture = date !== undefined && getInstantInZone(date, startMinute, timeZone) > now;
  return isFuture ? { error: 'future' } : { value: startMinute };
}

function parseDistanceField(text: string, unit: DistanceUnit): ParsedField<number, 'distance'> {
  if (text.trim() === '') return { error: 'required' };
  const distance = parseDecimal(text);
  if (distance === null) return { error: 'invalid' };
  const distanceKm = convertToKm(distance, unit);
  if (distanceKm < MIN_RUN_KM) return { error: 'tooShort' };
  return distanceKm > MAX_RUN_KM ? { error: 'tooLong' } : { value: distanceKm };
}

function parseDurationField(
  text: string,
  distanceKm: number | undefined,
): ParsedField<number, 'duration'> {
  if (text.trim() === '') return { error: 'required' };
  const durationSec = parseDuration(
    text,
    (candidateSec) => distanceKm === undefined || isPlausibleRun(distanceKm, candidateSec),
  );
  if (durationSec === null) return { error: 'invalid' };
  if (durationSec === 0) return { error: 'tooShort' };
  if (durationSec > MAX_RUN_SEC) return { error: 'tooLong' };
  if (distanceKm === undefined) return { value: durationSec };
  if (isFasterThanWorldRecord(distanceKm, durationSec)) return { error: 'tooFast' };
  return isTooSlowForRun(distanceKm, durationSec) ? { error: 'tooSlow' } : { value: durationSec };
}

function parseHeartRateField(text: string): ParsedField<number | null, 'avgHr'> {
  if (text.trim() === '') return { value: null };
  const bpm = parseDecimal(text);
  if (bpm === null) return { error: 'invalid' };
  return isPlausibleHeartRate(bpm) ? { value: Math.round(bpm) } : { error: 'outOfRange' };
}
