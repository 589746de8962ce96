import { useLocalQuery } from './useLocalQuery';
import { findLatestRunSummary } from '@/db/runQueries';
import type { RunSummary } from '@/domain/runs/types';

export function useLastRun(): RunSummary | null {
  return useLocalQuery(['lastRun'], ({ db }) => findLatestRunSummary(db));
}
