import { countDaysBetween, type LocalDate } from '../calendar/localDate';

/** Daniels' VDOT multipliers by days without running. */
const BREAK_FACTORS = [
  { dayCount: 5, factor: 1 },
  { dayCount: 7, factor: 0.994 },
  { dayCount: 14, factor: 0.973 },
  { dayCount: 28, factor: 0.931 },
  { dayCount: 42, factor: 0.889 },
  { dayCount: 72, factor: 0.8 },
] as const;

/**
 * Returns the VDOT multiplier for the breaks between `runDates` and up to `today`. The loss
 * from a break is recovered linearly, over as many days as the break lasted.
 */
export function computeDetrainingFactor(runDates: readonly LocalDate[], today: LocalDate): number {
  const sortedDates = [...runDates].sort();
  const losses = sortedDates.map((date, index) => {
    const endDate = sortedDates[index + 1] ?? today;
    const breakDayCount = countDaysBetween(date, endDate);
    if (breakDayCount === 0) return 0;
    const remainingShare = Math.max(0, 1 - countDaysBetween(endDate, today) / breakDayCount);
    return (1 - interpolateBreakFactor(breakDayCount)) * remainingShare;
  });
  return 1 - Math.max(0, ...losses);
}

function interpolateBreakFactor(dayCount: number): number {
  let lower: { dayCount: number; factor: number } = { dayCount: 0, factor: 1 };
  for (const upper of BREAK_FACTORS) {
    if (dayCount <= upper.dayCount) {
      const share = (dayCount - lower.dayCount) / (upper.dayCount - lower.dayCount);
      return lower.factor + (upper.factor - lower.factor) * share;
    }
    lower = upper;
  }
  return lower.factor;
}
