import { updateExcludedFromBests } from '@/db/bestEffortQueries';
import { findRun } from '@/db/runQueries';

import type { AccountServices } from '../appServices';

export function setRunExcludedFromBests(
  { db }: Pick<AccountServices, 'db'>,
  runId: string,
  isExcluded: boolean,
): void {
  const run = findRun(db, runId);
  if (!run) throw new RangeError(`runId must identify a run, received ${runId}`);
  db.transaction((transaction) => updateExcludedFromBests(transaction, run, isExcluded));
}
