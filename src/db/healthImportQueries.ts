import { SINGLE_ROW_ID, type AppDatabase } from './database';
import { healthImport } from './schema/runs';

export type HealthImportState = Omit<typeof healthImport.$inferSelect, 'id'>;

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
    .values({ id: SINGLE_ROW_ID, ...values })
    .onConflictDoUpdate({ target: healthImport.id, set: values })
    .run();
}
