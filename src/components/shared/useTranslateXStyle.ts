import type { ViewStyle } from 'react-native';
import { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { MOTION_DURATION_MS } from '@/constants/theme';

/** Animates to `offset`. Reanimated skips the animation when the system reduces motion. */
export function useTranslateXStyle(offset: number): ReturnType<typeof useAnimatedStyle<ViewStyle>> {
  return useAnimatedStyle<ViewStyle>(() => ({
    transform: [{ translateX: withTiming(offset, { duration: MOTION_DURATION_MS }) }],
  }));
}
