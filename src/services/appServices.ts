import type { ApiClient } from '@/api/client';
import type { AppDatabase } from '@/db/database';
import type { DatabasePool } from '@/db/databasePool';
import type { AppleSignInService } from '@/types/appleSignIn';
import type { BillingService } from '@/types/billing';
import type { CameraService } from '@/types/camera';
import type { ClipFiles } from '@/types/clipFiles';
import type { Clock } from '@/types/clock';
import type { FrameSampler } from '@/types/frameSampler';
import type { HealthService } from '@/types/health';
import type { LinkService } from '@/types/links';
import type { NotificationService } from '@/types/notifications';
import type { SecureStorage } from '@/types/secureStorage';
import type { VideoPlayer } from '@/types/videoPlayer';
import type { ViewCaptureService } from '@/types/viewCapture';
import type { SharingService } from '@/types/sharing';
import type { PhotoPickerService } from '@/types/photoPicker';

/** Everything that the app needs from outside. An entry point builds it and hands it to `App`. */
export interface AppServices extends DatabasePool {
  clock: Clock;
  createId: () => string;
  api: ApiClient;
  secureStorage: SecureStorage;
  health: HealthService;
  billing: BillingService;
  notifications: NotificationService;
  links: LinkService;
  camera: CameraService;
  frameSampler: FrameSampler;
  clipFiles: ClipFiles;
  VideoPlayer: VideoPlayer;
  /** Null on Android. */
  appleSignIn: AppleSignInService | null;
  viewCapture: ViewCaptureService;
  sharing: SharingService;
  photoPicker: PhotoPickerService;
  /** Deletes the recordings, sampled frames, picked photos and share images in the cache. */
  deleteTemporaryFiles: () => void;
}

/** The services of a signed-in runner. */
export interface AccountServices extends AppServices {
  accountId: string;
  db: AppDatabase;
}

export async function openAccountServices(
  services: AppServices,
  accountId: string,
): Promise<AccountServices> {
  return { ...services, accountId, db: await services.openDatabase(accountId) };
}
