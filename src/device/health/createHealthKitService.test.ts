import { createFakeClock } from '@dev/clock-fake';
import type { WorkoutProxyTyped } from '@kingstinct/react-native-healthkit';
import { expect, it, vi } from 'vitest';

import { createHealthKitService, type HealthKitLibrary } from './createHealthKitService';

const START_MS = Date.parse('2027-01-10T21:30:00Z');
const DAY_SEC = 86_400;

function toDate(elapsedSec: number) {
  return new Date(START_MS + elapsedSec * 1000);
}

function createWorkout(overrides: Partial<WorkoutProxyTyped> = {}, startSec = 0) {
  return {
    uuid: `workout${startSec}`,
    workoutActivityType: 37,
    startDate: toDate(startSec),
    endDate: toDate(startSec + 3300),
    duration: { unit: 's', quantity: 3000 },
    totalDistance: { unit: 'meters', quantity: 10_000 },
    metadata: {},
    getStatistic: async () => undefined,
    dispose: vi.fn(),
    ...overrides,
  } as WorkoutProxyTyped;
}

/** `workouts` is in insertion order, and an anchor is an index into it. */
function createService(workouts: WorkoutProxyTyped[]) {
  const healthKit = {
    isHealthDataAvailable: vi.fn<HealthKitLibrary['isHealthDataAvailable']>(() => true),
    getRequestStatusForAuthorization: vi.fn<HealthKitLibrary['getRequestStatusForAuthorization']>(
      async () => 2,
    ),
    requestAuthorization: vi.fn<HealthKitLibrary['requestAuthorization']>(async () => true),
    queryCategorySamples: vi.fn<HealthKitLibrary['queryCategorySamples']>(async () => []),
    queryQuantitySamples: vi.fn<HealthKitLibrary['queryQuantitySamples']>(async () => []),
    queryWorkoutSamples: vi.fn<HealthKitLibrary['queryWorkoutSamples']>(async ({ filter, limit }) =>
      workouts
        .filter(
          ({ workoutActivityType }) =>
            !filter || workoutActivityType === filter.workoutActivityType,
        )
        .filter(({ startDate }) => startDate < (filter?.date?.endDate ?? Infinity))
        .filter(({ endDate }) => endDate >= (filter?.date?.startDate ?? 0))
        .sort((left, right) => right.startDate.getTime() - left.startDate.getTime())
        .slice(0, limit),
    ),
    queryWorkoutSamplesWithAnchor: vi.fn<HealthKitLibrary['queryWorkoutSamplesWithAnchor']>(
      async ({ anchor = '0', limit }) => {
        const page = workouts.slice(Number(anchor)).slice(0, limit || undefined);
        return {
          workouts: page,
          deletedSamples: [],
          newAnchor: String(Number(anchor) + page.length),
        };
      },
    ),
  };
  const clock = createFakeClock('Europe/London', () => toDate(30 * DAY_SEC).getTime());
  const service = createHealthKitService(healthKit as HealthKitLibrary, {
    clock,
    openUrl: vi.fn(),
  });

  async function readAllPages(firstCursor: string | null = null) {
    const pages = [await service.readRuns(firstCursor)];
    while (pages[0].hasMore) pages.unshift(await service.readRuns(pages[0].cursor));
    const { cursor } = pages[0];
    const recordings = pages.reverse().flatMap((page) => page.recordings);
    return {
      cursor,
      recordings,
      externalIds: [...new Set(recordings.map(({ externalId }) => externalId))],
    };
  }
  return { healthKit, service, readAllPages };
}

it('requests read access to six types, and no write access', async () => {
  const { healthKit, service } = createService([]);
  await service.requestAccess();
  expect(healthKit.requestAuthorization).toHaveBeenCalledWith({
    toRead: [
      'HKWorkoutTypeIdentifier',
      'HKQuantityTypeIdentifierDistanceWalkingRunning',
      'HKQuantityTypeIdentifierHeartRate',
      'HKQuantityTypeIdentifierRestingHeartRate',
      'HKQuantityTypeIdentifierHeartRateVariabilitySDNN',
      'HKCategoryTypeIdentifierSleepAnalysis',
    ],
  });
});

it('reports a device without HealthKit as unavailable', async () => {
  const { healthKit, service } = createService([]);
  healthKit.isHealthDataAvailable.mockReturnValue(false);
  expect(await service.requestAccess()).toBe('unavailable');
});

it('makes no query before the prompt', async () => {
  const { healthKit, service } = createService([]);
  healthKit.getRequestStatusForAuthorization.mockResolvedValue(1);
  expect(await service.getAccess()).toBe('notAsked');
  expect(healthKit.queryWorkoutSamples).not.toHaveBeenCalled();
});

