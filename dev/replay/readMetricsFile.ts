import { isLocalDate, type LocalDate } from '@/domain/calendar/localDate';
import type { HrvMethod } from '@/domain/readiness/types';

import type { FakeNight } from '../nights-fake';
import { readCsv, type CsvRow } from './readCsv';

type MetricsRow = CsvRow<'date' | 'resting_hr' | 'hrv_ms' | 'hrv_method' | 'sleep_min'>;

/** A longer sleep is a recording error, and would merge with the night before. */
const MAX_SLEEP_MIN = 20 * 60;

/** Reads nightly metrics in date order. Of two rows with one date, the later one holds. */
export function readMetricsFile(filePath: string): FakeNight[] {
  const rows: MetricsRow[] = readCsv(
    filePath,
    ['date', 'resting_hr', 'hrv_ms'],
    ['hrv_method', 'sleep_min'],
  );
  const nightByDate = new Map(rows.map(parseNight).map((night) => [night.date, night]));
  return [...nightByDate.values()].sort((a, b) => a.date.localeCompare(b.date));
}

function parseNight(row: MetricsRow): FakeNight {
  const sleepMin = row.getNumber('sleep_min');
  return {
    date: parseDate(row),
    restingHr: row.getNumber('resting_hr'),
    hrv: row.getNumber('hrv_ms'),
    hrvMethod: parseHrvMethod(row),
    sleepMin: sleepMin !== null && sleepMin <= MAX_SLEEP_MIN ? sleepMin : null,
    source: 'replay',
  };
}

function parseDate(row: MetricsRow): LocalDate {
  const date = row.getText('date');
  if (!isLocalDate(date)) throw row.createRefusal('date', 'a date such as 2027-01-10');
  return date;
}

function parseHrvMethod(row: MetricsRow): HrvMethod {
  const method = row.getText('hrv_method').toLowerCase();
  if (method === 'sdnn' || method === 'rmssd') return method;
  if (method === '' || !row.getNumber('hrv_ms')) return 'rmssd';
  throw row.createRefusal('hrv_method', 'sdnn or rmssd');
}
