import { addLocalDays } from '@/domain/calendar/localDate';
import { getToday } from '@/services/clock';

import type { ScenarioGroup } from './scenario';
import { followPlan, seedTraining } from './seedTraining';

/** From the Wednesday on which a scenario starts to the next Monday's interval session. */
const UNRECORDED_NIGHT_COUNT = 5;

export const watchScenarios: ScenarioGroup = {
  'watch-no-reading': {
    description: 'A training day with no reading, after an earlier “Good to go”',
    prepare: async (env) => {
      const services = await seedTraining(env);
      await followPlan(env, services, addLocalDays(getToday(env.clock), UNRECORDED_NIGHT_COUNT));
    },
  },
};
