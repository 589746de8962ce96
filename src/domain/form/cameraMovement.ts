import type { Background } from './background';
import type { GrayFrame } from './types';

const CELL_SIZE_PX = 10;
const MIN_LANDMARK_COUNT = 8;
/** A landmark is displaced when its luma has changed by this share of its edge's contrast. */
const DISPLACED_CONTRAST_SHARE = 0.25;
const MAX_DISPLACED_SHARE = 0.4;

/** A background pixel on an edge, whose luma changes when the camera moves. */
export type Landmark = { index: number; contrast: number };

/** Returns the strongest edge of each grid cell that the runner is unlikely to occupy. */
export function findLandmarks(background: Background): Landmark[] {
  const landmarks: Landmark[] = [];
  const { width, height } = background;
  for (let top = 0; top < height; top += CELL_SIZE_PX) {
    for (let left = 0; left < width; left += CELL_SIZE_PX) {
      const isCentral = Math.abs(left + CELL_SIZE_PX / 2 - width / 2) < width / 4;
      if (isCentral && top >= CELL_SIZE_PX && top + CELL_SIZE_PX < height) continue;
      landmarks.push(findStrongestEdge(background, left, top));
    }
  }
  return landmarks.filter(({ contrast }) => contrast > background.changeThreshold);
}

export function hasCameraMoved(
  frame: GrayFrame,
  background: Background,
  landmarks: readonly Landmark[],
): boolean {
  const displaced = landmarks.filter(({ index, contrast }) => {
    const change = Math.abs((frame.pixels[index] ?? 0) - (background.pixels[index] ?? 0));
    return change > Math.max(DISPLACED_CONTRAST_SHARE * contrast, background.changeThreshold / 2);
  });
  return (
    landmarks.length >= MIN_LANDMARK_COUNT &&
    displaced.length > MAX_DISPLACED_SHARE * landmarks.length
  );
}

function findStrongestEdge(image: GrayFrame, left: number, top: number): Landmark {
  const { pixels, width, height } = image;
  let strongest = { index: 0, contrast: 0 };
  for (let y = Math.max(1, top); y < Math.min(height - 1, top + CELL_SIZE_PX); y++) {
    for (let x = Math.max(1, left); x < Math.min(width - 1, left + CELL_SIZE_PX); x++) {
      const index = y * width + x;
      const contrast = Math.hypot(
        (pixels[index + 1] ?? 0) - (pixels[index - 1] ?? 0),
        (pixels[index + width] ?? 0) - (pixels[index - width] ?? 0),
      );
      if (contrast > strongest.contrast) strongest = { index, contrast };
    }
  }
  return strongest;
}
