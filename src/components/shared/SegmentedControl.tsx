import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, MIN_TOUCH_SIZE, radii, spacing } from '@/constants/theme';
import { playSelectionHaptic } from '@/hooks/haptics';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly { value: Value; label: string; accessibilityLabel?: string }[];
  value: Value | null;
  onChange: (value: Value) => void;
  /** `tab` switches between views; `radio` sets a value. */
  role?: 'radio' | 'tab';
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  role = 'radio',
}: SegmentedControlProps<Value>): ReactElement {
  const isTab = role === 'tab';
  return (
    <View role={isTab ? 'tablist' : 'radiogroup'} aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role={role}
            aria-label={option.accessibilityLabel ?? option.label}
            {...(isTab ? { 'aria-selected': isSelected } : { 'aria-checked': isSelected })}
            onPress={() => {
              playSelectionHaptic();
              onChange(option.value);
            }}
            style={[styles.segment, isSelected && styles.selectedSegment]}
          >
            <AppText
              variant="strong"
              color={isSelected ? colors.text : colors.muted}
              align="center"
              // A single word shrinks instead of breaking.
              numberOfLines={option.label.includes(' ') ? 2 : 1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={1.4}
              style={styles.label}
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    padding: 3,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  segment: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    padding: spacing.xxs,
    borderRadius: radii.md,
  },
  selectedSegment: {
    backgroundColor: colors.border,
    boxShadow: `inset 0 0 0 1px ${colors.strongBorder}`,
  },
  label: { fontSize: 13, lineHeight: 18 },
});
