import { listSessions } from '@/db/planQueries';
import { getReminderPreference } from '@/db/reminderQueries';
import { addLocalDays } from '@/domain/calendar/localDate';
import { listReminders, REMINDER_COUNT, type Reminder } from '@/domain/reminder/reminderSchedule';

import type { AccountServices } from '../appServices';
import { readIsPro } from '../billing/readIsPro';
import { getToday } from '../clock';

/** Returns the reminders that should be pending: none when they are off or the plan is hidden. */
export function readReminders({ db, clock }: Pick<AccountServices, 'db' | 'clock'>): Reminder[] {
  const { isEnabled, minuteOfDay } = getReminderPreference(db);
  if (!isEnabled || !readIsPro({ db, clock })) return [];

  const today = getToday(clock);
  const sessions = listSessions(db, today, addLocalDays(today, REMINDER_COUNT));
  return listReminders(sessions, {
    minuteOfDay,
    nowMs: clock.now(),
    timeZone: clock.getTimeZone(),
  });
}
