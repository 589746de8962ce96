import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../shared/AppText';
import { DateField } from '../shared/DateField';
import { SegmentedControl } from '../shared/SegmentedControl';
import { TextField } from '../shared/TextField';
import type { RaceFields } from './useRaceFields';
import { addLocalDays } from '@/domain/calendar/localDate';
import { MAX_RESULT_AGE_DAYS } from '@/domain/fitness/estimateFitness';
import { RACE_DISTANCE_KM, RACE_DISTANCES, type RaceDistance } from '@/domain/plan/race';
import { parseRaceTime } from '@/domain/raceSetup/parseRaceForm';
import { useFormatter } from '@/hooks/useFormatter';

export interface EditorProps {
  fields: RaceFields;
}

type FormTextFieldProps = EditorProps &
  ComponentProps<typeof TextField> & {
    field: 'weeklyDistance' | 'longestRun' | 'weeklyMax' | 'name' | 'goalTime' | 'resultTime';
  };

const EXAMPLE_TIMES: Record<RaceDistance, string> = {
  '5k': '27:30',
  '10k': '55:00',
  half: '1:59:00',
  marathon: '4:15:00',
};

function FormTextField({ fields, field, ...textFieldProps }: FormTextFieldProps): ReactElement {
  return (
    <TextField
      value={fields.values[field]}
      onChangeText={(text) => fields.setValue(field, text)}
      error={fields.getError(field)}
      {...textFieldProps}
    />
  );
}

function DistanceField(props: FormTextFieldProps): ReactElement {
  const { unitLabel } = useFormatter();
  return (
    <FormTextField keyboardType="decimal-pad" selectTextOnFocus suffix={unitLabel} {...props} />
  );
}

/** The hint repeats the typed time in full, so that "1:45" is seen to mean 1 h 45 min. */
function TimeField({
  distance,
  hint,
  ...props
}: FormTextFieldProps & { distance: RaceDistance | null }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const durationSec = distance && parseRaceTime(props.fields.values[props.field], distance)?.value;
  const parsedHint =
    distance && durationSec
      ? t('raceSetup.goal.pace', {
          time: formatter.formatElapsedTime(durationSec),
          pace: `${formatter.formatPace(durationSec / RACE_DISTANCE_KM[distance])} ${formatter.paceUnitLabel}`,
        })
      : hint;
  return (
    <FormTextField
      keyboardType="numbers-and-punctuation"
      autoCorrect={false}
      hint={parsedHint}
      {...props}
    />
  );
}

export function BaseEditor({ fields }: EditorProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <AppText variant="bodySmall">{t('raceSetup.base.intro')}</AppText>
      <DistanceField fields={fields} field="weeklyDistance" label={t('raceSetup.base.weekly')} />
      <DistanceField fields={fields} field="longestRun" label={t('raceSetup.base.longestField')} />
    </>
  );
}

export function NameEditor({ fields }: EditorProps): ReactElement {
  const { t } = useTranslation();
  return (
    <FormTextField
      fields={fields}
      field="name"
      label={t('raceSetup.name.label')}
      placeholder={t('raceSetup.name.placeholder')}
      autoCapitalize="words"
    />
  );
}

export function GoalEditor({ fields }: EditorProps): ReactElement {
  const { t } = useTranslation();
  const { distance } = fields.values;
  return (
    <TimeField
      fields={fields}
      field="goalTime"
      distance={distance}
      label={t('raceSetup.result.time')}
      hint={t('raceSetup.goal.hint', { example: EXAMPLE_TIMES[distance ?? 'half'] })}
    />
  );
}

export function ResultEditor({ fields }: EditorProps): ReactElement {
  const { t } = useTranslation();
  const { resultDistance, resultDate } = fields.values;
  const { today } = fields.context;
  return (
    <>
      <AppText variant="bodySmall">{t('raceSetup.result.intro')}</AppText>
      <SegmentedControl
        label={t('raceSetup.result.distance')}
        options={RACE_DISTANCES.map((value) => ({
          value,
          label: t(`raceSetup.shortDistances.${value}`),
        }))}
        value={resultDistance}
        onChange={(distance) => fields.setValue('resultDistance', distance)}
      />
      <TimeField
        fields={fields}
        field="resultTime"
        distance={resultDistance}
        label={t('raceSetup.result.time')}
        hint={t('raceSetup.result.hint', { example: EXAMPLE_TIMES[resultDistance] })}
      />
      <DateField
        label={t('raceSetup.result.date')}
        value={resultDate}
        today={today}
        minDate={addLocalDays(today, -MAX_RESULT_AGE_DAYS)}
        maxDate={today}
        error={fields.getError('resultDate')}
        onChange={(date) => fields.setValue('resultDate', date)}
      />
    </>
  );
}

export function WeeklyMaxEditor({ fields }: EditorProps): ReactElement {
  const { t } = useTranslation();
  return (
    <DistanceField
      fields={fields}
      field="weeklyMax"
      label={t('raceSetup.weeklyMax.label')}
      hint={t('raceSetup.weeklyMax.hint')}
    />
  );
}
