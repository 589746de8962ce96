import isEqual from 'fast-deep-equal';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BarChart } from '../shared/BarChart';
import type { BarAxisLabel } from '../shared/BarChartLabels';
import { colors, sessionColors, withAlpha } from '@/constants/theme';
import type { WeekVolume } from '@/domain/plan/types';
import type { PlanProjection } from '@/domain/raceSetup/projectPlan';
import { convertFromKm } from '@/domain/units/distance';
import { useFormatter } from '@/hooks/useFormatter';

const PHASES = ['base', 'build', 'peak', 'taper'] as const;

interface ProjectionChartProps {
  projection: PlanProjection;
  /** For a plan under way: the week to highlight in place of the peak. Later weeks are grey. */
  currentIndex?: number;
}

export const ProjectionChart = memo(function ProjectionChart({
  projection,
  currentIndex,
}: ProjectionChartProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { weeks, peakWeekKm } = projection;
  const peakIndex = weeks.map((week) => week.plannedKm).lastIndexOf(peakWeekKm);
  const highlightIndex = currentIndex ?? peakIndex;
  const currentPhase = weeks[currentIndex ?? -1]?.phase;

  const axisLabels = PHASES.flatMap((phase): BarAxisLabel[] => {
    const firstIndex = weeks.findIndex((week) => week.phase === phase);
    const weekCount = weeks.filter((week) => week.phase === phase).length;
    if (weekCount === 0) return [];
    return [
      {
        index: firstIndex + (weekCount - 1) / 2,
        label: t(`plan.phases.${phase}`),
        color: phase === currentPhase ? colors.accent : undefined,
      },
    ];
  });

  return (
    <BarChart
      height={84}
      bars={weeks.map((week, index) => ({
        value: convertFromKm(week.plannedKm, formatter.unit),
        color:
          index === highlightIndex
            ? colors.accent
            : getBarColor(week, index > (currentIndex ?? Infinity)),
        description: t('raceSetup.projection.bar', {
          number: week.number,
          distance: formatter.formatDistance(week.plannedKm, 0),
        }),
      }))}
      highlightIndex={highlightIndex}
      caption={t('raceSetup.projection.caption', { unit: formatter.unitLabel })}
      summary={t('raceSetup.projection.summary', {
        weeks: t('raceSetup.weekCount', { count: weeks.length }),
        peak: formatter.formatDistance(peakWeekKm, 0),
      })}
      formatAxisValue={formatter.formatNumber}
      axisLabels={axisLabels}
    />
  );
}, isEqual);

function getBarColor(week: WeekVolume, isAhead: boolean): string {
  if (isAhead) return week.phase === 'taper' ? withAlpha(sessionColors.long, 0.4) : colors.bar;
  return week.phase === 'taper' ? sessionColors.long : withAlpha(colors.accent, 0.62);
}
