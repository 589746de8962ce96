import type * as HealthConnect from 'react-native-health-connect';

import { MS_PER_DAY } from '@/domain/calendar/localDate';
import type { RunRecording } from '@/domain/runs/types';
import type { Clock } from '@/types/clock';
import type { HealthAccess, HealthService } from '@/types/health';

import { listReadableTypes } from './listReadableTypes';
import { toTimeRangeFilter } from './readAllRecords';
import { readHealthConnectNights, type HealthConnectNightLibrary } from './readHealthConnectNights';
import { getSessionId, readHealthConnectRun, type ExerciseSession } from './readHealthConnectRun';
import { readInForeground, type AppStateSource } from './readInForeground';
import { PAGE_SIZE, readRunPage, type RunSource } from './readRunPage';

export type HealthConnectLibrary = HealthConnectNightLibrary &
  Pick<
    typeof HealthConnect,
    'getSdkStatus' | 'initialize' | 'requestPermission' | 'getChanges' | 'openHealthConnectSettings'
  >;

const SDK_AVAILABLE = 3;
/** ExerciseType: running and treadmill running. */
const RUN_EXERCISE_TYPES: ReadonlySet<number> = new Set([56, 57]);
/** How far back a read may go without the history permission. */
const DEFAULT_HISTORY_MS = 30 * MS_PER_DAY;

const RUN_TYPES = ['ExerciseSession', 'Distance', 'HeartRate'] as const;
const NIGHT_TYPES = ['RestingHeartRate', 'HeartRateVariabilityRmssd', 'SleepSession'] as const;

export function createHealthConnectService(
  healthConnect: HealthConnectLibrary,
  clock: Clock,
  appState: AppStateSource,
): HealthService {
  async function initializeClient(): Promise<boolean> {
    return (await healthConnect.getSdkStatus()) === SDK_AVAILABLE && healthConnect.initialize();
  }

  async function listGrantedRunTypes(): Promise<string[]> {
    const readableTypes = await listReadableTypes(healthConnect);
    return RUN_TYPES.filter((type) => readableTypes.includes(type));
  }

  async function getAccess(accessWithoutGrant: HealthAccess): Promise<HealthAccess> {
    if (!(await initializeClient())) return 'unavailable';
    return (await listGrantedRunTypes()).includes('ExerciseSession')
      ? 'granted'
      : accessWithoutGrant;
  }

  return {
    storeName: 'healthConnect',
    getAccess: () => getAccess('notAsked'),
    async requestAccess() {
      if (!(await initializeClient())) return 'unavailable';
      await healthConnect.requestPermission([
        ...[...RUN_TYPES, ...NIGHT_TYPES].map((recordType) => ({
          accessType: 'read' as const,
          recordType,
        })),
        { accessType: 'read', recordType: 'ReadHealthDataHistory' },
      ]);
      return getAccess('denied');
    },
    openSettings: async () => healthConnect.openHealthConnectSettings(),
    // A read in the background is refused or returns no records, which would end the history early.
    readRuns: (cursor) =>
      readInForeground(appState, async () => {
        await healthConnect.initialize();
        const now = clock.now();
        const source = createRunSource(healthConnect, await listGrantedRunTypes(), now);
        return readRunPage(source, cursor, now);
      }),
    readNightSamples: (range) =>
      readInForeground(appState, async () => {
        await healthConnect.initialize();
        return readHealthConnectNights(healthConnect, range);
      }),
  };
}

function createRunSource(
  healthConnect: HealthConnectLibrary,
  grantedTypes: string[],
  now: number,
): RunSource {
  async function readRecordings(sessions: ExerciseSession[]): Promise<RunRecording[]> {
    const recordings: RunRecording[] = [];
    for (const session of sessions.filter(isRun)) {
      recordings.push(await readHealthConnectRun(healthConnect, session, grantedTypes));
    }
    return recordings;
  }

  return {
    grantKey: grantedTypes.join(),
    async createChangeToken() {
      return (await healthConnect.getChanges({ recordTypes: ['ExerciseSession'] }))
        .nextChangesToken;
    },
    async readHistory(sinceMs, beforeMs) {
      // The library never reports the history permission, so only a rejected read shows its absence.
      const sessions = await readSessions(healthConnect, sinceMs, beforeMs).catch(
        (error: unknown) => {
          if (!isPermissionError(error)) throw error;
          return readSessions(healthConnect, Math.max(sinceMs, now - DEFAULT_HISTORY_MS), beforeMs);
        },
      );
      const oldestSession = sessions[PAGE_SIZE - 1];
      return {
        recordings: await readRecordings(sessions),
        oldestStartMs: oldestSession ? Date.parse(oldestSession.startTime) : null,
      };
    },
    async readChanges(changesToken) {
      const changes = await healthConnect.getChanges({ changesToken });
      if (changes.changesTokenExpired) return null;
      const sessions = changes.upsertionChanges.flatMap(({ record }) =>
        record.recordType === 'ExerciseSession' ? record : [],
      );
      const deletedIds = changes.deletionChanges.map(({ recordId }) => recordId);
      // A writer can delete a record and insert it under the same id. The library drops the order.
      const reinsertedIds = await listStoredIds(
        healthConnect,
        sessions.filter((session) => deletedIds.includes(getSessionId(session))),
      );
      return {
        recordings: await readRecordings(sessions),
        deletedExternalIds: [
          ...deletedIds.filter((id) => !reinsertedIds.includes(id)),
          // Records are editable here: a run can be corrected to a walk.
          ...sessions.filter((session) => !isRun(session)).map(getSessionId),
        ],
        changeToken: changes.nextChangesToken,
        hasMore: changes.hasMore,
      };
    },
  };
}

async function readSessions(
  healthConnect: HealthConnectLibrary,
  startMs: number,
  endMs: number,
): Promise<ExerciseSession[]> {
  if (startMs >= endMs) return [];
  const { records } = await healthConnect.readRecords('ExerciseSession', {
    timeRangeFilter: toTimeRangeFilter({ startMs, endMs }),
    ascendingOrder: false,
    pageSize: PAGE_SIZE,
  });
  return records;
}

/** Lists the ids of the stored sessions within the time span of any of `sessions`. */
async function listStoredIds(
  healthConnect: HealthConnectLibrary,
  sessions: ExerciseSession[],
): Promise<string[]> {
  const pages = await Promise.all(
    sessions.map(({ startTime, endTime }) =>
      readSessions(healthConnect, Date.parse(startTime), Date.parse(endTime)),
    ),
  );
  return pages.flat().map(getSessionId);
}

function isRun({ exerciseType }: ExerciseSession): boolean {
  return RUN_EXERCISE_TYPES.has(exerciseType);
}

function isPermissionError(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'PERMISSION_ERROR';
}
