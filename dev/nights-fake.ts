import {
  addLocalDays,
  listDates,
  MS_PER_DAY,
  MS_PER_MINUTE,
  type LocalDate,
} from '@/domain/calendar/localDate';
import { getDateInZone, getInstantInZone } from '@/domain/calendar/timeZone';
import type { HrvMethod, NightSamples, TimeInterval } from '@/domain/readiness/types';
import type { NightReader } from '@/types/nights';

/** One night in the fake health store, dated by waking. JSON-safe; null means no sample. */
export interface FakeNight {
  date: LocalDate;
  restingHr: number | null;
  hrv: number | null;
  hrvMethod: HrvMethod;
  sleepMin: number | null;
  source: string;
}

const WAKE_MINUTE_OF_DAY = 6 * 60 + 30;

// Deviations stay inside the readiness thresholds, and any 14 consecutive ones sum to zero.
const RESTING_HR_DEVIATIONS = [0, -1, 1, 0, -2, 0, 1, -1, 0, 2, 0, -1, 0, 1];
const HRV_DEVIATIONS = [-1, 3, -5, 1, 6, -2, -6, 2, 0, -4, 5, 0, 3, -2];
const SLEEP_MIN_DEVIATIONS = [5, 20, -35, 10, 45, -15, -40, 15, 0, -25, 30, 10, 5, -25];

/**
 * Generates `nightCount` normal nights that end on `endDate` and average 50 bpm, 63 ms and 440
 * minutes of sleep. `overrides` applies to every night.
 */
export function generateFakeNights(
  endDate: LocalDate,
  nightCount: number,
  overrides: Partial<Omit<FakeNight, 'date'>> = {},
): FakeNight[] {
  return listDates(addLocalDays(endDate, 1 - nightCount), endDate).map((date) => ({
    date,
    restingHr: 50 + getDeviation(RESTING_HR_DEVIATIONS, date),
    hrv: 63 + getDeviation(HRV_DEVIATIONS, date),
    hrvMethod: 'sdnn',
    sleepMin: 440 + getDeviation(SLEEP_MIN_DEVIATIONS, date),
    source: 'fake.watch',
    ...overrides,
  }));
}

export function createFakeNightReader(
  getNights: () => readonly FakeNight[],
  getTimeZone: () => string,
): NightReader {
  return {
    async readNightSamples(range) {
      const timeZone = getTimeZone();
      const startDate = getDateInZone(range.startMs, timeZone);
      const endDate = getDateInZone(range.endMs, timeZone);
      const samples: NightSamples = { asleep: [], heartRate: [], restingHr: [], hrv: [] };
      getNights()
        .filter(({ date }) => date >= startDate && date <= endDate)
        .forEach((night) => appendSamples(samples, night, timeZone));
      return samples;
    },
  };
}

function appendSamples(samples: NightSamples, night: FakeNight, timeZone: string): void {
  const { restingHr, hrv, sleepMin, source } = night;
  const wakeMs = getInstantInZone(night.date, WAKE_MINUTE_OF_DAY, timeZone);
  const atWaking: TimeInterval = { startMs: wakeMs, endMs: wakeMs };
  if (sleepMin !== null) {
    samples.asleep.push({ startMs: wakeMs - sleepMin * MS_PER_MINUTE, endMs: wakeMs });
  }
  if (restingHr !== null) samples.restingHr.push({ ...atWaking, value: restingHr, source });
  if (hrv !== null) samples.hrv.push({ ...atWaking, value: hrv, source, method: night.hrvMethod });
}

function getDeviation(deviations: number[], date: LocalDate): number {
  return deviations[(Date.parse(date) / MS_PER_DAY) % deviations.length] ?? 0;
}
