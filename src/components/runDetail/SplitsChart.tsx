import type { ReactElement } from 'react';

import { BarChart } from '@/components/shared/BarChart';
import { getKmPerUnit } from '@/domain/units/distance';
import { useTextContext } from '@/hooks/useTextContext';

import type { SplitRow } from './describeSplits';

interface SplitsChartProps {
  rows: SplitRow[];
  color: string;
}

const CHART_HEIGHT = 112;
/** The axis extends this far past the slowest split, so that even splits look even. */
const MIN_AXIS_MARGIN_SEC = 25;
const AXIS_MARGIN_RATIO = 0.4;

/** Renders nothing for fewer than two whole splits. */
export function SplitsChart({ rows, color }: SplitsChartProps): ReactElement | null {
  const { t, formatter } = useTextContext();
  const wholeRows = rows.filter(({ isWhole }) => isWhole);
  const paces = wholeRows.flatMap(({ pace }) => pace ?? []);
  if (paces.length < 2) return null;

  const kmPerUnit = getKmPerUnit(formatter.unit);
  const [fastPace, slowPace] = [Math.min(...paces), Math.max(...paces)];
  const footPace =
    slowPace + Math.max(MIN_AXIS_MARGIN_SEC, AXIS_MARGIN_RATIO * (slowPace - fastPace));
  // Negated, so that a faster split has a taller bar.
  const toValue = (pace: number): number => -pace * kmPerUnit;
  const lastIndex = wholeRows.length - 1;
  const labelIndexes = new Set([0, Math.floor(lastIndex / 2), lastIndex]);

  return (
    <BarChart
      bars={wholeRows.map(({ pace, description, isFastest }) => ({
        value: toValue(pace ?? footPace),
        description,
        color: isFastest || pace === null ? undefined : color,
      }))}
      baseline={toValue(footPace)}
      height={CHART_HEIGHT}
      highlightIndex={wholeRows.findIndex(({ isFastest }) => isFastest)}
      caption={t('runDetail.splits.caption', { unit: formatter.paceUnitLabel })}
      summary={t('runDetail.splits.summary', {
        fastPace: formatter.formatPace(fastPace),
        slowPace: formatter.formatPace(slowPace),
      })}
      formatAxisValue={(value) => formatter.formatPace(-value / kmPerUnit)}
      axisLabels={[...labelIndexes].map((index) => ({
        index,
        label: index === lastIndex ? `${index + 1} ${formatter.unitLabel}` : String(index + 1),
      }))}
    />
  );
}
