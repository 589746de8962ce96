import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DateField } from '../shared/DateField';
import { FieldMessage } from '../shared/FieldMessage';
import { DistanceTiles } from './DistanceTiles';
import type { RaceFields } from './useRaceFields';
import { getRaceDateRange } from '@/domain/plan/raceDate';
import { createSavedRaceValues, getGoalTimeForDistance } from '@/domain/raceSetup/formValues';
import { useFormatter } from '@/hooks/useFormatter';

export function RaceEssentials({ fields }: { fields: RaceFields }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { values, setValue, validate, getError } = fields;
  const { today, savedRace } = fields.context;
  const { earliestDate } = getRaceDateRange(today);
  return (
    <>
      <DistanceTiles
        value={values.distance}
        onChange={(distance) => {
          if (savedRace) {
            const savedValues = createSavedRaceValues(savedRace, formatter);
            setValue('goalTime', getGoalTimeForDistance(distance, values, savedValues));
          }
          setValue('distance', distance);
          void validate(['goalTime']);
        }}
      />
      <FieldMessage error={getError('distance')} />
      {/* Dates outside the lead time stay selectable, so that the refusal can say why. */}
      <DateField
        label={t('raceSetup.date')}
        value={values.date}
        today={today}
        minDate={today}
        initialDate={earliestDate}
        hint={
          values.date
            ? undefined
            : t('raceSetup.dateHint', { date: formatter.formatDate(earliestDate, 'dayLongMonth') })
        }
        error={getError('date')}
        onChange={(date) => {
          setValue('date', date);
          void validate(['date']);
        }}
      />
    </>
  );
}
