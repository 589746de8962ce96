import type { BarAxisLabel } from '@/components/shared/BarChartLabels';
import { DAYS_PER_WEEK } from '@/domain/calendar/localDate';
import type { WeekTotals } from '@/domain/progress/weeklyTotals';
import type { TextContext } from '@/i18n/describeWorkout';
import type { Formatter } from '@/i18n/formatter';

export function describeWeekAge(ageWeeks: number, { t }: TextContext): string {
  if (ageWeeks === 0) return t('progress.chart.thisWeek');
  if (ageWeeks === 1) return t('progress.chart.lastWeek');
  return t('progress.chart.weeksAgo', { weekCount: ageWeeks });
}

/** `5 runs · 4 h 10 min` */
export function describeWeekRuns(week: WeekTotals, { t, formatter }: TextContext): string {
  if (week.runCount === 0) return t('progress.chart.noRuns');
  const duration = formatter.formatDuration(week.durationSec);
  return t('progress.chart.runs', { count: week.runCount, duration });
}

/** Gives screen readers every week's distance, newest first. */
export function describeChart(weeks: WeekTotals[], { t, formatter }: TextContext): string {
  const weekTexts = weeks.map(
    ({ startDate, endDate, distanceKm }) =>
      `${formatter.formatDateRange(startDate, endDate)}: ${formatter.formatDistance(distanceKm)}`,
  );
  return t('progress.chart.summary', { weeks: weekTexts.reverse().join('; ') });
}

/** Labels each week that contains the first day of a month. */
export function listMonthLabels(weeks: WeekTotals[], formatter: Formatter): BarAxisLabel[] {
  return weeks.flatMap(({ endDate }, index) =>
    new Date(endDate).getUTCDate() <= DAYS_PER_WEEK
      ? { index, label: formatter.formatDate(endDate, 'month') }
      : [],
  );
}
