import * as HealthKit from '@kingstinct/react-native-healthkit';
import { Linking } from 'react-native';

import type { Clock } from '@/types/clock';
import type { HealthService } from '@/types/health';

import { createHealthKitService } from './createHealthKitService';

export function createHealthService(clock: Clock): HealthService {
  return createHealthKitService(HealthKit, { clock, openUrl: (url) => Linking.openURL(url) });
}
