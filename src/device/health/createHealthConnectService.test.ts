import { createFakeClock } from '@dev/clock-fake';
import type { GetChangesResults, RecordResult, RecordType } from 'react-native-health-connect';
import type { AppStateStatus } from 'react-native';
import { expect, it, vi } from 'vitest';

import {
  createHealthConnectService,
  type HealthConnectLibrary,
} from './createHealthConnectService';
import type { ExerciseSession } from './readHealthConnectRun';

const START_MS = Date.parse('2027-01-10T21:30:00Z');
const DAY_SEC = 86_400;
const NO_CHANGES: GetChangesResults = {
  upsertionChanges: [],
  deletionChanges: [],
  nextChangesToken: 'token',
  changesTokenExpired: false,
  hasMore: false,
};

type Records = { [Type in 'ExerciseSession' | 'Distance' | 'HeartRate']?: RecordResult<Type>[] };

function toTime(elapsedSec: number) {
  return new Date(START_MS + elapsedSec * 1000).toISOString();
}

function createInterval(startSec: number, endSec: number, dataOrigin = 'watch') {
  return {
    startTime: toTime(startSec),
    endTime: toTime(endSec),
    metadata: { id: `id${startSec}`, dataOrigin },
  };
}

function createSession(overrides: Partial<ExerciseSession> = {}, startSec = 0): ExerciseSession {
  return { ...createInterval(startSec, startSec + 3300), exerciseType: 56, ...overrides };
}

function createDistance(startSec: number, endSec: number, inMeters: number, dataOrigin?: string) {
  return {
    ...createInterval(startSec, endSec, dataOrigin),
    distance: { inMeters },
  } as RecordResult<'Distance'>;
}

function createFakeAppState() {
  const listeners = new Set<(state: AppStateStatus) => void>();
  return {
    currentState: 'active' as AppStateStatus,
    addEventListener(_type: string, listener: (state: AppStateStatus) => void) {
      listeners.add(listener);
      return { remove: () => void listeners.delete(listener) };
    },
    setState(state: AppStateStatus) {
      this.currentState = state;
      listeners.forEach((listener) => listener(state));
    },
  };
}

function createService(
  records: Records,
  grantedTypes: RecordType[] = ['ExerciseSession', 'Distance', 'HeartRate'],
) {
  const appState = createFakeAppState();
  const healthConnect = {
    getSdkStatus: vi.fn<HealthConnectLibrary['getSdkStatus']>(async () => 3),
    initialize: vi.fn<HealthConnectLibrary['initialize']>(async () => true),
    openHealthConnectSettings: vi.fn<HealthConnectLibrary['openHealthConnectSettings']>(),
    requestPermission: vi.fn<HealthConnectLibrary['requestPermission']>(async () => []),
    getGrantedPermissions: vi.fn<HealthConnectLibrary['getGrantedPermissions']>(async () =>
      grantedTypes.map((recordType) => ({ accessType: 'read', recordType })),
    ),
    getChanges: vi.fn<HealthConnectLibrary['getChanges']>(async () => NO_CHANGES),
    // Pages hold two records by default, and end with an empty token as on Android 13.
    readRecords: vi.fn<HealthConnectLibrary['readRecords']>(async (type, options) => {
      const { timeRangeFilter: range, dataOriginFilter, pageSize = 2, pageToken = '0' } = options;
      if (!grantedTypes.includes(type) || range.operator !== 'between')
        throw new Error(`Rejected read of ${type}`);
      if (appState.currentState === 'background') return { records: [] };
      const matches = (records[type as keyof Records] ?? [])
        .filter(({ startTime }) => startTime >= range.startTime && startTime < range.endTime)
        .filter(({ metadata }) => dataOriginFilter?.includes(metadata?.dataOrigin ?? '') ?? true);
      if (options.ascendingOrder === false) matches.reverse();
      const endIndex = Number(pageToken) + pageSize;
      return {
        records: matches.slice(Number(pageToken), endIndex) as never,
        pageToken: endIndex < matches.length ? String(endIndex) : '',
      };
    }),
  };
  const clock = createFakeClock('Europe/London', () => Date.parse(toTime(20 * DAY_SEC)));
  return {
    healthConnect,
    appState,
    service: createHealthConnectService(healthConnect as HealthConnectLibrary, clock, appState),
  };
}

it('requests six record types and the history', async () => {
  const { healthConnect, service } = createService({});
  await service.requestAccess();
  expect(healthConnect.requestPermission).toHaveBeenCalledWith(
    [
      'ExerciseSession',
      'Distance',
      'HeartRate',
      'RestingHeartRate',
      'HeartRateVariabilityRmssd',
      'SleepSession',
      'ReadHealthDataHistory',
    ].map((recordType) => ({ accessType: 'read', recordType })),
  );
});

it.each([1, 2])('reports SDK status %s as unavailable', async (status) => {
  const { healthConnect, service } = createService({});
  healthConnect.getSdkStatus.mockResolvedValue(status);
  expect(await service.requestAccess()).toBe('unavailable');
});

it('reports a grant without exercise as denied', async () => {
  expect(await createService({}, ['HeartRate']).service.requestAccess()).toBe('denied');
});

it('maps the offset, pauses and heart rate', async () => {
  const session = createSession({
    startZoneOffset: { id: '+03:00', totalSeconds: 10_800 },
    segments: [{ ...createInterval(600, 900), segmentType: 39, repetitions: 0 }],
  });
  const heartRate = {
    ...createInterval(0, 60),
    samples: [{ time: toTime(30), beatsPerMinute: 150 }],
  };
  const { service } = createService({ ExerciseSession: [session], HeartRate: [heartRate] });
  expect((await service.readRuns(null)).recordings).toMatchObject([
    {
      externalId: 'id0',
      utcOffsetMin: 180,
      durationSec: 3000,
      elapsedSec: 3300,
      heartRateSamples: [{ elapsedSec: 30, bpm: 150 }],
    },
  ]);
});

