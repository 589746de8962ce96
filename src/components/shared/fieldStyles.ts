import { StyleSheet } from 'react-native';

import { colors, CONTROL_HEIGHT, createGlow, radii, spacing, withAlpha } from '@/constants/theme';

export const fieldStyles = StyleSheet.create({
  field: { gap: spacing.sm },
  box: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.strongBorder,
    backgroundColor: withAlpha(colors.secondary, 0.06),
  },
  focusedBox: { borderColor: colors.accent, boxShadow: createGlow(colors.accent, 12, 0.16) },
  invalidBox: { borderColor: colors.danger },
});
