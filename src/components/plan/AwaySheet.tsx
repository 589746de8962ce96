import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ActionPreviewSheet } from '@/components/reshape/ActionPreviewSheet';
import { DateField } from '@/components/shared/DateField';
import { FieldLabel } from '@/components/shared/FieldLabel';
import { fieldStyles } from '@/components/shared/fieldStyles';
import { SegmentedControl } from '@/components/shared/SegmentedControl';
import { addLocalDays, type LocalDate } from '@/domain/calendar/localDate';
import type { Training } from '@/services/plan/readTraining';

const AWAY_MODES = ['rest', 'easy'] as const;

interface AwaySheetProps {
  onClose: () => void;
  training: Training;
}

export function AwaySheet({ onClose, training: { race, today } }: AwaySheetProps): ReactElement {
  const { t } = useTranslation();
  const [date, setDate] = useState(today);
  const [endDate, setEndDate] = useState<LocalDate | null>(null);
  const [mode, setMode] = useState<(typeof AWAY_MODES)[number]>('rest');
  const maxDate = addLocalDays(race.date, -1);

  function changeFirstDay(firstDate: LocalDate): void {
    setDate(firstDate);
    if (endDate !== null && endDate < firstDate) setEndDate(null);
  }

  return (
    <ActionPreviewSheet
      isOpen
      onClose={onClose}
      title={t('plan.away.title')}
      action={endDate === null ? null : { kind: 'away', date, endDate, mode }}
    >
      <DateField
        label={t('plan.away.firstDay')}
        value={date}
        onChange={changeFirstDay}
        today={today}
        minDate={today}
        maxDate={maxDate}
      />
      <DateField
        label={t('plan.away.lastDay')}
        value={endDate}
        onChange={setEndDate}
        today={today}
        initialDate={date}
        minDate={date}
        maxDate={maxDate}
      />
      <View style={fieldStyles.field}>
        <FieldLabel>{t('plan.away.mode')}</FieldLabel>
        <SegmentedControl
          label={t('plan.away.mode')}
          options={AWAY_MODES.map((value) => ({ value, label: t(`plan.away.${value}`) }))}
          value={mode}
          onChange={setMode}
        />
      </View>
    </ActionPreviewSheet>
  );
}
