import { spawnSync } from 'node:child_process';

import { FRAME_MAX_SIDE_PX } from '@/domain/form/clip';
import type { GrayFrame } from '@/domain/form/types';

import { RefusedInputError } from '../replay/output';

/** The rate at which a phone records. */
export const DECODED_FRAME_RATE = 30;
const PGM_HEADER = /^P5\n(\d+) (\d+)\n255\n/;
const MAX_PGM_HEADER_LENGTH = 20;

/** Decodes a video with ffmpeg to the size that the phone's sampler produces. */
export function readClipFrames(videoFile: string): GrayFrame[] {
  const side = FRAME_MAX_SIDE_PX;
  const filters = `fps=${DECODED_FRAME_RATE},scale=${side}:${side}:force_original_aspect_ratio=decrease`;
  const output = ['-vf', filters, '-pix_fmt', 'gray', '-c:v', 'pgm', '-f', 'image2pipe', '-'];
  const { error, status, stdout, stderr } = spawnSync(
    'ffmpeg',
    ['-v', 'error', '-i', `file:${videoFile}`, ...output],
    { maxBuffer: Infinity },
  );
  if (error) {
    throw new RefusedInputError('ffmpeg_unavailable', `ffmpeg must be on PATH: ${error.message}`);
  }
  const header = PGM_HEADER.exec(stdout.toString('latin1', 0, MAX_PGM_HEADER_LENGTH));
  if (status !== 0 || !header) {
    const reason = stderr.toString().trim();
    throw new RefusedInputError('unreadable_video', `Cannot decode ${videoFile}: ${reason}`);
  }
  const [width, height] = [Number(header[1]), Number(header[2])];
  const imageLength = header[0].length + width * height;
  return Array.from({ length: stdout.length / imageLength }, (_, index) => ({
    width,
    height,
    pixels: stdout.subarray(index * imageLength + header[0].length, (index + 1) * imageLength),
  }));
}