it.each([
  ['denied', []],
  ['granted', [createWorkout()]],
])('infers %s from the presence of data', async (access, workouts) => {
  expect(await createService(workouts).service.getAccess()).toBe(access);
});

it('maps totals, pauses and the time zone', async () => {
  const events = [1, 5, 2].map((type, index) => ({
    type,
    startDate: toDate(600 + 150 * index),
    endDate: toDate(0),
  }));
  const workout = createWorkout({ events, metadata: { HKTimeZone: 'Europe/Istanbul' } });
  expect((await createService([workout]).readAllPages()).recordings).toMatchObject([
    {
      utcOffsetMin: 180,
      distanceKm: 10,
      durationSec: 3000,
      elapsedSec: 3300,
      pauses: [{ startSec: 600, endSec: 900 }],
    },
  ]);
});

it('ignores an unknown time zone', async () => {
  const workout = createWorkout({ metadata: { HKTimeZone: 'Mars/Olympus' } });
  expect((await createService([workout]).readAllPages()).recordings[0].utcOffsetMin).toBeNull();
});

it('gives an indoor workout without distance 0 km', async () => {
  const workout = createWorkout({ totalDistance: undefined });
  expect((await createService([workout]).readAllPages()).recordings[0].distanceKm).toBe(0);
});

it('reads the step count from the statistics of the workout', async () => {
  const getStatistic = async () => ({
    sumQuantity: { unit: 'count', quantity: 8500 },
    sources: [],
  });
  expect(
    (await createService([createWorkout({ getStatistic })]).readAllPages()).recordings[0].stepCount,
  ).toBe(8500);
});

it("reads only the workout's own distance, in metres, with heart rate of any source", async () => {
  const { healthKit, readAllPages } = createService([createWorkout({ totalDistance: undefined })]);
  healthKit.queryQuantitySamples.mockImplementation(async (_, { unit, filter }) => {
    const distances = filter?.workout ? [10_000] : [10_000, 9600];
    const quantities = unit === 'm' ? distances : [150];
    return quantities.map((quantity) => ({
      startDate: toDate(5),
      endDate: toDate(3300),
      quantity,
    })) as never;
  });
  expect((await readAllPages()).recordings).toMatchObject([
    { distanceKm: 10, heartRateSamples: [{ elapsedSec: 5, bpm: 150 }] },
  ]);
});

it('does not read a walk', async () => {
  expect(
    (await createService([createWorkout({ workoutActivityType: 52 })]).readAllPages()).recordings,
  ).toEqual([]);
});

it('reads a long history newest first, and disposes each workout', async () => {
  const workouts = Array.from({ length: 25 }, (_, index) => createWorkout({}, index * DAY_SEC));
  const { externalIds } = await createService(workouts).readAllPages();
  expect(externalIds).toEqual(workouts.map(({ uuid }) => uuid).reverse());
  workouts.forEach(({ dispose }) => expect(dispose).toHaveBeenCalled());
});

it('reads two workouts with one start on a page boundary', async () => {
  const workouts = Array.from({ length: 10 }, (_, index) => createWorkout({}, index * DAY_SEC));
  const { externalIds } = await createService([
    ...workouts,
    createWorkout({ uuid: 'twin' }),
  ]).readAllPages();
  expect(externalIds).toHaveLength(11);
});

it('then reads only new workouts, however old their date', async () => {
  const workouts = [createWorkout()];
  const { readAllPages } = createService(workouts);
  const { cursor } = await readAllPages();
  workouts.push(createWorkout({ uuid: 'late' }, -DAY_SEC));
  expect((await readAllPages(cursor)).externalIds).toEqual(['late']);
});

it('reads a workout of the last two days again, for samples that synced late', async () => {
  const { readAllPages } = createService([createWorkout({ uuid: 'recent' }, 29 * DAY_SEC)]);
  expect((await readAllPages((await readAllPages()).cursor)).externalIds).toEqual(['recent']);
});

it('reports deletions', async () => {
  const { healthKit, service, readAllPages } = createService([createWorkout()]);
  const { cursor } = await readAllPages();
  healthKit.queryWorkoutSamplesWithAnchor.mockResolvedValue({
    workouts: [],
    deletedSamples: [{ uuid: 'workout0' }],
    newAnchor: '2',
  });
  expect((await service.readRuns(cursor)).deletedExternalIds).toEqual(['workout0']);
});

it('keeps no cursor after an empty history, which can be a denial', async () => {
  expect((await createService([]).readAllPages()).cursor).toBeNull();
});
