import {
  addLocalDays,
  DAYS_PER_WEEK,
  listDates,
  type LocalDate,
} from '@/domain/calendar/localDate';
import { getToday } from '@/services/clock';
import { connectHealth } from '@/services/runs/connectHealth';
import { addManualRun } from '@/services/runs/saveManualRun';

import type { DevEnvironment } from '../devEnvironment';
import type { FakeRun } from '../runs/fakeRun';
import { generateRun } from '../runs/generateRun';
import { generateRunHistory } from '../runs/generateRunHistory';
import type { ScenarioGroup } from './scenario';
import { seedAccount } from './seedAccount';
import { seedHealthStore } from './seedHealthStore';

const FIVE_YEAR_WEEK_COUNT = 261;
const SAMPLED_WEEK_COUNT = 13;
const EVENING_START_MINUTE = 18 * 60;
/** On Fridays, which the generated history leaves free. */
const PAST_RACES = [
  { ageDays: 851, distanceKm: 42.4 },
  { ageDays: 131, distanceKm: 21.2 },
  { ageDays: 75, distanceKm: 10.1 },
  { ageDays: 12, distanceKm: 5.05 },
];

/** Older runs have totals only, as a health store keeps them, which also keeps the import short. */
function generateOlderRuns(endDate: LocalDate, timeZone: string): FakeRun[] {
  const weekCount = FIVE_YEAR_WEEK_COUNT - SAMPLED_WEEK_COUNT;
  return generateRunHistory({ endDate, weekCount, timeZone, weeklyKm: 48 })
    .filter(({ recipe }) => recipe?.kind !== 'easy')
    .map((run) => ({ ...run, recipe: undefined }));
}

async function seedFiveYears(env: DevEnvironment): Promise<void> {
  const today = getToday(env.clock);
  const timeZone = env.clock.getTimeZone();
  const getPastDate = (ageDays: number): LocalDate => addLocalDays(today, -ageDays);
  const dailyRuns = listDates(getPastDate(410), getPastDate(380)).map((date) =>
    generateRun({ kind: 'easy', date, distanceKm: 3, timeZone, startMinute: EVENING_START_MINUTE }),
  );
  const races = PAST_RACES.map(({ ageDays, distanceKm }) =>
    generateRun({ kind: 'race', date: getPastDate(ageDays), distanceKm, timeZone }),
  );
  const olderEndDate = getPastDate(SAMPLED_WEEK_COUNT * DAYS_PER_WEEK + 1);
  env.health.addRuns([...generateOlderRuns(olderEndDate, timeZone), ...dailyRuns, ...races]);
  seedHealthStore(env, { weekCount: SAMPLED_WEEK_COUNT, nightCount: 0 });
  await connectHealth(await seedAccount(env, { tier: 'free' }));
}

async function seedOneManualRun(env: DevEnvironment, ageDays: number): Promise<void> {
  addManualRun(await seedAccount(env, { tier: 'free' }), {
    date: addLocalDays(getToday(env.clock), -ageDays),
    startMinute: null,
    distanceKm: 6.2,
    durationSec: 2170,
    avgHr: null,
  });
}

export const progressScenarios: ScenarioGroup = {
  'five-years': {
    description: 'A free runner with five years of runs and races',
    prepare: seedFiveYears,
  },
  'progress-first-run': {
    description: 'One manual run, yesterday, which sets bests at its average pace',
    prepare: (env) => seedOneManualRun(env, 1),
  },
  'progress-long-break': {
    description: 'One manual run, older than the 12-week chart',
    prepare: (env) => seedOneManualRun(env, 200),
  },
};
