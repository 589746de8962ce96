import { createFakeCameraService, type FakeCameraService } from './camera-fake';
import { createFakeClipFiles, type FakeClipFiles } from './clipFiles-fake';
import { createFakeFrameSampler, type FakeFrameSampler } from './frameSampler-fake';
import type { VideoPlayer } from '@/types/videoPlayer';

export interface VideoFakes {
  camera: FakeCameraService;
  frameSampler: FakeFrameSampler;
  clipFiles: FakeClipFiles;
  VideoPlayer: VideoPlayer;
}

const EmptyPlayer: VideoPlayer = () => null;

/** `Player` draws fake clips. Tests have no screen, so by default nothing is drawn. */
export function createVideoFakes(Player = EmptyPlayer): VideoFakes {
  const clipFiles = createFakeClipFiles();
  return {
    camera: createFakeCameraService(clipFiles, Player),
    frameSampler: createFakeFrameSampler(),
    clipFiles,
    VideoPlayer: Player,
  };
}
