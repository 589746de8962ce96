import type { FrameSize, GrayFrame } from './types';

/** `right` and `bottom` are exclusive. */
export type Region = { left: number; top: number; right: number; bottom: number };

/** Rounds `region` to whole pixels inside the frame. */
function clipRegion(region: Region, { width, height }: FrameSize): Region {
  return {
    left: Math.max(0, Math.round(region.left)),
    top: Math.max(0, Math.round(region.top)),
    right: Math.min(width, Math.round(region.right)),
    bottom: Math.min(height, Math.round(region.bottom)),
  };
}

export function getRegionHeight(region: Region): number {
  return region.bottom - region.top;
}

/** Returns the rows of `region` between two shares of its height, measured from the top. */
export function sliceRegion(region: Region, fromShare: number, toShare: number): Region {
  const height = getRegionHeight(region);
  return { ...region, top: region.top + fromShare * height, bottom: region.top + toShare * height };
}

/** Returns the indices of the pixels in `region` that differ by more than `threshold`. */
export function findChangedPixels(
  frame: GrayFrame,
  reference: GrayFrame,
  region: Region,
  threshold: number,
): number[] {
  const { left, top, right, bottom } = clipRegion(region, frame);
  const { pixels, width } = frame;
  const referencePixels = reference.pixels;
  const indices: number[] = [];
  for (let y = top; y < bottom; y++) {
    for (let index = y * width + left, end = y * width + right; index < end; index++) {
      const difference = (pixels[index] ?? 0) - (referencePixels[index] ?? 0);
      if (difference > threshold || difference < -threshold) indices.push(index);
    }
  }
  return indices;
}
