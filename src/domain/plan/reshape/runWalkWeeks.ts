import { RUN_WALK_WEEK_COUNT } from '../../workouts/runWalkWorkouts';
import { layOutWeek } from '../build/weekLayout';
import { sumMeters, toKm } from '../meters';
import { isRunWalkWeek, listRunOffsets } from '../runDays';
import { addRunWalkProgress, MIN_RUN_COUNT_TO_ADVANCE } from '../runWalkProgress';
import type { IndexedWeek, ProjectedWeek, ReshapeContext } from './context';
import { findCompletingRuns, type DayState } from './dayState';
import { findHistory } from './reshapeWeek';

/** Counts the days of the finished `week` that have a run, matched or not, or a run still ahead. */
function countRunDays({ input, days, runIndex }: ReshapeContext, week: IndexedWeek): number {
  const { today } = input;
  const hasRun = (state: DayState): boolean =>
    (state.date >= today && state.current.type !== 'rest' && !state.isSkipped) ||
    (state.date <= today && !!runIndex.getTotals(state.date)) ||
    findCompletingRuns(state, runIndex).some(({ date }) => date <= today);
  return days.slice(week.firstDay).filter(hasRun).length;
}

/** Returns whether the stored past runs of `week` are run-walk, or null where it has none. */
function hasRunWalkHistory(context: ReshapeContext, week: IndexedWeek): boolean | null {
  for (let day = week.firstDay; day < week.firstDay + week.dayCount; day++) {
    const session = findHistory(context, day);
    if (session?.type === 'easy' || session?.type === 'long') {
      return session.workout.name.key === 'runWalk';
    }
  }
  return null;
}

/** Appends to `context.runCounts`. A completed week without walks completes the earlier ones too. */
export function recordRunCount(context: ReshapeContext, week: IndexedWeek): void {
  const runCount = countRunDays(context, week);
  const isCompleted = week.endDate < context.input.today && runCount >= MIN_RUN_COUNT_TO_ADVANCE;
  if (
    isCompleted &&
    week.number > RUN_WALK_WEEK_COUNT &&
    hasRunWalkHistory(context, week) === false
  ) {
    context.runCounts.fill(MIN_RUN_COUNT_TO_ADVANCE);
  }
  context.runCounts.push(runCount);
}

/** A week under way keeps the layout of its past runs, so that a late run cannot add run days. */
function hasRunWalkLayout(context: ReshapeContext, week: IndexedWeek): boolean {
  const { input, runCounts } = context;
  const entry = addRunWalkProgress(input.savedPlan.weeks, runCounts)[runCounts.length];
  const level = entry?.runWalkProgress.level ?? week.number;
  return hasRunWalkHistory(context, week) ?? isRunWalkWeek(input.race.base, level);
}

/** Puts a saved week on the three run-walk days where missed weeks have extended run-walk into it. */
export function spaceRunWalkWeek(context: ReshapeContext, saved: ProjectedWeek): ProjectedWeek {
  const { race, savedPlan } = context.input;
  const { week } = saved;
  if (week.number <= RUN_WALK_WEEK_COUNT || week.startDate < savedPlan.computedOn) return saved;
  const spacedOffsets = listRunOffsets(race, RUN_WALK_WEEK_COUNT);
  const isSpaced = listRunOffsets(race, week.number).every((offset) =>
    spacedOffsets.includes(offset),
  );
  if (isSpaced || !hasRunWalkLayout(context, week)) return saved;

  const slots = layOutWeek(race, { ...week, number: RUN_WALK_WEEK_COUNT }, context.pastWeeks);
  return { week: { ...week, plannedKm: toKm(sumMeters(slots)) }, slots };
}
