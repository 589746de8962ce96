import { computeSum } from '../math/statistics';
import type { Background } from './background';
import type { GrayFrame } from './types';

const CELL_SIZE_PX = 10;
const MIN_LANDMARK_COUNT = 4;
const STEADY_LANDMARK_SHARE = 0.2;
/** A landmark is displaced when its luma has changed by this share of its edge's contrast. */
const DISPLACED_CONTRAST_SHARE = 0.2;
const MAX_DISPLACED_SHARE = 0.7;
const MAX_MOVED_FRAME_SHARE = 0.15;
const MAX_MOVEMENT_COUNT = 2;

/** A background pixel on an edge, whose luma changes when the camera moves across that edge. */
type Landmark = { index: number; luma: number; contrast: number; tolerance: number };

/** Returns one list of landmarks for each axis along which the scenery has enough edges. */
export function findLandmarks(frames: readonly GrayFrame[], background: Background): Landmark[][] {
  return [1, background.width]
    .map((axisStride) => selectSteadiest(findEdges(background, axisStride), frames))
    .filter((landmarks) => landmarks.length >= MIN_LANDMARK_COUNT);
}

export function hasCameraMoved(frame: GrayFrame, landmarksByAxis: readonly Landmark[][]): boolean {
  return landmarksByAxis.some((landmarks) => {
    const displaced = landmarks.filter(
      (landmark) => measureChange(frame, landmark) > landmark.tolerance,
    );
    return displaced.length > MAX_DISPLACED_SHARE * landmarks.length;
  });
}

/**
 * An isolated movement invalidates only its own frames. Repeated movement is a tremor, which also distorts the
 * frames in which it is too small to detect.
 */
export function isCameraUnsteady(hasMovedByFrame: readonly boolean[]): boolean {
  const movedFrameCount = hasMovedByFrame.filter(Boolean).length;
  const movementCount = hasMovedByFrame.filter(
    (hasMoved, index) => hasMoved && !hasMovedByFrame[index - 1],
  ).length;
  return (
    movedFrameCount > MAX_MOVED_FRAME_SHARE * hasMovedByFrame.length ||
    movementCount > MAX_MOVEMENT_COUNT
  );
}

function measureChange(frame: GrayFrame, { index, luma }: Landmark): number {
  return Math.abs((frame.pixels[index] ?? 0) - luma);
}

/** A runner in place leaves edges in the background too. Those of the scenery change less. */
function selectSteadiest(landmarks: Landmark[], frames: readonly GrayFrame[]): Landmark[] {
  return landmarks
    .map((landmark) => ({
      landmark,
      change: computeSum(frames.map((frame) => measureChange(frame, landmark))) / landmark.contrast,
    }))
    .sort((a, b) => a.change - b.change)
    .slice(0, STEADY_LANDMARK_SHARE * landmarks.length)
    .map(({ landmark }) => landmark);
}

/** Returns the strongest edge of each grid cell, between pixels `axisStride` indices apart. */
function findEdges(background: Background, axisStride: number): Landmark[] {
  const { pixels, width, height, changeThreshold } = background;
  const strongestByCell = new Map<number, { index: number; contrast: number }>();
  for (let y = 1; y < height - 1; y++) {
    for (let x = 1; x < width - 1; x++) {
      const index = y * width + x;
      const contrast = Math.abs(
        (pixels[index + axisStride] ?? 0) - (pixels[index - axisStride] ?? 0),
      );
      const cell = Math.floor(y / CELL_SIZE_PX) * width + Math.floor(x / CELL_SIZE_PX);
      if (contrast > (strongestByCell.get(cell)?.contrast ?? changeThreshold)) {
        strongestByCell.set(cell, { index, contrast });
      }
    }
  }
  return [...strongestByCell.values()].map(({ index, contrast }) => ({
    index,
    contrast,
    luma: pixels[index] ?? 0,
    tolerance: Math.max(DISPLACED_CONTRAST_SHARE * contrast, changeThreshold / 2),
  }));
}
