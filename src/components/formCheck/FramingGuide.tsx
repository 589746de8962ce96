import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '@/constants/theme';

const CORNER_SIZE = 44;
const LINE_WIDTH = 4;
const CORNER_PLACEMENTS = [
  { top: 0, left: 0 },
  { top: 0, right: 0, transform: [{ rotate: '90deg' }] },
  { bottom: 0, right: 0, transform: [{ rotate: '180deg' }] },
  { bottom: 0, left: 0, transform: [{ rotate: '270deg' }] },
] as const;

/** Four corner brackets around its centred children. */
export function FramingGuide({
  color,
  children,
}: PropsWithChildren<{ color: string }>): ReactElement {
  return (
    <View style={styles.frame}>
      {CORNER_PLACEMENTS.map((placement, index) => (
        <View key={index} style={[styles.corner, placement, { borderColor: color }]} />
      ))}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.md },
  corner: {
    position: 'absolute',
    width: CORNER_SIZE,
    height: CORNER_SIZE,
    borderTopWidth: LINE_WIDTH,
    borderLeftWidth: LINE_WIDTH,
    borderTopLeftRadius: radii.card,
  },
});
