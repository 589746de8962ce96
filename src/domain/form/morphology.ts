import type { FrameSize } from './types';

/** Keeps the top-left pixel of each full 2 × 2 block, which removes noise and thin shadows. */
export function erodePixels(indices: readonly number[], { width, height }: FrameSize): number[] {
  const mask = new Uint8Array(width * height);
  for (const index of indices) mask[index] = 1;
  return indices.filter(
    (index) => mask[index + 1] && mask[index + width] && mask[index + width + 1],
  );
}

/** Adds the pixels up to `radius` away along each axis. */
export function dilatePixels(
  indices: readonly number[],
  { width, height }: FrameSize,
  radius: number,
): number[] {
  const dilated = new Set<number>();
  for (const index of indices) {
    for (let offset = -radius; offset <= radius; offset++) {
      dilated.add(index + offset).add(index + offset * width);
    }
  }
  return [...dilated].filter((index) => index >= 0 && index < width * height);
}
