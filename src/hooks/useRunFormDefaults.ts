import { findRun } from '@/db/runQueries';
import { SECONDS_PER_MINUTE, type LocalDate } from '@/domain/calendar/localDate';
import { estimateWorkoutSec } from '@/domain/fitness/duration';
import { findSession } from '@/domain/plan/planSelectors';
import type { ManualRunFields } from '@/domain/runs/parseManualRun';
import type { Run } from '@/domain/runs/types';
import type { Training } from '@/services/plan/readTraining';
import type { RootStackParamList } from '@/types/navigation';

import { useFormatter } from './useFormatter';
import { useLocalQuery } from './useLocalQuery';
import { useToday } from './useToday';
import { useTraining } from './useTraining';

export type RunFormParams = NonNullable<RootStackParamList['RunForm']>;

type Prefill = Pick<Run, 'distanceKm' | 'isEstimate'> & Partial<Pick<Run, 'durationSec'>>;

interface RunFormDefaults {
  fields: ManualRunFields;
  /** The figures that `fields` show rounded. Null for an empty form. */
  prefill: Prefill | null;
}

/** Fills the form from the run `runId`, or else from the session on `sessionDate`. */
export function useRunFormDefaults({ sessionDate, runId }: RunFormParams): RunFormDefaults {
  const formatter = useFormatter();
  const today = useToday();
  const training = useTraining();
  const run = useLocalQuery(['editedRun', runId], ({ db }) => (runId ? findRun(db, runId) : null));
  const prefill =
    run ?? (training && sessionDate ? estimatePlannedRun(training, sessionDate) : null);
  return {
    prefill,
    fields: {
      date: run?.date ?? sessionDate ?? today,
      distance: prefill ? formatter.formatDistanceValue(prefill.distanceKm, 2) : '',
      duration: prefill?.durationSec ? formatter.formatElapsedTime(prefill.durationSec) : '',
      startTime: run?.hasStartTime ? formatter.formatTimeOfDay(run.start, run.utcOffsetMin) : '',
      avgHr: String(run?.avgHr ?? ''),
    },
  };
}

function estimatePlannedRun({ plan, paces }: Training, date: LocalDate): Prefill | null {
  const session = findSession(plan, date);
  if (!session || session.type === 'rest') return null;
  // A finish time is the runner's own, so it is never guessed.
  if (session.type === 'race') return { distanceKm: session.targetKm, isEstimate: false };
  const durationMin = Math.round(estimateWorkoutSec(session.workout, paces) / SECONDS_PER_MINUTE);
  return {
    distanceKm: session.targetKm,
    durationSec: durationMin * SECONDS_PER_MINUTE,
    isEstimate: true,
  };
}
