import type { FrameSize } from '@/domain/form/types';

import { createRandom } from '../runs/createRandom';
import { LANDSCAPE_SIZE, PORTRAIT_SIZE } from './analyzeScene';
import { createRunnerScene, type RunnerScene, type RunnerSceneOptions } from './runnerScene';

type PickBetween = (min: number, max: number) => number;

export const SWEEP_CONDITIONS = {
  clean: () => ({}),
  uneven: () => ({ contactDifferencePct: 15 }),
  noisy: (pick) => ({ noiseLevel: pick(4, 16) }),
  dim: (pick) => ({ brightness: pick(0.1, 0.5), noiseLevel: pick(1, 5) }),
  shaken: (pick) => ({ shakePx: pick(0.2, 3) }),
  walking: (pick) => ({ gait: 'walk', cadence: pick(95, 135), speedMetersPerSec: pick(1.1, 1.7) }),
  jumping: (pick) => ({ gait: 'jump', cadence: pick(110, 180), speedMetersPerSec: 1 }),
} satisfies Record<string, (pick: PickBetween) => RunnerSceneOptions>;

export type SweepCondition = keyof typeof SWEEP_CONDITIONS;

/** Returns a runner of random build, speed and cadence (150-200), filmed under `condition`. */
export function createSweepClip(
  motion: 'inPlace' | 'crossing',
  condition: SweepCondition,
  seed: number,
): { scene: RunnerScene; size: FrameSize } {
  const random = createRandom(seed + 3);
  const pick: PickBetween = (min, max) => min + ((max - min) * (random() + 1)) / 2;
  const isPortrait = motion === 'inPlace' && seed % 2 === 1;
  const inPlaceHeightShare = isPortrait ? pick(0.8, 1.3) : pick(0.55, 0.82);
  const scene = createRunnerScene({
    motion,
    seed,
    cadence: pick(150, 200),
    contactShare: pick(0.62, 0.78),
    speedMetersPerSec: pick(2.4, 3.8),
    heightShare: motion === 'inPlace' ? inPlaceHeightShare : pick(0.35, 0.6),
    ...SWEEP_CONDITIONS[condition](pick),
  });
  return { scene, size: isPortrait ? PORTRAIT_SIZE : LANDSCAPE_SIZE };
}
