import { desc, eq, lt } from 'drizzle-orm';

import type { AppDatabase } from './database';
import { formChecks } from './schema/formChecks';

export type FormCheck = typeof formChecks.$inferSelect;

export function insertFormCheck(db: AppDatabase, formCheck: FormCheck): void {
  db.insert(formChecks).values(formCheck).run();
}

export function getFormCheck(db: AppDatabase, id: string): FormCheck | undefined {
  return db.select().from(formChecks).where(eq(formChecks.id, id)).get();
}

/** Newest first. With `beforeMs`, only the checks created before that instant. */
export function listFormChecks(db: AppDatabase, limit: number, beforeMs?: number): FormCheck[] {
  return db
    .select()
    .from(formChecks)
    .where(beforeMs === undefined ? undefined : lt(formChecks.createdAt, beforeMs))
    .orderBy(desc(formChecks.createdAt))
    .limit(limit)
    .all();
}

export function deleteFormCheckRow(db: AppDatabase, id: string): void {
  db.delete(formChecks).where(eq(formChecks.id, id)).run();
}
