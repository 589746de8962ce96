import { AppState } from 'react-native';
import * as HealthConnect from 'react-native-health-connect';

import type { Clock } from '@/types/clock';
import type { HealthService } from '@/types/health';

import { createHealthConnectService } from './createHealthConnectService';

export function createHealthService(clock: Clock): HealthService {
  return createHealthConnectService(HealthConnect, clock, AppState);
}
