import type { ScenarioGroup } from './scenario';
import { seedTraining } from './seedTraining';

export const planScenarios: ScenarioGroup = {
  'week-7': {
    description: 'A marathoner in week 7 of 16, with every session run so far',
    prepare: (environment) => seedTraining(environment),
  },
};
