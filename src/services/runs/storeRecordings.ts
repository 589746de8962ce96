import type { AppDatabase } from '@/db/database';
import {
  deleteRecording,
  deleteRunRow,
  findRecording,
  insertRecording,
  listNearbyRecordings,
  listRunRecordings,
  updateRecordingContent,
  upsertRun,
  type LiveRecordingRow,
} from '@/db/recordingQueries';
import { listRunSummaries } from '@/db/runQueries';
import { getUtcOffsetMin } from '@/domain/calendar/timeZone';
import { analyzeRecording } from '@/domain/runs/analyzeRecording';
import { compareRichness, groupDuplicates, isSameTimeSpan } from '@/domain/runs/duplicates';
import { isPlausibleRun } from '@/domain/runs/plausibility';
import type { AnalyzedRecording, RunRecording } from '@/domain/runs/types';

/** Stores a new or changed recording of the health store. Storing it again changes nothing. */
export function storeRecording(db: AppDatabase, recording: RunRecording, timeZone: string): void {
  const { externalId, start } = recording;
  const stored = findRecording(db, externalId);
  if (stored?.content === null) return;
  if (!isPlausibleRun(recording.distanceKm, recording.durationSec)) return;

  // The stored offset comes before the phone's, so that travel does not move a run to another date.
  const utcOffsetMin =
    recording.utcOffsetMin ??
    stored?.content.totals.utcOffsetMin ??
    getUtcOffsetMin(start, timeZone);
  const content = analyzeRecording(recording, utcOffsetMin);
  if (stored && !isImprovement(content, stored.content)) return;

  const overlapping = listNearbyRecordings(db, start).filter(
    (row) => row.externalId !== null && isSameTimeSpan(row, content.totals),
  );
  const runIds = [
    ...[stored, ...overlapping].flatMap((row) => row?.runId ?? []),
    ...listRunSummaries(db, content.totals.date, content.totals.date).map(({ id }) => id),
  ];
  if (stored) {
    updateRecordingContent(db, stored.id, content);
    regroupRuns(db, runIds);
    return;
  }

  const row = { externalId, start, elapsedSec: content.totals.elapsedSec };
  const duplicatesDeletedRun = overlapping.length > 0 && overlapping.every(({ runId }) => !runId);
  const id = insertRecording(db, { ...row, content: duplicatesDeletedRun ? null : content });
  if (!duplicatesDeletedRun) regroupRuns(db, runIds, [{ ...row, id, runId: null, content }]);
}

/** Applies a deletion in the health store. The run stays while another recording describes it. */
export function removeRecording(db: AppDatabase, externalId: string): void {
  const stored = findRecording(db, externalId);
  if (!stored) return;
  deleteRecording(db, stored.id);
  if (stored.runId) regroupRuns(db, [stored.runId]);
}

/** Rebuilds the runs `runIds` from their recordings and `newRows`, keeping each id where it can. */
export function regroupRuns(
  db: AppDatabase,
  runIds: string[],
  newRows: LiveRecordingRow[] = [],
): void {
  const unusedRunIds = new Set(runIds);
  for (const group of groupDuplicates([...listRunRecordings(db, runIds), ...newRows])) {
    const keptRunId = group.members.find(({ runId }) => runId && unusedRunIds.has(runId))?.runId;
    unusedRunIds.delete(upsertRun(db, keptRunId ?? null, group));
  }
  for (const runId of unusedRunIds) deleteRunRow(db, runId);
}

/** A later read holds less once a permission is revoked, or the store has condensed old samples. */
function isImprovement(content: AnalyzedRecording, storedContent: AnalyzedRecording): boolean {
  return (
    compareRichness(content, storedContent) >= 0 &&
    JSON.stringify(content) !== JSON.stringify(storedContent)
  );
}
