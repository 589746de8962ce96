import type { LocalDate } from '@/domain/calendar/localDate';
import { listLinkableRuns } from '@/domain/plan/matching/linkSuggestions';
import { findSession } from '@/domain/plan/planSelectors';
import type { ManualRunOptions } from '@/domain/runs/analyzeManualRun';
import type { ManualRun } from '@/domain/runs/parseManualRun';

import type { AccountServices } from '../appServices';
import { applyPlanAction } from '../plan/planActions';
import { readTraining } from '../plan/readTraining';
import { addManualRun, type AddManualRunResult } from './saveManualRun';

/** Adds a run for the session on `sessionDate`, and links it where its distance does not match. */
export function addSessionRun(
  { db, clock, createId }: Pick<AccountServices, 'db' | 'clock' | 'createId'>,
  run: ManualRun,
  sessionDate: LocalDate,
  options: ManualRunOptions = {},
): AddManualRunResult {
  return db.transaction((transaction) => {
    const services = { db: transaction, clock, createId };
    const result = addManualRun(services, run, options);
    const training = result.status === 'saved' ? readTraining(services) : null;
    const session = training && findSession(training.plan, sessionDate);
    if (session && listLinkableRuns(training.plan, [result.run], session).length > 0) {
      applyPlanAction(services, { kind: 'linkRun', date: sessionDate, runId: result.run.id });
    }
    return result;
  }) as AddManualRunResult;
}
