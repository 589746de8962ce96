import type { DevEnvironment } from '../devEnvironment';
import { generateFakeNights } from '../nights-fake';
import { generateSessionRun } from '../runs/generateSessionRun';
import { seedAccount, type AccountSeed } from './seedAccount';
import { seedHealthStore } from './seedHealthStore';
import { addLocalDays, DAYS_PER_WEEK, type LocalDate } from '@/domain/calendar/localDate';
import { findWeek } from '@/domain/plan/planSelectors';
import type { RaceSetup } from '@/domain/plan/race';
import type { Session } from '@/domain/plan/types';
import type { AccountServices } from '@/services/appServices';
import { getToday } from '@/services/clock';
import { readTraining, type Training } from '@/services/plan/readTraining';
import { saveRace } from '@/services/plan/saveRace';
import { connectHealth } from '@/services/runs/connectHealth';
import { syncDay } from '@/services/syncDay';

export interface TrainingSeed {
  account?: AccountSeed;
  /** From today to race day. The default, 67, is a Sunday in week 7 of 16. */
  daysToRace?: number;
  /** From the day on which the race was saved to race day. */
  leadDayCount?: number;
  /** The weekly distance before the plan. 0 leaves the health store without runs. */
  weeklyKm?: number;
  historyWeekCount?: number;
  /** The nights in the health store, up to this morning. */
  nightCount?: number;
  setup?: Partial<RaceSetup>;
  /** Selects the past sessions that the runner ran. By default, all of them. */
  isCompleted?: (session: Session) => boolean;
}

const LONGEST_RUN_SHARE = 0.33;

export function requireTraining(services: AccountServices): Training {
  const training = readTraining(services);
  if (!training) throw new Error('Following the plan requires a saved race');
  return training;
}

/** Adds a run to the health store for each selected session that has none yet. */
export function addSessionRuns(
  { clock, health }: DevEnvironment,
  { plan, paces }: Training,
  isSelected: (session: Session) => boolean,
): void {
  const sessions = plan.sessions.filter(
    (session) => session.status !== 'done' && session.status !== 'skipped' && isSelected(session),
  );
  health.addRuns(
    sessions.flatMap((session) => generateSessionRun(session, paces, clock.getTimeZone()) ?? []),
  );
}

/** Runs the sessions before `endDate` that `isCompleted` selects, syncing at each week's end. */
export async function followPlan(
  environment: DevEnvironment,
  services: AccountServices,
  endDate: LocalDate,
  isCompleted: (session: Session) => boolean = () => true,
): Promise<void> {
  const { clock } = environment;
  while (getToday(clock) < endDate) {
    const training = requireTraining(services);
    const { plan, today } = training;
    const nextWeekDate = addLocalDays(findWeek(plan, today)?.endDate ?? endDate, 1);
    const stopDate = nextWeekDate < endDate ? nextWeekDate : endDate;

    addSessionRuns(
      environment,
      training,
      (session) => session.date >= today && session.date < stopDate && isCompleted(session),
    );
    clock.setDate(stopDate);
    await syncDay(services);
  }
}

/** Signs in a runner who saved a race some weeks ago and has followed its plan until today. */
export async function seedTraining(
  environment: DevEnvironment,
  seed: TrainingSeed = {},
): Promise<AccountServices> {
  const services = await seedAccount(environment, seed.account);
  await seedRace(environment, services, seed);
  return services;
}

/** The part of `seedTraining` that follows the sign-in, and needs no API. */
export async function seedRace(
  environment: DevEnvironment,
  services: AccountServices,
  seed: TrainingSeed,
): Promise<void> {
  const { daysToRace = 67, leadDayCount = 16 * DAYS_PER_WEEK - 1, weeklyKm = 44 } = seed;
  const { clock, health } = environment;
  const today = getToday(clock);
  const raceDate = addLocalDays(today, daysToRace);

  clock.setDate(addLocalDays(raceDate, -leadDayCount));
  if (weeklyKm > 0) {
    seedHealthStore(environment, {
      weekCount: seed.historyWeekCount ?? 8,
      weeklyKm,
      nightCount: 0,
    });
  }
  await connectHealth(services);
  saveRace(services, {
    name: 'Spring Marathon',
    distance: 'marathon',
    date: raceDate,
    goalTimeSec: 4 * 3600,
    base: {
      source: weeklyKm > 0 ? 'imported' : 'selfReported',
      weeklyKm,
      longestRunKm: weeklyKm * LONGEST_RUN_SHARE,
    },
    runDays: [1, 2, 3, 5, 6],
    longRunDay: 6,
    weeklyMaxKm: null,
    recentResult: null,
    isRunWalk: false,
    ...seed.setup,
  });
  await followPlan(environment, services, today, seed.isCompleted);

  health.addNights(generateFakeNights(today, seed.nightCount ?? 21));
  await syncDay(services);
}
