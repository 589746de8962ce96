import type { RunRecording } from '@/domain/runs/types';
import { METERS_PER_KM } from '@/domain/units/distance';

import { toRunRecording } from '../runs/fakeRun';
import { RefusedInputError } from './output';
import { readCsv } from './readCsv';

/** Reads one run's samples, in any row order. A blank distance or heart rate is a missing sample. */
export function readStreamFile(filePath: string): RunRecording {
  const samples = readCsv(filePath, ['elapsed_sec', 'distance_m'], ['heart_rate']).map((row) => {
    const elapsedSec = row.getNumber('elapsed_sec');
    if (elapsedSec === null) throw row.createRefusal('elapsed_sec', 'a non-negative number');
    return { elapsedSec, distanceM: row.getNumber('distance_m'), bpm: row.getNumber('heart_rate') };
  });
  samples.sort(
    (left, right) =>
      left.elapsedSec - right.elapsedSec || (left.distanceM ?? 0) - (right.distanceM ?? 0),
  );
  const durationSec = samples.at(-1)?.elapsedSec ?? 0;
  if (durationSec === 0) {
    throw new RefusedInputError(
      'invalid_file',
      `${filePath} must have a sample with elapsed_sec above 0`,
    );
  }

  const distanceSamples = samples.flatMap(({ elapsedSec, distanceM }) =>
    distanceM === null ? [] : { elapsedSec, distanceM },
  );
  const totalM = distanceSamples.reduce(
    (maximum, { distanceM }) => Math.max(maximum, distanceM),
    0,
  );
  return toRunRecording({
    externalId: filePath,
    start: 0,
    distanceKm: totalM / METERS_PER_KM,
    durationSec,
    distanceSamples,
    heartRateSamples: samples.flatMap(({ elapsedSec, bpm }) =>
      bpm === null ? [] : { elapsedSec, bpm },
    ),
  });
}
