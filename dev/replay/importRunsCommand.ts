import type { Command } from 'commander';

import { listRunSummaries } from '@/db/runQueries';
import { MS_PER_SECOND, MS_PER_DAY, toLocalDate } from '@/domain/calendar/localDate';
import { MAX_RUN_SEC } from '@/domain/runs/plausibility';
import type { RunSummary } from '@/domain/runs/types';
import { connectHealth } from '@/services/runs/connectHealth';

import type { FakeRun } from '../runs/fakeRun';
import { createTestServices } from '../testing/createTestServices';
import { printJson } from './output';
import { readRunsFile } from './readRunsFile';

export function addImportRunsCommand(program: Command): void {
  program
    .command('import-runs')
    .description('Imports a run history and prints the runs that count')
    .requiredOption('--runs-file <path>', 'CSV with start, distance_km, duration_sec and avg_hr')
    .action(async ({ runsFile }: { runsFile: string }) => {
      const runs = await importHistory(readRunsFile(runsFile));
      printJson({
        runs: runs.map(({ date, distanceKm, durationSec, avgHr }) => ({
          date,
          distanceKm,
          durationSec,
          avgHr,
        })),
      });
    });
}

async function importHistory(history: FakeRun[]): Promise<RunSummary[]> {
  const services = await createTestServices();
  const { db, clock, health } = services;
  const starts = history.map(({ start }) => start);
  const firstStart = starts.reduce((left, right) => Math.min(left, right), clock.now());
  const lastStart = starts.reduce((left, right) => Math.max(left, right), clock.now());
  clock.setNow(lastStart + MAX_RUN_SEC * MS_PER_SECOND);
  health.addRuns(history);
  await connectHealth(services);
  return listRunSummaries(db, toLocalDate(firstStart - MS_PER_DAY, 0), toLocalDate(clock.now(), 0));
}
