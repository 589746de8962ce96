import { createFakeApi, type FakeApi } from './api-fake';
import { createFakeBillingService, type FakeBillingService } from './billing-fake';
import type { FakeClock } from './clock-fake';
import { createFakeHealthService, type FakeHealthService } from './health-fake';
import { createFakeLinkService, type FakeLinkService } from './links-fake';
import { createFakeNotificationService, type FakeNotificationService } from './notifications-fake';
import { createFakeSecureStorage, type FakeSecureStorage } from './secureStorage-fake';
import { createFakeViewCaptureService, type FakeViewCaptureService } from './viewCapture-fake';
import { createFakeSharingService, type FakeSharingService } from './sharing-fake';
import { createFakePhotoPickerService, type FakePhotoPickerService } from './photoPicker-fake';
import { createVideoFakes, type VideoFakes } from './videoFakes';
import { createApiClient, type ApiFetch } from '@/api/client';
import { createDatabasePool, type DatabaseDriver } from '@/db/databasePool';
import type { AppServices } from '@/services/appServices';

const FAKE_API_URL = 'http://localhost';

interface Fakes extends VideoFakes {
  clock: FakeClock;
  health: FakeHealthService;
  billing: FakeBillingService;
  notifications: FakeNotificationService;
  secureStorage: FakeSecureStorage;
  links: FakeLinkService;
  viewCapture: FakeViewCaptureService;
  sharing: FakeSharingService;
  photoPicker: FakePhotoPickerService;
}

/** The app's services, with the controls of the fakes behind them. */
export interface DevEnvironment extends Fakes {
  services: AppServices;
  /** `fakeApi.state.network` also switches off the connection to a real server. */
  fakeApi: FakeApi;
  readSignInCode: (email: string) => Promise<string>;
}

export interface DevEnvironmentOptions {
  clock: FakeClock;
  databaseDriver: DatabaseDriver;
  /** The address of a dev server. Without it, the API is the in-memory one. */
  apiUrl?: string;
  /** Fakes that need a browser, in place of the defaults that run anywhere. */
  fakes?: Partial<Fakes>;
  /** Real adapters that replace the fakes of the same name. */
  adapters?: Partial<AppServices>;
}

async function fetchSignInCode(apiUrl: string, email: string): Promise<string | undefined> {
  const response = await fetch(`${apiUrl}/dev/inbox/latest?to=${encodeURIComponent(email)}`);
  return ((await response.json()) as { code?: string }).code;
}

function createRandomId(): string {
  return Math.random().toString(36).slice(2) + Math.random().toString(36).slice(2);
}

export function createDevEnvironment(options: DevEnvironmentOptions): DevEnvironment {
  const { clock, databaseDriver, apiUrl, adapters } = options;
  const fakeApi = createFakeApi({ clock });
  const fakes: Fakes = {
    clock,
    health: createFakeHealthService({ clock }),
    billing: createFakeBillingService(clock),
    notifications: createFakeNotificationService(),
    secureStorage: createFakeSecureStorage(),
    links: createFakeLinkService(),
    viewCapture: createFakeViewCaptureService(),
    sharing: createFakeSharingService(),
    photoPicker: createFakePhotoPickerService(),
    ...createVideoFakes(),
    ...options.fakes,
  };
  const fetchApi: ApiFetch = (request, init) =>
    apiUrl && fakeApi.state.network === 'online'
      ? fetch(request, init)
      : fakeApi.fetch(request, init);

  return {
    ...fakes,
    fakeApi,
    services: {
      ...fakes,
      ...createDatabasePool(databaseDriver),
      createId: createRandomId,
      // Recordings are the only temporary files that the fakes keep.
      deleteTemporaryFiles: fakes.clipFiles.deleteRecordings,
      api: createApiClient({ baseUrl: apiUrl ?? FAKE_API_URL, fetch: fetchApi }),
      appleSignIn: null,
      ...adapters,
    },
    readSignInCode: async (email) => {
      const code = apiUrl ? await fetchSignInCode(apiUrl, email) : fakeApi.getLastCode(email);
      if (!code) throw new Error(`No sign-in code was sent to ${email}`);
      return code;
    },
  };
}
