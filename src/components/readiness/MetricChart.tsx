import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { colors, spacing } from '@/constants/theme';
import { clamp } from '@/domain/math/clamp';
import type { MetricAssessment } from '@/domain/readiness/assessMetric';
import { playSelectionHaptic } from '@/hooks/haptics';
import { useFormatter } from '@/hooks/useFormatter';

import { computeChartLayout, PLOT_HEIGHT } from './chartLayout';
import { MetricPlot } from './MetricPlot';

interface MetricChartProps {
  assessment: MetricAssessment;
  /** Replaces the chart for screen readers. */
  summary: string;
  selectedIndex: number;
  onSelect: (index: number) => void;
}

const AXIS_WIDTH = 26;
const TICK_LINE_HEIGHT = 14;

export function MetricChart({
  assessment,
  summary,
  selectedIndex,
  onSelect,
}: MetricChartProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatNumber } = useFormatter();
  const [width, setWidth] = useState(0);
  const { metric, points } = assessment;
  const layout = computeChartLayout(assessment, width);
  const axisPoints = [points[0], points[Math.floor(points.length / 2)]];
  const dateLabels = axisPoints.flatMap((point) =>
    point ? formatDate(point.date, 'dayMonth') : [],
  );

  // The whole plot is the target, since a night is only about 20 pt wide.
  function selectPointAt({ nativeEvent }: GestureResponderEvent): void {
    const index = Math.floor((nativeEvent.locationX / width) * points.length);
    playSelectionHaptic();
    onSelect(clamp(index, 0, points.length - 1));
  }

  return (
    <View accessible role="img" aria-label={summary} style={styles.chart}>
      {layout.ticks.map((tick) => (
        <AppText
          key={tick}
          variant="label"
          allowFontScaling={false}
          style={[styles.tick, { top: layout.getY(tick) - TICK_LINE_HEIGHT / 2 }]}
        >
          {formatNumber(tick)}
        </AppText>
      ))}
      <View
        testID={`${metric}-plot`}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        onStartShouldSetResponder={() => true}
        onResponderRelease={selectPointAt}
        style={styles.plot}
      >
        <MetricPlot
          assessment={assessment}
          layout={layout}
          width={width}
          selectedIndex={selectedIndex}
        />
      </View>
      <View style={styles.dates}>
        {[...dateLabels, t('common.today')].map((label) => (
          <AppText key={label} variant="label" color={colors.muted} maxFontSizeMultiplier={1.4}>
            {label}
          </AppText>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: spacing.sm },
  tick: { position: 'absolute', left: 0, lineHeight: TICK_LINE_HEIGHT, letterSpacing: 0 },
  plot: { height: PLOT_HEIGHT, marginLeft: AXIS_WIDTH, pointerEvents: 'box-only' },
  dates: { flexDirection: 'row', justifyContent: 'space-between', marginLeft: AXIS_WIDTH },
});
