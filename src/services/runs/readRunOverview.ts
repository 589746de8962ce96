import { listFastestRunIds } from '@/db/bestEffortQueries';
import { findRun } from '@/db/runQueries';
import { findSessionMatch, type SessionMatch } from '@/db/runSessionQueries';
import type { BestEffort, Run } from '@/domain/runs/types';

import type { AccountServices } from '../appServices';

const RANKS = ['first', 'second', 'third'] as const;

export interface RankedEffort extends BestEffort {
  /** The effort's rank among all runs, where it is one of the fastest three. */
  rank: (typeof RANKS)[number] | null;
}

export interface RunOverview {
  run: Run;
  match: SessionMatch | null;
  efforts: RankedEffort[];
}

export function readRunOverview(
  { db }: Pick<AccountServices, 'db'>,
  runId: string,
): RunOverview | null {
  const run = findRun(db, runId);
  if (!run) return null;
  return {
    run,
    match: findSessionMatch(db, run),
    efforts: run.bestEfforts.map((effort) => ({
      ...effort,
      rank: RANKS[listFastestRunIds(db, effort.distance, RANKS.length).indexOf(runId)] ?? null,
    })),
  };
}
