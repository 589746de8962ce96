import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Card } from '@/components/shared/Card';
import { Chip } from '@/components/shared/Chip';
import { TextLink } from '@/components/shared/TextLink';
import { spacing } from '@/constants/theme';

import { CoachLabel } from './CoachLabel';

export function LockedCoachCard(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card style={styles.card}>
      <CoachLabel>
        <Chip label={t('coach.locked.badge')} icon={Lock} />
      </CoachLabel>
      <AppText variant="heading" role="heading">
        {t('coach.locked.title')}
      </AppText>
      <AppText variant="bodySmall">{t('coach.locked.message')}</AppText>
      <TextLink
        label={t('coach.locked.action')}
        icon={ChevronRight}
        onPress={() => navigation.navigate('Paywall', { feature: 'coach' })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingBottom: spacing.xs },
});
