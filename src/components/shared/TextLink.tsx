import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { colors, iconSizes, MIN_TOUCH_SIZE, spacing } from '@/constants/theme';

import { AppText } from './AppText';
import { Touchable } from './Touchable';
import type { LabeledAction } from './types';

interface TextLinkProps extends LabeledAction {
  icon?: LucideIcon;
  color?: string;
  align?: 'start' | 'center';
  isSmall?: boolean;
}

export function TextLink({
  label,
  onPress,
  icon: Icon,
  color = colors.accent,
  align = 'start',
  isSmall = false,
}: TextLinkProps): ReactElement {
  return (
    <Touchable onPress={onPress} style={[styles.link, styles[align]]}>
      <AppText variant={isSmall ? 'captionStrong' : 'strong'} color={color} style={styles.label}>
        {label}
      </AppText>
      {Icon && <Icon color={color} size={iconSizes.sm} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    // A label that wraps keeps the clearance of a single line.
    paddingVertical: 11,
  },
  start: { alignSelf: 'flex-start' },
  center: { alignSelf: 'center', justifyContent: 'center' },
  label: { flexShrink: 1 },
});
