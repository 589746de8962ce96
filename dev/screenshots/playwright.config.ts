import { resolve } from 'node:path';

import { defineConfig } from '@playwright/test';

import e2eConfig from '../../playwright.config';

const ROOT_DIRECTORY = resolve(__dirname, '../..');

// Scenarios use the in-memory API, so only the preview has to start.
const previewServers = [e2eConfig.webServer ?? []]
  .flat()
  .filter(({ cwd }) => cwd === 'dev/preview')
  .map((server) => ({ ...server, cwd: resolve(ROOT_DIRECTORY, 'dev/preview') }));

export default defineConfig({
  ...e2eConfig,
  testDir: '.',
  outputDir: resolve(ROOT_DIRECTORY, 'test-results/screenshots'),
  timeout: 300_000,
  use: { ...e2eConfig.use, deviceScaleFactor: 2, actionTimeout: 60_000 },
  projects: [{ name: 'screenshots' }],
  webServer: previewServers,
});
