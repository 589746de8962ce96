import type { ComponentType, Ref } from 'react';

import type { PermissionState } from './permission';

export interface CameraRecorder {
  /**
   * Resolves with the URI of a temporary file. An interrupted recording rejects, or resolves with a
   * clip shorter than `durationSec`.
   */
  record: (durationSec: number) => Promise<string>;
  /** Interrupts the current recording, as unmounting the view does. */
  stop: () => void;
}

export interface CameraViewProps {
  ref: Ref<CameraRecorder>;
  onReady: () => void;
  onError: () => void;
}

export interface CameraService {
  getPermission: () => Promise<PermissionState>;
  requestPermission: () => Promise<PermissionState>;
  /** Fills its parent with the live picture, and keeps the screen awake. */
  CameraView: ComponentType<CameraViewProps>;
}
