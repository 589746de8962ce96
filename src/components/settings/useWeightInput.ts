import { useState } from 'react';

import { parseWeightKg, type WeightError } from '@/domain/account/weight';
import { useFormatter } from '@/hooks/useFormatter';
import { useProfile } from '@/hooks/useProfile';

export interface WeightInput {
  text: string;
  error: WeightError | null;
  setText: (text: string) => void;
  /** Returns the weight in kg, or shows the error and returns null. */
  validate: () => number | null;
}

/** The state of a `WeightField`, prefilled from the profile. */
export function useWeightInput(): WeightInput {
  const { weightKg } = useProfile();
  const { formatNumber } = useFormatter();
  const [text, setText] = useState(weightKg === null ? '' : formatNumber(weightKg));
  const [error, setError] = useState<WeightError | null>(null);
  return {
    text,
    error,
    setText: (nextText) => {
      setText(nextText);
      setError(null);
    },
    validate: () => {
      const parsed = parseWeightKg(text);
      setError(parsed.error ?? null);
      return parsed.value ?? null;
    },
  };
}
