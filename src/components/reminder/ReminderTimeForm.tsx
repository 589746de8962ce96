import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Button } from '@/components/shared/Button';
import { Divider } from '@/components/shared/Divider';
import { Stepper } from '@/components/shared/Stepper';
import { MINUTES_PER_HOUR, MS_PER_MINUTE } from '@/domain/calendar/localDate';
import { useFormatter } from '@/hooks/useFormatter';

interface ReminderTimeFormProps {
  initialMinuteOfDay: number;
  onSave: (minuteOfDay: number) => void;
}

const MAX_HOUR = 23;
const MINUTE_STEP = 5;

export function ReminderTimeForm({
  initialMinuteOfDay,
  onSave,
}: ReminderTimeFormProps): ReactElement {
  const { t } = useTranslation();
  const { formatTimeOfDay } = useFormatter();
  const [hour, setHour] = useState(Math.floor(initialMinuteOfDay / MINUTES_PER_HOUR));
  const [minute, setMinute] = useState(initialMinuteOfDay % MINUTES_PER_HOUR);
  const minuteOfDay = hour * MINUTES_PER_HOUR + minute;

  return (
    <>
      <AppText variant="hero" align="center">
        {formatTimeOfDay(minuteOfDay * MS_PER_MINUTE, 0)}
      </AppText>
      <View>
        <Stepper
          label={t('reminder.hour')}
          value={hour}
          min={0}
          max={MAX_HOUR}
          onChange={setHour}
        />
        <Divider />
        <Stepper
          label={t('reminder.minute')}
          value={minute}
          min={0}
          max={MINUTES_PER_HOUR - MINUTE_STEP}
          step={MINUTE_STEP}
          onChange={setMinute}
        />
      </View>
      <Button label={t('common.save')} onPress={() => onSave(minuteOfDay)} />
    </>
  );
}
