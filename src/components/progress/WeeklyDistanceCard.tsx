import { memo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { BarChart } from '@/components/shared/BarChart';
import { Card } from '@/components/shared/Card';
import { Divider } from '@/components/shared/Divider';
import { HeroNumber } from '@/components/shared/HeroNumber';
import { Stat } from '@/components/shared/Stat';
import { StatRow } from '@/components/shared/StatRow';
import { spacing } from '@/constants/theme';
import { computeSum } from '@/domain/math/statistics';
import { computeWeeklyAverageKm, type WeekTotals } from '@/domain/progress/weeklyTotals';
import { convertFromKm } from '@/domain/units/distance';
import { useTextContext } from '@/hooks/useTextContext';

import { describeChart, describeWeekAge, describeWeekRuns, listMonthLabels } from './describeWeeks';

interface WeeklyDistanceCardProps {
  /** Oldest first, ending with the current week. */
  weeks: WeekTotals[];
}

const CHART_HEIGHT = 104;
const MAX_FRACTIONAL_TOTAL_KM = 100;

export const WeeklyDistanceCard = memo(function WeeklyDistanceCard({
  weeks,
}: WeeklyDistanceCardProps): ReactElement {
  const text = useTextContext();
  const { formatter } = text;
  const currentIndex = weeks.length - 1;
  const [selectedIndex, setSelectedIndex] = useState(currentIndex);
  const selectedWeek = weeks[selectedIndex];

  return (
    <Card>
      {selectedWeek && <WeekHero week={selectedWeek} ageWeeks={currentIndex - selectedIndex} />}
      <BarChart
        bars={weeks.map((week) => ({
          value: convertFromKm(week.distanceKm, formatter.unit),
          description: describeWeekRuns(week, text),
        }))}
        summary={describeChart(weeks, text)}
        formatAxisValue={(value) => formatter.formatNumber(value, 0)}
        axisLabels={listMonthLabels(weeks, formatter)}
        highlightIndex={selectedIndex}
        height={CHART_HEIGHT}
        onSelect={setSelectedIndex}
      />
      <Divider />
      <PeriodStats weeks={weeks} />
    </Card>
  );
});

function WeekHero({ week, ageWeeks }: { week: WeekTotals; ageWeeks: number }): ReactElement {
  const text = useTextContext();
  const { formatter } = text;
  return (
    <View style={styles.hero}>
      <View style={styles.titles}>
        <AppText variant="strong" role="heading">
          {describeWeekAge(ageWeeks, text)}
        </AppText>
        <AppText variant="mono">{formatter.formatDateRange(week.startDate, week.endDate)}</AppText>
      </View>
      <HeroNumber
        value={formatter.formatDistanceValue(week.distanceKm, 1, 1)}
        unit={formatter.unitLabel}
      />
    </View>
  );
}

function PeriodStats({ weeks }: WeeklyDistanceCardProps): ReactElement {
  const { t, formatter } = useTextContext();
  const totalKm = computeSum(weeks.map((week) => week.distanceKm));
  const averageKm = computeWeeklyAverageKm(weeks);
  const longestRunKm = Math.max(...weeks.map((week) => week.longestRunKm));
  return (
    <StatRow>
      <Stat
        label={t('progress.chart.total', { weekCount: weeks.length })}
        value={formatter.formatDistance(totalKm, totalKm < MAX_FRACTIONAL_TOTAL_KM ? 1 : 0)}
      />
      {averageKm !== null && (
        <Stat label={t('progress.chart.average')} value={formatter.formatDistance(averageKm)} />
      )}
      <Stat label={t('progress.chart.longestRun')} value={formatter.formatDistance(longestRunKm)} />
    </StatRow>
  );
}

const styles = StyleSheet.create({
  // The chart's readout is the hero figure's caption, so the card's gap between them is reduced.
  hero: { marginBottom: -spacing.sm },
  titles: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
