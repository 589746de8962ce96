import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { createVideoPlayer, type VideoPlayer, type VideoThumbnail } from 'expo-video';

import { decodeFrame } from './decodeFrame';
import { FRAME_MAX_SIDE_PX } from '@/domain/form/clip';
import type { GrayFrame } from '@/domain/form/types';
import type { ClipReader, FrameSampler } from '@/types/frameSampler';

const JPEG_QUALITY = 0.9;
const TIME_TOLERANCE_SEC = 0.001;

export function createFrameSampler(): FrameSampler {
  return { openClip };
}

async function openClip(uri: string): Promise<ClipReader> {
  const player = createVideoPlayer(null);
  const close = (): void => {
    player.release();
    void deactivateKeepAwake(uri);
  };
  try {
    // Sampling can outlast the screen timeout on Android.
    await activateKeepAwakeAsync(uri);
    const durationSec = await loadSource(player, uri);
    return { durationSec, readFrames: (timesSec) => readFrames(player, timesSec), close };
  } catch (error) {
    close();
    throw error;
  }
}

/** Resolves with the duration in seconds, which is not yet known when `replaceAsync` resolves. */
function loadSource(player: VideoPlayer, uri: string): Promise<number> {
  return new Promise((resolve, reject) => {
    player.addListener('sourceLoad', ({ videoSource, duration }) => {
      if (videoSource) resolve(duration);
    });
    player.addListener('statusChange', ({ error }) => {
      if (error) reject(new Error(error.message));
    });
    player.replaceAsync(uri).catch(reject);
  });
}

async function readFrames(player: VideoPlayer, timesSec: readonly number[]): Promise<GrayFrame[]> {
  const thumbnails = await player.generateThumbnailsAsync([...timesSec], {
    maxWidth: FRAME_MAX_SIDE_PX,
    maxHeight: FRAME_MAX_SIDE_PX,
  });
  try {
    const frames: GrayFrame[] = [];
    for (const timeSec of timesSec) {
      frames.push(await readThumbnail(findThumbnail(thumbnails, timeSec)));
    }
    return frames;
  } finally {
    thumbnails.forEach((thumbnail) => thumbnail.release());
  }
}

/** iOS returns thumbnails in the order of their completion. */
function findThumbnail(thumbnails: VideoThumbnail[], timeSec: number): VideoThumbnail {
  const thumbnail = thumbnails.find(
    ({ requestedTime }) => Math.abs(requestedTime - timeSec) < TIME_TOLERANCE_SEC,
  );
  if (!thumbnail) throw new Error(`No thumbnail was generated for timeSec ${timeSec}`);
  return thumbnail;
}

/** A thumbnail exposes no pixels, so they pass through a temporary JPEG file. */
async function readThumbnail(thumbnail: VideoThumbnail): Promise<GrayFrame> {
  const context = ImageManipulator.manipulate(thumbnail);
  const image = await context.renderAsync().finally(() => context.release());
  const { uri } = await image
    .saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })
    .finally(() => image.release());
  const file = new File(uri);
  return decodeFrame(await file.bytes().finally(() => file.delete()));
}
