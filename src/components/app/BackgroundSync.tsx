import { usePendingDeletions } from '@/hooks/useAccountDeletion';
import { useAccountSync } from '@/hooks/useAccountSync';
import { useDailySync } from '@/hooks/useDailySync';
import { useReminderSchedule } from '@/hooks/useReminderSchedule';

/** Keeps the account, the plan and the reminders current, whichever screen is open. */
export function BackgroundSync(): null {
  useAccountSync();
  // An earlier account's deletion continues while this one is signed in.
  usePendingDeletions();
  useDailySync();
  useReminderSchedule();
  return null;
}
