import type { GrayFrame } from '@/domain/form/types';

export interface ClipReader {
  durationSec: number;
  /** Returns one frame for each of `timesSec`, in that order. Each time is below `durationSec`. */
  readFrames: (timesSec: readonly number[]) => Promise<GrayFrame[]>;
  close: () => void;
}

export interface FrameSampler {
  openClip: (uri: string) => Promise<ClipReader>;
}
