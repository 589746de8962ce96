import type { Reminder } from '@/domain/reminder/reminderSchedule';
import { describeAmount } from '@/i18n/describeSession';
import {
  describeWorkoutName,
  describeWorkoutReason,
  type TextContext,
} from '@/i18n/describeWorkout';
import type { LocalNotification } from '@/types/notifications';

import type { AppServices } from '../appServices';

/** Replaces the pending notifications with `reminders`, in the language and unit of `text`. */
export async function scheduleReminders(
  { notifications, clock }: Pick<AppServices, 'notifications' | 'clock'>,
  reminders: readonly Reminder[],
  text: TextContext,
): Promise<void> {
  // A trigger can have passed since `reminders` was read, and iOS rejects a past one.
  const pending = reminders.filter(({ triggerAtMs }) => triggerAtMs > clock.now());
  if (pending.length === 0) return notifications.cancelScheduled();

  return notifications.replaceScheduled(
    pending.map((reminder) => toNotification(reminder, text)),
    text.t('reminder.title'),
  );
}

function toNotification({ session, triggerAtMs }: Reminder, text: TextContext): LocalNotification {
  const { t } = text;
  const { date, type, workout, changeReason } = session;
  const name = describeWorkoutName(workout, text);
  return {
    id: date,
    triggerAtMs,
    title:
      type === 'rest'
        ? t('reminder.restTitle', { name })
        : t('reminder.runTitle', { name, amount: describeAmount(session, text) }),
    // The text is fixed when it is scheduled, so it never states readiness.
    body:
      changeReason === null || changeReason === 'readiness'
        ? describeWorkoutReason(workout, text)
        : t(`changes.reasons.${changeReason}`),
  };
}
