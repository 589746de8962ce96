import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../shared/Button';
import { useWeightInput } from './useWeightInput';
import { WeightField } from './WeightField';
import { useEditProfile } from '@/hooks/useEditProfile';

export function WeightForm({ onSaved }: { onSaved: () => void }): ReactElement {
  const { t } = useTranslation();
  const input = useWeightInput();
  const editProfile = useEditProfile();

  function handleSubmit(): void {
    const weightKg = input.validate();
    if (weightKg !== null) editProfile.mutate({ weightKg }, { onSuccess: onSaved });
  }

  return (
    <>
      <WeightField input={input} onSubmit={handleSubmit} />
      <Button label={t('common.save')} onPress={handleSubmit} />
    </>
  );
}
