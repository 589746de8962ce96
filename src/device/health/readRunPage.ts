import { MS_PER_DAY } from '@/domain/calendar/localDate';
import type { RunRecording } from '@/domain/runs/types';
import type { RunPage } from '@/types/health';

/** Workouts a page. Each costs two more queries, and is analyzed on the JavaScript thread. */
export const PAGE_SIZE = 10;

/** A watch can sync a workout before its samples, and neither store then reports a change. */
const REREAD_MS = 2 * MS_PER_DAY;

export interface HistoryPage {
  recordings: RunRecording[];
  /** The start of the oldest workout read, run or not. Null where no older one remains. */
  oldestStartMs: number | null;
}

export interface ChangePage extends Omit<RunPage, 'cursor'> {
  changeToken: string;
}

/** What `readRunPage` needs of a health store. */
export interface RunSource {
  /** Identifies the permissions in force. The history is read again when it changes. */
  grantKey: string;
  createChangeToken(): Promise<string>;
  /** Reads up to `PAGE_SIZE` workouts between the two instants, newest first. */
  readHistory(sinceMs: number, beforeMs: number): Promise<HistoryPage>;
  /** Returns null where `changeToken` has expired. */
  readChanges(changeToken: string): Promise<ChangePage | null>;
}

interface Cursor {
  grantKey: string;
  changeToken: string;
  /** Where the read of the history continues. Null once it is complete. */
  beforeMs: number | null;
}

/** Pages through the history from `now` backwards, then through the changes made since that began. */
export async function readRunPage(
  source: RunSource,
  cursorText: string | null,
  now: number,
): Promise<RunPage> {
  const cursor: Cursor | null = cursorText === null ? null : JSON.parse(cursorText);
  if (cursor?.grantKey !== source.grantKey) return readFirstPage(source, now);
  if (cursor.beforeMs !== null) return readHistoryPage(source, cursor, cursor.beforeMs);

  const changes = await source.readChanges(cursor.changeToken);
  if (changes === null) return readFirstPage(source, now);
  const recent = changes.hasMore ? null : await source.readHistory(now - REREAD_MS, now);
  return {
    recordings: [...changes.recordings, ...(recent?.recordings ?? [])],
    deletedExternalIds: changes.deletedExternalIds,
    cursor: JSON.stringify({ ...cursor, changeToken: changes.changeToken }),
    hasMore: changes.hasMore,
  };
}

async function readFirstPage(source: RunSource, now: number): Promise<RunPage> {
  // The token comes first, so that a workout written during a long history read is not missed.
  const changeToken = await source.createChangeToken();
  const page = await readHistoryPage(
    source,
    { grantKey: source.grantKey, changeToken, beforeMs: now },
    now,
  );
  // HealthKit shows denied workouts as none. With no cursor kept, a later grant reads them all.
  return page.recordings.length === 0 && !page.hasMore ? { ...page, cursor: null } : page;
}

async function readHistoryPage(
  source: RunSource,
  cursor: Cursor,
  beforeMs: number,
): Promise<RunPage> {
  const { recordings, oldestStartMs } = await source.readHistory(0, beforeMs);
  // The next page includes `oldestStartMs` again, which another writer's workout can share.
  const nextBeforeMs = oldestStartMs === null ? null : Math.min(oldestStartMs + 1, beforeMs - 1);
  return {
    recordings,
    deletedExternalIds: [],
    cursor: JSON.stringify({ ...cursor, beforeMs: nextBeforeMs }),
    hasMore: nextBeforeMs !== null,
  };
}
