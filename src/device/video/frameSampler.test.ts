import { encode } from 'jpeg-js';
import { beforeEach, expect, it, vi } from 'vitest';

import { createFrameSampler } from './frameSampler';

const native = vi.hoisted(() => {
  const heldResources = new Set<string>();
  const acquire = (name: string) => {
    heldResources.add(name);
    return { release: () => heldResources.delete(name) };
  };
  return { heldResources, acquire, failure: null as 'load' | 'save' | null };
});

/** The luma of the frame at `timeSec` is 50 × `timeSec`. */
function encodeFrame(timeSec: number): Uint8Array {
  return encode({ width: 8, height: 8, data: new Uint8Array(256).fill(50 * timeSec) }, 100).data;
}

vi.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: async () => native.acquire('wake lock'),
  deactivateKeepAwake: async () => native.heldResources.delete('wake lock'),
}));

vi.mock('expo-video', () => ({
  createVideoPlayer: () => {
    const listeners: Record<string, (payload: object) => void> = {};
    return {
      ...native.acquire('player'),
      addListener: (name: string, listener: (payload: object) => void) =>
        (listeners[name] = listener),
      replaceAsync: async (uri: string) =>
        setTimeout(() => {
          if (native.failure === 'load')
            listeners.statusChange?.({ error: { message: 'Corrupt' } });
          else listeners.sourceLoad?.({ videoSource: { uri }, duration: 20.03 });
        }),
      generateThumbnailsAsync: async (timesSec: number[]) =>
        timesSec
          .map((requestedTime) => ({
            requestedTime,
            ...native.acquire(`thumbnail ${requestedTime}`),
          }))
          .reverse(),
    };
  },
}));

vi.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: {
    manipulate: ({ requestedTime }: { requestedTime: number }) => ({
      ...native.acquire(`context ${requestedTime}`),
      renderAsync: async () => ({
        ...native.acquire(`image ${requestedTime}`),
        saveAsync: async () => {
          if (native.failure === 'save') throw new Error('Disk full');
          native.acquire(`file ${requestedTime}`);
          return { uri: String(requestedTime) };
        },
      }),
    }),
  },
}));

vi.mock('expo-file-system', () => ({
  File: class {
    constructor(private readonly uri: string) {}
    bytes = async () => encodeFrame(Number(this.uri));
    delete = () => native.heldResources.delete(`file ${this.uri}`);
  },
}));

beforeEach(() => {
  native.heldResources.clear();
  native.failure = null;
});

const openClip = () => createFrameSampler().openClip('file:///clip.mov');

it('waits for the duration of the clip', async () => {
  expect((await openClip()).durationSec).toBe(20.03);
});

it('returns decoded frames in the requested order', async () => {
  const frames = await (await openClip()).readFrames([4, 0, 2]);
  expect(frames.map(({ pixels }) => pixels[0])).toEqual([200, 0, 100]);
});

it('releases each reference and deletes each file of a batch', async () => {
  await (await openClip()).readFrames([1, 2]);
  expect([...native.heldResources]).toEqual(['player', 'wake lock']);
});

it('releases everything after a failed batch', async () => {
  native.failure = 'save';
  const clip = await openClip();
  await expect(clip.readFrames([1, 2])).rejects.toThrow('Disk full');
  clip.close();
  expect([...native.heldResources]).toEqual([]);
});

it('releases the player when the clip cannot be loaded', async () => {
  native.failure = 'load';
  await expect(openClip()).rejects.toThrow('Corrupt');
  expect([...native.heldResources]).toEqual([]);
});
