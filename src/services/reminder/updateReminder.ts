import { upsertReminderPreference } from '@/db/reminderQueries';
import type { ReminderPreference } from '@/domain/reminder/reminderSchedule';

import type { AccountServices } from '../appServices';

/**
 * Turning the reminder on asks for the notification permission. The preference is stored even when
 * that is denied, so that reminders start once the runner allows them in the system settings.
 */
export async function updateReminder(
  { db, notifications }: Pick<AccountServices, 'db' | 'notifications'>,
  changes: Partial<ReminderPreference>,
  channelName: string,
): Promise<void> {
  if (changes.isEnabled) await notifications.requestPermission(channelName);
  upsertReminderPreference(db, changes);
}
