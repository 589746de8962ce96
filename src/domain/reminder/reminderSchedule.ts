import { getInstantInZone } from '../calendar/timeZone';
import type { Session } from '../plan/types';

const REMINDER_COUNT = 7;

export interface ReminderPreference {
  isEnabled: boolean;
  /** Local time, 0–1439. */
  minuteOfDay: number;
}

export const DEFAULT_REMINDER_PREFERENCE: ReminderPreference = {
  isEnabled: false,
  minuteOfDay: 7 * 60,
};

export interface Reminder {
  session: Session;
  triggerAtMs: number;
}

interface ReminderTiming {
  minuteOfDay: number;
  nowMs: number;
  timeZone: string;
}

/** Lists the next reminders for `sessions`, which start today, leaving out done and skipped ones. */
export function listReminders(
  sessions: readonly Session[],
  { minuteOfDay, nowMs, timeZone }: ReminderTiming,
): Reminder[] {
  return sessions
    .filter(({ status }) => status === 'planned' || status === 'reshaped')
    .slice(0, REMINDER_COUNT + 1)
    .map((session) => ({
      session,
      triggerAtMs: getInstantInZone(session.date, minuteOfDay, timeZone),
    }))
    .filter(({ triggerAtMs }) => triggerAtMs > nowMs)
    .slice(0, REMINDER_COUNT);
}
