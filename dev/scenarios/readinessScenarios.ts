import { addLocalDays } from '@/domain/calendar/localDate';
import type { AccountServices } from '@/services/appServices';
import { getToday } from '@/services/clock';
import { applyPlanAction } from '@/services/plan/planActions';
import { updateReminder } from '@/services/reminder/updateReminder';
import { syncDay } from '@/services/syncDay';

import type { DevEnvironment } from '../devEnvironment';
import { generateFakeNights, type FakeNight } from '../nights-fake';
import type { ScenarioGroup } from './scenario';
import { seedTraining } from './seedTraining';

type NightOverrides = Partial<Omit<FakeNight, 'date'>>;

const NO_SAMPLES = { restingHr: null, hrv: null, sleepMin: null };
const NEW_WATCH = { source: 'fake.new-watch', hrvMethod: 'rmssd' } as const;

/** Seeds week 7 with normal nights, of which the last ones take `recentNights`, oldest first. */
async function seedNights(
  environment: DevEnvironment,
  recentNights: NightOverrides[],
  { nightCount = 15, everyNight = {} as NightOverrides } = {},
): Promise<AccountServices> {
  const services = await seedTraining(environment, { nightCount: 0 });
  const today = getToday(environment.clock);
  environment.health.addNights(generateFakeNights(today, nightCount, everyNight));
  recentNights.forEach((overrides, index) => {
    const date = addLocalDays(today, index + 1 - recentNights.length);
    environment.health.addNights(generateFakeNights(date, 1, { ...everyNight, ...overrides }));
  });
  await syncDay(services);
  return services;
}

export const readinessScenarios: ScenarioGroup = {
  'readiness-easy': {
    description: 'Resting heart rate 6 bpm above its 14-night average',
    prepare: (environment) => seedNights(environment, [{ restingHr: 56, hrv: 59, sleepMin: 370 }]),
  },
  'readiness-low-hrv': {
    description: 'HRV below its threshold for a second night',
    prepare: (environment) => seedNights(environment, [{ hrv: 51 }, { hrv: 48 }]),
  },
  'readiness-trend': {
    description: 'Resting heart rate raised for three nights',
    prepare: (environment) =>
      seedNights(environment, [
        { restingHr: 56, hrv: 56 },
        { restingHr: 57, hrv: 55 },
        { restingHr: 58, hrv: 50 },
      ]),
  },
  'readiness-revised': {
    description: 'A raised resting heart rate that the watch later replaced',
    prepare: async (environment) => {
      const services = await seedNights(environment, [{ restingHr: 56 }]);
      const today = getToday(environment.clock);
      environment.health.addNights(generateFakeNights(today, 1, { restingHr: 51 }));
      await syncDay(services);
    },
  },
  'readiness-3-nights': {
    description: 'Three nights of data',
    prepare: (environment) => seedNights(environment, [], { nightCount: 3 }),
  },
  'readiness-no-reading': {
    description: 'A full baseline, and no samples for last night',
    prepare: (environment) => seedNights(environment, [NO_SAMPLES]),
  },
  'readiness-no-hrv': {
    description: 'A watch that writes no HRV, with nights missing',
    prepare: (environment) =>
      seedNights(environment, [NO_SAMPLES, {}, NO_SAMPLES, NO_SAMPLES, {}, {}, {}], {
        everyNight: { hrv: null },
      }),
  },
  'readiness-new-watch': {
    description: 'Two nights on a new watch, which reads HRV far lower',
    prepare: (environment) =>
      seedNights(environment, [
        { ...NEW_WATCH, hrv: 37 },
        { ...NEW_WATCH, hrv: 35 },
      ]),
  },
  'readiness-recovering': {
    description: 'Normal nights during a sore niggle',
    prepare: async (environment) =>
      applyPlanAction(await seedNights(environment, []), { kind: 'niggle', niggle: 'sore' }),
  },
  'readiness-not-connected': {
    description: 'A plan with health access denied',
    prepare: async (environment) => {
      const services = await seedTraining(environment, { nightCount: 0 });
      environment.health.setAccess('denied');
      await syncDay(services);
    },
  },
  'reminder-on': {
    description: 'Week 7 with the morning reminder set for 08:00',
    prepare: async (environment) =>
      updateReminder(
        await seedTraining(environment),
        { isEnabled: true, minuteOfDay: 480 },
        'Reminder',
      ),
  },
};
