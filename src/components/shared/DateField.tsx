import Calendar from 'lucide-react-native/icons/calendar-days';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { fontFamilies } from '@/constants/fonts';
import { colors, iconSizes, spacing } from '@/constants/theme';
import { useFormatter } from '@/hooks/useFormatter';
import { useIsNarrowScreen } from '@/hooks/useIsNarrowScreen';

import { AppText } from './AppText';
import { FieldLabel } from './FieldLabel';
import { FieldMessage, type FieldMessageProps } from './FieldMessage';
import { fieldStyles } from './fieldStyles';
import { MonthCalendar, type MonthCalendarProps } from './MonthCalendar';
import { Sheet } from './Sheet';
import { Touchable } from './Touchable';

interface DateFieldProps extends MonthCalendarProps, FieldMessageProps {
  label: string;
}

export function DateField({
  label,
  hint,
  error,
  onChange,
  ...calendarProps
}: DateFieldProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const [isOpen, setIsOpen] = useState(false);
  const { value } = calendarProps;
  const dateStyle = useIsNarrowScreen() ? 'weekdayDayMonthYear' : 'full';
  const text = value ? formatter.formatDate(value, dateStyle) : t('common.calendar.chooseDate');

  return (
    <View style={fieldStyles.field}>
      <FieldLabel>{label}</FieldLabel>
      <Touchable
        aria-label={`${label}, ${text}`}
        onPress={() => setIsOpen(true)}
        style={[fieldStyles.box, Boolean(error) && fieldStyles.invalidBox]}
      >
        <AppText variant="heading" color={value ? colors.text : colors.muted} style={styles.text}>
          {text}
        </AppText>
        <Calendar color={colors.secondary} size={iconSizes.md} />
      </Touchable>
      <FieldMessage error={error} hint={hint} />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={label}>
        <MonthCalendar
          {...calendarProps}
          onChange={(date) => {
            setIsOpen(false);
            onChange(date);
          }}
        />
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1, paddingVertical: spacing.md, fontFamily: fontFamilies.medium, fontSize: 16 },
});
