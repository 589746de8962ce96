import { type ComponentType, createElement, useEffect, useImperativeHandle, useRef } from 'react';

import type { FakeClipFiles } from './clipFiles-fake';
import { type FakeClip, formatFakeClipUri } from './fakeClip';
import { MS_PER_SECOND } from '@/domain/calendar/localDate';
import type { CameraService, CameraViewProps } from '@/types/camera';
import type { PermissionState } from '@/types/permission';
import type { VideoPlayer } from '@/types/videoPlayer';

/** The scene that the camera films, and the duration after which its recording stops. */
const FAKE_CAMERA_SCENES = {
  treadmill: { scene: { motion: 'inPlace', cadence: 172 }, durationSec: 60 },
  'running past': { scene: { motion: 'crossing', cadence: 158 }, durationSec: 60 },
  uneven: { scene: { motion: 'inPlace', cadence: 164, contactDifferencePct: 15 }, durationSec: 60 },
  dim: { scene: { brightness: 0.1 }, durationSec: 60 },
  empty: { scene: { motion: 'none' }, durationSec: 60 },
  walking: { scene: { gait: 'walk', cadence: 120, speedMetersPerSec: 1.4 }, durationSec: 60 },
  shaky: { scene: { shakePx: 3 }, durationSec: 60 },
  interrupted: { scene: {}, durationSec: 4 },
} satisfies Record<string, FakeClip>;

type FakeCameraScene = keyof typeof FAKE_CAMERA_SCENES;

export const FAKE_CAMERA_SCENE_NAMES = Object.keys(FAKE_CAMERA_SCENES) as FakeCameraScene[];

export interface FakeCameraService extends CameraService {
  state: {
    permission: PermissionState;
    /** The runner's answer to the system prompt. */
    promptResponse: 'granted' | 'denied';
    scene: FakeCameraScene;
    isStartFailing: boolean;
  };
}

/** The live picture is the scene's clip, played by `Player`. */
export function createFakeCameraService(
  clipFiles: FakeClipFiles,
  Player: VideoPlayer,
): FakeCameraService {
  const state: FakeCameraService['state'] = {
    permission: 'undetermined',
    promptResponse: 'granted',
    scene: 'treadmill',
    isStartFailing: false,
  };

  async function record(maxDurationSec: number, signal: AbortSignal): Promise<string> {
    const { scene, durationSec: sceneDurationSec } = FAKE_CAMERA_SCENES[state.scene];
    const durationSec = Math.min(maxDurationSec, sceneDurationSec);
    const uri = formatFakeClipUri({ scene, durationSec });
    clipFiles.state.recordingUris.push(uri);
    await waitForTimeout(durationSec * MS_PER_SECOND, signal);
    return uri;
  }

  const CameraView: ComponentType<CameraViewProps> = ({ ref, onReady, onError }) => {
    const recordingController = useRef<AbortController>(null);
    useImperativeHandle(ref, () => ({
      record(durationSec) {
        recordingController.current = new AbortController();
        return record(durationSec, recordingController.current.signal);
      },
      stop: () => recordingController.current?.abort(),
    }));
    const reportStart = state.isStartFailing ? onError : onReady;
    useEffect(reportStart, [reportStart]);
    useEffect(() => () => recordingController.current?.abort(), []);
    const uri = formatFakeClipUri(FAKE_CAMERA_SCENES[state.scene]);
    return createElement(Player, { uri, isPlaying: true, playbackRate: 1 });
  };

  return {
    state,
    CameraView,
    getPermission: async () => state.permission,
    async requestPermission() {
      if (state.permission === 'undetermined') state.permission = state.promptResponse;
      return state.permission;
    },
  };
}

function waitForTimeout(timeoutMs: number, signal: AbortSignal): Promise<void> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(resolve, timeoutMs);
    signal.addEventListener('abort', () => {
      clearTimeout(timer);
      reject(new Error('The recording was interrupted'));
    });
  });
}
