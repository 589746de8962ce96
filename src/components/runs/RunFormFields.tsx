import type { ComponentProps, ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import { DateField } from '@/components/shared/DateField';
import { TextField } from '@/components/shared/TextField';
import { spacing } from '@/constants/theme';
import { EARLIEST_MANUAL_RUN_DATE, type ManualRunFields } from '@/domain/runs/parseManualRun';
import { useFormatter } from '@/hooks/useFormatter';
import type { RunFormControl } from '@/hooks/useRunForm';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useToday } from '@/hooks/useToday';

interface RunFormFieldsProps {
  control: RunFormControl;
  focusField: (name: keyof ManualRunFields) => void;
}

// Android has no keypad with a colon; the parsers accept its point as a separator too.
const TIME_KEYBOARD = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

export function RunFormFields({ control, focusField }: RunFormFieldsProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const today = useToday();
  const date = useController({ control, name: 'date', rules: { deps: 'startTime' } });

  return (
    <View style={styles.fields}>
      <View style={styles.row}>
        <RunTextField
          control={control}
          name="distance"
          label={t('runs.form.distance')}
          suffix={formatter.unitLabel}
          keyboardType="decimal-pad"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => focusField('duration')}
          rules={{ deps: 'duration' }}
        />
        <RunTextField
          control={control}
          name="duration"
          label={t('runs.form.duration')}
          hint={t('runs.form.durationHint')}
          keyboardType={TIME_KEYBOARD}
        />
      </View>
      <DateField
        label={t('runs.form.date')}
        value={date.field.value}
        onChange={date.field.onChange}
        error={date.fieldState.error?.message}
        today={today}
        minDate={EARLIEST_MANUAL_RUN_DATE}
        maxDate={today}
      />
      <View style={styles.row}>
        <RunTextField
          control={control}
          name="startTime"
          label={t('runs.form.startTime')}
          hint={t('common.optional')}
          keyboardType={TIME_KEYBOARD}
        />
        <RunTextField
          control={control}
          name="avgHr"
          label={t('runs.form.avgHr')}
          hint={t('common.optional')}
          suffix={t('runs.form.bpm')}
          keyboardType="number-pad"
        />
      </View>
    </View>
  );
}

type RunTextFieldProps = ComponentProps<typeof TextField> & {
  control: RunFormControl;
  name: keyof ManualRunFields;
  /** `deps` names a field to validate again when this one changes. */
  rules?: { deps: keyof ManualRunFields };
};

function RunTextField({
  control,
  name,
  rules,
  ...textFieldProps
}: RunTextFieldProps): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name, rules });
  const isStacked = useIsLargeText();
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      autoCorrect={false}
      returnKeyType="done"
      containerStyle={isStacked ? styles.fullWidthCell : styles.cell}
      {...textFieldProps}
    />
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.lg, marginTop: spacing.xs },
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md, rowGap: spacing.lg },
  cell: { flexGrow: 1, flexBasis: 136 },
  fullWidthCell: { width: '100%' },
});
