import type { Command } from 'commander';

import type { DayCheck } from '@/domain/readiness/types';
import { importNights } from '@/services/readiness/importNights';
import { readReadiness } from '@/services/readiness/readReadiness';
import { connectHealth } from '@/services/runs/connectHealth';

import type { FakeNight } from '../nights-fake';
import { createTestServices } from '../testing/createTestServices';
import { printJson } from './output';
import { readMetricsFile } from './readMetricsFile';

type DatedReadiness = Pick<DayCheck, 'date' | 'readiness'>;

export function addComputeReadinessCommand(program: Command): void {
  program
    .command('compute-readiness')
    .description('Imports each night on its morning and prints the readiness of every date')
    .requiredOption('--metrics-file <path>', 'CSV: date, resting_hr, hrv_ms, hrv_method, sleep_min')
    .action(async ({ metricsFile }: { metricsFile: string }) => {
      printJson(await replayNights(readMetricsFile(metricsFile)));
    });
}

async function replayNights(nights: FakeNight[]): Promise<DatedReadiness[]> {
  const services = await createTestServices();
  await connectHealth(services);
  const results: DatedReadiness[] = [];
  for (const night of nights) {
    services.clock.setDate(night.date);
    services.health.addNights([night]);
    await importNights(services);
    results.push({ date: night.date, readiness: readReadiness(services).readiness });
  }
  return results;
}
