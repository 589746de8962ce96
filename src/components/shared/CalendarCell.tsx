import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, createGlow, MIN_TOUCH_SIZE, radii } from '@/constants/theme';
import { playSelectionHaptic } from '@/hooks/haptics';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface CalendarCellProps {
  text: string;
  accessibilityLabel: string;
  isSelected: boolean;
  isCurrent: boolean;
  isDisabled: boolean;
  isWide?: boolean;
  onPress: () => void;
}

export function CalendarCell({
  text,
  accessibilityLabel,
  isSelected,
  isCurrent,
  isDisabled,
  isWide = false,
  onPress,
}: CalendarCellProps): ReactElement {
  const { t } = useTranslation();
  const unselectedColor = isCurrent ? colors.accent : colors.text;
  return (
    <Touchable
      aria-label={
        isSelected ? `${accessibilityLabel}, ${t('common.calendar.selected')}` : accessibilityLabel
      }
      disabled={isDisabled}
      onPress={() => {
        playSelectionHaptic();
        onPress();
      }}
      style={[styles.cell, isDisabled && styles.disabled]}
    >
      <View
        style={[
          styles.marker,
          isWide && styles.wide,
          isCurrent && styles.current,
          isSelected && styles.selected,
        ]}
      >
        <AppText
          variant={isSelected ? 'strong' : 'body'}
          color={isSelected ? colors.onAccent : unselectedColor}
          maxFontSizeMultiplier={1.4}
        >
          {text}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: { flex: 1, height: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
  disabled: { opacity: 0.28 },
  marker: {
    width: 38,
    height: 38,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
  wide: { width: '84%', height: MIN_TOUCH_SIZE },
  current: { borderWidth: 1, borderColor: colors.strongBorder },
  selected: {
    borderWidth: 0,
    backgroundColor: colors.accent,
    boxShadow: createGlow(colors.accent, 14, 0.4),
  },
});
