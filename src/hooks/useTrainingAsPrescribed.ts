import { useMemo } from 'react';

import { useTraining } from './useTraining';
import type { LocalDate } from '@/domain/calendar/localDate';
import { computePrescribedPaces } from '@/domain/planHistory/planFitness';
import type { Training } from '@/services/plan/readTraining';

/** Returns the training with the `paces` that `date` was given. A later date has the current ones. */
export function useTrainingAsPrescribed(date: LocalDate): Training | null {
  const training = useTraining();
  return useMemo(
    () =>
      training && date <= training.today
        ? { ...training, paces: computePrescribedPaces(training, date) }
        : training,
    [training, date],
  );
}
