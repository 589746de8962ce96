import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { clamp } from '@/domain/math/clamp';

export interface BarAxisLabel {
  /** The bar that the label is centred under. May be fractional, to centre on a range. */
  index: number;
  label: string;
  color?: string;
}

interface BarChartLabelsProps {
  labels: readonly BarAxisLabel[];
  barCount: number;
  plotWidth: number;
}

export const AXIS_CHARACTER_WIDTH = 7.4;
export const AXIS_LINE_HEIGHT = 15;
const LABEL_CHARACTER_WIDTH = 6.6;
const MIN_LABEL_GAP = 12;

/** Centres each label on its bar, then shifts labels that would overlap or leave the plot. */
function layOutLabels({
  labels,
  barCount,
  plotWidth,
}: BarChartLabelsProps): (BarAxisLabel & { left: number })[] {
  const widths = labels.map(({ label }) => label.length * LABEL_CHARACTER_WIDTH + MIN_LABEL_GAP);
  let remainingWidth = widths.reduce((sum, width) => sum + width, -MIN_LABEL_GAP);
  let minLeft = 0;
  return labels.map((label, labelIndex) => {
    const width = widths[labelIndex] ?? 0;
    const centeredLeft = ((label.index + 0.5) / barCount) * plotWidth - (width - MIN_LABEL_GAP) / 2;
    const left = clamp(centeredLeft, minLeft, plotWidth - remainingWidth);
    minLeft = left + width;
    remainingWidth -= width;
    return { ...label, left };
  });
}

export function BarChartLabels(props: BarChartLabelsProps): ReactElement {
  return (
    <View aria-hidden style={styles.axis}>
      {layOutLabels(props).map(({ index, label, color, left }) => (
        <AppText
          key={index}
          variant="label"
          color={color}
          allowFontScaling={false}
          numberOfLines={1}
          style={[styles.label, { left }]}
        >
          {label}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  axis: { height: AXIS_LINE_HEIGHT, marginRight: -MIN_LABEL_GAP, overflow: 'hidden' },
  label: { position: 'absolute', letterSpacing: 0 },
});
