import { TabBarLayoutCallbackContext, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { BlurView } from 'expo-blur';
import Calendar from 'lucide-react-native/icons/calendar-days';
import Chart from 'lucide-react-native/icons/chart-no-axes-column';
import Footprints from 'lucide-react-native/icons/footprints';
import Sun from 'lucide-react-native/icons/sun';
import Zap from 'lucide-react-native/icons/zap';
import { type ReactElement, use } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { AppText } from '@/components/shared/AppText';
import { Touchable } from '@/components/shared/Touchable';
import { colors, iconSizes, radii, spacing, withAlpha } from '@/constants/theme';
import { playSelectionHaptic } from '@/hooks/haptics';
import { useIsNarrowScreen } from '@/hooks/useIsNarrowScreen';

const TABS = {
  Today: { icon: Sun, labelKey: 'common.tabs.today' },
  Plan: { icon: Calendar, labelKey: 'common.tabs.plan' },
  Runs: { icon: Footprints, labelKey: 'common.tabs.runs' },
  Fueling: { icon: Zap, labelKey: 'common.tabs.fueling' },
  Progress: { icon: Chart, labelKey: 'common.tabs.progress' },
} as const;

const FADE_HEIGHT = 28;

export function FloatingTabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowScreen();
  const reportLayout = use(TabBarLayoutCallbackContext);

  function selectTab({ key, name }: { key: string; name: string }, isFocused: boolean): void {
    const event = navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
    if (isFocused || event.defaultPrevented) return;
    playSelectionHaptic();
    navigation.navigate(name);
  }

  return (
    <View
      onLayout={({ nativeEvent }) => reportLayout?.(nativeEvent.layout)}
      style={[
        styles.container,
        isNarrow && styles.narrowContainer,
        { paddingBottom: Math.max(insets.bottom - spacing.sm, spacing.md) },
      ]}
    >
      <ContentFade />
      <View role="tablist" style={styles.pill}>
        <BlurView intensity={40} tint="dark" style={StyleSheet.absoluteFill} />
        <View style={styles.pillTint} />
        {state.routes.map((route, index) => {
          const { icon: Icon, labelKey } = TABS[route.name as keyof typeof TABS];
          const isFocused = index === state.index;
          const color = isFocused ? colors.onAccent : colors.muted;
          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-label={t(labelKey)}
              aria-selected={isFocused}
              // The labels barely scale, so at large text sizes a long press on iOS enlarges one.
              accessibilityShowsLargeContentViewer
              accessibilityLargeContentTitle={t(labelKey)}
              onPress={() => selectTab(route, isFocused)}
              style={[styles.tab, isNarrow && styles.narrowTab, isFocused && styles.focusedTab]}
            >
              <Icon color={color} size={iconSizes.md} />
              <AppText
                variant="chip"
                color={color}
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={isNarrow ? 1.1 : 1.15}
                style={isNarrow ? styles.narrowLabel : styles.label}
              >
                {t(labelKey)}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

function ContentFade(): ReactElement {
  return (
    <View aria-hidden style={styles.fade}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id="tabBarFade" x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={colors.background} stopOpacity={0} />
            <Stop offset={0.4} stopColor={colors.background} stopOpacity={0.85} />
            <Stop offset={0.8} stopColor={colors.background} stopOpacity={1} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#tabBarFade)" />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    paddingHorizontal: spacing.lg,
    pointerEvents: 'box-none',
  },
  narrowContainer: { paddingHorizontal: spacing.sm },
  fade: {
    position: 'absolute',
    top: -FADE_HEIGHT,
    left: 0,
    right: 0,
    bottom: 0,
    pointerEvents: 'none',
  },
  pill: {
    flexDirection: 'row',
    padding: 5,
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.border,
    overflow: 'hidden',
  },
  pillTint: { position: 'absolute', inset: 0, backgroundColor: withAlpha(colors.raised, 0.88) },
  tab: {
    flex: 1,
    minHeight: 50,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
    paddingHorizontal: spacing.xxs,
    borderRadius: radii.full,
  },
  narrowTab: { borderRadius: radii.card },
  focusedTab: { backgroundColor: colors.accent },
  label: { fontSize: 10.5 },
  narrowLabel: { fontSize: 10, letterSpacing: -0.3 },
});
