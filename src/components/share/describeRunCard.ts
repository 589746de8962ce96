import { getRunTitle } from '@/components/runs/getRunTitle';
import { colors, sessionColors } from '@/constants/theme';
import { isGoalRace } from '@/domain/plan/planSelectors';
import { computeSplitChart, type SplitChart } from '@/domain/share/splitChart';
import { describeRace } from '@/i18n/describeSession';
import { describeWorkoutName, type TextContext } from '@/i18n/describeWorkout';
import type { SharedRun } from '@/services/share/readSharedRun';

export interface CardStat {
  label: string;
  value: string;
}

export interface CardChart extends SplitChart {
  label: string;
  fastestLabel: string;
}

/** Everything that a card prints. Heart rate and the time of day are left out as private. */
export interface RunCardContent {
  title: string;
  date: string;
  shortDate: string;
  color: string;
  hero: CardStat;
  stats: CardStat[];
  chart: CardChart | null;
  bestLabel: string | null;
}

function describeTitle({ run, match }: SharedRun, text: TextContext): string {
  if (match && isGoalRace(match.session)) return describeRace(match.race, text);
  if (match) return describeWorkoutName(match.session.workout, text);
  if (run.source === 'health') return getRunTitle(run, text.t);
  const weekday = text.formatter.formatDate(run.date, 'longWeekday');
  return text.t('share.card.weekdayRun', { weekday });
}

/** Returns the figures in order of importance. The first is the card's hero. */
function describeFigures(
  { run, streakDayCount }: SharedRun,
  { t, formatter }: TextContext,
): [CardStat, ...CardStat[]] {
  const { distanceKm, durationSec, isEstimate } = run;
  const time = isEstimate
    ? { label: t('today.stats.about'), value: formatter.formatDuration(durationSec) }
    : { label: t('today.stats.time'), value: formatter.formatElapsedTime(durationSec) };
  const streak =
    streakDayCount === null
      ? []
      : [{ label: t('share.card.streak'), value: t('share.card.days', { count: streakDayCount }) }];
  if (distanceKm === 0) return [time, ...streak];

  const distance = {
    label: t(`share.card.units.${formatter.unit}`),
    value: formatter.formatDistanceValue(distanceKm, 2, 1),
  };
  const pace = {
    label: t('today.stats.pace', { unit: formatter.paceUnitLabel }),
    value: formatter.formatPace(durationSec / distanceKm),
  };
  return [distance, time, ...(isEstimate ? [] : [pace]), ...streak];
}

function describeChart({ run }: SharedRun, { t, formatter }: TextContext): CardChart | null {
  const { unit, toUpperCase } = formatter;
  const chart = computeSplitChart(run.analysis?.splits[unit] ?? [], unit);
  if (!chart) return null;
  const pace = formatter.formatPace(chart.fastestSecPerKm);
  return {
    ...chart,
    label: toUpperCase(t(`share.card.paceByUnit.${unit}`)),
    fastestLabel: toUpperCase(t('share.card.fastest', { pace })),
  };
}

export function describeRunCard(sharedRun: SharedRun, text: TextContext): RunCardContent {
  const { run, match, bestDistance } = sharedRun;
  const { formatDate, toUpperCase } = text.formatter;
  const [hero, ...stats] = describeFigures(sharedRun, text);
  const upperCaseLabel = (stat: CardStat): CardStat => ({
    ...stat,
    label: toUpperCase(stat.label),
  });
  return {
    title: describeTitle(sharedRun, text),
    date: toUpperCase(formatDate(run.date, 'full')),
    shortDate: toUpperCase(formatDate(run.date, 'dayMonthYear')),
    color: match ? sessionColors[match.session.type] : colors.accent,
    hero: upperCaseLabel(hero),
    stats: stats.map(upperCaseLabel),
    chart: describeChart(sharedRun, text),
    bestLabel: bestDistance && text.t(`share.card.bests.${bestDistance}`),
  };
}

/** The card as one line of text, for screen readers. */
export function summarizeRunCard({ title, date, hero, stats }: RunCardContent): string {
  const figures = [hero, ...stats].map(({ label, value }) => `${label} ${value}`);
  return [title, date, ...figures].join(', ');
}
