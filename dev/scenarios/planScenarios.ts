import type { ScenarioGroup } from './scenario';
import { followPlan, seedTraining } from './seedTraining';
import { addLocalDays } from '@/domain/calendar/localDate';
import { getToday } from '@/services/clock';
import { applyPlanAction } from '@/services/plan/planActions';

export const planScenarios: ScenarioGroup = {
  'week-7': {
    description: 'A marathoner in week 7 of 16, with a tempo run today',
    prepare: (environment) => seedTraining(environment),
  },
  'plan-history': {
    description: 'Week 7 after a poor night last week, a missed run yesterday and a niggle today',
    async prepare(environment) {
      const today = getToday(environment.clock);
      environment.clock.addDays(-7);
      const services = await seedTraining(environment, { daysToRace: 74 });
      applyPlanAction(services, { kind: 'sleptBadly' });
      await followPlan(environment, services, today, ({ date }) => date < addLocalDays(today, -1));
      applyPlanAction(services, { kind: 'niggle', niggle: 'mild' });
    },
  },
  'time-away': {
    description: 'Week 7 with five days of easy running planned for a trip next week',
    async prepare(environment) {
      const services = await seedTraining(environment);
      const date = addLocalDays(getToday(environment.clock), 5);
      applyPlanAction(services, {
        kind: 'away',
        date,
        endDate: addLocalDays(date, 4),
        mode: 'easy',
      });
    },
  },
  'tune-up-race': {
    description: 'Week 7 with a 10K race in place of the long run',
    async prepare(environment) {
      const services = await seedTraining(environment);
      const date = addLocalDays(getToday(environment.clock), 3);
      applyPlanAction(services, { kind: 'tuneUp', date, distanceKm: 10 });
    },
  },
};
