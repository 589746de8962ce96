import { createFakeClock } from './clock-fake';
import {
  createDevEnvironment,
  type DevEnvironment,
  type DevEnvironmentOptions,
} from './devEnvironment';
import { prepareScenario } from './scenarios/prepareScenario';
import { SCENARIO_DATE } from './scenarios/scenario';
import { DAYS_PER_WEEK, getWeekday } from '@/domain/calendar/localDate';
import { systemClock } from '@/device/systemClock';
import { getToday } from '@/services/clock';

type OpenOptions = Omit<DevEnvironmentOptions, 'clock'>;

/** Returns an environment whose clock shows the real time until it is moved. */
export function openLiveEnvironment(options: OpenOptions): DevEnvironment {
  const clock = createFakeClock(systemClock.getTimeZone(), systemClock.now);
  return createDevEnvironment({ ...options, clock });
}

export async function openScenarioEnvironment(
  name: string,
  options: OpenOptions,
): Promise<DevEnvironment> {
  const environment = openLiveEnvironment(options);
  const { clock } = environment;
  if (options.apiUrl) {
    // A real server dates the trial by the real time, so the scenario stays close to it.
    const weekdayOffset = getWeekday(getToday(clock)) - getWeekday(SCENARIO_DATE);
    clock.addDays(-((weekdayOffset + DAYS_PER_WEEK) % DAYS_PER_WEEK));
  } else {
    clock.setDate(SCENARIO_DATE);
  }
  await prepareScenario(name, environment);
  return environment;
}
