import { useEffect } from 'react';

import { readReminders } from '@/services/reminder/readReminders';
import { scheduleReminders } from '@/services/reminder/scheduleReminders';

import { showToast } from './showToast';
import { useAppServices } from './useAppServices';
import { useLocalQuery } from './useLocalQuery';
import { usePermission } from './usePermission';
import { useTextContext } from './useTextContext';

/**
 * Keeps the pending notifications equal to the plan. It has no cleanup, because Android unmounts
 * the app on Back; `signOut` cancels them.
 */
export function useReminderSchedule(): void {
  const services = useAppServices();
  const { t, formatter } = useTextContext();
  const permission = usePermission('notifications');
  // React Query keeps the reference while the result is deeply equal.
  const reminders = useLocalQuery(['reminders'], readReminders);

  useEffect(() => {
    if (permission === undefined) return;
    const allowedReminders = permission === 'granted' ? reminders : [];
    scheduleReminders(services, allowedReminders, { t, formatter }).catch(() =>
      showToast({ message: t('reminder.scheduleFailed'), tone: 'error' }),
    );
  }, [services, reminders, permission, t, formatter]);
}
