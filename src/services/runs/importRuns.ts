import type { AppDatabase } from '@/db/database';
import {
  readHealthImportState,
  updateHealthImportState,
  type HealthImportState,
} from '@/db/healthImportQueries';
import type { RunPage } from '@/types/health';

import type { AccountServices } from '../appServices';
import { applyPlanInput } from '../plan/applyPlanInput';
import { readHealthStatus, type HealthStatus } from './readHealthStatus';
import { removeRecording, storeRecording } from './storeRecordings';

export type ImportServices = Pick<AccountServices, 'db' | 'clock' | 'health'>;

/** Called after each stored page with the number of recordings read so far. */
export type ImportProgressListener = (readCount: number) => void;

/** Recordings stored between two yields, few enough that a tap is answered during an import. */
const BATCH_SIZE = 5;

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
    applyPlanInput(services, (transaction) => updateHealthImportState(transaction, outcome));
    return readHealthStatus(services);
  });
  latestImports.set(services.db, latestImport);
  return latestImport;
}

async function importPages(
  services: ImportServices,
  onProgress: ImportProgressListener | undefined,
): Promise<Partial<HealthImportState>> {
  const { db, clock, health } = services;
  const state = readHealthImportState(db);
  const access = await health.getAccess().catch(() => null);
  if (access === null) return { lastError: 'readFailed' };
  if (access !== 'granted') {
    const wasAsked = state.access === 'granted' || state.access === 'denied';
    return { access: access === 'notAsked' && wasAsked ? 'denied' : access, lastError: null };
  }

  let { cursor } = state;
  const readExternalIds = new Set<string>();
  while (true) {
    const page = await health.readRuns(cursor).catch(() => null);
    if (page === null) return { access, lastError: 'readFailed' };
    await storePage(services, page);
    cursor = page.cursor;
    for (const { externalId } of page.recordings) readExternalIds.add(externalId);
    onProgress?.(readExternalIds.size);
    if (!page.hasMore) return { access, lastImportAt: clock.now(), lastError: null };
    await yieldToEventLoop();
  }
}

/** The cursor moves last, so an interrupted page is read again. */
async function storePage({ db, clock }: ImportServices, page: RunPage): Promise<void> {
  for (let startIndex = 0; startIndex < page.recordings.length; startIndex += BATCH_SIZE) {
    if (startIndex > 0) await yieldToEventLoop();
    const batch = page.recordings.slice(startIndex, startIndex + BATCH_SIZE);
    db.transaction((transaction) => {
      for (const recording of batch) storeRecording(transaction, recording, clock.getTimeZone());
    });
  }
  db.transaction((transaction) => {
    for (const externalId of page.deletedExternalIds) removeRecording(transaction, externalId);
    updateHealthImportState(transaction, { access: 'granted', cursor: page.cursor });
  });
}

function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}
