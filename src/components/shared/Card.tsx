import type { PropsWithChildren, ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { colors, radii, spacing, withAlpha } from '@/constants/theme';

import { CornerGlow } from './CornerGlow';
import { Touchable } from './Touchable';

interface CardProps extends PropsWithChildren {
  /** Colours the border, and the corner glow unless `hasGlow` is false. */
  tint?: string;
  hasGlow?: boolean;
  onPress?: () => void;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Card({
  children,
  tint,
  hasGlow = true,
  onPress,
  accessibilityLabel,
  style,
}: CardProps): ReactElement {
  const cardStyle = [
    styles.card,
    tint !== undefined && { borderColor: withAlpha(tint, 0.36) },
    style,
  ];
  const content = (
    <>
      {tint !== undefined && hasGlow && (
        <View style={styles.glowClip}>
          <CornerGlow color={tint} />
        </View>
      )}
      {children}
    </>
  );

  if (onPress) {
    return (
      <Touchable aria-label={accessibilityLabel} onPress={onPress} style={cardStyle}>
        {content}
      </Touchable>
    );
  }
  if (accessibilityLabel !== undefined) {
    return (
      <View accessible role="group" aria-label={accessibilityLabel} style={cardStyle}>
        {content}
      </View>
    );
  }
  return <View style={cardStyle}>{content}</View>;
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  glowClip: {
    position: 'absolute',
    inset: 0,
    borderRadius: radii.card - 1,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
});
