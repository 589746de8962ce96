import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FuelSettingsForm } from './FuelSettingsForm';
import { RacePlanNotes, SaltFreeGelNotice } from './RacePlanNotes';
import { Timeline } from './Timeline';
import { WeightPrompt } from './WeightPrompt';
import { AppText } from '@/components/shared/AppText';
import { Card } from '@/components/shared/Card';
import { Divider } from '@/components/shared/Divider';
import { ListRow } from '@/components/shared/ListRow';
import { Sheet } from '@/components/shared/Sheet';
import { Stat } from '@/components/shared/Stat';
import { StatRow } from '@/components/shared/StatRow';
import { colors } from '@/constants/theme';
import { useTextContext } from '@/hooks/useTextContext';
import { describePackingList, describeRates } from '@/i18n/describeFueling';
import type { Fueling } from '@/services/fueling/readFueling';

export function RacePlanTab({ fueling }: { fueling: Fueling }): ReactElement {
  const text = useTextContext();
  const { t } = text;
  const { fuelPlan } = fueling;
  const { rates } = fuelPlan;
  return (
    <>
      <Card tint={colors.accent} style={styles.card}>
        <AppText variant="heading" role="heading">
          {describePackingList(fuelPlan, text)}
        </AppText>
        {rates && (
          <StatRow>
            {describeRates(rates, text).map((stat) => (
              <Stat key={stat.label} {...stat} />
            ))}
          </StatRow>
        )}
        <AppText variant="bodySmall">
          {t(rates ? 'fueling.plan.thirst' : 'fueling.plan.shortMessage')}
        </AppText>
        <SettingsRow fueling={fueling} />
      </Card>
      {fuelPlan.saltFreeGelCount > 0 && <SaltFreeGelNotice />}
      {fueling.weightKg === null && <WeightPrompt />}
      <Timeline fueling={fueling} />
      <RacePlanNotes fueling={fueling} />
    </>
  );
}

function SettingsRow({ fueling }: { fueling: Fueling }): ReactElement {
  const { t, formatter } = useTextContext();
  const [isOpen, setIsOpen] = useState(false);
  const { settings, caffeineOk, fuelPlan } = fueling;
  const closeSheet = (): void => setIsOpen(false);
  const caffeine = t(caffeineOk ? 'fueling.plan.caffeineOn' : 'fueling.plan.caffeineOff');
  const summary = t('fueling.plan.settingsSummary', {
    carbs: formatter.formatNumber(settings.gel.carbsG),
    weather: t(`fueling.settings.weathers.${settings.weather}`),
    caffeine,
  });
  return (
    <View>
      <Divider />
      <ListRow
        icon={SlidersHorizontal}
        title={t('fueling.plan.adjust')}
        subtitle={fuelPlan.rates ? summary : caffeine}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} onClose={closeSheet} title={t('fueling.plan.adjust')}>
        <FuelSettingsForm fueling={fueling} onSaved={closeSheet} />
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10, paddingBottom: 0 },
});
