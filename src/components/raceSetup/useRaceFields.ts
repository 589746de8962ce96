import { useFormState, type PathValue } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getRaceDateRange } from '@/domain/plan/raceDate';
import type { RaceFormValues } from '@/domain/raceSetup/formValues';
import {
  getDistanceLimits,
  MAX_RACE_NAME_LENGTH,
  parseRaceForm,
  type RaceFormContext,
} from '@/domain/raceSetup/parseRaceForm';
import { useFormatter } from '@/hooks/useFormatter';
import type { RaceFormState } from '@/hooks/useRaceForm';

export type RaceField = keyof RaceFormValues;

/** The form as its parts use it. It is passed as a prop, because a context does not reach a sheet. */
export interface RaceFields {
  values: RaceFormValues;
  context: RaceFormContext;
  setValue: <Field extends RaceField>(
    field: Field,
    value: PathValue<RaceFormValues, Field>,
  ) => void;
  /** Shows the errors of `fields`, and resolves to whether there are none. */
  validate: (fields: readonly RaceField[]) => Promise<boolean>;
  /** Returns a message once `field` has been validated, for as long as it stays invalid. */
  getError: (field: RaceField) => string | undefined;
}

export function useRaceFields({ form, values, context }: RaceFormState): RaceFields {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { errors: shownErrors } = useFormState({ control: form.control });
  const { errors } = parseRaceForm(values, context);

  function getError(field: RaceField): string | undefined {
    const code = errors[field];
    if (!code || !shownErrors[field]) return undefined;
    const { earliestDate, latestDate } = getRaceDateRange(context.today);
    const hasLimits = field === 'weeklyDistance' || field === 'longestRun' || field === 'weeklyMax';
    return t(`raceSetup.errors.${code}`, {
      ...(hasLimits && getDistanceLimits(field, formatter.unit)),
      unit: formatter.unitLabel,
      maxLength: MAX_RACE_NAME_LENGTH,
      earliestDate: formatter.formatDate(earliestDate, 'dayMonthYear'),
      latestDate: formatter.formatDate(latestDate, 'dayMonthYear'),
    });
  }

  return {
    values,
    context,
    setValue: (field, value) => form.setValue(field, value, { shouldDirty: true }),
    validate: form.trigger,
    getError,
  };
}
