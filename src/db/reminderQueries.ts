import {
  DEFAULT_REMINDER_PREFERENCE,
  type ReminderPreference,
} from '@/domain/reminder/reminderSchedule';

import { SINGLE_ROW_ID, type AppDatabase } from './database';
import { reminderPreference } from './schema/reminder';

export function getReminderPreference(db: AppDatabase): ReminderPreference {
  return db.select().from(reminderPreference).get() ?? DEFAULT_REMINDER_PREFERENCE;
}

export function upsertReminderPreference(
  db: AppDatabase,
  changes: Partial<ReminderPreference>,
): void {
  db.insert(reminderPreference)
    .values({ id: SINGLE_ROW_ID, ...DEFAULT_REMINDER_PREFERENCE, ...changes })
    .onConflictDoUpdate({ target: reminderPreference.id, set: changes })
    .run();
}
