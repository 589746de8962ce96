import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '../shared/SegmentedControl';
import { useEditProfile } from '@/hooks/useEditProfile';
import { usePreferencesStore } from '@/stores/preferencesStore';

const UNITS = ['km', 'mi'] as const;

export function UnitPicker(): ReactElement {
  const { t } = useTranslation();
  const { unit } = usePreferencesStore();
  const editProfile = useEditProfile();
  return (
    <SegmentedControl
      label={t('settings.preferences.units')}
      options={UNITS.map((value) => ({
        value,
        label: t(`settings.preferences.unitNames.${value}`),
      }))}
      value={unit}
      onChange={(value) => editProfile.mutate({ unit: value })}
    />
  );
}
