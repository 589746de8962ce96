import { useState } from 'react';
import { useForm, useWatch, type FieldErrors, type UseFormReturn } from 'react-hook-form';

import { useFormatter } from './useFormatter';
import { useLocalQuery } from './useLocalQuery';
import { useToday } from './useToday';
import type { RaceSetup } from '@/domain/plan/race';
import {
  createNewRaceValues,
  createSavedRaceValues,
  type RaceFormValues,
} from '@/domain/raceSetup/formValues';
import {
  parseRaceForm,
  type RaceFormContext,
  type RaceFormErrors,
} from '@/domain/raceSetup/parseRaceForm';
import { readLastRaceResult } from '@/services/raceSetup/readLastRaceResult';
import { readRacePrefill } from '@/services/raceSetup/readRacePrefill';

export type RaceForm = UseFormReturn<RaceFormValues, unknown, RaceSetup>;

export interface RaceFormState {
  form: RaceForm;
  values: RaceFormValues;
  context: RaceFormContext;
}

/** Starts from `savedRace`, or from the imported runs when it is null. */
export function useRaceForm(savedRace: RaceSetup | null): RaceFormState {
  const formatter = useFormatter();
  const today = useToday();
  // An import that finishes while the form is open must not change the base under the fields.
  const [prefill] = useState(useLocalQuery(['racePrefill'], readRacePrefill));
  const lastResult = useLocalQuery(['lastRaceResult'], readLastRaceResult);
  const context = { today, unit: formatter.unit, base: savedRace?.base ?? prefill.base, savedRace };

  const form = useForm<RaceFormValues, unknown, RaceSetup>({
    defaultValues: savedRace
      ? createSavedRaceValues(savedRace, formatter)
      : createNewRaceValues(prefill, formatter, lastResult),
    resolver: (formValues) => {
      const { setup, errors } = parseRaceForm(formValues, context);
      return setup ? { values: setup, errors: {} } : { values: {}, errors: toFieldErrors(errors) };
    },
  });
  const values = useWatch({
    control: form.control,
    compute: (formValues: RaceFormValues) => formValues,
  });
  return { form, values, context };
}

function toFieldErrors(errors: RaceFormErrors): FieldErrors<RaceFormValues> {
  return Object.fromEntries(
    Object.entries(errors).flatMap(([field, type]) => (type ? [[field, { type }]] : [])),
  );
}
