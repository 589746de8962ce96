import { type ReactElement, useState } from 'react';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';

import { colors, createGlow, spacing, withAlpha } from '@/constants/theme';
import { clamp } from '@/domain/math/clamp';
import { playSelectionHaptic } from '@/hooks/haptics';

import { AppText } from './AppText';
import {
  AXIS_CHARACTER_WIDTH,
  AXIS_LINE_HEIGHT,
  type BarAxisLabel,
  BarChartLabels,
} from './BarChartLabels';
import { listAxisTicks } from './chartScale';

export interface ChartBar {
  value: number;
  /** Shown above the chart while the bar is selected. */
  description: string;
  color?: string;
}

interface BarChartProps {
  bars: readonly ChartBar[];
  /** Replaces the chart for screen readers. */
  summary: string;
  formatAxisValue: (value: number) => string;
  axisLabels: readonly BarAxisLabel[];
  highlightIndex?: number;
  height?: number;
  /** The value at the foot of the bars. */
  baseline?: number;
  /** Shown until a bar is selected. Defaults to the highlighted bar's description. */
  caption?: string;
  /** Where given, the parent owns the selection and passes it back as `highlightIndex`. */
  onSelect?: (index: number) => void;
}

const MIN_BAR_HEIGHT = 2;
const MAX_BAR_RADIUS = 5;

export function BarChart({
  bars,
  summary,
  formatAxisValue,
  axisLabels,
  highlightIndex = -1,
  height = 96,
  baseline = 0,
  caption,
  onSelect,
}: BarChartProps): ReactElement {
  const [plotWidth, setPlotWidth] = useState(0);
  const [selectedIndex, setSelectedIndex] = useState(-1);
  const maxValue = Math.max(baseline + 1, ...bars.map((bar) => bar.value));
  const ticks = listAxisTicks(baseline, maxValue);
  const axisWidth =
    Math.max(...ticks.map((tick) => formatAxisValue(tick).length)) * AXIS_CHARACTER_WIDTH +
    spacing.sm;
  const selectedBar = bars[selectedIndex];

  function scaleValue(value: number): number {
    return ((value - baseline) / (maxValue - baseline)) * height;
  }

  // The whole plot is the target, since a bar can be as narrow as 2 pt.
  function selectBarAt({ nativeEvent }: GestureResponderEvent): void {
    const index = clamp(
      Math.floor((nativeEvent.locationX / plotWidth) * bars.length),
      0,
      bars.length - 1,
    );
    playSelectionHaptic();
    if (onSelect) onSelect(index);
    else setSelectedIndex(index === selectedIndex ? -1 : index);
  }

  return (
    <View accessible role="img" aria-label={summary} style={styles.chart}>
      <AppText
        variant="mono"
        color={selectedBar ? colors.text : colors.muted}
        style={styles.readout}
      >
        {selectedBar?.description ?? caption ?? bars[highlightIndex]?.description}
      </AppText>
      <View style={{ height }}>
        {ticks.map((tick) => (
          <View
            key={tick}
            style={[styles.tick, { bottom: scaleValue(tick) - AXIS_LINE_HEIGHT / 2 }]}
          >
            <AppText
              variant="mono"
              allowFontScaling={false}
              style={[styles.tickLabel, { width: axisWidth }]}
            >
              {formatAxisValue(tick)}
            </AppText>
            <View style={styles.gridLine} />
          </View>
        ))}
        <View
          testID="bar-chart-plot"
          onLayout={({ nativeEvent }) => setPlotWidth(nativeEvent.layout.width)}
          onStartShouldSetResponder={() => true}
          onResponderRelease={selectBarAt}
          style={[styles.plot, { marginLeft: axisWidth }]}
        >
          {bars.map((bar, index) => (
            <Bar
              key={index}
              color={
                index === selectedIndex
                  ? colors.text
                  : (bar.color ?? (index === highlightIndex ? colors.accent : colors.bar))
              }
              height={Math.max(MIN_BAR_HEIGHT, scaleValue(bar.value))}
              slotWidth={plotWidth / bars.length}
              hasGlow={index === highlightIndex}
            />
          ))}
        </View>
      </View>
      <View style={{ marginLeft: axisWidth }}>
        <BarChartLabels labels={axisLabels} barCount={bars.length} plotWidth={plotWidth} />
      </View>
    </View>
  );
}

interface BarProps {
  color: string;
  height: number;
  slotWidth: number;
  hasGlow: boolean;
}

function Bar({ color, height, slotWidth, hasGlow }: BarProps): ReactElement {
  const borderRadius = Math.min(MAX_BAR_RADIUS, slotWidth / 4);
  return (
    <View style={styles.slot}>
      <View style={[styles.backing, { borderRadius }]}>
        <View
          style={[
            { height, borderRadius, backgroundColor: color },
            hasGlow && { boxShadow: createGlow(color, 14, 0.55) },
          ]}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: spacing.sm },
  readout: { minHeight: 17, marginBottom: spacing.xs },
  tick: { position: 'absolute', left: 0, right: 0, flexDirection: 'row', alignItems: 'center' },
  tickLabel: {
    color: colors.muted,
    fontSize: 11,
    lineHeight: AXIS_LINE_HEIGHT,
    paddingRight: spacing.sm,
    textAlign: 'right',
  },
  gridLine: { flex: 1, height: 1, backgroundColor: withAlpha(colors.border, 0.7) },
  plot: { flex: 1, flexDirection: 'row', alignItems: 'flex-end', pointerEvents: 'box-only' },
  slot: { flex: 1, alignItems: 'center' },
  // Opaque, so that grid lines do not show through a translucent bar.
  backing: { width: '78%', maxWidth: 40, backgroundColor: colors.surface },
});
