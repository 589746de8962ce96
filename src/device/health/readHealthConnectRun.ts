import type * as HealthConnect from 'react-native-health-connect';

import { accumulateDistance } from '@/domain/runs/accumulateDistance';
import { toElapsedSec } from '@/domain/runs/elapsedTime';
import { sumPausedSec } from '@/domain/runs/pauses';
import type { RunRecording } from '@/domain/runs/types';

import { readAllRecords } from './readAllRecords';
import { METERS_PER_KM } from '@/domain/units/distance';

export type ExerciseSession = HealthConnect.RecordResult<'ExerciseSession'>;

/** ExerciseSegmentType: pause and rest. */
const PAUSE_SEGMENTS: ReadonlySet<number> = new Set([39, 44]);

/** Reads only `grantedTypes`, because a read of any other type is rejected. */
export async function readHealthConnectRun(
  healthConnect: Pick<typeof HealthConnect, 'readRecords'>,
  session: ExerciseSession,
  grantedTypes: string[],
): Promise<RunRecording> {
  const start = Date.parse(session.startTime);
  const interval = { startMs: start, endMs: Date.parse(session.endTime) };
  const toSec = (time: string): number => toElapsedSec(start, Date.parse(time));
  // Without the origin, the phone's own distance would be added to the watch's.
  const readGranted = async <Type extends HealthConnect.RecordType>(
    type: Type,
  ): Promise<HealthConnect.RecordResult<Type>[]> =>
    grantedTypes.includes(type)
      ? readAllRecords(healthConnect, type, interval, session.metadata?.dataOrigin)
      : [];
  const [distances, heartRates] = await Promise.all([
    readGranted('Distance'),
    readGranted('HeartRate'),
  ]);

  const elapsedSec = toSec(session.endTime);
  const pauses = (session.segments ?? [])
    .filter(({ segmentType }) => PAUSE_SEGMENTS.has(segmentType))
    .map(({ startTime, endTime }) => ({ startSec: toSec(startTime), endSec: toSec(endTime) }));
  const distanceSamples = accumulateDistance(
    distances.map(({ startTime, endTime, distance }) => ({
      startSec: toSec(startTime),
      endSec: toSec(endTime),
      distanceM: distance.inMeters,
    })),
    elapsedSec,
  );

  return {
    externalId: getSessionId(session),
    start,
    utcOffsetMin: session.startZoneOffset ? session.startZoneOffset.totalSeconds / 60 : null,
    distanceKm: Math.round(distanceSamples.at(-1)?.distanceM ?? 0) / METERS_PER_KM,
    durationSec: elapsedSec - sumPausedSec(pauses, 0, elapsedSec),
    elapsedSec,
    avgHr: null,
    // Steps and cadence are record types with permissions of their own.
    stepCount: null,
    pauses,
    distanceSamples,
    heartRateSamples: heartRates
      .flatMap(({ samples }) => samples)
      .map(({ time, beatsPerMinute }) => ({ elapsedSec: toSec(time), bpm: beatsPerMinute }))
      .sort((left, right) => left.elapsedSec - right.elapsedSec),
  };
}

/** The library shares one type between read and written records, so it declares the id optional. */
export function getSessionId(session: ExerciseSession): string {
  const id = session.metadata?.id;
  if (!id) throw new TypeError('ExerciseSession record has no metadata.id');
  return id;
}
