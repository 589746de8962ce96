import { addLocalDays, MS_PER_MINUTE, type LocalDate } from '@/domain/calendar/localDate';
import { getInstantInZone } from '@/domain/calendar/timeZone';
import { getToday } from '@/services/clock';
import type { Clock } from '@/types/clock';

const MORNING_MINUTE_OF_DAY = 7 * 60 + 4;

export interface FakeClock extends Clock {
  state: { offsetMs: number; timeZone: string };
  setNow: (epochMs: number) => void;
  /** Moves to `minuteOfDay` on `date`, by default 07:04. */
  setDate: (date: LocalDate, minuteOfDay?: number) => void;
  /** Moves to 07:04, `dayCount` days from the current date. */
  addDays: (dayCount: number) => void;
  addMinutes: (minuteCount: number) => void;
}

/** A clock at a movable offset from `readBaseTime`. A constant `readBaseTime` stops it. */
export function createFakeClock(timeZone: string, readBaseTime: () => number): FakeClock {
  const state = { offsetMs: 0, timeZone };
  const clock: FakeClock = {
    state,
    now: () => readBaseTime() + state.offsetMs,
    getTimeZone: () => state.timeZone,
    setNow: (epochMs) => {
      state.offsetMs = epochMs - readBaseTime();
    },
    setDate: (date, minuteOfDay = MORNING_MINUTE_OF_DAY) =>
      clock.setNow(getInstantInZone(date, minuteOfDay, state.timeZone)),
    addDays: (dayCount) => clock.setDate(addLocalDays(getToday(clock), dayCount)),
    addMinutes: (minuteCount) => clock.setNow(clock.now() + minuteCount * MS_PER_MINUTE),
  };
  return clock;
}
