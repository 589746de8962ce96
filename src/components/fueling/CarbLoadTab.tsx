import Wheat from 'lucide-react-native/icons/wheat';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ExampleDay } from './ExampleDay';
import { WeightPrompt } from './WeightPrompt';
import { IconNote } from '@/components/session/IconNote';
import { AppText } from '@/components/shared/AppText';
import { Card } from '@/components/shared/Card';
import { EmptyState } from '@/components/shared/EmptyState';
import { HeroNumber } from '@/components/shared/HeroNumber';
import { colors, radii, spacing, withAlpha } from '@/constants/theme';
import type { LocalDate } from '@/domain/calendar/localDate';
import { CARB_LOAD_G_PER_KG, computeCarbLoadG, listCarbLoadDates } from '@/domain/fueling/carbLoad';
import { useTextContext } from '@/hooks/useTextContext';
import { useToday } from '@/hooks/useToday';
import { describeQuantity } from '@/i18n/describeFueling';
import type { Fueling } from '@/services/fueling/readFueling';

export function CarbLoadTab({ fueling }: { fueling: Fueling }): ReactElement {
  const { t, formatter } = useTextContext();
  const { race, weightKg } = fueling;
  const dates = listCarbLoadDates(race);
  if (dates.length === 0) {
    return (
      <EmptyState
        icon={Wheat}
        title={t('fueling.carbLoad.notNeededTitle')}
        message={t('fueling.carbLoad.notNeeded', {
          race: t(`raceSetup.distances.${race.distance}`),
        })}
      />
    );
  }
  if (weightKg === null) return <WeightPrompt variant="emptyState" />;

  const targetG = computeCarbLoadG(weightKg);
  return (
    <>
      <Card tint={colors.accent}>
        <View>
          <AppText variant="strong" role="heading">
            {t('fueling.carbLoad.title', { count: dates.length })}
          </AppText>
          <HeroNumber value={formatter.formatNumber(targetG)} unit={t('fueling.carbLoad.unit')} />
        </View>
        <View style={styles.days}>
          {dates.map((date) => (
            <DayTile key={date} date={date} targetG={targetG} />
          ))}
        </View>
        <AppText variant="bodySmall">
          {t('fueling.carbLoad.basis', {
            ratio: CARB_LOAD_G_PER_KG,
            weight: formatter.formatNumber(weightKg),
          })}
        </AppText>
        <AppText variant="caption">{t('fueling.carbLoad.caution')}</AppText>
      </Card>
      <ExampleDay targetG={targetG} />
      <Card>
        <IconNote
          icon={Wheat}
          color={colors.accent}
          title={t('fueling.carbLoad.tipsTitle')}
          message={t('fueling.carbLoad.tips')}
        />
      </Card>
    </>
  );
}

function DayTile({ date, targetG }: { date: LocalDate; targetG: number }): ReactElement {
  const text = useTextContext();
  const { t, formatter } = text;
  const isToday = date === useToday();
  return (
    <View accessible style={[styles.day, isToday && styles.today]}>
      <AppText variant="captionStrong" color={isToday ? colors.accent : colors.secondary}>
        {isToday ? t('common.today') : formatter.formatDate(date, 'weekday')}
      </AppText>
      <AppText variant="figure">{describeQuantity(targetG, 'grams', text)}</AppText>
      <AppText variant="caption">{formatter.formatDate(date, 'dayMonth')}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  days: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  day: {
    flexGrow: 1,
    alignItems: 'center',
    padding: spacing.sm,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.raised,
  },
  today: { borderColor: colors.accent, backgroundColor: withAlpha(colors.accent, 0.1) },
});
