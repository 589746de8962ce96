import type { RunRecording } from '@/domain/runs/types';

import { generateSamples, type SampleRecipe } from './generateSamples';

/** A workout in the fake health store. JSON-safe. With no samples and no recipe it has totals only. */
export type FakeRun = Pick<RunRecording, 'externalId' | 'start' | 'distanceKm' | 'durationSec'> &
  Partial<RunRecording> & { recipe?: SampleRecipe };

/** Samples are generated here, on each read, so that a stored history stays small. */
export function toRunRecording({ recipe, ...run }: FakeRun): RunRecording {
  return {
    utcOffsetMin: null,
    elapsedSec: run.durationSec,
    avgHr: null,
    stepCount: null,
    pauses: [],
    distanceSamples: [],
    heartRateSamples: [],
    ...(recipe && generateSamples(recipe, run.distanceKm, run.durationSec)),
    ...run,
  };
}
