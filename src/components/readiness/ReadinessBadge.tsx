import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Card } from '@/components/shared/Card';
import { colors, iconSizes, spacing } from '@/constants/theme';
import { useReadiness } from '@/hooks/useReadiness';
import { useTextContext } from '@/hooks/useTextContext';
import { describeBadgeState } from '@/i18n/describeBadgeState';

import { badgeAppearances } from './badgeAppearance';
import { ReadinessIcon } from './ReadinessIcon';

export function ReadinessBadge(): ReactElement {
  const { t, formatter } = useTextContext();
  const navigation = useNavigation();
  const { badgeState } = useReadiness();
  const { title, reason } = describeBadgeState(badgeState, { t, formatter });
  const { tint } = badgeAppearances[badgeState.kind];

  return (
    <Card
      tint={tint}
      hasGlow={false}
      accessibilityLabel={t('readiness.badgeLabel', { title, reason })}
      onPress={() => navigation.navigate('Readiness')}
      style={styles.card}
    >
      <ReadinessIcon state={badgeState} size={42} />
      <View style={styles.text}>
        <AppText variant="heading" color={tint}>
          {title}
        </AppText>
        <AppText variant="caption">{reason}</AppText>
      </View>
      <ChevronRight color={colors.muted} size={iconSizes.md} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingVertical: spacing.md },
  text: { flex: 1, gap: spacing.xxs },
});
