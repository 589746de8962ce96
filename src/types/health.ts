import type { RunRecording } from '@/domain/runs/types';

import type { NightReader } from './nights';

export type HealthStoreName = 'appleHealth' | 'healthConnect';

/** `unavailable`: the phone has no health store, or its store needs an update. */
export type HealthAccess = 'unavailable' | 'notAsked' | 'denied' | 'granted';

export interface RunPage {
  /** New and changed running workouts. A page can repeat a recording of an earlier page. */
  recordings: RunRecording[];
  deletedExternalIds: string[];
  /** Opaque position after this page, for the next `readRuns` call. Null starts again. */
  cursor: string | null;
  hasMore: boolean;
}

export interface HealthService extends NightReader {
  storeName: HealthStoreName;
  /** Asks for read access to workouts, distance, heart rate, resting heart rate, HRV and sleep. */
  requestAccess(): Promise<HealthAccess>;
  /** Shows no prompt. A store that cannot tell `denied` from `notAsked` returns `notAsked`. */
  getAccess(): Promise<HealthAccess>;
  /** Opens the system screen where the runner changes the app's access. */
  openSettings(): Promise<void>;
  /** A null `cursor` reads the whole history, newest first. Later calls read what changed. */
  readRuns(cursor: string | null): Promise<RunPage>;
}
