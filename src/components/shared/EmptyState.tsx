import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Rect } from 'react-native-svg';

import { colors, spacing } from '@/constants/theme';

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
  return (
    <View style={styles.container}>
      <View aria-hidden style={styles.art}>
        <Svg {...ART_SIZE} style={StyleSheet.absoluteFill}>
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
        <Icon color={color} size={32} strokeWidth={1.75} />
      </View>
      <AppText variant="subtitle" role="heading" align="center">
        {title}
      </AppText>
      <AppText align="center">{message}</AppText>
      <View style={styles.actions}>
        {action && <Button {...action} />}
        {secondaryAction && <Button {...secondaryAction} variant="ghost" />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', gap: spacing.sm, padding: spacing.lg },
  art: {
    ...ART_SIZE,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.lg,
  },
  actions: { gap: spacing.xs, marginTop: spacing.lg },
});
