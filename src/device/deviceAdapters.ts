import { randomUUID } from 'expo-crypto';
import { openBrowserAsync } from 'expo-web-browser';
import { Linking } from 'react-native';

import { createAppleSignIn } from './appleSignIn/createAppleSignIn';
import { deleteTemporaryFiles } from './directories';
import { createHealthService } from './health/createHealthService';
import { createNotificationService } from './notifications';
import { createSecureStorage } from './secureStorage';
import { createViewCaptureService } from './viewCapture';
import { createSharingService } from './sharing';
import { createPhotoPickerService } from './photoPicker';
import { createCameraService } from './video/camera';
import { createClipFiles } from './video/clipFiles';
import { createFrameSampler } from './video/frameSampler';
import { LoopingVideoPlayer } from './video/LoopingVideoPlayer';
import type { DatabasePool } from '@/db/databasePool';
import type { AppServices } from '@/services/appServices';
import type { Clock } from '@/types/clock';

/** The services that the phone's operating system provides. */
export type DeviceAdapters = Omit<AppServices, keyof DatabasePool | 'clock' | 'api' | 'billing'>;

export function createDeviceAdapters(clock: Clock): DeviceAdapters {
  return {
    createId: randomUUID,
    secureStorage: createSecureStorage(),
    health: createHealthService(clock),
    notifications: createNotificationService(),
    viewCapture: createViewCaptureService(),
    sharing: createSharingService(),
    photoPicker: createPhotoPickerService(),
    deleteTemporaryFiles,
    appleSignIn: createAppleSignIn(),
    camera: createCameraService(),
    frameSampler: createFrameSampler(),
    clipFiles: createClipFiles(),
    VideoPlayer: LoopingVideoPlayer,
    links: {
      openUrl: async (url) => {
        await openBrowserAsync(url);
      },
      openAppSettings: () => Linking.openSettings(),
    },
  };
}
