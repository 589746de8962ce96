import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { AppText } from '@/components/shared/AppText';
import { Card } from '@/components/shared/Card';
import { Chip } from '@/components/shared/Chip';
import { colors, spacing } from '@/constants/theme';
import type { MetricAssessment } from '@/domain/readiness/assessMetric';
import { useFormatter } from '@/hooks/useFormatter';

import { describeMetric } from './describeMetric';
import { MetricChart } from './MetricChart';
import { MetricHeader } from './MetricHeader';

interface MetricCardProps {
  assessment: MetricAssessment;
  note?: string;
}

/** Requires at least one night with a value. A tap on the chart shows that night in the header. */
export function MetricCard({ assessment, note }: MetricCardProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const lastIndex = assessment.points.length - 1;
  const [selectedIndex, setSelectedIndex] = useState(lastIndex);
  const earlierPoint = selectedIndex < lastIndex ? assessment.points[selectedIndex] : undefined;
  const { title, status, legend, chartSummary, formatValue } = describeMetric(
    assessment,
    t,
    formatter,
  );

  return (
    <Card>
      <MetricHeader
        title={title}
        value={formatValue(earlierPoint ? earlierPoint.value : assessment.lastNightValue)}
      >
        {earlierPoint ? (
          <Chip label={formatter.formatDate(earlierPoint.date, 'weekdayDayMonth')} />
        ) : (
          status && <Chip {...status} />
        )}
      </MetricHeader>
      <MetricChart
        assessment={assessment}
        summary={chartSummary}
        selectedIndex={selectedIndex}
        onSelect={(index) => setSelectedIndex(index === selectedIndex ? lastIndex : index)}
      />
      {legend && (
        <View style={styles.legend}>
          <LegendItem label={legend.usual} color={colors.muted} dashes={[3, 3]} />
          <LegendItem label={legend.threshold} color={colors.warning} />
        </View>
      )}
      {assessment.hasOtherSeries && (
        <AppText variant="caption">{t('readiness.otherSeriesNote')}</AppText>
      )}
      {note !== undefined && <AppText variant="caption">{note}</AppText>}
    </Card>
  );
}

interface LegendItemProps {
  label: string;
  color: string;
  dashes?: number[];
}

function LegendItem({ label, color, dashes }: LegendItemProps): ReactElement {
  return (
    <View style={styles.legendItem}>
      <Svg width={15} height={2}>
        <Line
          x1={0}
          x2={15}
          y1={1}
          y2={1}
          stroke={color}
          strokeWidth={2}
          strokeDasharray={dashes}
        />
      </Svg>
      <AppText variant="captionStrong" style={styles.legendLabel}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg, rowGap: spacing.xs },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, maxWidth: '100%' },
  legendLabel: { flexShrink: 1 },
});
