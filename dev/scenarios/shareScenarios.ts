import { addLocalDays } from '@/domain/calendar/localDate';
import { getToday } from '@/services/clock';
import { connectHealth } from '@/services/runs/connectHealth';

import type { DevEnvironment } from '../devEnvironment';
import type { FakeRun } from '../runs/fakeRun';
import { generateRun } from '../runs/generateRun';
import type { ScenarioGroup } from './scenario';
import { seedAccount } from './seedAccount';
import { followPlan, seedTraining } from './seedTraining';

function createRun({ clock }: DevEnvironment, ageDays: number, distanceKm: number): FakeRun {
  const date = addLocalDays(getToday(clock), -ageDays);
  return generateRun({ kind: 'easy', date, distanceKm, timeZone: clock.getTimeZone() });
}

export const shareScenarios: ScenarioGroup = {
  'share-marathon': {
    description: 'The day after a marathon with a long Turkish name',
    prepare: async (env) => {
      const services = await seedTraining(env, {
        daysToRace: 4,
        nightCount: 0,
        setup: { name: 'Uluslararası İstanbul Boğaziçi Maratonu' },
      });
      await followPlan(env, services, addLocalDays(getToday(env.clock), 5));
    },
  },
  'share-runs': {
    description: 'A free runner with a 10 km run, a 1 km run, totals only, and no distance',
    prepare: async (env) => {
      env.health.addRuns([
        createRun(env, 1, 10.04),
        createRun(env, 2, 1),
        { ...createRun(env, 3, 8), recipe: undefined },
        { ...createRun(env, 4, 12), recipe: undefined, distanceKm: 0 },
      ]);
      await connectHealth(await seedAccount(env, { tier: 'free' }));
    },
  },
};
