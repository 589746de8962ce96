import type { DevEnvironment } from '../devEnvironment';
import { generateFakeNights, type FakeNight } from '../nights-fake';
import { generateRun, type RunOptions } from '../runs/generateRun';
import type { Scenario, ScenarioGroup } from './scenario';
import { seedAccount } from './seedAccount';
import { seedHealthStore } from './seedHealthStore';
import { followPlan, requireTraining, seedTraining, type TrainingSeed } from './seedTraining';
import { addLocalDays, getWeekday } from '@/domain/calendar/localDate';
import type { Session } from '@/domain/plan/types';
import type { SessionType } from '@/domain/workouts/types';
import type { AccountServices } from '@/services/appServices';
import { getToday } from '@/services/clock';
import { deleteRace } from '@/services/plan/deleteRace';
import { editRace } from '@/services/plan/editRace';
import { applyPlanAction, type PlanAction } from '@/services/plan/planActions';
import { readTraining } from '@/services/plan/readTraining';
import { saveRace } from '@/services/plan/saveRace';
import { connectHealth } from '@/services/runs/connectHealth';
import { syncDay } from '@/services/syncDay';

interface TodaySeed extends TrainingSeed {
  /** The runner follows the plan until the first session that this selects. */
  isTargetSession?: (session: Session) => boolean;
  /** Applied on the morning of that session. */
  action?: PlanAction;
  /** A run recorded that day. Its distance defaults to the session's target. */
  run?: Pick<RunOptions, 'kind'> & { distanceKm?: number };
  /** The days that then pass without a run. */
  idleDayCount?: number;
  lastNight?: Partial<FakeNight>;
}

const NIGHT_COUNT = 15;
const AFTERNOON_MINUTE_OF_DAY = 14 * 60;
const WEDNESDAY = 3;

const BEGINNER: TrainingSeed = {
  weeklyKm: 0,
  daysToRace: 67,
  leadDayCount: 76,
  setup: { name: null, distance: '5k', goalTimeSec: null, runDays: [3, 5, 0] },
};

function hasType(type: SessionType): (session: Session) => boolean {
  return (session) => session.type === type;
}

async function seedToday(environment: DevEnvironment, seed: TodaySeed): Promise<AccountServices> {
  const { isTargetSession = () => true, action, run, idleDayCount = 0 } = seed;
  const { clock, health } = environment;
  const services = await seedTraining(environment, seed);
  const session = readTraining(services)?.plan.sessions.find(
    (candidate) => candidate.date >= getToday(clock) && isTargetSession(candidate),
  );
  if (!session) throw new Error('isTargetSession matches no session on or after today');

  await followPlan(environment, services, session.date, seed.isCompleted);
  if (action) applyPlanAction(services, action);
  if (run) {
    const { date, targetKm } = session;
    const timeZone = clock.getTimeZone();
    health.addRuns([generateRun({ date, distanceKm: targetKm, timeZone, ...run })]);
    clock.setDate(date, AFTERNOON_MINUTE_OF_DAY);
  }
  if (idleDayCount > 0) clock.addDays(idleDayCount);
  health.addNights(generateFakeNights(getToday(clock), NIGHT_COUNT));
  health.addNights(generateFakeNights(getToday(clock), 1, seed.lastNight));
  await syncDay(services);
  return services;
}

function createScenario(description: string, seed: TodaySeed): Scenario {
  return { description, prepare: (environment) => seedToday(environment, seed) };
}

function createDeletedRaceScenario(description: string, action: PlanAction): Scenario {
  return {
    description,
    prepare: async (environment) =>
      deleteRace(await seedToday(environment, { action, idleDayCount: 1 })),
  };
}

const TEMPO_DAY: TodaySeed = { isTargetSession: hasType('tempo') };
const RACE_DAY: TodaySeed = {
  daysToRace: 4,
  leadDayCount: 34,
  setup: { name: 'Spring Half', distance: 'half', goalTimeSec: 115 * 60 },
  isTargetSession: hasType('race'),
};
const SORE_NIGGLE: PlanAction = { kind: 'niggle', niggle: 'sore' };

