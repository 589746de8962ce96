import type { RunnerSceneOptions } from './form/runnerScene';

/** A fake clip has no file: its URI holds what is needed to draw any of its frames. */
export interface FakeClip {
  scene: RunnerSceneOptions;
  durationSec: number;
}

const URI_PREFIX = 'fake-clip:';

export function formatFakeClipUri(clip: FakeClip): string {
  return `${URI_PREFIX}${JSON.stringify(clip)}`;
}

export function parseFakeClipUri(uri: string): FakeClip {
  return JSON.parse(uri.slice(URI_PREFIX.length)) as FakeClip;
}
