import { randomUUID } from 'expo-crypto';
import { openBrowserAsync } from 'expo-web-browser';
import { Linking } from 'react-native';

import { createHealthService } from './health/createHealthService';
import { createNotificationService } from './notifications';
import { createSecureStorage } from './secureStorage';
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
    links: {
      openUrl: async (url) => {
        await openBrowserAsync(url);
      },
      openAppSettings: () => Linking.openSettings(),
    },
  };
}
