import { readHealthImportState } from '@/db/healthImportQueries';
import { countImportedRuns } from '@/db/runQueries';
import type { HealthAccess, HealthStoreName } from '@/types/health';

import type { AccountServices } from '../appServices';

export interface HealthStatus {
  /** As of the last import. */
  access: HealthAccess;
  storeName: HealthStoreName;
  /** Imported runs that count, without manual runs. */
  runCount: number;
  /** Epoch milliseconds of the last import that read to the end. */
  lastImportAt: number | null;
  lastError: 'readFailed' | null;
}

export function readHealthStatus({
  db,
  health,
}: Pick<AccountServices, 'db' | 'health'>): HealthStatus {
  const { access, lastImportAt, lastError } = readHealthImportState(db);
  return {
    access,
    storeName: health.storeName,
    runCount: countImportedRuns(db),
    lastImportAt,
    lastError,
  };
}
