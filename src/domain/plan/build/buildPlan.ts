import { addLocalDays } from '../../calendar/localDate';
import type { Race } from '../race';
import { assertRaceDate, countPlanWeeks } from '../raceDate';
import { createSessionFactory } from '../sessionFactory';
import type { Plan } from '../types';
import { scheduleWeeks } from './scheduleWeeks';
import { planWeekVolumes } from './weekVolumes';

interface BuildInput {
  race: Race;
  easyPaceSecPerKm: number | null;
}

/** Builds the plan from `race.startDate` to race day. Throws where `validateRaceDate` refuses. */
export function buildPlan({ race, easyPaceSecPerKm }: BuildInput): Plan {
  const { startDate } = race;
  assertRaceDate(race.date, startDate);

  const volumes = planWeekVolumes(race, countPlanWeeks(startDate, race.date), easyPaceSecPerKm);
  const { weeks, slots } = scheduleWeeks(race, startDate, volumes, []);
  const { createSession } = createSessionFactory(race, weeks, slots, easyPaceSecPerKm);
  const sessions = slots.map((slot, day) => createSession(day, addLocalDays(startDate, day), slot));
  return { computedOn: startDate, weeks, sessions };
}
