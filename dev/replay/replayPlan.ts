import type { FakeNight } from '../nights-fake';
import { createDefaultSetup } from '../plan/createDefaultSetup';
import type { FakeRun } from '../runs/fakeRun';
import { createTestServices, type TestServices } from '../testing/createTestServices';
import type { DatedAction } from './readEventsFile';
import { getPlan } from '@/db/planQueries';
import { listRunSummaries } from '@/db/runQueries';
import { addLocalDays, listDates, toLocalDate, type LocalDate } from '@/domain/calendar/localDate';
import type { RaceDistance, RaceSetup, TrainingBase } from '@/domain/plan/race';
import { getDefaultRunDays } from '@/domain/plan/runDays';
import type { Plan } from '@/domain/plan/types';
import { computeRacePrefill, LEVEL_BASES, PREFILL_WINDOW_DAYS } from '@/domain/raceSetup/prefill';
import { applyPlanAction, type PlanAction } from '@/services/plan/planActions';
import { saveRace } from '@/services/plan/saveRace';
import { syncDay } from '@/services/syncDay';

interface PlanReplay {
  distance: RaceDistance;
  startDate: LocalDate;
  raceDate: LocalDate;
  today: LocalDate;
  runDayCount?: number;
  /** Null to prefill the base from `runs`. */
  reportedBase: TrainingBase | null;
  runs: FakeRun[];
  nights: FakeNight[];
  actions: DatedAction[];
}

/** In UTC. By this time the day before has ended in every time zone. */
const OPENING_MINUTE_OF_DAY = 13 * 60;

function getRunDate({ start, utcOffsetMin }: FakeRun): LocalDate {
  return toLocalDate(start, utcOffsetMin ?? 0);
}

function createSetup({ db }: TestServices, replay: PlanReplay): RaceSetup {
  const { distance, startDate, raceDate, runDayCount, reportedBase } = replay;
  const recentRuns = listRunSummaries(db, addLocalDays(startDate, -PREFILL_WINDOW_DAYS), startDate);
  const { base, longRunDay } = computeRacePrefill(recentRuns, startDate);
  const setup = createDefaultSetup({
    distance,
    date: raceDate,
    base: reportedBase ?? base ?? LEVEL_BASES.new,
    longRunDay,
  });
  return runDayCount ? { ...setup, runDays: getDefaultRunDays(runDayCount, longRunDay) } : setup;
}

/** A sore niggle lasts as long as the events repeat it: the runner clears it the morning after. */
function listDayActions(actions: DatedAction[], date: LocalDate): PlanAction[] {
  const previousDate = addLocalDays(date, -1);
  const wasSore = actions.some(
    (event) =>
      event.date === previousDate &&
      event.action.kind === 'niggle' &&
      event.action.niggle === 'sore',
  );
  const dayActions = actions.filter((event) => event.date === date).map(({ action }) => action);
  return wasSore ? [{ kind: 'niggle', niggle: 'none' }, ...dayActions] : dayActions;
}

/** Saves the race on `startDate`, then opens the app once a day until `today`. */
export async function replayPlan(replay: PlanReplay): Promise<Plan> {
  const { startDate, raceDate, today, runs, nights, actions } = replay;
  const services = await createTestServices();
  const { clock, health } = services;
  health.setAccess('granted');
  health.addNights(nights);

  health.addRuns(runs.filter((run) => getRunDate(run) < startDate));
  clock.setDate(startDate, OPENING_MINUTE_OF_DAY);
  await syncDay(services);
  const race = saveRace(services, createSetup(services, replay));

  const dayAfterRace = addLocalDays(raceDate, 1);
  for (const date of listDates(startDate, today < dayAfterRace ? today : dayAfterRace)) {
    clock.setDate(date, OPENING_MINUTE_OF_DAY);
    await syncDay(services);
    listDayActions(actions, date).forEach((action) => applyPlanAction(services, action));
    health.addRuns(runs.filter((run) => getRunDate(run) === date));
  }
  return getPlan(services.db, race.id);
}
