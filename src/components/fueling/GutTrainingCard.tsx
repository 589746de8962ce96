import Zap from 'lucide-react-native/icons/zap';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Card } from '@/components/shared/Card';
import { HeroNumber } from '@/components/shared/HeroNumber';
import { IconBadge } from '@/components/shared/IconBadge';
import { ProgressRing } from '@/components/shared/ProgressRing';
import { colors, spacing } from '@/constants/theme';
import {
  GUT_TRAINING_LOG_COUNT,
  isLongEffort,
  MAX_CARB_RATE_G_PER_HOUR,
  STANDARD_CARB_RATE_G_PER_HOUR,
} from '@/domain/fueling/carbRate';
import type { Fueling } from '@/services/fueling/readFueling';

export function GutTrainingCard({ fueling }: { fueling: Fueling }): ReactElement {
  const { t } = useTranslation();
  const { stage, raceCarbRateGPerHour, remainingRunCount } = fueling.gutTraining;
  const completedCount = GUT_TRAINING_LOG_COUNT - remainingRunCount;
  const parameters = {
    count: remainingRunCount,
    rate: STANDARD_CARB_RATE_G_PER_HOUR,
    maxRate: MAX_CARB_RATE_G_PER_HOUR,
  };
  const tint = stage === 'upset' || stage === 'unsettled' ? colors.warning : colors.accent;
  const isFueled = raceCarbRateGPerHour > 0;
  const textKey = stage === 'shortRace' && !isFueled ? 'noFuel' : stage;
  return (
    <Card tint={tint}>
      {isFueled ? (
        <View style={styles.row}>
          <View style={styles.rate}>
            <AppText variant="caption">{t('fueling.practice.raceRate')}</AppText>
            <HeroNumber
              value={String(raceCarbRateGPerHour)}
              unit={t('fueling.practice.rateUnit')}
              size="medium"
            />
          </View>
          {isLongEffort(fueling.finish.durationSec) && (
            <ProgressRing
              size={68}
              progress={completedCount / GUT_TRAINING_LOG_COUNT}
              label={t('fueling.practice.progress', {
                count: completedCount,
                total: GUT_TRAINING_LOG_COUNT,
              })}
            >
              <AppText variant="figure" allowFontScaling={false}>
                {`${completedCount}/${GUT_TRAINING_LOG_COUNT}`}
              </AppText>
            </ProgressRing>
          )}
        </View>
      ) : (
        <IconBadge icon={Zap} color={tint} />
      )}
      <View style={styles.texts}>
        <AppText variant="heading" role="heading">
          {t(`fueling.practice.titles.${textKey}`, parameters)}
        </AppText>
        <AppText variant="bodySmall">
          {t(`fueling.practice.messages.${textKey}`, parameters)}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  rate: { flex: 1 },
  texts: { gap: spacing.xs },
});