it("sums every page of the session's own distance, without the phone's", async () => {
  const Distance = [
    createDistance(0, 3300, 9600, 'phone'),
    createDistance(0, 1000, 3000),
    createDistance(1000, 2000, 3000),
    createDistance(2000, 3300, 4000),
  ];
  const { service } = createService({ ExerciseSession: [createSession()], Distance });
  expect((await service.readRuns(null)).recordings[0].distanceKm).toBe(10);
});

it('reads a treadmill run without distance', async () => {
  const { service } = createService({ ExerciseSession: [createSession({ exerciseType: 57 })] });
  expect((await service.readRuns(null)).recordings).toMatchObject([
    { externalId: 'id0', distanceKm: 0 },
  ]);
});

it('does not read a walk', async () => {
  const { service } = createService({ ExerciseSession: [createSession({ exerciseType: 79 })] });
  expect((await service.readRuns(null)).recordings).toEqual([]);
});

it('continues past a page that holds only walks', async () => {
  const walks = Array.from({ length: 10 }, (_, index) =>
    createSession({ exerciseType: 79 }, (index + 1) * DAY_SEC),
  );
  const { service } = createService({ ExerciseSession: [createSession(), ...walks] });
  const firstPage = await service.readRuns(null);
  expect(firstPage).toMatchObject({ recordings: [], hasMore: true });
  expect(await service.readRuns(firstPage.cursor)).toMatchObject({
    recordings: [{ externalId: 'id0' }],
    hasMore: false,
  });
});

it('reads the history again once distance is granted', async () => {
  const grantedTypes: RecordType[] = ['ExerciseSession'];
  const { service } = createService(
    { ExerciseSession: [createSession()], Distance: [createDistance(0, 3300, 10_000)] },
    grantedTypes,
  );
  const { cursor } = await service.readRuns(null);
  grantedTypes.push('Distance');
  expect((await service.readRuns(cursor)).recordings).toMatchObject([{ distanceKm: 10 }]);
});

it('falls back to 30 days when the history permission is missing', async () => {
  const { healthConnect, service } = createService({
    ExerciseSession: [createSession({}, -20 * DAY_SEC), createSession()],
  });
  healthConnect.readRecords.mockRejectedValueOnce(
    Object.assign(new Error('SecurityException'), { code: 'PERMISSION_ERROR' }),
  );
  expect((await service.readRuns(null)).recordings).toMatchObject([{ externalId: 'id0' }]);
});

it('rejects on a quota error', async () => {
  const { healthConnect, service } = createService({});
  healthConnect.readRecords.mockRejectedValueOnce(
    Object.assign(new Error('Rate limited'), { code: 'UNDERLYING_ERROR' }),
  );
  await expect(service.readRuns(null)).rejects.toThrow('Rate limited');
});

it('reads new runs, deletions and runs corrected to walks from the changes', async () => {
  const { healthConnect, service } = createService({ ExerciseSession: [createSession()] });
  const { cursor } = await service.readRuns(null);
  healthConnect.getChanges.mockResolvedValue({
    ...NO_CHANGES,
    upsertionChanges: [createSession({}, 5), createSession({ exerciseType: 79 })].map(
      (session) => ({
        record: { ...session, recordType: 'ExerciseSession' },
      }),
    ),
    deletionChanges: [{ recordId: 'deleted' }],
  });
  expect(await service.readRuns(cursor)).toMatchObject({
    recordings: [{ externalId: 'id5' }],
    deletedExternalIds: ['deleted', 'id0'],
  });
  expect(healthConnect.getChanges).toHaveBeenLastCalledWith({ changesToken: 'token' });
});

it('reads the history again when the token has expired', async () => {
  const { healthConnect, service } = createService({ ExerciseSession: [createSession()] });
  const { cursor } = await service.readRuns(null);
  healthConnect.getChanges.mockResolvedValueOnce({ ...NO_CHANGES, changesTokenExpired: true });
  expect((await service.readRuns(cursor)).recordings).toHaveLength(1);
});

it('reads a page again when the app entered the background during it', async () => {
  const { healthConnect, appState, service } = createService({
    ExerciseSession: [createSession()],
  });
  healthConnect.getChanges.mockImplementationOnce(async () => {
    appState.setState('background');
    setTimeout(() => appState.setState('active'));
    return NO_CHANGES;
  });
  expect((await service.readRuns(null)).recordings).toMatchObject([{ externalId: 'id0' }]);
});

it('defers a read until the app is in the foreground', async () => {
  const { appState, service } = createService({ ExerciseSession: [createSession()] });
  appState.setState('background');
  setTimeout(() => appState.setState('active'));
  expect((await service.readRuns(null)).recordings).toMatchObject([{ externalId: 'id0' }]);
});

it.each([
  { order: 'deleted and then inserted', storedSessions: [createSession()], expectedIds: [] },
  { order: 'inserted and then deleted', storedSessions: [], expectedIds: ['id0'] },
])(
  'reports $expectedIds as deleted for a session that was $order',
  async ({ storedSessions, expectedIds }) => {
    const { healthConnect, service } = createService({
      ExerciseSession: [...storedSessions, createSession({}, DAY_SEC)],
    });
    const { cursor } = await service.readRuns(null);
    healthConnect.getChanges.mockResolvedValue({
      ...NO_CHANGES,
      upsertionChanges: [{ record: { ...createSession(), recordType: 'ExerciseSession' } }],
      deletionChanges: [{ recordId: 'id0' }],
    });
    expect((await service.readRuns(cursor)).deletedExternalIds).toEqual(expectedIds);
  },
);
