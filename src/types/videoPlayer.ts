import type { ComponentType } from 'react';

export interface VideoPlayerProps {
  uri: string;
  isPlaying: boolean;
  /** 1 is real time. */
  playbackRate: number;
}

/** Plays a clip in a muted loop, fitted inside its parent. It has no controls of its own. */
export type VideoPlayer = ComponentType<VideoPlayerProps>;
