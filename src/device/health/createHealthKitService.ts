import type * as HealthKit from '@kingstinct/react-native-healthkit';

import type { RunRecording } from '@/domain/runs/types';
import type { Clock } from '@/types/clock';
import type { HealthAccess, HealthService } from '@/types/health';

import { readHealthKitNights, type HealthKitNightLibrary } from './readHealthKitNights';
import { NO_LIMIT, readHealthKitRun } from './readHealthKitRun';
import { PAGE_SIZE, readRunPage, type RunSource } from './readRunPage';

export type HealthKitLibrary = HealthKitNightLibrary &
  Pick<
    typeof HealthKit,
    | 'isHealthDataAvailable'
    | 'getRequestStatusForAuthorization'
    | 'requestAuthorization'
    | 'queryWorkoutSamples'
    | 'queryWorkoutSamplesWithAnchor'
  >;

interface HealthKitDependencies {
  clock: Clock;
  openUrl: (url: string) => Promise<void>;
}

const RUNNING: HealthKit.WorkoutActivityType.running = 37;
const SHOULD_REQUEST: HealthKit.AuthorizationRequestStatus.shouldRequest = 1;
const HEALTH_APP_URL = 'x-apple-health://';

const SLEEP_TYPE = 'HKCategoryTypeIdentifierSleepAnalysis';
const QUANTITY_TYPES = [
  'HKQuantityTypeIdentifierDistanceWalkingRunning',
  'HKQuantityTypeIdentifierHeartRate',
  'HKQuantityTypeIdentifierRestingHeartRate',
  'HKQuantityTypeIdentifierHeartRateVariabilitySDNN',
] as const;
const AUTHORIZATION = {
  toRead: ['HKWorkoutTypeIdentifier', ...QUANTITY_TYPES, SLEEP_TYPE],
} as const;

export function createHealthKitService(
  healthKit: HealthKitLibrary,
  { clock, openUrl }: HealthKitDependencies,
): HealthService {
  return {
    storeName: 'appleHealth',
    getAccess: () => getAccess(healthKit),
    async requestAccess() {
      if (healthKit.isHealthDataAvailable()) await healthKit.requestAuthorization(AUTHORIZATION);
      return getAccess(healthKit);
    },
    openSettings: () => openUrl(HEALTH_APP_URL),
    readRuns: (cursor) => readRunPage(createRunSource(healthKit), cursor, clock.now()),
    readNightSamples: (range) => readHealthKitNights(healthKit, range),
  };
}

/** HealthKit hides a denial of read access, so it is inferred from all six types being empty. */
async function getAccess(healthKit: HealthKitLibrary): Promise<HealthAccess> {
  if (!healthKit.isHealthDataAvailable()) return 'unavailable';
  const requestStatus = await healthKit.getRequestStatusForAuthorization(AUTHORIZATION);
  if (requestStatus === SHOULD_REQUEST) return 'notAsked';

  const [workouts, ...samples] = await Promise.all([
    healthKit.queryWorkoutSamples({ limit: 1 }),
    healthKit.queryCategorySamples(SLEEP_TYPE, { limit: 1 }),
    ...QUANTITY_TYPES.map((type) => healthKit.queryQuantitySamples(type, { limit: 1 })),
  ]);
  disposeWorkouts(workouts);
  return [workouts, ...samples].some(({ length }) => length > 0) ? 'granted' : 'denied';
}

function createRunSource(healthKit: HealthKitLibrary): RunSource {
  const filter = { workoutActivityType: RUNNING };
  return {
    // HealthKit does not disclose which types are granted.
    grantKey: '',
    // An anchored query returns the oldest first, so here it only supplies the newest anchor.
    async createChangeToken() {
      const result = await healthKit.queryWorkoutSamplesWithAnchor({ limit: NO_LIMIT, filter });
      disposeWorkouts(result.workouts);
      return result.newAnchor;
    },
    async readHistory(sinceMs, beforeMs) {
      const workouts = await healthKit.queryWorkoutSamples({
        limit: PAGE_SIZE,
        ascending: false,
        filter: { ...filter, date: { startDate: new Date(sinceMs), endDate: new Date(beforeMs) } },
      });
      const recordings = await readRecordings(healthKit, workouts);
      return { recordings, oldestStartMs: recordings[PAGE_SIZE - 1]?.start ?? null };
    },
    async readChanges(anchor) {
      const { workouts, deletedSamples, newAnchor } = await healthKit.queryWorkoutSamplesWithAnchor(
        {
          limit: PAGE_SIZE,
          anchor,
          filter,
        },
      );
      return {
        recordings: await readRecordings(healthKit, workouts),
        deletedExternalIds: deletedSamples.map(({ uuid }) => uuid),
        changeToken: newAnchor,
        hasMore: workouts.length + deletedSamples.length >= PAGE_SIZE,
      };
    },
  };
}

async function readRecordings(
  healthKit: HealthKitLibrary,
  workouts: readonly HealthKit.WorkoutProxyTyped[],
): Promise<RunRecording[]> {
  try {
    const recordings: RunRecording[] = [];
    for (const workout of workouts) recordings.push(await readHealthKitRun(healthKit, workout));
    return recordings;
  } finally {
    disposeWorkouts(workouts);
  }
}

function disposeWorkouts(workouts: readonly HealthKit.WorkoutProxyTyped[]): void {
  for (const workout of workouts) workout.dispose();
}
