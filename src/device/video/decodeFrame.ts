import { decode } from 'jpeg-js';

import type { GrayFrame } from '@/domain/form/types';

const CHANNEL_COUNT = 3;

export function decodeFrame(jpegBytes: Uint8Array): GrayFrame {
  // Without the colour transform the channels stay YCbCr, and the first one is the luma.
  const { width, height, data } = decode(jpegBytes, {
    useTArray: true,
    formatAsRGBA: false,
    colorTransform: false,
  });
  const pixels = new Uint8Array(width * height);
  for (let index = 0; index < pixels.length; index++) {
    pixels[index] = data[index * CHANNEL_COUNT] ?? 0;
  }
  return { width, height, pixels };
}
