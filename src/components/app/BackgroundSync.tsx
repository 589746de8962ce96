import { useAccountSync } from '@/hooks/useAccountSync';
import { useDailySync } from '@/hooks/useDailySync';
import { useReminderSchedule } from '@/hooks/useReminderSchedule';

/** Keeps the account, the plan and the reminders current, whichever screen is open. */
export function BackgroundSync(): null {
  useAccountSync();
  useDailySync();
  useReminderSchedule();
  return null;
}
