import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, createGlow, radii, withAlpha } from '@/constants/theme';

interface IconBadgeProps {
  icon: LucideIcon;
  color?: string;
  size?: number;
  variant?: 'soft' | 'ring';
  hasGlow?: boolean;
}

export function IconBadge({
  icon: Icon,
  color = colors.accent,
  size = 40,
  variant = 'soft',
  hasGlow = false,
}: IconBadgeProps): ReactElement {
  return (
    <View
      aria-hidden
      style={[
        styles.badge,
        { width: size, height: size },
        variant === 'ring'
          ? { borderColor: color, borderWidth: size / 21 }
          : { backgroundColor: withAlpha(color, 0.12) },
        hasGlow && { boxShadow: createGlow(color, size * 0.4, 0.4) },
      ]}
    >
      <Icon color={color} size={Math.round(size * 0.48)} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.full },
});
