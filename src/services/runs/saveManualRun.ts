import type { AppDatabase } from '@/db/database';
import {
  insertRecording,
  listRunRecordings,
  updateRecordingContent,
  upsertRun,
} from '@/db/recordingQueries';
import { listRunSummaries } from '@/db/runQueries';
import { analyzeManualRun, type ManualRunOptions } from '@/domain/runs/analyzeManualRun';
import { matchesManualRun } from '@/domain/runs/duplicates';
import type { CurrentTime, ManualRun } from '@/domain/runs/parseManualRun';
import type { AnalyzedRecording, RunSummary } from '@/domain/runs/types';
import type { Clock } from '@/types/clock';

import type { AccountServices } from '../appServices';
import { applyPlanInput } from '../plan/applyPlanInput';
import { regroupRuns } from './storeRecordings';

type ManualRunServices = Pick<AccountServices, 'db' | 'clock'>;

export interface AddManualRunResult {
  /** `duplicate`: nothing was saved, and `run` is the similar run that the date already has. */
  status: 'saved' | 'duplicate';
  run: RunSummary;
}

export function addManualRun(
  services: ManualRunServices,
  run: ManualRun,
  options: ManualRunOptions = {},
): AddManualRunResult {
  const content = analyzeManualRun(run, readTime(services.clock), options);
  const duplicate = listRunSummaries(services.db, run.date, run.date).find((other) =>
    matchesManualRun(content, other),
  );
  if (duplicate) return { status: 'duplicate', run: duplicate };

  const id = applyPlanInput(services, (transaction) => insertManualRun(transaction, content));
  return { status: 'saved', run: { id, ...content.totals } };
}

/** An edited estimate becomes an ordinary manual run, unless `options.isEstimate` is set. */
export function updateManualRun(
  services: ManualRunServices,
  runId: string,
  run: ManualRun,
  options: Pick<ManualRunOptions, 'isEstimate'> = {},
): void {
  const stored = listRunRecordings(services.db, [runId]).find((row) => row.externalId === null);
  if (!stored) throw new RangeError(`runId must identify a manual run, received ${runId}`);

  const content = analyzeManualRun(run, readTime(services.clock), options);
  // An edit must not make the run disappear into an imported one at the next import.
  const isSeparateRun = listRunSummaries(services.db, run.date, run.date).some(
    (other) => other.id !== runId && matchesManualRun(content, other),
  );
  applyPlanInput(services, (transaction) => {
    updateRecordingContent(transaction, stored.id, { ...content, isSeparateRun });
    regroupRuns(transaction, [runId]);
  });
}

function insertManualRun(db: AppDatabase, content: AnalyzedRecording): string {
  const { start, elapsedSec } = content.totals;
  const values = { externalId: null, start, elapsedSec, content };
  const row = { ...values, id: insertRecording(db, values), runId: null };
  return upsertRun(db, null, { richest: row, members: [row] });
}

function readTime(clock: Clock): CurrentTime {
  return { now: clock.now(), timeZone: clock.getTimeZone() };
}
