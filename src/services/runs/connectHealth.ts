import { updateHealthImportState } from '@/db/healthImportQueries';

import { importRuns, type ImportProgressListener, type ImportServices } from './importRuns';
import type { HealthStatus } from './readHealthStatus';

/** Shows the system's permission prompt, then imports. */
export async function connectHealth(
  services: ImportServices,
  onProgress?: ImportProgressListener,
): Promise<HealthStatus> {
  updateHealthImportState(services.db, { access: await services.health.requestAccess() });
  return importRuns(services, onProgress);
}
