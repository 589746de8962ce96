import { resolve } from 'node:path';

import { defineConfig } from '@playwright/test';

import e2eConfig, { previewServers } from '../../playwright.config';

const ROOT_DIRECTORY = resolve(__dirname, '../..');

export default defineConfig({
  ...e2eConfig,
  testDir: '.',
  outputDir: resolve(ROOT_DIRECTORY, 'test-results/screenshots'),
  timeout: 300_000,
  use: { ...e2eConfig.use, deviceScaleFactor: 2, actionTimeout: 60_000 },
  projects: [{ name: 'screenshots' }],
  webServer: previewServers,
});
