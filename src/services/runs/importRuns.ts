import type { AppDatabase } from '@/db/database';
import {
  readHealthImportState,
  updateHealthImportState,
  type HealthImportState,
} from '@/db/healthImportQueries';

import type { AccountServices } from '../appServices';
import { applyPlanInput } from '../plan/applyPlanInput';
import { readHealthStatus, type HealthStatus } from './readHealthStatus';
import { removeRecording, storeRecording } from './storeRecordings';

export type ImportServices = Pick<AccountServices, 'db' | 'clock' | 'health'>;

/** Called after each stored page with the number of recordings read so far. */
export type ImportProgressListener = (readCount: number) => void;

const latestImports = new WeakMap<AppDatabase, Promise<HealthStatus>>();

/**
 * Imports what changed in the health store, then updates the plan once. It shows no prompt. A
 * failed read is reported as `lastError`, and the next call resumes after the last stored page.
 */
export function importRuns(
  services: ImportServices,
  onProgress?: ImportProgressListener,
): Promise<HealthStatus> {
  // Imports share one cursor, so a call waits for the one before it.
  const previousImport = Promise.allSettled([latestImports.get(services.db)]);
  const latestImport = previousImport.then(async () => {
    const outcome = await importPages(services, onProgress);
    applyPlanInput(services, (tx) => updateHealthImportState(tx, outcome));
    return readHealthStatus(services);
  });
  latestImports.set(services.db, latestImport);
  return latestImport;
}

async function importPages(
  { db, clock, health }: ImportServices,
  onProgress: ImportProgressListener | undefined,
): Promise<Partial<HealthImportState>> {
  const state = readHealthImportState(db);
  const access = await health.getAccess().catch(() => null);
  if (access === null) return { lastError: 'readFailed' };
  if (access !== 'granted') {
    const wasAsked = state.access === 'granted' || state.access === 'denied';
    return { access: access === 'notAsked' && wasAsked ? 'denied' : access, lastError: null };
  }

  let { cursor } = state;
  let readCount = 0;
  while (true) {
    const page = await health.readRuns(cursor).catch(() => null);
    if (page === null) return { access, lastError: 'readFailed' };
    db.transaction((tx) => {
      for (const recording of page.recordings) storeRecording(tx, recording, clock.getTimeZone());
      for (const externalId of page.deletedExternalIds) removeRecording(tx, externalId);
      updateHealthImportState(tx, { access, cursor: page.cursor });
    });
    cursor = page.cursor;
    readCount += page.recordings.length;
    onProgress?.(readCount);
    if (!page.hasMore) return { access, lastImportAt: clock.now(), lastError: null };
    await yieldToEventLoop();
  }
}

function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}
