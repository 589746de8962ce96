import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Lock from 'lucide-react-native/icons/lock';
import Video from 'lucide-react-native/icons/video';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Card } from '@/components/shared/Card';
import { Chip } from '@/components/shared/Chip';
import { IconBadge } from '@/components/shared/IconBadge';
import { colors, iconSizes, spacing } from '@/constants/theme';
import { useIsPro } from '@/hooks/useIsPro';
import { useProGate } from '@/hooks/useProGate';

export function FormCheckEntry(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isPro = useIsPro();
  const runIfPro = useProGate('form');
  return (
    <Card onPress={() => runIfPro(() => navigation.navigate('FormCheck'))} style={styles.card}>
      <IconBadge icon={Video} color={colors.info} />
      <View style={styles.texts}>
        <AppText variant="strong">{t('formCheck.title')}</AppText>
        <AppText variant="caption">{t('runs.formCheckHint')}</AppText>
      </View>
      {isPro ? (
        <ChevronRight color={colors.muted} size={iconSizes.md} />
      ) : (
        <View>
          <Chip label={t('coach.locked.badge')} icon={Lock} />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingVertical: spacing.md },
  texts: { flex: 1 },
});