export const todayScenarios: ScenarioGroup = {
  'today-easy-10k': createScenario('A planned 10 km easy session', {
    weeklyKm: 55,
    isTargetSession: ({ type, targetKm }) => type === 'easy' && targetKm === 10,
  }),
  'today-tempo': createScenario('A tempo session', TEMPO_DAY),
  'today-intervals': createScenario('An interval session', {
    isTargetSession: hasType('intervals'),
  }),
  'today-strides': createScenario('An easy run with strides', {
    weeklyKm: 18,
    daysToRace: 60,
    leadDayCount: 69,
    setup: { name: null, distance: '10k', goalTimeSec: null, runDays: [1, 3, 6] },
    isTargetSession: ({ workout }) => workout.name.key === 'easyStrides',
  }),
  'today-long': createScenario('A long run with its fueling note', {
    isTargetSession: hasType('long'),
  }),
  'today-rest': createScenario('A rest day', { isTargetSession: hasType('rest') }),
  'today-done': createScenario('A tempo session already run', {
    ...TEMPO_DAY,
    run: { kind: 'tempo' },
  }),
  'today-slept-badly': createScenario('A tempo session eased after a bad night', {
    ...TEMPO_DAY,
    action: { kind: 'sleptBadly' },
  }),
  'today-readiness-easy': createScenario('A tempo session eased by readiness', {
    ...TEMPO_DAY,
    lastNight: { restingHr: 57 },
  }),
  'today-skipped': {
    description: 'A skipped run',
    prepare: async (environment) =>
      applyPlanAction(await seedTraining(environment), {
        kind: 'skip',
        date: getToday(environment.clock),
      }),
  },
  'today-sore': createScenario('The morning after a sore niggle', {
    action: SORE_NIGGLE,
    idleDayCount: 1,
  }),
  'today-sore-day-4': createScenario('The fourth day of a sore niggle', {
    action: SORE_NIGGLE,
    idleDayCount: 3,
  }),
  'today-ill': createScenario('The third day of an illness', {
    action: { kind: 'illnessStart' },
    idleDayCount: 2,
  }),
  'today-missed': createScenario('The morning after a missed tempo session', {
    ...TEMPO_DAY,
    idleDayCount: 1,
  }),
  'today-link': createScenario('A run too short to match its session', {
    ...TEMPO_DAY,
    run: { kind: 'easy', distanceKm: 5 },
  }),
  'today-gap': createScenario('Back after two weeks without running', { idleDayCount: 14 }),
  'today-missed-weekday': createScenario('Every Wednesday run missed', {
    isTargetSession: hasType('long'),
    isCompleted: ({ date }) => getWeekday(date) !== WEDNESDAY,
  }),
  'today-lead-in': createScenario('The days before week 1', { daysToRace: 116, leadDayCount: 116 }),
  'today-run-walk': createScenario('A beginner’s run-walk session', BEGINNER),
  'today-no-paces': createScenario('A self-reported base and no recorded run', {
    weeklyKm: 0,
    daysToRace: 111,
    setup: {
      base: { source: 'selfReported', weeklyKm: 35, longestRunKm: 12 },
      runDays: [2, 4, 6, 0],
    },
    isCompleted: () => false,
    isTargetSession: hasType('tempo'),
  }),
  'today-taper-short': createScenario('The taper of a marathon plan with short long runs', {
    weeklyKm: 30,
    daysToRace: 18,
  }),
  'today-race-day': createScenario('Race morning', RACE_DAY),
  'today-race-day-short': createScenario('Race morning after short long runs', {
    weeklyKm: 30,
    daysToRace: 0,
  }),
  'today-race-recovery': {
    description: 'A race saved the day after a half marathon, whose plan starts with rest',
    prepare: async (environment) => {
      const services = await seedToday(environment, {
        ...RACE_DAY,
        run: { kind: 'race' },
        idleDayCount: 1,
      });
      const { race } = requireTraining(services);
      saveRace(services, { ...race, name: 'Summer Half', date: addLocalDays(race.date, 84) });
    },
  },
  'today-race-postponed': {
    description: 'Tomorrow’s race moved later, with time away on days that an undo would remove',
    prepare: async (environment) => {
      const services = await seedTraining(environment, { ...RACE_DAY, daysToRace: 1 });
      const { race } = requireTraining(services);
      const date = addLocalDays(race.date, 1);
      editRace(services, { ...race, date: addLocalDays(race.date, 45) });
      applyPlanAction(services, {
        kind: 'away',
        date,
        endDate: addLocalDays(date, 2),
        mode: 'rest',
      });
    },
  },
  'today-after-race': createScenario('Two days after a finished race', {
    ...RACE_DAY,
    run: { kind: 'race' },
    idleDayCount: 2,
  }),
  'today-after-race-no-run': createScenario('The day after a race with no recorded run', {
    ...RACE_DAY,
    idleDayCount: 1,
  }),
  'today-before-plan': {
    description: 'A clock set back to before the plan’s first day',
    prepare: async (environment) => {
      await seedTraining(environment, { daysToRace: 116, leadDayCount: 116 });
      environment.clock.addDays(-2);
    },
  },
  'today-no-race': {
    description: 'A Pro runner with no race',
    prepare: async (environment) => {
      seedHealthStore(environment, { weekCount: 4 });
      await connectHealth(await seedAccount(environment));
    },
  },
  'today-no-race-ill': createDeletedRaceScenario('A race deleted during an illness', {
    kind: 'illnessStart',
  }),
  'today-no-race-sore': createDeletedRaceScenario(
    'A race deleted during a sore niggle',
    SORE_NIGGLE,
  ),
  'today-free': {
    description: 'A free runner with runs',
    prepare: async (environment) => {
      seedHealthStore(environment, { weekCount: 4 });
      await connectHealth(await seedAccount(environment, { tier: 'free' }));
    },
  },
  'today-lapsed': createScenario('A plan whose Pro has lapsed', { account: { tier: 'lapsed' } }),
};
