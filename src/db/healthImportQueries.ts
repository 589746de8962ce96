import type { AppDatabase } from './database';
import { healthImport } from './schema/runs';

export type HealthImportState = Omit<typeof healthImport.$inferSelect, 'id'>;

const ROW_ID = 1;
const INITIAL_STATE: HealthImportState = {
  access: 'notAsked',
  cursor: null,
  lastImportAt: null,
  lastError: null,
};

export function readHealthImportState(db: AppDatabase): HealthImportState {
  return db.select().from(healthImport).get() ?? INITIAL_STATE;
}

export function updateHealthImportState(db: AppDatabase, values: Partial<HealthImportState>): void {
  db.insert(healthImport)
    .values({ id: ROW_ID, ...values })
    .onConflictDoUpdate({ target: healthImport.id, set: values })
    .run();
}
