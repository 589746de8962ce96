import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '../shared/AppText';
import { colors, iconSizes, spacing } from '@/constants/theme';

interface ControlRowProps extends PropsWithChildren {
  icon: LucideIcon;
  title: string;
}

const MIN_CONTROL_WIDTH = 170;

/** A list row whose control sits beside the title, or below it where both do not fit. */
export function ControlRow({ icon: Icon, title, children }: ControlRowProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.row}>
      <View style={styles.title}>
        <Icon color={colors.secondary} size={iconSizes.md} />
        <AppText variant="strong">{title}</AppText>
      </View>
      <View style={[styles.control, { flexBasis: MIN_CONTROL_WIDTH * fontScale }]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
  },
  title: {
    minWidth: 120,
    minHeight: 32,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  control: { flexGrow: 1, flexShrink: 1 },
});
