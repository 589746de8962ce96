import { Fragment, memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Card } from '@/components/shared/Card';
import { Divider } from '@/components/shared/Divider';
import { Figure } from '@/components/shared/Figure';
import { colors, spacing } from '@/constants/theme';
import {
  addLocalDays,
  DAYS_PER_WEEK,
  getMondayOfWeek,
  type LocalDate,
} from '@/domain/calendar/localDate';
import { useFormatter } from '@/hooks/useFormatter';
import { useToday } from '@/hooks/useToday';
import type { RunWeek } from '@/domain/runs/groupRunsByWeek';
import type { SessionsByRunId } from '@/hooks/useRunWeeks';

import { DailyDistanceBars } from './DailyDistanceBars';
import { RunRow } from './RunRow';

interface RunWeekCardProps {
  week: RunWeek;
  sessionsByRunId: SessionsByRunId;
}

function useWeekTitle(startDate: LocalDate): string {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const today = useToday();
  const currentMonday = getMondayOfWeek(today);
  if (startDate === currentMonday) return t('runs.week.current');
  if (startDate === addLocalDays(currentMonday, -DAYS_PER_WEEK)) return t('runs.week.previous');

  const endDate = addLocalDays(startDate, DAYS_PER_WEEK - 1);
  const range = formatter.formatDateRange(startDate, endDate);
  const year = endDate.slice(0, 4);
  return today.startsWith(year) ? range : `${range} ${year}`;
}

/** Each change of the plan replaces `sessionsByRunId`, but concerns the runs of few weeks. */
function arePropsEqual(previous: RunWeekCardProps, next: RunWeekCardProps): boolean {
  return (
    previous.week === next.week &&
    next.week.runs.every(
      ({ id }) => previous.sessionsByRunId.get(id) === next.sessionsByRunId.get(id),
    )
  );
}

export const RunWeekCard = memo(function RunWeekCard({
  week,
  sessionsByRunId,
}: RunWeekCardProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const title = useWeekTitle(week.startDate);
  const isCurrent = week.startDate === getMondayOfWeek(useToday());

  return (
    <Card tint={isCurrent ? colors.accent : undefined} style={styles.card}>
      <View style={styles.header}>
        <View accessible role="heading" style={styles.totals}>
          <AppText variant="label" color={isCurrent ? colors.accent : colors.muted}>
            {title}
          </AppText>
          <View style={styles.totalLine}>
            <Figure variant="subtitle" value={formatter.formatDistance(week.distanceKm)} />
            <AppText variant="caption">
              {t('runs.week.summary', {
                count: week.runs.length,
                duration: formatter.formatDuration(week.durationSec),
              })}
            </AppText>
          </View>
        </View>
        <DailyDistanceBars week={week} sessionsByRunId={sessionsByRunId} />
      </View>
      {week.runs.map((run) => (
        <Fragment key={run.id}>
          <Divider />
          <RunRow run={run} session={sessionsByRunId.get(run.id)} />
        </Fragment>
      ))}
    </Card>
  );
}, arePropsEqual);

const styles = StyleSheet.create({
  card: { gap: 0, paddingBottom: spacing.xs },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingBottom: spacing.md,
  },
  totals: { flex: 1, gap: spacing.xxs },
  totalLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
});
