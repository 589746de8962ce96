import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from './App';
import { createApiClient } from '@/api/client';
import { createDatabasePool } from '@/db/databasePool';
import { createBillingService } from '@/device/billing';
import { createDeviceAdapters } from '@/device/deviceAdapters';
import { createSqliteDriver } from '@/device/sqliteDriver';
import { systemClock } from '@/device/systemClock';
import type { AppServices } from '@/services/appServices';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL must be set when the app is built');

const services: AppServices = {
  ...createDeviceAdapters(systemClock),
  ...createDatabasePool(createSqliteDriver()),
  clock: systemClock,
  api: createApiClient({ baseUrl: apiUrl }),
  billing: createBillingService(),
};

registerRootComponent(() => createElement(App, { services }));
