import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TextField } from '../shared/TextField';
import type { WeightInput } from './useWeightInput';
import {
  convertKgToPounds,
  MAX_WEIGHT_KG,
  MIN_WEIGHT_KG,
  parseWeightKg,
} from '@/domain/account/weight';
import { useFormatter } from '@/hooks/useFormatter';

interface WeightFieldProps {
  input: WeightInput;
  onSubmit: () => void;
}

export function WeightField({ input, onSubmit }: WeightFieldProps): ReactElement {
  const { t } = useTranslation();
  const { unit, formatNumber } = useFormatter();
  const parsed = parseWeightKg(input.text);
  // A runner who thinks in miles may type pounds, and most such values are valid kilograms.
  const hint =
    unit === 'mi' && !parsed.error
      ? t('settings.weight.inPounds', {
          weight: formatNumber(convertKgToPounds(parsed.value), 0),
        })
      : undefined;
  const error = input.error
    ? t(`settings.weight.errors.${input.error}`, { min: MIN_WEIGHT_KG, max: MAX_WEIGHT_KG })
    : undefined;

  return (
    <TextField
      label={t('settings.weight.label')}
      suffix={t('settings.weight.unit')}
      value={input.text}
      hint={hint}
      error={error}
      inputMode="decimal"
      selectTextOnFocus
      onChangeText={input.setText}
      onSubmitEditing={onSubmit}
    />
  );
}
