import type { LucideIcon } from 'lucide-react-native';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { iconSizes, spacing } from '@/constants/theme';

import { AppText } from './AppText';
import { Card } from './Card';
import { IconButton } from './IconButton';
import { TextLink } from './TextLink';
import { tones } from './tones';
import type { LabeledAction } from './types';

interface BannerProps {
  tone?: keyof typeof tones;
  icon?: LucideIcon;
  title?: string;
  message: string;
  action?: LabeledAction;
  onDismiss?: () => void;
}

export function Banner({
  tone = 'info',
  icon,
  title,
  message,
  action,
  onDismiss,
}: BannerProps): ReactElement {
  const { t } = useTranslation();
  const { color } = tones[tone];
  const Icon = icon ?? tones[tone].icon;
  return (
    <Card tint={color} hasGlow={false} style={styles.banner}>
      <Icon color={color} size={iconSizes.md} />
      <View style={styles.texts}>
        {title !== undefined && <AppText variant="strong">{title}</AppText>}
        <AppText variant="bodySmall" role={tone === 'danger' ? 'alert' : undefined}>
          {message}
        </AppText>
        {action && (
          <View style={styles.action}>
            <TextLink {...action} color={color} icon={ArrowRight} />
          </View>
        )}
      </View>
      {onDismiss && (
        <View style={styles.dismiss}>
          <IconButton icon={X} label={t('common.dismiss')} variant="plain" onPress={onDismiss} />
        </View>
      )}
    </Card>
  );
}

// The negative margins take up the empty part of each 44 pt target.
const styles = StyleSheet.create({
  banner: { flexDirection: 'row', alignItems: 'flex-start', paddingVertical: 14 },
  texts: { flex: 1, gap: spacing.xxs },
  action: { marginTop: -spacing.xs, marginBottom: -spacing.md },
  dismiss: { margin: -spacing.md },
});
