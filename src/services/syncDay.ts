import type { AccountServices } from './appServices';
import { importNights } from './readiness/importNights';
import { importRuns } from './runs/importRuns';

/**
 * Brings the account up to date with the health store and the date. Runs come first, so that a
 * session is marked missed only after the health store has been read.
 */
export async function syncDay(
  services: AccountServices,
  onProgress?: (readCount: number) => void,
): Promise<void> {
  await importRuns(services, onProgress);
  await importNights(services);
}
