import isEqual from 'fast-deep-equal';

import { listNearbyCoachNotes, upsertCoachNote } from '@/db/coachNoteQueries';
import type { AppDatabase } from '@/db/database';
import { listPlanEdits } from '@/db/planEditQueries';
import { getPlan } from '@/db/planQueries';
import { findRun, listRunSummaries } from '@/db/runQueries';
import { findSessionMatch } from '@/db/runSessionQueries';
import { addLocalDays } from '@/domain/calendar/localDate';
import { assessRun } from '@/domain/coach/assessRun';
import { selectVariantIndex } from '@/domain/coach/selectVariantIndex';
import type { CoachNote, CoachSession } from '@/domain/coach/types';
import { FITNESS_WINDOW_DAYS } from '@/domain/fitness/estimateFitness';
import { isGoalRace } from '@/domain/plan/planSelectors';
import { isBeginner } from '@/domain/plan/runDays';
import { computePrescribedPaces, getFitnessStartDate } from '@/domain/planHistory/planFitness';
import type { RunSummary } from '@/domain/runs/types';

import type { AccountServices } from '../appServices';

/**
 * Returns the note of a run, and stores it where it is new or has changed. The run is assessed on
 * every call, so no write elsewhere has to invalidate a note, and an import computes none. The
 * stored notes keep each run's wording stable, and different from that of its neighbours.
 */
export function refreshCoachNote(
  { db, clock }: Pick<AccountServices, 'db' | 'clock'>,
  runId: string,
): CoachNote | null {
  const run = findRun(db, runId);
  if (!run) return null;
  const earlierRuns = listRunSummaries(
    db,
    addLocalDays(run.date, -FITNESS_WINDOW_DAYS),
    run.date,
  ).filter(({ start }) => start < run.start);
  const assessment = assessRun({
    run,
    earlierRuns,
    session: readCoachSession(db, run),
  });

  const rows = listNearbyCoachNotes(db, run);
  const storedNote = rows.find((row) => row.runId === runId)?.note;
  const otherNotes = rows.filter((row) => row.runId !== runId).map((row) => row.note);
  const variantIndex =
    storedNote?.finding === assessment.finding
      ? storedNote.variantIndex
      : selectVariantIndex(assessment, otherNotes);
  const note = { ...assessment, variantIndex };
  try {
    if (!isEqual(note, storedNote)) upsertCoachNote(db, { runId, note, createdAt: clock.now() });
  } catch {
    // This runs during a render, and the note is valid on a full disk too. A later call stores it.
  }
  return note;
}

function readCoachSession(db: AppDatabase, run: RunSummary): CoachSession | null {
  const match = findSessionMatch(db, run);
  // One of several recordings is only a part of its session, and cannot be held to the whole.
  if (!match || match.session.runIds.length > 1) return null;
  const { session, race } = match;
  const plan = isBeginner(race.base) ? getPlan(db, race.id) : { sessions: [] };
  const edits = listPlanEdits(db, race.id);
  const fitnessRuns = listRunSummaries(db, getFitnessStartDate(race), run.date);
  return {
    type: session.type,
    targetKm: session.targetKm,
    workout: session.workout,
    paces: computePrescribedPaces({ race, plan, edits, fitnessRuns }, run.date),
    goalTimeSec: isGoalRace(session) ? race.goalTimeSec : null,
  };
}
