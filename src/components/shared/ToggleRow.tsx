import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { colors, radii } from '@/constants/theme';
import { playSelectionHaptic } from '@/hooks/haptics';

import { ListRow } from './ListRow';
import { Touchable } from './Touchable';
import { useTranslateXStyle } from './useTranslateXStyle';

interface ToggleRowProps {
  title: string;
  subtitle?: string;
  icon?: LucideIcon;
  value: boolean;
  onChange: (value: boolean) => void;
}

const THUMB_SIZE = 24;
const THUMB_TRAVEL = 20;
const TRACK_PADDING = 3;

export function ToggleRow({ value, onChange, ...rowProps }: ToggleRowProps): ReactElement {
  const thumbStyle = useTranslateXStyle(value ? THUMB_TRAVEL : 0);

  function handlePress(): void {
    playSelectionHaptic();
    onChange(!value);
  }

  return (
    <Touchable
      role="switch"
      aria-checked={value}
      aria-label={rowProps.title}
      accessibilityHint={rowProps.subtitle}
      onPress={handlePress}
    >
      <ListRow
        {...rowProps}
        trailing={
          <View style={[styles.track, value && styles.checkedTrack]}>
            <Animated.View style={[styles.thumb, value && styles.checkedThumb, thumbStyle]} />
          </View>
        }
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
    padding: TRACK_PADDING,
    borderRadius: radii.full,
    backgroundColor: colors.strongBorder,
  },
  checkedTrack: { backgroundColor: colors.accent },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.full,
    backgroundColor: colors.secondary,
  },
  checkedThumb: { backgroundColor: colors.onAccent },
});
