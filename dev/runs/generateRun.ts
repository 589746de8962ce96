import { MS_PER_MINUTE, type LocalDate } from '@/domain/calendar/localDate';
import { getInstantInZone } from '@/domain/calendar/timeZone';

import { createRandom } from './createRandom';
import type { FakeRun } from './fakeRun';
import { computeMeanPaceRatio, type RunKind, type RunStep } from './generateSamples';

export interface RunOptions {
  kind: RunKind;
  date: LocalDate;
  distanceKm: number;
  timeZone: string;
  /** Minutes after local midnight. */
  startMinute?: number;
  easyPaceSecPerKm?: number;
  steps?: RunStep[];
  seed?: number;
}

export const DEFAULT_START_MINUTE = 6 * 60 + 45;
export const DEFAULT_EASY_PACE_SEC_PER_KM = 345;
const EASY_CADENCE = 168;

/** Equal options give an equal run, `externalId` included. */
export function generateRun({
  kind,
  date,
  distanceKm,
  timeZone,
  startMinute = DEFAULT_START_MINUTE,
  easyPaceSecPerKm = DEFAULT_EASY_PACE_SEC_PER_KM,
  steps,
  seed = 0,
}: RunOptions): FakeRun {
  const start = getInstantInZone(date, startMinute, timeZone);
  const runSeed = start / MS_PER_MINUTE + seed;
  const random = createRandom(runSeed);
  const recipe = { kind, seed: runSeed, steps };
  const paceRatio = computeMeanPaceRatio(recipe, distanceKm) * (1 + 0.025 * random());
  const durationSec = Math.round(distanceKm * easyPaceSecPerKm * paceRatio);
  const cadence = EASY_CADENCE + 50 * (1 - paceRatio) + 2 * random();
  return {
    externalId: `fake-${date}-${startMinute}-${kind}`,
    start,
    utcOffsetMin: startMinute - (start - Date.parse(date)) / MS_PER_MINUTE,
    distanceKm,
    durationSec,
    stepCount: Math.round((cadence * durationSec) / 60),
    recipe,
  };
}
