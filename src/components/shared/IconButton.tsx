import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { colors, createGlow, iconSizes, MIN_TOUCH_SIZE, radii } from '@/constants/theme';

import { Touchable } from './Touchable';
import type { LabeledAction } from './types';

const ICON_COLORS = { filled: colors.text, plain: colors.secondary, accent: colors.onAccent };

export interface IconButtonProps extends LabeledAction {
  icon: LucideIcon;
  variant?: keyof typeof ICON_COLORS;
  isDisabled?: boolean;
}

export function IconButton({
  icon: Icon,
  label,
  onPress,
  variant = 'filled',
  isDisabled = false,
}: IconButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, variant !== 'plain' && styles[variant], isDisabled && styles.disabled]}
    >
      <Icon color={ICON_COLORS[variant]} size={iconSizes.md} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
  filled: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border },
  accent: { backgroundColor: colors.accent, boxShadow: createGlow(colors.accent, 16, 0.3) },
  disabled: { opacity: 0.35 },
});
