import { getEndMs, type TimeSpan } from './elapsedTime';
import type { AnalyzedRecording, RunTotals } from './types';
import { MS_PER_SECOND } from '../calendar/localDate';

const MIN_OVERLAP_RATIO = 0.8;
/** A recording with less than this share of a duplicate's distance caught only part of the run. */
const MIN_COVERAGE_RATIO = 0.8;
// A manual entry is typed from memory, so it is also compared by date and totals.
const MANUAL_TOLERANCE_RATIO = 0.1;
const ESTIMATE_TOLERANCE_RATIO = 0.25;
const MANUAL_START_TOLERANCE_MS = 2 * 3600 * MS_PER_SECOND;

export interface DuplicateGroup<Item> {
  richest: Item;
  /** Includes `richest`. */
  members: Item[];
}

export function isSameTimeSpan(left: TimeSpan, right: TimeSpan): boolean {
  const overlapMs = Math.min(getEndMs(left), getEndMs(right)) - Math.max(left.start, right.start);
  const shorterMs = Math.min(left.elapsedSec, right.elapsedSec) * MS_PER_SECOND;
  return overlapMs > MIN_OVERLAP_RATIO * shorterMs;
}

/** True where the manual `entry` describes `run`. */
export function matchesManualRun(entry: AnalyzedRecording, run: RunTotals): boolean {
  const { totals: manual, hasStartTime, isSeparateRun } = entry;
  if (isSeparateRun) return false;
  if (hasStartTime && isSameTimeSpan(manual, run)) return true;
  if (manual.date !== run.date) return false;
  if (manual.isEstimate && run.distanceKm > 0) {
    return isWithinRatio(run.distanceKm, manual.distanceKm, ESTIMATE_TOLERANCE_RATIO);
  }
  return (
    (!hasStartTime || Math.abs(run.start - manual.start) <= MANUAL_START_TOLERANCE_MS) &&
    isWithinRatio(run.durationSec, manual.durationSec, MANUAL_TOLERANCE_RATIO) &&
    (run.distanceKm === 0 ||
      isWithinRatio(run.distanceKm, manual.distanceKm, MANUAL_TOLERANCE_RATIO))
  );
}

/** Positive where `left` holds more data than `right`, and 0 where they hold the same kinds of data. */
export function compareRichness(left: AnalyzedRecording, right: AnalyzedRecording): number {
  const rightTraits = listTraits(right);
  const differences = listTraits(left).map(
    (hasTrait, index) => Number(hasTrait) - Number(rightTraits[index]),
  );
  return differences.find((difference) => difference !== 0) ?? 0;
}

/** Partitions `items` into one group a run. Of equally rich items, the earlier one leads. */
export function groupDuplicates<Item extends { content: AnalyzedRecording }>(
  items: Item[],
): DuplicateGroup<Item>[] {
  const ranked = [...items].sort((left, right) => compareRichness(right.content, left.content));
  const fragments = ranked.filter((item) =>
    ranked.some((other) => isFragmentOf(item.content, other.content)),
  );
  const groups: DuplicateGroup<Item>[] = [];
  for (const item of [...ranked.filter((other) => !fragments.includes(other)), ...fragments]) {
    const group = groups.find(({ richest }) => isDuplicate(richest.content, item.content));
    if (group) group.members.push(item);
    else groups.push({ richest: item, members: [item] });
  }
  return groups;
}

function isDuplicate(left: AnalyzedRecording, right: AnalyzedRecording): boolean {
  const isLeftManual = left.totals.source === 'manual';
  const isRightManual = right.totals.source === 'manual';
  if (!isLeftManual && !isRightManual) return isSameTimeSpan(left.totals, right.totals);
  if (isLeftManual && isRightManual) return false;
  const [manual, imported] = isLeftManual ? [left, right] : [right, left];
  return matchesManualRun(manual, imported.totals);
}

function isFragmentOf(
  { totals: part }: AnalyzedRecording,
  { totals: whole }: AnalyzedRecording,
): boolean {
  return (
    part.source === 'health' &&
    whole.source === 'health' &&
    part.distanceKm < MIN_COVERAGE_RATIO * whole.distanceKm &&
    part.elapsedSec < MIN_COVERAGE_RATIO * whole.elapsedSec &&
    isSameTimeSpan(part, whole)
  );
}

/** In descending order of importance. */
function listTraits({ totals, detail }: AnalyzedRecording): boolean[] {
  return [
    totals.distanceKm > 0,
    totals.source === 'health',
    detail.analysis !== null,
    totals.avgHr !== null,
    detail.cadence !== null,
  ];
}

function isWithinRatio(value: number, reference: number, toleranceRatio: number): boolean {
  return Math.abs(value - reference) <= toleranceRatio * reference;
}
