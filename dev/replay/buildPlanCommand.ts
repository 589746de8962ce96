import { InvalidArgumentError, type Command } from 'commander';

import { printJson, RefusedInputError } from './output';
import { readEventsFile } from './readEventsFile';
import { readMetricsFile } from './readMetricsFile';
import { readRunsFile } from './readRunsFile';
import { replayPlan } from './replayPlan';
import { isLocalDate, type LocalDate } from '@/domain/calendar/localDate';
import { parseDecimal } from '@/domain/input/parseDecimal';
import { RACE_DISTANCES, type RaceDistance, type TrainingBase } from '@/domain/plan/race';
import { getRaceDateRange, validateRaceDate } from '@/domain/plan/raceDate';
import { MAX_RUN_DAY_COUNT, MIN_RUN_DAY_COUNT } from '@/domain/plan/runDays';

interface BuildPlanOptions {
  distance: RaceDistance;
  startDate: LocalDate;
  raceDate: LocalDate;
  runsFile?: string;
  weeklyKm?: number;
  longestKm?: number;
  runDayCount?: number;
  metricsFile?: string;
  eventsFile?: string;
  today?: LocalDate;
}

function parseDistance(text: string): RaceDistance {
  const distance = RACE_DISTANCES.find((name) => name === text.trim().toLowerCase());
  if (!distance) throw new InvalidArgumentError(`Expected ${RACE_DISTANCES.join(', ')}.`);
  return distance;
}

function parseDate(text: string): LocalDate {
  if (!isLocalDate(text.trim())) throw new InvalidArgumentError('Expected YYYY-MM-DD.');
  return text.trim();
}

function parseKm(text: string): number {
  const distanceKm = parseDecimal(text);
  if (distanceKm === null) throw new InvalidArgumentError('Expected a non-negative number.');
  return distanceKm;
}

function parseRunDayCount(text: string): number {
  const count = Number(text);
  if (Number.isInteger(count) && count >= MIN_RUN_DAY_COUNT && count <= MAX_RUN_DAY_COUNT) {
    return count;
  }
  throw new InvalidArgumentError(`Expected ${MIN_RUN_DAY_COUNT}-${MAX_RUN_DAY_COUNT}.`);
}

/** Returns null where the base is to be prefilled from the runs file. */
function getReportedBase({ runsFile, weeklyKm, longestKm }: BuildPlanOptions): TrainingBase | null {
  if (weeklyKm !== undefined && longestKm !== undefined) {
    return { source: 'selfReported', weeklyKm, longestRunKm: longestKm };
  }
  if (runsFile && weeklyKm === undefined && longestKm === undefined) return null;
  throw new RefusedInputError(
    'invalid_arguments',
    'Pass --runs-file, or both --weekly-km and --longest-km',
  );
}

function assertDates({ startDate, raceDate, today = startDate }: BuildPlanOptions): void {
  const refusal = validateRaceDate(raceDate, startDate);
  if (refusal) {
    const { earliestDate, latestDate } = getRaceDateRange(startDate);
    throw new RefusedInputError(
      refusal === 'tooSoon' ? 'race_too_soon' : 'race_too_late',
      `--race-date must be ${earliestDate} to ${latestDate}, received ${raceDate}`,
    );
  }
  if (today < startDate) {
    throw new RefusedInputError(
      'invalid_arguments',
      `--today must be ${startDate} or later, received ${today}`,
    );
  }
}

async function printPlan(options: BuildPlanOptions): Promise<void> {
  assertDates(options);
  const { runsFile, metricsFile, eventsFile } = options;
  const plan = await replayPlan({
    ...options,
    today: options.today ?? options.startDate,
    reportedBase: getReportedBase(options),
    runs: runsFile ? readRunsFile(runsFile) : [],
    nights: metricsFile ? readMetricsFile(metricsFile) : [],
    actions: eventsFile ? readEventsFile(eventsFile) : [],
  });
  printJson({
    weeks: plan.weeks.filter(({ number }) => number > 0),
    sessions: plan.sessions.map(({ date, type, targetKm, status, workout, changeReason }) => ({
      date,
      type,
      targetKm,
      status,
      paceZone: workout.paceZone,
      workout: workout.name.key,
      changeReason,
    })),
  });
}

export function addBuildPlanCommand(program: Command): void {
  program
    .command('build-plan')
    .description('Saves a race, opens the app each morning up to --today, and prints the plan')
    .requiredOption('--distance <name>', RACE_DISTANCES.join(', '), parseDistance)
    .requiredOption('--start-date <date>', 'the day on which the race is saved', parseDate)
    .requiredOption('--race-date <date>', 'race day', parseDate)
    .option('--runs-file <path>', 'CSV with start, distance_km, duration_sec and avg_hr')
    .option('--weekly-km <km>', 'self-reported weekly distance', parseKm)
    .option('--longest-km <km>', 'self-reported longest recent run', parseKm)
    .option('--run-day-count <count>', 'run days a week', parseRunDayCount)
    .option('--metrics-file <path>', 'CSV with date, resting_hr, hrv_ms, hrv_method and sleep_min')
    .option('--events-file <path>', 'CSV with date and event')
    .option('--today <date>', 'the last morning; by default the start date', parseDate)
    .action(printPlan);
}
