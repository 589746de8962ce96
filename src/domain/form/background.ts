import { computeMean, computeMedian } from '../math/statistics';
import type { GrayFrame } from './types';

const MIN_MEAN_LUMA = 25;
const DIM_MEAN_LUMA = 60;
/** A prime, so that the sampled pixels do not line up in columns. */
const SPARSE_STRIDE = 37;
const MIN_CONTRAST_SHARE = 0.12;
/** About 3.3 standard deviations of Gaussian noise. */
const NOISE_DEVIATION_FACTOR = 5;
/** Saturation keeps the scenery behind a body from showing through it. */
const FOREGROUND_SATURATION_FACTOR = 2;
const MAX_LUMA = 255;

export type Background = GrayFrame & {
  meanLuma: number;
  /** The smallest luma difference that counts as a change rather than as noise. */
  changeThreshold: number;
};

/** The per-pixel median of `frames`, which must have one size. */
export function buildBackground(frames: readonly GrayFrame[]): Background {
  const { width = 0, height = 0 } = frames[0] ?? {};
  const pixels = new Uint8Array(width * height);
  const values = new Uint8Array(frames.length);
  for (let index = 0; index < pixels.length; index++) {
    for (let frameIndex = 0; frameIndex < frames.length; frameIndex++) {
      values[frameIndex] = frames[frameIndex]?.pixels[index] ?? 0;
    }
    pixels[index] = values.sort()[frames.length >> 1] ?? 0;
  }
  const image = { width, height, pixels };
  const meanLuma = computeMean(mapSparsePixels(image, image, (luma) => luma));
  const noise = computeMedian(frames.map((frame) => measureNoise(frame, image)));
  const changeThreshold = Math.max(MIN_CONTRAST_SHARE * meanLuma, NOISE_DEVIATION_FACTOR * noise);
  return { ...image, meanLuma, changeThreshold };
}

export function isDim(background: Background): boolean {
  return background.meanLuma < DIM_MEAN_LUMA;
}

export function isTooDark(background: Background): boolean {
  return background.meanLuma < MIN_MEAN_LUMA;
}

/** Returns a copy of `frame` with the camera's automatic exposure changes undone. */
export function matchExposure(frame: GrayFrame, background: GrayFrame): GrayFrame {
  const gain = computeMedian(
    mapSparsePixels(frame, background, (luma, expected) => (expected + 1) / (luma + 1)),
  );
  const source = frame.pixels;
  const scaled = new Uint8ClampedArray(source.length);
  for (let index = 0; index < source.length; index++) scaled[index] = (source[index] ?? 0) * gain;
  return { width: frame.width, height: frame.height, pixels: new Uint8Array(scaled.buffer) };
}

/** Returns each pixel's distance from the background, which removes the scenery's own edges. */
export function subtractBackground(frame: GrayFrame, background: Background): GrayFrame {
  const limit = Math.min(MAX_LUMA, FOREGROUND_SATURATION_FACTOR * background.changeThreshold);
  const source = frame.pixels;
  const reference = background.pixels;
  const pixels = new Uint8Array(source.length);
  for (let index = 0; index < source.length; index++) {
    const difference = (source[index] ?? 0) - (reference[index] ?? 0);
    const distance = difference < 0 ? -difference : difference;
    pixels[index] = distance < limit ? distance : limit;
  }
  return { width: frame.width, height: frame.height, pixels };
}

function measureNoise(frame: GrayFrame, background: GrayFrame): number {
  const matched = matchExposure(frame, background);
  return computeMedian(
    mapSparsePixels(matched, background, (luma, expected) => Math.abs(luma - expected)),
  );
}

function mapSparsePixels(
  frame: GrayFrame,
  background: GrayFrame,
  mapPair: (luma: number, backgroundLuma: number) => number,
): number[] {
  const results: number[] = [];
  for (let index = 0; index < frame.pixels.length; index += SPARSE_STRIDE) {
    results.push(mapPair(frame.pixels[index] ?? 0, background.pixels[index] ?? 0));
  }
  return results;
}
