import { useTranslation } from 'react-i18next';

import { getReminderPreference } from '@/db/reminderQueries';
import type { ReminderPreference } from '@/domain/reminder/reminderSchedule';
import { updateReminder } from '@/services/reminder/updateReminder';

import { useLocalMutation } from './useLocalMutation';
import { useLocalQuery } from './useLocalQuery';

interface EditableReminderPreference extends ReminderPreference {
  updatePreference: (changes: Partial<ReminderPreference>) => void;
}

export function useReminderPreference(): EditableReminderPreference {
  const { t } = useTranslation();
  const preference = useLocalQuery(['reminderPreference'], ({ db }) => getReminderPreference(db));
  const { mutate } = useLocalMutation((services, changes: Partial<ReminderPreference>) =>
    updateReminder(services, changes, t('reminder.title')),
  );
  return { ...preference, updatePreference: mutate };
}
