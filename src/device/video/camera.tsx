import { Camera, CameraView } from 'expo-camera';
import { useKeepAwake } from 'expo-keep-awake';
import { type ReactElement, useImperativeHandle, useRef } from 'react';
import { StyleSheet } from 'react-native';

import type { CameraService, CameraViewProps } from '@/types/camera';

import { toPermissionState } from '../toPermissionState';

const VIDEO_BITS_PER_SEC = 3_000_000;

export function createCameraService(): CameraService {
  return {
    getPermission: async () => toPermissionState(await Camera.getCameraPermissionsAsync()),
    requestPermission: async () => toPermissionState(await Camera.requestCameraPermissionsAsync()),
    CameraView: RecordingCameraView,
  };
}

function RecordingCameraView({ ref, onReady, onError }: CameraViewProps): ReactElement {
  const cameraRef = useRef<CameraView>(null);
  useKeepAwake();
  useImperativeHandle(ref, () => ({
    async record(maxDuration) {
      // iOS applies `videoBitrate` only when a codec is named.
      const recording = await cameraRef.current?.recordAsync({ maxDuration, codec: 'avc1' });
      if (!recording) throw new Error('recordAsync returned no file');
      return recording.uri;
    },
    stop: () => cameraRef.current?.stopRecording(),
  }));

  return (
    <CameraView
      ref={cameraRef}
      mode="video"
      // The runner has to see the countdown and the framing.
      facing="front"
      mute
      videoQuality="720p"
      videoBitrate={VIDEO_BITS_PER_SEC}
      // Stabilization follows the runner and would move the background.
      videoStabilizationMode="off"
      responsiveOrientationWhenOrientationLocked
      onCameraReady={onReady}
      onMountError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}
