import CalendarDays from 'lucide-react-native/icons/calendar-days';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Video from 'lucide-react-native/icons/video';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../shared/AppText';
import { colors, iconSizes, spacing } from '@/constants/theme';

const FEATURES = [
  { key: 'plan', Icon: CalendarDays },
  { key: 'readiness', Icon: HeartPulse },
  { key: 'fueling', Icon: Zap },
  { key: 'form', Icon: Video },
] as const;

export function FeatureList(): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.list}>
      {FEATURES.map(({ key, Icon }) => (
        <View key={key} style={styles.feature}>
          <Icon color={colors.accent} size={iconSizes.md} />
          <AppText variant="bodySmall" color={colors.text} style={styles.text}>
            {t(`paywall.features.${key}`)}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm, marginTop: spacing.xxs },
  feature: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
