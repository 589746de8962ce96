import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/shared/Button';
import { FieldLabel } from '@/components/shared/FieldLabel';
import { FieldMessage } from '@/components/shared/FieldMessage';
import { SegmentedControl } from '@/components/shared/SegmentedControl';
import { TextField } from '@/components/shared/TextField';
import { ToggleRow } from '@/components/shared/ToggleRow';
import { spacing } from '@/constants/theme';
import { GEL_RANGES, parseGelField } from '@/domain/fueling/settings';
import { WEATHERS, type Gel } from '@/domain/fueling/types';
import { useEditProfile } from '@/hooks/useEditProfile';
import { useSaveFuelSettings } from '@/hooks/useFuelMutations';
import { useTextContext } from '@/hooks/useTextContext';
import type { Fueling } from '@/services/fueling/readFueling';

interface FuelSettingsFormProps {
  fueling: Fueling;
  onSaved: () => void;
}

export function FuelSettingsForm({ fueling, onSaved }: FuelSettingsFormProps): ReactElement {
  const { t, formatter } = useTextContext();
  const { race, settings } = fueling;
  const [carbsText, setCarbsText] = useState(formatter.formatNumber(settings.gel.carbsG));
  const [sodiumText, setSodiumText] = useState(formatter.formatNumber(settings.gel.sodiumMg));
  const [weather, setWeather] = useState(settings.weather);
  const [caffeineOk, setCaffeineOk] = useState(fueling.caffeineOk);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const editProfile = useEditProfile();
  const saveSettings = useSaveFuelSettings(race.id);

  function handleSubmit(): void {
    setIsSubmitted(true);
    const carbs = parseGelField('carbsG', carbsText);
    const sodium = parseGelField('sodiumMg', sodiumText);
    if (carbs.error || sodium.error) return;
    if (caffeineOk !== fueling.caffeineOk) editProfile.mutate({ caffeineOk });
    const gel = { carbsG: carbs.value, sodiumMg: sodium.value };
    saveSettings.mutate({ gel, weather }, { onSuccess: onSaved });
  }

  return (
    <>
      <GelField
        field="carbsG"
        value={carbsText}
        onChangeText={setCarbsText}
        isSubmitted={isSubmitted}
      />
      <GelField
        field="sodiumMg"
        value={sodiumText}
        onChangeText={setSodiumText}
        isSubmitted={isSubmitted}
        hint={t('fueling.settings.sodiumHint')}
      />
      <View style={styles.field}>
        <FieldLabel>{t('fueling.settings.weather')}</FieldLabel>
        <SegmentedControl
          label={t('fueling.settings.weather')}
          options={WEATHERS.map((value) => ({
            value,
            label: t(`fueling.settings.weathers.${value}`),
          }))}
          value={weather}
          onChange={setWeather}
        />
        <FieldMessage hint={t('fueling.settings.weatherHint')} />
      </View>
      <ToggleRow
        title={t('fueling.settings.caffeine')}
        subtitle={t('fueling.notes.caffeineCaution')}
        value={caffeineOk}
        onChange={setCaffeineOk}
      />
      <Button label={t('common.save')} onPress={handleSubmit} />
    </>
  );
}

interface GelFieldProps {
  field: keyof Gel;
  value: string;
  onChangeText: (text: string) => void;
  isSubmitted: boolean;
  hint?: string;
}

function GelField({ field, isSubmitted, ...inputProps }: GelFieldProps): ReactElement {
  const { t } = useTextContext();
  const unit = t(`fueling.settings.units.${field}`);
  const error = isSubmitted ? parseGelField(field, inputProps.value).error : null;
  return (
    <TextField
      {...inputProps}
      label={t(`fueling.settings.gel.${field}`)}
      suffix={unit}
      keyboardType="decimal-pad"
      selectTextOnFocus
      error={
        error ? t(`fueling.settings.errors.${error}`, { ...GEL_RANGES[field], unit }) : undefined
      }
    />
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
});
