import { isLocalDate, MS_PER_MINUTE } from '@/domain/calendar/localDate';

import type { FakeRun } from '../runs/fakeRun';
import { readCsv, type CsvRow } from './readCsv';

type RunRow = CsvRow<'start' | 'distance_km' | 'duration_sec' | 'avg_hr'>;

const TIMESTAMP_PATTERN =
  /^(\d{4}-\d\d-\d\d)[T ](\d\d:\d\d(?::\d\d(?:\.\d+)?)?) ?(?:Z|UTC|([+-])(\d\d):?(\d\d)?)?$/i;
const THOUSANDS_PATTERN = /^\d{1,2}[.,]\d{3}$/;

/** Reads a run history as workouts with totals only. A blank distance is a treadmill run. */
export function readRunsFile(filePath: string): FakeRun[] {
  const rows: RunRow[] = readCsv(filePath, ['start', 'distance_km', 'duration_sec'], ['avg_hr']);
  return rows.map((row, index) => ({
    externalId: `row-${index + 1}`,
    ...parseStart(row),
    distanceKm: row.getNumber('distance_km') ?? 0,
    durationSec: parseDurationSec(row),
    avgHr: row.getNumber('avg_hr'),
  }));
}

/** A time with no offset is read as UTC, which keeps its date as written. */
function parseStart(row: RunRow): Pick<FakeRun, 'start' | 'utcOffsetMin'> {
  const [, date = '', time, sign, hours = 0, minutes = 0] =
    TIMESTAMP_PATTERN.exec(row.getText('start')) ?? [];
  const wallClockMs = Date.parse(`${date}T${time}Z`);
  if (!isLocalDate(date) || Number.isNaN(wallClockMs)) {
    throw row.createRefusal('start', 'an ISO 8601 time such as 2027-01-10T07:30:00+03:00');
  }
  const utcOffsetMin = (sign === '-' ? -1 : 1) * (Number(hours) * 60 + Number(minutes));
  return { start: wallClockMs - utcOffsetMin * MS_PER_MINUTE, utcOffsetMin };
}

function parseDurationSec(row: RunRow): number {
  const durationSec = row.getNumber('duration_sec');
  if (durationSec === null || THOUSANDS_PATTERN.test(row.getText('duration_sec'))) {
    throw row.createRefusal('duration_sec', 'seconds with no thousands separator');
  }
  return durationSec;
}
