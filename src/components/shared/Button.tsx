import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import {
  colors,
  CONTROL_HEIGHT,
  createGlow,
  iconSizes,
  MIN_TOUCH_SIZE,
  radii,
  spacing,
  withAlpha,
} from '@/constants/theme';
import { playTapHaptic } from '@/hooks/haptics';

import { AppText } from './AppText';
import { Touchable } from './Touchable';
import type { LabeledAction } from './types';

const LABEL_COLORS = {
  primary: colors.onAccent,
  secondary: colors.text,
  ghost: colors.secondary,
  danger: colors.danger,
};

interface ButtonProps extends LabeledAction {
  variant?: keyof typeof LABEL_COLORS;
  size?: 'regular' | 'small';
  icon?: LucideIcon;
  isLoading?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon: Icon,
  isLoading = false,
  isDisabled = false,
  style,
}: ButtonProps): ReactElement {
  const color = isDisabled ? colors.muted : LABEL_COLORS[variant];

  function handlePress(): void {
    if (variant === 'primary' || variant === 'danger') playTapHaptic();
    onPress();
  }

  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={handlePress}
      style={[
        styles.button,
        styles[size],
        isDisabled && variant !== 'ghost' ? styles.disabled : styles[variant],
        style,
      ]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={color} />}
      {!isLoading && Icon && <Icon color={color} size={iconSizes.md} />}
      <AppText
        variant="strong"
        color={color}
        align="center"
        style={[styles.label, size === 'regular' && styles.regularLabel]}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    borderWidth: 1,
  },
  regular: { minHeight: CONTROL_HEIGHT },
  small: { minHeight: MIN_TOUCH_SIZE },
  primary: {
    backgroundColor: colors.accent,
    borderColor: colors.accent,
    boxShadow: createGlow(colors.accent, 24, 0.26),
  },
  secondary: { backgroundColor: colors.raised, borderColor: colors.border },
  ghost: { borderColor: 'transparent' },
  danger: {
    backgroundColor: withAlpha(colors.danger, 0.12),
    borderColor: withAlpha(colors.danger, 0.4),
  },
  disabled: { backgroundColor: colors.raised, borderColor: colors.raised },
  label: { flexShrink: 1 },
  regularLabel: { fontSize: 16 },
});
