import { RUN_WALK_WEEK_COUNT } from '../workouts/runWalkWorkouts';
import type { RunWalkProgress } from '../workouts/types';
import type { TrainingWeek } from './types';

export const MIN_RUN_COUNT_TO_ADVANCE = 2;

/**
 * Pairs each of `weeks` with a beginner's progress. A week with two runs earns the next level, one
 * with a single run is repeated, and one with none loses a level. A lead-in changes nothing.
 * `runCounts` has one entry for each week; without it, every week counts as completed.
 */
export function addRunWalkProgress(
  weeks: readonly TrainingWeek[],
  runCounts: readonly number[] = [],
): { week: TrainingWeek; runWalkProgress: RunWalkProgress }[] {
  let progress: RunWalkProgress = { level: 0, previousLevel: 0 };
  let nextLevel = 1;
  return weeks.map((week, index) => {
    const { level } = progress;
    if (week.number === 0) return { week, runWalkProgress: { level, previousLevel: level } };
    progress = { level: nextLevel, previousLevel: level };
    nextLevel = getNextLevel(nextLevel, runCounts[index] ?? MIN_RUN_COUNT_TO_ADVANCE);
    return { week, runWalkProgress: progress };
  });
}

function getNextLevel(level: number, runCount: number): number {
  // A runner who has completed a week without walks does not return to them.
  const isContinuous = level > RUN_WALK_WEEK_COUNT + 1;
  if (isContinuous || runCount >= MIN_RUN_COUNT_TO_ADVANCE) return level + 1;
  return runCount > 0 ? level : Math.max(1, level - 1);
}
