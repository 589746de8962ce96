import { getInstantInZone, getUtcOffsetMin } from '../calendar/timeZone';
import { roundUpToRaceDistance } from '../plan/race';
import { computeAveragePaceEfforts } from './bestEfforts';
import type { CurrentTime, ManualRun } from './parseManualRun';
import type { AnalyzedRecording } from './types';
import { MS_PER_SECOND, NOON_MINUTE_OF_DAY } from '../calendar/localDate';

export interface ManualRunOptions {
  /** "I did it" saved unchanged. */
  isEstimate?: boolean;
  /** The runner confirmed that this is not the similar run of the same date. */
  isSeparateRun?: boolean;
}

export function analyzeManualRun(
  { startMinute, ...run }: ManualRun,
  { now, timeZone }: CurrentTime,
  { isEstimate = false, isSeparateRun = false }: ManualRunOptions,
): AnalyzedRecording {
  const toInstant = (minuteOfDay: number): number =>
    getInstantInZone(run.date, minuteOfDay, timeZone);
  // With no time given, the run starts at noon, or earlier where it would end after `now`.
  const defaultStart = Math.min(
    toInstant(NOON_MINUTE_OF_DAY),
    now - run.durationSec * MS_PER_SECOND,
  );
  const start =
    startMinute === null ? Math.max(toInstant(0), defaultStart) : toInstant(startMinute);
  return {
    totals: {
      ...run,
      source: 'manual',
      start,
      utcOffsetMin: getUtcOffsetMin(start, timeZone),
      elapsedSec: run.durationSec,
      isEstimate,
    },
    detail: {
      cadence: null,
      analysis: null,
      bestEfforts: isEstimate
        ? []
        : computeAveragePaceEfforts(roundUpToRaceDistance(run.distanceKm), run.durationSec),
    },
    hasStartTime: startMinute !== null,
    isSeparateRun,
  };
}
