import type { CategorySample, QuantitySample } from '@kingstinct/react-native-healthkit';
import { expect, it, vi } from 'vitest';

import { readHealthKitNights, type HealthKitNightLibrary } from './readHealthKitNights';

const HOUR_MS = 3_600_000;
const RANGE = { startMs: 0, endMs: 48 * HOUR_MS };

type SleepFields = Pick<CategorySample, 'startDate' | 'endDate' | 'value'>;
type QuantityFields = Pick<QuantitySample, 'startDate' | 'endDate' | 'quantity' | 'sourceRevision'>;

function createStage(startHour: number, endHour: number, value: number): SleepFields {
  return { startDate: new Date(startHour * HOUR_MS), endDate: new Date(endHour * HOUR_MS), value };
}

function createQuantity(quantity: number): QuantityFields {
  const source = { name: 'Watch', bundleIdentifier: 'com.apple.health.A1' };
  const sourceRevision = { source, operatingSystemVersion: '26.0' };
  return { startDate: new Date(1000), endDate: new Date(2000), quantity, sourceRevision };
}

function createFakeHealthKit(
  sleep: SleepFields[],
  quantities: Record<string, QuantityFields[]> = {},
) {
  const healthKit = {
    queryCategorySamples: vi.fn<HealthKitNightLibrary['queryCategorySamples']>(),
    queryQuantitySamples: vi.fn<HealthKitNightLibrary['queryQuantitySamples']>(),
  };
  healthKit.queryCategorySamples.mockResolvedValue(sleep as never);
  healthKit.queryQuantitySamples.mockImplementation(
    async (type) => (quantities[type.replace('HKQuantityTypeIdentifier', '')] ?? []) as never,
  );
  return healthKit as typeof healthKit & HealthKitNightLibrary;
}

it('returns no samples when every read is denied', async () => {
  expect(await readHealthKitNights(createFakeHealthKit([]), RANGE)).toEqual({
    asleep: [],
    heartRate: [],
    restingHr: [],
    hrv: [],
  });
});

it('keeps the asleep stages and drops in-bed and awake ones', async () => {
  const stages = [0, 1, 2, 3, 4, 5].map((value) => createStage(value, value + 1, value));
  const { asleep } = await readHealthKitNights(createFakeHealthKit(stages), RANGE);
  expect(asleep.map(({ startMs }) => startMs / HOUR_MS)).toEqual([1, 3, 4, 5]);
});

it('maps HRV samples with their source and the SDNN method', async () => {
  const healthKit = createFakeHealthKit([], { HeartRateVariabilitySDNN: [createQuantity(61.5)] });
  expect((await readHealthKitNights(healthKit, RANGE)).hrv).toEqual([
    { startMs: 1000, endMs: 2000, value: 61.5, source: 'com.apple.health.A1', method: 'sdnn' },
  ]);
});

it('returns resting heart rate when it is the only granted type', async () => {
  const healthKit = createFakeHealthKit([], { RestingHeartRate: [createQuantity(52)] });
  expect((await readHealthKitNights(healthKit, RANGE)).restingHr).toMatchObject([{ value: 52 }]);
});

it('passes explicit units and limits heart rate to the sleep window', async () => {
  const healthKit = createFakeHealthKit([createStage(23, 27, 3), createStage(27, 31, 5)]);
  await readHealthKitNights(healthKit, RANGE);
  const queries = healthKit.queryQuantitySamples.mock.calls.map(
    ([type, { unit, limit, filter }]) => [
      type.replace('HKQuantityTypeIdentifier', ''),
      unit,
      limit,
      Number(filter?.date?.startDate) / HOUR_MS,
      Number(filter?.date?.endDate) / HOUR_MS,
    ],
  );
  expect(queries).toEqual([
    ['RestingHeartRate', 'count/min', 0, 0, 48],
    ['HeartRateVariabilitySDNN', 'ms', 0, 0, 48],
    ['HeartRate', 'count/min', 0, 23, 31],
  ]);
});
