import {
  addLocalDays,
  countDaysBetween,
  DAYS_PER_WEEK,
  getWeekday,
  listDates,
  MS_PER_DAY,
  type LocalDate,
  type Weekday,
} from '@/domain/calendar/localDate';

import { createRandom } from './createRandom';
import type { FakeRun } from './fakeRun';
import { DEFAULT_EASY_PACE_SEC_PER_KM, DEFAULT_START_MINUTE, generateRun } from './generateRun';
import type { RunKind } from './generateSamples';

export interface RunHistoryOptions {
  /** The last date that can have a run. */
  endDate: LocalDate;
  weekCount: number;
  timeZone: string;
  weeklyKm?: number;
  easyPaceSecPerKm?: number;
  seed?: number;
}

const WEEK_PATTERN: Partial<Record<Weekday, { kind: RunKind; weekShare: number }>> = {
  2: { kind: 'intervals', weekShare: 0.17 },
  3: { kind: 'easy', weekShare: 0.18 },
  4: { kind: 'tempo', weekShare: 0.19 },
  6: { kind: 'easy', weekShare: 0.15 },
  0: { kind: 'long', weekShare: 0.31 },
};

/** Volume by week, counted back from `endDate`. The mean is 1. */
const VOLUME_CYCLE = [1.06, 1.04, 0.86, 1.04];
const PACE_GAIN_RATIO_PER_WEEK = 0.002;
const MAX_PACE_GAIN_RATIO = 0.08;

/** Generates five runs a week, oldest first, by a runner who gets slightly faster. */
export function generateRunHistory({
  endDate,
  weekCount,
  timeZone,
  weeklyKm = 55,
  easyPaceSecPerKm = DEFAULT_EASY_PACE_SEC_PER_KM,
  seed = 0,
}: RunHistoryOptions): FakeRun[] {
  const startDate = addLocalDays(endDate, 1 - weekCount * DAYS_PER_WEEK);
  return listDates(startDate, endDate).flatMap((date) => {
    const day = WEEK_PATTERN[getWeekday(date)];
    if (!day) return [];
    const random = createRandom(Date.parse(date) / MS_PER_DAY + seed);
    const ageWeeks = Math.floor(countDaysBetween(date, endDate) / DAYS_PER_WEEK);
    const volumeRatio = VOLUME_CYCLE[ageWeeks % VOLUME_CYCLE.length] ?? 1;
    const distanceKm = weeklyKm * day.weekShare * volumeRatio * (1 + 0.05 * random());
    const paceGainRatio = Math.min(MAX_PACE_GAIN_RATIO, ageWeeks * PACE_GAIN_RATIO_PER_WEEK);
    return generateRun({
      kind: day.kind,
      date,
      distanceKm: Math.round(distanceKm * 100) / 100,
      timeZone,
      startMinute: DEFAULT_START_MINUTE + Math.round(15 * random()),
      easyPaceSecPerKm: easyPaceSecPerKm * (1 + paceGainRatio),
      seed,
    });
  });
}
