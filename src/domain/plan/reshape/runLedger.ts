import { DAYS_PER_WEEK } from '../../calendar/localDate';
import { growRunMeters, MIN_LONG_RUN_METERS } from '../guardrails';
import type { DailyRunTotals } from '../matching/runIndex';
import { floorMeters, toMeters } from '../meters';
import type { TrainingBase } from '../race';
import { MIN_GAP_DAYS } from './gapRule';

/** The window of the single-run cap, and the time for which a self-reported base counts. */
export const LOOKBACK_DAYS = 30;

const RECENT_WEEK_COUNT = 4;
const CAP_AFTER_GAP_RATIO = 0.5;

/**
 * The running of each day: as run for the past, and as prescribed for the days ahead. Day 0 is the
 * plan's first date, and the days from -30 on hold the history before it. Record days in order.
 */
export class RunLedger {
  private readonly totalMeters: Float64Array;
  private readonly longestMeters: Float64Array;
  private readonly idleDayCounts: Uint16Array;

  /** `reportedBase` counts as history for the first 30 days. */
  constructor(
    dayCount: number,
    private readonly reportedBase: TrainingBase | null,
  ) {
    this.totalMeters = new Float64Array(LOOKBACK_DAYS + dayCount);
    this.longestMeters = new Float64Array(LOOKBACK_DAYS + dayCount);
    this.idleDayCounts = new Uint16Array(dayCount + 1);
  }

  record(day: number, totals: DailyRunTotals | undefined): void {
    this.totalMeters[LOOKBACK_DAYS + day] = totals?.totalMeters ?? 0;
    this.longestMeters[LOOKBACK_DAYS + day] = totals?.longestMeters ?? 0;
    if (day >= 0) this.idleDayCounts[day + 1] = totals ? 0 : this.countIdleDaysBefore(day) + 1;
  }

  /** Counts the days without running that end on the day before `day`, from day 0 at most. */
  countIdleDaysBefore(day: number): number {
    return this.idleDayCounts[day] ?? 0;
  }

  /** True where a gap was under way on `day`, or ended in the `dayCount - 1` days before it. */
  isAfterGap(day: number, dayCount: number): boolean {
    for (let other = day; other > day - dayCount && other >= MIN_GAP_DAYS; other--) {
      if (this.countIdleDaysBefore(other) >= MIN_GAP_DAYS) return true;
    }
    return false;
  }

  sumMeters(firstDay: number, dayCount: number): number {
    let meters = 0;
    for (let index = 0; index < dayCount; index++) {
      meters += this.totalMeters[LOOKBACK_DAYS + firstDay + index] ?? 0;
    }
    return meters;
  }

  /** Returns the largest of the four 7-day blocks before `day`. */
  findBestRecentWeekMeters(day: number): number {
    let bestMeters = day < LOOKBACK_DAYS ? toMeters(this.reportedBase?.weeklyKm ?? 0) : 0;
    for (let count = 1; count <= RECENT_WEEK_COUNT; count++) {
      bestMeters = Math.max(bestMeters, this.sumMeters(day - count * DAYS_PER_WEEK, DAYS_PER_WEEK));
    }
    return bestMeters;
  }

  /** Returns `meters` within the single-run cap of `day`. */
  applySingleRunCap(day: number, meters: number): number {
    const longestMeters = this.findLongestRunBefore(day, meters);
    const capMeters = Math.max(MIN_LONG_RUN_METERS, growRunMeters(longestMeters));
    if (meters <= capMeters) return meters;
    return Math.min(meters, Math.max(capMeters, this.computeCapFloorAfterGap(day)));
  }

  /** Searches the 30 days before `day`, newest first, and stops at a run of `sufficientMeters`. */
  private findLongestRunBefore(day: number, sufficientMeters = Infinity): number {
    let longest = day < LOOKBACK_DAYS ? toMeters(this.reportedBase?.longestRunKm ?? 0) : 0;
    for (let index = day + LOOKBACK_DAYS - 1; index >= day && longest < sufficientMeters; index--) {
      const meters = this.longestMeters[index] ?? 0;
      if (meters > longest) longest = meters;
    }
    return longest;
  }

  private computeCapFloorAfterGap(day: number): number {
    let longestMeters = 0;
    for (let other = day; other > day - LOOKBACK_DAYS; other--) {
      const idleDayCount = this.countIdleDaysBefore(other);
      if (idleDayCount < MIN_GAP_DAYS) continue;
      other -= idleDayCount;
      longestMeters = Math.max(longestMeters, this.findLongestRunBefore(other));
    }
    return floorMeters(longestMeters * CAP_AFTER_GAP_RATIO);
  }
}
