import { addLocalDays, countDaysBetween, type LocalDate } from '../calendar/localDate';
import { findSession } from '../plan/planSelectors';
import { MIN_FINISHED_SHARE, RACE_DISTANCE_KM, type Race, type RaceDistance } from '../plan/race';
import type { RecoveryDates } from '../plan/types';
import { listRaceResults } from '../planHistory/raceResults';
import type { RunSummary } from '../runs/types';
import { sumRuns } from './sumRuns';
import type { AfterRaceState, RecoveryAdvice, TodayInput } from './types';

/** Coaching convention. Both counts start on the day after the race. */
const RECOVERY_DAYS: Record<RaceDistance, { restDayCount: number; easyDayCount: number }> = {
  '5k': { restDayCount: 1, easyDayCount: 4 },
  '10k': { restDayCount: 2, easyDayCount: 7 },
  half: { restDayCount: 4, easyDayCount: 14 },
  marathon: { restDayCount: 7, easyDayCount: 21 },
};

function getRecoveryDates({ distance, date }: Race): RecoveryDates {
  const { restDayCount, easyDayCount } = RECOVERY_DAYS[distance];
  return {
    restEndDate: addLocalDays(date, restDayCount),
    easyEndDate: addLocalDays(date, easyDayCount),
  };
}

function getRecoveryAdvice(race: Race, today: LocalDate): RecoveryAdvice {
  const { restDayCount } = RECOVERY_DAYS[race.distance];
  const { easyEndDate } = getRecoveryDates(race);
  const elapsedDayCount = Math.max(0, countDaysBetween(race.date, today) - 1);
  const remainingDayCount = restDayCount - elapsedDayCount;
  if (remainingDayCount > 0) return { stage: 'rest', remainingDayCount, easyEndDate };
  return today <= easyEndDate ? { stage: 'easy', easyEndDate } : { stage: 'recovered' };
}

/** A race not finished matches no session, so the longest run of the day represents it. */
function listRaceRuns({ race, plan, runs }: TodayInput): RunSummary[] {
  const runIds = findSession(plan, race.date)?.runIds ?? [];
  if (runIds.length > 0) return runs.filter(({ id }) => runIds.includes(id));
  return runs
    .filter(({ date }) => date === race.date)
    .sort((first, second) => second.distanceKm - first.distanceKm)
    .slice(0, 1);
}

/** Returns null unless the runner ran on race day and `today` is within the recovery. */
export function findOngoingRecovery(input: TodayInput): RecoveryDates | null {
  const dates = getRecoveryDates(input.race);
  return input.today <= dates.easyEndDate && listRaceRuns(input).length > 0 ? dates : null;
}

/** True on a day without a run in the recovery from the current race or the one before it. */
export function isRaceRecoveryRestDay({ race, plan, edits, today }: TodayInput): boolean {
  if (today > race.date) return today <= getRecoveryDates(race).restEndDate;
  return (
    findSession(plan, today)?.type === 'rest' &&
    edits.some((edit) => edit.kind === 'raceRecovery' && today <= edit.easyEndDate)
  );
}

export function deriveAfterRaceState(input: TodayInput): AfterRaceState {
  const { race, today } = input;
  const raceRuns = listRaceRuns(input);
  const [firstRun] = raceRuns;
  // The official time includes pauses.
  const run = sumRuns(raceRuns.map((raceRun) => ({ ...raceRun, durationSec: raceRun.elapsedSec })));
  const coversRace = run && run.distanceKm >= MIN_FINISHED_SHARE * RACE_DISTANCE_KM[race.distance];
  const wholeRuns = firstRun && coversRace ? [{ ...firstRun, ...run }] : [];
  return {
    kind: 'afterRace',
    run,
    runId: firstRun?.id ?? null,
    isFinished: listRaceResults(race, [], wholeRuns).some(({ date }) => date === race.date),
    recovery: getRecoveryAdvice(race, today),
  };
}
