import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, CONTROL_HEIGHT, iconSizes, spacing } from '@/constants/theme';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  subtitle?: string;
  value?: string;
  icon?: LucideIcon;
  iconColor?: string;
  onPress?: () => void;
  /** Replaces the chevron. */
  trailing?: ReactNode;
  isDestructive?: boolean;
}

export function ListRow({
  title,
  subtitle,
  value,
  icon: Icon,
  iconColor = colors.secondary,
  onPress,
  trailing,
  isDestructive = false,
}: ListRowProps): ReactElement {
  const content = (
    <>
      {Icon && <Icon color={isDestructive ? colors.danger : iconColor} size={iconSizes.md} />}
      <View style={styles.texts}>
        <View style={styles.titleLine}>
          <AppText
            variant="strong"
            color={isDestructive ? colors.danger : colors.text}
            style={styles.shrinkable}
          >
            {title}
          </AppText>
          {value !== undefined && (
            <AppText variant="bodySmall" style={styles.shrinkable}>
              {value}
            </AppText>
          )}
        </View>
        {subtitle !== undefined && <AppText variant="caption">{subtitle}</AppText>}
      </View>
      {trailing ??
        (onPress && !isDestructive && <ChevronRight color={colors.muted} size={iconSizes.md} />)}
    </>
  );

  return onPress ? (
    <Touchable onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1, gap: spacing.xxs },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  shrinkable: { flexShrink: 1 },
});
