import { addLocalDays } from '@/domain/calendar/localDate';
import type { Race } from '@/domain/plan/race';

/** A marathon on Sunday 2027-04-25, exactly 16 weeks from Monday 2027-01-04, run on 4 days. */
export function createTestRace(overrides: Partial<Race> & { leadDays?: number } = {}): Race {
  const { leadDays = 111, ...fields } = overrides;
  const startDate = fields.startDate ?? '2027-01-04';
  return {
    id: 'race',
    createdAt: Date.parse(startDate),
    startDate,
    name: null,
    distance: 'marathon',
    date: addLocalDays(startDate, leadDays),
    goalTimeSec: null,
    base: { source: 'selfReported', weeklyKm: 40, longestRunKm: 14 },
    runDays: [0, 2, 4, 6],
    longRunDay: 0,
    weeklyMaxKm: null,
    recentResult: null,
    isRunWalk: false,
    ...fields,
  };
}
