import { useState, type ReactElement } from 'react';

import type { SessionSectionProps } from './types';
import { ActionPreviewSheet } from '@/components/reshape/ActionPreviewSheet';
import { TextField } from '@/components/shared/TextField';
import { parseDecimal } from '@/domain/input/parseDecimal';
import { getMaxTuneUpKm, MIN_TUNE_UP_KM, validateTuneUp } from '@/domain/plan/edits/tuneUps';
import { RACE_DISTANCE_KM, roundUpToRaceDistance } from '@/domain/plan/race';
import { convertToKm } from '@/domain/units/distance';
import { useTextContext } from '@/hooks/useTextContext';

interface TuneUpSheetProps extends SessionSectionProps {
  onClose: () => void;
}

export function TuneUpSheet({ session, training, onClose }: TuneUpSheetProps): ReactElement {
  const { t, formatter } = useTextContext();
  const { race, plan, today } = training;
  const { date } = session;
  const maxKm = getMaxTuneUpKm(plan, date);
  const maxDistance = formatter.formatDistance(maxKm);
  const suggestedKm = [RACE_DISTANCE_KM['10k'], RACE_DISTANCE_KM['5k']].find((km) => km <= maxKm);
  const [distanceText, setDistanceText] = useState(
    suggestedKm ? formatter.formatDistanceValue(suggestedKm) : '',
  );

  const distance = parseDecimal(distanceText);
  const distanceKm = roundUpToRaceDistance(convertToKm(distance ?? 0, formatter.unit));
  const refusal = validateTuneUp(race, plan, { date, distanceKm }, today);

  function describeError(): string | undefined {
    if (distanceText.trim() === '') return undefined;
    if (distance === null) return t('session.tuneUp.invalidDistance');
    const minDistance = formatter.formatDistance(MIN_TUNE_UP_KM, 3);
    return refusal
      ? t(`changes.tuneUpRefusals.${refusal}`, { minDistance, maxDistance })
      : undefined;
  }

  return (
    <ActionPreviewSheet
      isOpen
      onClose={onClose}
      title={t('session.tuneUp.title')}
      action={refusal ? null : { kind: 'tuneUp', date, distanceKm }}
    >
      <TextField
        label={t('session.tuneUp.distance')}
        suffix={formatter.unitLabel}
        keyboardType="decimal-pad"
        value={distanceText}
        onChangeText={setDistanceText}
        hint={t('session.tuneUp.hint', { maxDistance })}
        error={describeError()}
      />
    </ActionPreviewSheet>
  );
}
