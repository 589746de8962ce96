import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing, withAlpha } from '@/constants/theme';

import { AppText } from './AppText';

interface ChipProps {
  label: string;
  color?: string;
  icon?: LucideIcon;
}

export function Chip({ label, color = colors.secondary, icon: Icon }: ChipProps): ReactElement {
  return (
    // The outer row keeps the pill at its content width in a column parent.
    <View style={styles.container}>
      <View style={[styles.pill, { backgroundColor: withAlpha(color, 0.13) }]}>
        {Icon && <Icon color={color} size={12} strokeWidth={2.5} />}
        <AppText variant="chip" color={color} style={styles.label}>
          {label}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', flexShrink: 1 },
  pill: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.full,
  },
  label: { flexShrink: 1 },
});
