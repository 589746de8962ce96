import type { RecordResult, RecordType } from 'react-native-health-connect';
import { expect, it } from 'vitest';

import { readHealthConnectNights, type HealthConnectNightLibrary } from './readHealthConnectNights';

const RANGE = { startMs: 0, endMs: 172_800_000 };
const metadata = { dataOrigin: 'com.fitbit', device: { model: 'Charge 6' } };

/** Only the types present are granted. */
type RecordsByType = { [Type in RecordType]?: RecordResult<Type>[] };

function formatHour(hour: number) {
  return new Date(hour * 3_600_000).toISOString();
}

function createInterval(startHour: number, endHour: number) {
  return { startTime: formatHour(startHour), endTime: formatHour(endHour) };
}

/** Serves one record a page, and ends with the empty token of Android 13. */
function createFakeHealthConnect(recordsByType: RecordsByType): HealthConnectNightLibrary {
  return {
    getGrantedPermissions: async () =>
      (Object.keys(recordsByType) as RecordType[]).map((recordType) => ({
        accessType: 'read',
        recordType,
      })),
    async readRecords(type, { pageToken }) {
      const records = recordsByType[type];
      if (!records) throw new Error(`SecurityException: no read permission for ${type}`);
      const endIndex = Number(pageToken ?? 0) + 1;
      return {
        records: records.slice(endIndex - 1, endIndex),
        pageToken: endIndex < records.length ? String(endIndex) : '',
      };
    },
  };
}

function readNights(recordsByType: RecordsByType) {
  return readHealthConnectNights(createFakeHealthConnect(recordsByType), RANGE);
}

it.each<RecordsByType>([{}, { SleepSession: [], RestingHeartRate: [] }])(
  'returns no samples for %o',
  async (recordsByType) => {
    expect(await readNights(recordsByType)).toEqual({
      asleep: [],
      heartRate: [],
      restingHr: [],
      hrv: [],
    });
  },
);

it('reads every page of the only granted type', async () => {
  const { restingHr } = await readNights({
    RestingHeartRate: [50, 51, 52].map((beatsPerMinute) => ({
      time: formatHour(6),
      beatsPerMinute,
    })),
  });
  expect(restingHr.map(({ value }) => value)).toEqual([50, 51, 52]);
});

it('maps HRV records with their source and the RMSSD method', async () => {
  const { hrv } = await readNights({
    HeartRateVariabilityRmssd: [{ time: formatHour(1), heartRateVariabilityMillis: 42, metadata }],
  });
  expect(hrv).toEqual([
    {
      startMs: 3_600_000,
      endMs: 3_600_000,
      value: 42,
      source: 'com.fitbit/Charge 6',
      method: 'rmssd',
    },
  ]);
});

it('keeps the sleeping, light, deep and REM stages', async () => {
  const stages = [0, 1, 2, 3, 4, 5, 6, 7].map((stage) => ({
    ...createInterval(stage, stage + 1),
    stage,
  }));
  const { asleep } = await readNights({ SleepSession: [{ ...createInterval(0, 8), stages }] });
  expect(asleep.map(({ startMs }) => startMs / 3_600_000)).toEqual([2, 4, 5, 6]);
});

it.each([{ stages: [] }, { stages: [{ ...createInterval(1, 2), stage: 0 }] }])(
  'uses the whole session for %j',
  async ({ stages }) => {
    const { asleep } = await readNights({ SleepSession: [{ ...createInterval(0, 8), stages }] });
    expect(asleep).toEqual([{ startMs: 0, endMs: 28_800_000 }]);
  },
);

it('expands the heart-rate series of a sleep window into samples', async () => {
  const samples = [48, 49].map((beatsPerMinute) => ({ time: formatHour(2), beatsPerMinute }));
  const { heartRate } = await readNights({
    SleepSession: [createInterval(0, 8)],
    HeartRate: [{ ...createInterval(2, 3), samples, metadata }],
  });
  expect(heartRate.map(({ value }) => value)).toEqual([48, 49]);
});
