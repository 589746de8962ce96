import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { PropsWithChildren, ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { colors, CONTROL_HEIGHT, iconSizes, radii, spacing, withAlpha } from '@/constants/theme';
import { playSelectionHaptic } from '@/hooks/haptics';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface OptionCardProps extends PropsWithChildren {
  title: string;
  description?: string;
  isSelected: boolean;
  onPress: () => void;
  hasIndicator?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function OptionCard({
  title,
  description,
  isSelected,
  onPress,
  hasIndicator = true,
  children,
  style,
}: OptionCardProps): ReactElement {
  const Indicator = isSelected ? CircleCheck : Circle;

  function handlePress(): void {
    playSelectionHaptic();
    onPress();
  }

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={handlePress}
      style={[
        styles.card,
        !hasIndicator && styles.topAligned,
        isSelected && styles.selected,
        style,
      ]}
    >
      {hasIndicator && (
        <Indicator color={isSelected ? colors.accent : colors.muted} size={iconSizes.lg} />
      )}
      <View style={styles.texts}>
        <AppText variant="heading">{title}</AppText>
        {description !== undefined && (
          <AppText variant="bodySmall" color={colors.muted}>
            {description}
          </AppText>
        )}
        {children}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 14,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    // Translucent, so that the card stands out on both the screen and a sheet.
    backgroundColor: withAlpha(colors.secondary, 0.06),
  },
  topAligned: { alignItems: 'flex-start' },
  selected: { borderColor: colors.accent, backgroundColor: withAlpha(colors.accent, 0.06) },
  texts: { flex: 1, gap: spacing.xxs },
});
