import { getStepPaceRange } from '../fitness/paces';
import type { PaceRange } from '../fitness/types';
import { computeSum } from '../math/statistics';
import type { CoachSession } from './types';

/** The faster running that a session prescribes. */
export interface PlannedWork {
  repeatCount: number;
  /** The distance of one repeat. */
  distanceKm: number;
  /** The distance into the session at which each repeat starts. */
  startsKm: number[];
  /** True where the session ends with the work, as a long run with a fast finish does. */
  isFinish: boolean;
  isNearEasyPace: boolean;
  target: PaceRange | null;
}

const MIN_WORK_ZONE = 3;

/** Returns null for a session that is all easy running, with or without strides. */
export function findPlannedWork({ workout, paces }: CoachSession): PlannedWork | null {
  let blockStartKm = 0;
  for (const block of workout.blocks) {
    const { repeatCount, steps } = block;
    const cycleKm = computeSum(steps.map(({ distanceKm }) => distanceKm));
    const step = steps.find(({ kind, zone }) => kind !== 'stride' && zone >= MIN_WORK_ZONE);
    if (step) {
      return {
        repeatCount,
        distanceKm: step.distanceKm,
        startsKm: Array.from({ length: repeatCount }, (_, index) => blockStartKm + index * cycleKm),
        isFinish: repeatCount === 1 && block === workout.blocks.at(-1),
        isNearEasyPace: step.zone === MIN_WORK_ZONE,
        target: paces && getStepPaceRange(step, paces),
      };
    }
    blockStartKm += repeatCount * cycleKm;
  }
  return null;
}
