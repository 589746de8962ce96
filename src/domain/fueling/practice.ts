import { countDaysBetween, SECONDS_PER_HOUR, type LocalDate } from '../calendar/localDate';
import { estimateWorkoutSec } from '../fitness/duration';
import type { PaceGuide } from '../fitness/types';
import type { Session } from '../plan/types';
import type { RunSummary } from '../runs/types';
import { sumRuns } from '../today/sumRuns';
import {
  getCarbRateGPerHour,
  isComfortable,
  isLongEffort,
  requiresFuel,
  STANDARD_CARB_RATE_G_PER_HOUR,
} from './carbRate';
import { computeFluidMl } from './fluid';
import { listGelTimesMin } from './stopTimes';
import type { FuelLog, Gel, PracticeNote, PracticeRun } from './types';

export interface PracticeContext {
  raceDurationSec: number;
  gel: Gel;
  /** Newest first. */
  logs: readonly FuelLog[];
  paces: PaceGuide | null;
  runs: readonly RunSummary[];
}

const MAX_PROMPT_AGE_DAYS = 2;

/** Returns null for a run that is too short to need fuel. */
export function buildPracticeNote(
  durationSec: number,
  { raceDurationSec, gel, logs }: Pick<PracticeContext, 'raceDurationSec' | 'gel' | 'logs'>,
): PracticeNote | null {
  if (!requiresFuel(durationSec)) return null;
  // A rate above the standard one is worth rehearsing only for a race that will use it.
  const carbRateGPerHour = getCarbRateGPerHour(
    durationSec,
    isLongEffort(raceDurationSec) ? logs : [],
  );
  // Rounding down would leave a runner who follows the note short of the rate that unlocks the next.
  // After an uncomfortable run, a lighter load comes first.
  const isRoundedUp = isLongEffort(durationSec) && logs.slice(0, 1).every(isComfortable);
  const minGelCount = isRoundedUp
    ? Math.ceil((STANDARD_CARB_RATE_G_PER_HOUR * durationSec) / SECONDS_PER_HOUR / gel.carbsG)
    : 1;
  return {
    carbRateGPerHour,
    gelTimesMin: listGelTimesMin({
      durationSec,
      carbRateGPerHour,
      gelCarbsG: gel.carbsG,
      minGelCount,
    }),
    fluidMl: computeFluidMl(durationSec, 'mild'),
  };
}

export function findPracticeNote(session: Session, context: PracticeContext): PracticeNote | null {
  if (session.type !== 'long') return null;
  return buildPracticeNote(estimateWorkoutSec(session.workout, context.paces), context);
}

/** Returns a finished long run with the servings of its note, or null where it needed no fuel. */
export function findPracticeRun(session: Session, context: PracticeContext): PracticeRun | null {
  if (session.type !== 'long') return null;
  const run = sumRuns(context.runs.filter(({ id }) => session.runIds.includes(id)));
  if (!run) return null;
  const dayContext = { ...context, logs: context.logs.filter(({ date }) => date < session.date) };
  const note =
    findPracticeNote(session, dayContext) ?? buildPracticeNote(run.durationSec, dayContext);
  if (!note) return null;
  return {
    sessionId: session.id,
    date: session.date,
    durationSec: run.durationSec,
    gel: context.gel,
    servings: {
      gelCount: note.gelTimesMin.length,
      waterMl: note.fluidMl,
      sportsDrinkMl: 0,
      otherCarbsG: 0,
      saltTabCount: 0,
      caffeineMg: 0,
    },
  };
}

export function isPromptDue({ date }: Pick<PracticeRun, 'date'>, today: LocalDate): boolean {
  return countDaysBetween(date, today) <= MAX_PROMPT_AGE_DAYS;
}
