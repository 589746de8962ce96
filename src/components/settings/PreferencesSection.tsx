import Coffee from 'lucide-react-native/icons/coffee';
import Languages from 'lucide-react-native/icons/languages';
import Ruler from 'lucide-react-native/icons/ruler';
import Weight from 'lucide-react-native/icons/weight';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../shared/ListRow';
import { ListSection } from '../shared/ListSection';
import { SegmentedControl } from '../shared/SegmentedControl';
import { Sheet } from '../shared/Sheet';
import { ToggleRow } from '../shared/ToggleRow';
import { ControlRow } from './ControlRow';
import { UnitPicker } from './UnitPicker';
import { WeightForm } from './WeightForm';
import { useEditProfile } from '@/hooks/useEditProfile';
import { useFormatter } from '@/hooks/useFormatter';
import { useProfile } from '@/hooks/useProfile';
import { LANGUAGES } from '@/i18n/language';

export function PreferencesSection(): ReactElement {
  const { t } = useTranslation();
  const { language, formatNumber } = useFormatter();
  const { weightKg, caffeineOk } = useProfile();
  const editProfile = useEditProfile();
  const [isEditingWeight, setIsEditingWeight] = useState(false);
  const closeWeightSheet = (): void => setIsEditingWeight(false);

  return (
    <>
      <ListSection title={t('settings.preferences.title')}>
        <ControlRow icon={Languages} title={t('settings.preferences.language')}>
          <SegmentedControl
            label={t('settings.preferences.language')}
            options={LANGUAGES.map((value) => ({
              value,
              label: t(`settings.preferences.languageNames.${value}`),
            }))}
            value={language}
            onChange={(locale) => editProfile.mutate({ locale })}
          />
        </ControlRow>
        <ControlRow icon={Ruler} title={t('settings.preferences.units')}>
          <UnitPicker />
        </ControlRow>
        <ListRow
          icon={Weight}
          title={t('settings.weight.label')}
          value={
            weightKg === null
              ? t('settings.weight.notSet')
              : t('settings.weight.value', { weight: formatNumber(weightKg) })
          }
          onPress={() => setIsEditingWeight(true)}
        />
        <ToggleRow
          icon={Coffee}
          title={t('settings.caffeine')}
          subtitle={t('fueling.notes.caffeineCaution')}
          value={caffeineOk}
          onChange={(value) => editProfile.mutate({ caffeineOk: value })}
        />
      </ListSection>
      <Sheet isOpen={isEditingWeight} title={t('settings.weight.edit')} onClose={closeWeightSheet}>
        <WeightForm onSaved={closeWeightSheet} />
      </Sheet>
    </>
  );
}
