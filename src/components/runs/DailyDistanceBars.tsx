import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, sessionColors, withAlpha } from '@/constants/theme';
import { addLocalDays, DAYS_PER_WEEK, listDates } from '@/domain/calendar/localDate';
import { computeSum } from '@/domain/math/statistics';
import type { RunWeek } from '@/domain/runs/groupRunsByWeek';
import type { SessionsByRunId } from '@/hooks/useRunWeeks';

interface DailyDistanceBarsProps {
  week: RunWeek;
  sessionsByRunId: SessionsByRunId;
}

const MAX_BAR_HEIGHT = 28;
const BAR_WIDTH = 5;
const MIN_SCALE_KM = 15;
const UNPLANNED_RUN_COLOR = withAlpha(colors.accent, 0.6);

/** Decorative: the rows below it carry the same figures. */
export function DailyDistanceBars({ week, sessionsByRunId }: DailyDistanceBarsProps): ReactElement {
  const dates = listDates(week.startDate, addLocalDays(week.startDate, DAYS_PER_WEEK - 1));
  const days = dates.map((date) => {
    const runs = week.runs.filter((run) => run.date === date);
    const session = runs.map((run) => sessionsByRunId.get(run.id)).find(Boolean);
    const runColor = session ? sessionColors[session.type] : UNPLANNED_RUN_COLOR;
    return {
      date,
      distanceKm: computeSum(runs.map((run) => run.distanceKm)),
      color: runs.length > 0 ? runColor : colors.bar,
    };
  });
  const maxKm = Math.max(MIN_SCALE_KM, ...days.map((day) => day.distanceKm));

  return (
    <View aria-hidden style={styles.bars}>
      {days.map(({ date, distanceKm, color }) => (
        <View
          key={date}
          style={[
            styles.bar,
            { height: (distanceKm / maxKm) * MAX_BAR_HEIGHT, backgroundColor: color },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bars: { height: MAX_BAR_HEIGHT, flexDirection: 'row', alignItems: 'flex-end', gap: 3 },
  bar: { width: BAR_WIDTH, minHeight: BAR_WIDTH, borderRadius: BAR_WIDTH / 2 },
});
