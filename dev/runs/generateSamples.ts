import type { DistanceSample, HeartRateSample, RunRecording } from '@/domain/runs/types';

import { createRandom } from './createRandom';
import { METERS_PER_KM } from '@/domain/units/distance';

export type RunKind = 'easy' | 'long' | 'tempo' | 'intervals' | 'race';

export interface SampleRecipe {
  kind: RunKind;
  seed: number;
  /** Replaces the pattern that `kind` implies. */
  steps?: RunStep[];
}

export interface Effort {
  /** Pace as a multiple of the runner's easy pace. */
  paceRatio: number;
  bpm: number;
}

export interface RunStep extends Effort {
  distanceKm: number;
}

export const EFFORTS = {
  recovery: { paceRatio: 1.14, bpm: 141 },
  easy: { paceRatio: 1, bpm: 139 },
  marathon: { paceRatio: 0.89, bpm: 156 },
  threshold: { paceRatio: 0.83, bpm: 166 },
  tenKRace: { paceRatio: 0.82, bpm: 169 },
  repeat: { paceRatio: 0.76, bpm: 178 },
} satisfies Record<string, Effort>;

const SAMPLE_INTERVAL_M = 40;
const WARM_UP_SHARE = 0.22;
const COOL_DOWN_SHARE = 0.16;
const REPEAT_M = 800;
const RECOVERY_M = 400;
const RACE_PACE_EXPONENT = 0.06;
const START_BPM = 102;
const HEART_RATE_LAG_SEC = 40;
const DRIFT_BPM_PER_HOUR = 6;

/** Returns the run's mean pace as a multiple of easy pace. */
export function computeMeanPaceRatio(recipe: SampleRecipe, distanceKm: number): number {
  const efforts = listEfforts(recipe, distanceKm * METERS_PER_KM);
  return efforts.reduce((sum, { paceRatio }) => sum + paceRatio, 0) / efforts.length;
}

/** Generates samples that end exactly at `distanceKm` and `durationSec`. */
export function generateSamples(
  recipe: SampleRecipe,
  distanceKm: number,
  durationSec: number,
): Pick<RunRecording, 'distanceSamples' | 'heartRateSamples'> {
  const random = createRandom(recipe.seed);
  const totalM = distanceKm * METERS_PER_KM;
  const fadeRatio = 0.03 * random();
  const bpmOffset = 3 * random();
  let terrainRatio = 0;
  const steps = listEfforts(recipe, totalM).map(({ paceRatio, bpm }, index, { length }) => {
    terrainRatio = 0.95 * terrainRatio + 0.012 * random();
    const weight = paceRatio * (1 + terrainRatio + (fadeRatio * index) / length);
    return { weight, targetBpm: bpm + bpmOffset + 60 * terrainRatio };
  });
  const secPerWeight = durationSec / steps.reduce((sum, { weight }) => sum + weight, 0);

  const distanceSamples: DistanceSample[] = [];
  const heartRateSamples: HeartRateSample[] = [];
  let elapsedSec = 0;
  let bpm = START_BPM;
  steps.forEach(({ weight, targetBpm }, index) => {
    const stepSec = weight * secPerWeight;
    elapsedSec += stepSec;
    const driftBpm = (DRIFT_BPM_PER_HOUR * elapsedSec) / 3600;
    bpm += (targetBpm + driftBpm - bpm) * Math.min(1, stepSec / HEART_RATE_LAG_SEC);
    distanceSamples.push({ elapsedSec, distanceM: (totalM * (index + 1)) / steps.length });
    heartRateSamples.push({ elapsedSec, bpm: Math.round(bpm) });
  });
  return { distanceSamples, heartRateSamples };
}

function listEfforts({ kind, steps }: SampleRecipe, totalM: number): Effort[] {
  const length = Math.ceil(totalM / SAMPLE_INTERVAL_M);
  return Array.from({ length }, (_, index) =>
    steps
      ? findStepEffort(steps, ((index + 0.5) * totalM) / length)
      : getEffort(kind, index * SAMPLE_INTERVAL_M, totalM),
  );
}

function findStepEffort(steps: RunStep[], distanceM: number): Effort {
  let endM = 0;
  for (const step of steps) {
    endM += step.distanceKm * METERS_PER_KM;
    if (distanceM < endM) return step;
  }
  return EFFORTS.easy;
}

function getEffort(kind: RunKind, distanceM: number, totalM: number): Effort {
  if (kind === 'race') {
    const { paceRatio, bpm } = EFFORTS.tenKRace;
    return { paceRatio: paceRatio * (totalM / 10_000) ** RACE_PACE_EXPONENT, bpm };
  }
  const workM = distanceM - WARM_UP_SHARE * totalM;
  const isWork = workM >= 0 && distanceM < (1 - COOL_DOWN_SHARE) * totalM;
  if (!isWork || kind === 'easy' || kind === 'long') return EFFORTS.easy;
  if (kind === 'tempo') return EFFORTS.threshold;
  return workM % (REPEAT_M + RECOVERY_M) < REPEAT_M ? EFFORTS.repeat : EFFORTS.recovery;
}
