import type { DevEnvironment } from '../devEnvironment';
import type { ScenarioGroup } from './scenario';
import { seedAccount } from './seedAccount';
import { seedHealthStore } from './seedHealthStore';
import { connectHealth } from '@/services/runs/connectHealth';

async function seedTrialRunner(environment: DevEnvironment, weeklyKm: number): Promise<void> {
  const services = await seedAccount(environment, { tier: 'trial' });
  seedHealthStore(environment, { weekCount: 8, weeklyKm });
  await connectHealth(services);
}

export const raceSetupScenarios: ScenarioGroup = {
  'setup-history': {
    description: 'On the trial, running 55 km a week, with no race yet',
    prepare: (environment) => seedTrialRunner(environment, 55),
  },
  'setup-low-base': {
    description: 'On the trial, running 35 km a week: too little for a marathon in 16 weeks',
    prepare: (environment) => seedTrialRunner(environment, 35),
  },
  'setup-no-history': {
    description: 'A new account on the trial, with no runs and no race',
    prepare: (environment) => seedAccount(environment, { tier: 'trial' }),
  },
};
