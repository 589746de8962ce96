import { decode } from 'jpeg-js';

import type { GrayFrame } from '@/domain/form/types';

const CHANNEL_COUNT = 3;
// ITU-R BT.601 luma weights, scaled so that they sum to 256.
const RED_WEIGHT = 77;
const GREEN_WEIGHT = 150;
const BLUE_WEIGHT = 29;

export function decodeFrame(jpegBytes: Uint8Array): GrayFrame {
  const { width, height, data } = decode(jpegBytes, { useTArray: true, formatAsRGBA: false });
  const pixels = new Uint8Array(width * height);
  for (let index = 0; index < pixels.length; index++) {
    const offset = index * CHANNEL_COUNT;
    const weightedSum =
      RED_WEIGHT * (data[offset] ?? 0) +
      GREEN_WEIGHT * (data[offset + 1] ?? 0) +
      BLUE_WEIGHT * (data[offset + 2] ?? 0);
    pixels[index] = weightedSum >> 8;
  }
  return { width, height, pixels };
}
