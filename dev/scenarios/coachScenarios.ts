import { addLocalDays } from '@/domain/calendar/localDate';
import { getToday } from '@/services/clock';
import { connectHealth } from '@/services/runs/connectHealth';
import { addManualRun } from '@/services/runs/saveManualRun';

import type { DevEnvironment } from '../devEnvironment';
import { createSplitRun } from '../runs/createSplitRun';
import { generateRun, type RunOptions } from '../runs/generateRun';
import type { ScenarioGroup } from './scenario';
import { seedAccount } from './seedAccount';

/** Adds one run a day, from yesterday backwards. */
function addRunKinds({ clock, health }: DevEnvironment): void {
  const generatePastRun = (ageDays: number, kind: RunOptions['kind'], distanceKm: number) =>
    generateRun({
      kind,
      distanceKm,
      date: addLocalDays(getToday(clock), -ageDays),
      timeZone: clock.getTimeZone(),
    });
  const { externalId, start } = generatePastRun(6, 'easy', 5);
  health.addRuns([
    generatePastRun(1, 'intervals', 9.4),
    { ...generatePastRun(2, 'easy', 10), recipe: undefined, avgHr: 146 },
    { ...generatePastRun(3, 'easy', 5), recipe: undefined, distanceKm: 0, avgHr: 138 },
    generatePastRun(4, 'race', 1),
    generatePastRun(5, 'race', 42.3),
    createSplitRun([330, 325, 95, 335, 330], { externalId, start }),
  ]);
}

export const coachScenarios: ScenarioGroup = {
  'coach-runs': {
    description:
      'A Pro runner with intervals, totals only, a treadmill run, 1 km, a marathon, a GPS jump and a manual run',
    prepare: async (env) => {
      addRunKinds(env);
      const services = await seedAccount(env);
      await connectHealth(services);
      const date = addLocalDays(getToday(env.clock), -7);
      addManualRun(services, {
        date,
        startMinute: null,
        distanceKm: 6.5,
        durationSec: 2340,
        avgHr: null,
      });
    },
  },
};
