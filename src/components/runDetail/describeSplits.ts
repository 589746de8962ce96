import { computePace, isWholeSplit, listComparableSplits } from '@/domain/runs/splits';
import type { RunSegment } from '@/domain/runs/types';
import type { TextContext } from '@/i18n/describeWorkout';

export interface SplitRow {
  /** The split's number, or the total distance for a last split that is not whole. */
  label: string;
  /** `3 km: 5:41/km` */
  description: string;
  /** Seconds per km. Null for a split with a GPS jump. */
  pace: number | null;
  avgHr: number | null;
  isWhole: boolean;
  isFastest: boolean;
}

export function describeSplits(splits: RunSegment[], { t, formatter }: TextContext): SplitRow[] {
  const comparable = listComparableSplits(splits, formatter.unit);
  const fastestPace = Math.min(...comparable.map(computePace));
  const fastest =
    comparable.length > 1 && comparable.find((split) => computePace(split) === fastestPace);
  let endKm = 0;
  return splits.map((split, index) => {
    endKm += split.distanceKm;
    const isWhole = isWholeSplit(split, formatter.unit);
    const label = isWhole ? String(index + 1) : formatter.formatDistanceValue(endKm, 2);
    const pace = split.hasGpsJump ? null : computePace(split);
    return {
      label,
      description: t('runDetail.splits.split', {
        distance: `${label} ${formatter.unitLabel}`,
        pace:
          pace === null
            ? t('runDetail.splits.gpsJump')
            : formatter.formatPace(pace) + formatter.paceUnitLabel,
      }),
      pace,
      avgHr: split.avgHr,
      isWhole,
      isFastest: split === fastest,
    };
  });
}
