import type { DevEnvironment } from '../devEnvironment';
import { generateFakeNights } from '../nights-fake';
import { generateRunHistory } from '../runs/generateRunHistory';
import { addLocalDays } from '@/domain/calendar/localDate';
import { getToday } from '@/services/clock';

/** Fills the fake health store with runs up to yesterday and nights up to this morning. */
export function seedHealthStore(
  { clock, health }: DevEnvironment,
  { weekCount = 16, weeklyKm = 55, nightCount = 21 } = {},
): void {
  const today = getToday(clock);
  const endDate = addLocalDays(today, -1);
  health.addRuns(
    generateRunHistory({ endDate, weekCount, weeklyKm, timeZone: clock.getTimeZone() }),
  );
  health.addNights(generateFakeNights(today, nightCount));
}
