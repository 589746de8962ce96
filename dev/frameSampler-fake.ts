import { parseFakeClipUri } from './fakeClip';
import { LANDSCAPE_SIZE } from './form/analyzeScene';
import { renderRunnerFrame } from './form/renderRunnerFrame';
import { createRunnerScene } from './form/runnerScene';
import type { FrameSampler } from '@/types/frameSampler';

export interface FakeFrameSampler extends FrameSampler {
  state: { openClipCount: number; isReadFailing: boolean; isReadHanging: boolean };
}

export function createFakeFrameSampler(): FakeFrameSampler {
  const state = { openClipCount: 0, isReadFailing: false, isReadHanging: false };
  return {
    state,
    async openClip(uri) {
      const { scene: sceneOptions, durationSec } = parseFakeClipUri(uri);
      const scene = createRunnerScene(sceneOptions);
      state.openClipCount++;
      return {
        durationSec,
        async readFrames(timesSec) {
          // Like a native call, a read returns control to the event loop.
          await new Promise((resolve) => setTimeout(resolve, 0));
          if (state.isReadHanging) return new Promise(() => undefined);
          if (state.isReadFailing) throw new Error('Failed to generate thumbnail');
          return timesSec.map((timeSec) => renderRunnerFrame(scene, timeSec, LANDSCAPE_SIZE));
        },
        close() {
          state.openClipCount--;
        },
      };
    },
  };
}
