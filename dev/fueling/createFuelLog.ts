import { SECONDS_PER_HOUR } from '@/domain/calendar/localDate';
import { DEFAULT_FUEL_SETTINGS } from '@/domain/fueling/settings';
import type { FuelLog, GutScore } from '@/domain/fueling/types';

/** A two-hour run on which the runner took `carbRateGPerHour`. */
export function createFuelLog(carbRateGPerHour: number, gutScore: GutScore): FuelLog {
  return {
    sessionId: 'session',
    date: '2027-02-13',
    durationSec: 2 * SECONDS_PER_HOUR,
    gel: DEFAULT_FUEL_SETTINGS.gel,
    servings: {
      gelCount: 0,
      waterMl: 0,
      sportsDrinkMl: 0,
      otherCarbsG: 2 * carbRateGPerHour,
      saltTabCount: 0,
      caffeineMg: 0,
    },
    gutScore,
  };
}
