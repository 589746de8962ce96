import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Rect } from 'react-native-svg';

import { colors, spacing } from '@/constants/theme';
import { useIsShortScreen } from '@/hooks/useIsShortScreen';

import { AppText } from './AppText';
import { Button } from './Button';
import { GlowPath } from './GlowPath';
import type { LabeledAction } from './types';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  message: string;
  color?: string;
  action?: LabeledAction & { icon?: LucideIcon };
  secondaryAction?: LabeledAction;
}

const ART_SIZE = { width: 232, height: 148 };
/** On a short screen the full-size art would push the action out of view. */
const COMPACT_ART_SCALE = 0.6;
const LANE_INSETS = [6, 22, 38];
const LIT_LANE_PATH = 'M86 22h72a52 52 0 0 1 36.8 88.8';

export function EmptyState({
  icon: Icon,
  title,
  message,
  color = colors.accent,
  action,
  secondaryAction,
}: EmptyStateProps): ReactElement {
  const isShort = useIsShortScreen();
  const scale = isShort ? COMPACT_ART_SCALE : 1;
  const artSize = { width: ART_SIZE.width * scale, height: ART_SIZE.height * scale };
  const sectionGap = isShort ? spacing.sm : spacing.lg;
  return (
    <View style={[styles.container, !isShort && styles.paddedContainer]}>
      <View aria-hidden style={[styles.art, artSize, { marginBottom: sectionGap }]}>
        <Svg
          {...artSize}
          viewBox={`0 0 ${ART_SIZE.width} ${ART_SIZE.height}`}
          style={StyleSheet.absoluteFill}
        >
          {LANE_INSETS.map((inset) => (
            <Rect
              key={inset}
              x={inset}
              y={inset}
              width={ART_SIZE.width - 2 * inset}
              height={ART_SIZE.height - 2 * inset}
              rx={ART_SIZE.height / 2 - inset}
              fill="none"
              stroke={colors.border}
              strokeWidth={1.5}
            />
          ))}
          <GlowPath d={LIT_LANE_PATH} color={color} strokeWidth={3.5} glowRadius={14} />
          <Circle cx={194.8} cy={110.8} r={6} fill={color} />
        </Svg>
        <Icon color={color} size={isShort ? 24 : 32} strokeWidth={1.75} />
      </View>
      <AppText variant="subtitle" role="heading" align="center">
        {title}
      </AppText>
      <AppText align="center">{message}</AppText>
      <View style={[styles.actions, { marginTop: sectionGap }]}>
        {action && <Button {...action} />}
        {secondaryAction && <Button {...secondaryAction} variant="ghost" />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 540,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  paddedContainer: { padding: spacing.lg },
  art: { alignSelf: 'center', alignItems: 'center', justifyContent: 'center' },
  actions: { gap: spacing.xs },
});
