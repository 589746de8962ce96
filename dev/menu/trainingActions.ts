import type { DevEnvironment } from '../devEnvironment';
import { generateFakeNights } from '../nights-fake';
import { addSessionRuns, followPlan, requireTraining } from '../scenarios/seedTraining';
import { addLocalDays } from '@/domain/calendar/localDate';
import { loadAuthSession } from '@/services/account/authSessionStorage';
import { openAccountServices, type AccountServices } from '@/services/appServices';
import { getToday } from '@/services/clock';

const POOR_NIGHT = { restingHr: 58, hrv: 44, sleepMin: 310 };
const EVENING_MINUTE_OF_DAY = 20 * 60;

function addNightsAhead({ clock, health }: DevEnvironment, dayCount: number): void {
  if (dayCount <= 0) return;
  health.addNights(generateFakeNights(addLocalDays(getToday(clock), dayCount), dayCount));
}

/** Moves the date without a run, and gives each new morning a normal night. */
export function advanceDays(environment: DevEnvironment, dayCount: number): void {
  addNightsAhead(environment, dayCount);
  environment.clock.addDays(dayCount);
}

/** Runs the sessions of `dayCount` days from today, and stops on the next morning. */
export async function followPlanForDays(
  environment: DevEnvironment,
  dayCount: number,
): Promise<void> {
  const services = await openSignedInServices(environment);
  addNightsAhead(environment, dayCount);
  await followPlan(environment, services, addLocalDays(getToday(environment.clock), dayCount));
}

/** Runs today's session, and stops in the evening. */
export async function runTodaysSession(environment: DevEnvironment): Promise<void> {
  const today = getToday(environment.clock);
  const training = requireTraining(await openSignedInServices(environment));
  addSessionRuns(environment, training, ({ date }) => date === today);
  environment.clock.setDate(today, EVENING_MINUTE_OF_DAY);
}

export function addPoorNight({ clock, health }: DevEnvironment): void {
  health.addNights(generateFakeNights(getToday(clock), 1, POOR_NIGHT));
}

async function openSignedInServices({ services }: DevEnvironment): Promise<AccountServices> {
  const authSession = await loadAuthSession(services);
  if (!authSession) throw new Error('Following the plan requires a signed-in account');
  return openAccountServices(services, authSession.accountId);
}
