import { resolve } from 'node:path';

import { defineConfig } from '@playwright/test';

import { getChromiumOptions } from './dev/chromium';

const PREVIEW_PORT = 8091;
const API_PORT = 8797;
const EXPORT_TIMEOUT_MS = 480_000;

/** Set PREVIEW_URL to test a preview that is already running, such as that of `npm run dev`. */
const runningPreviewUrl = process.env.PREVIEW_URL;
process.env.API_URL ??= `http://localhost:${API_PORT}`;

/** For suites on the in-memory API, which need no other server. */
export const previewServers = runningPreviewUrl
  ? []
  : [
      {
        command: `npx expo export --platform web && npx sirv dist --quiet --port ${PREVIEW_PORT}`,
        cwd: resolve(__dirname, 'dev/preview'),
        env: { EXPO_OFFLINE: '1', EXPO_PUBLIC_API_URL: process.env.API_URL },
        port: PREVIEW_PORT,
        timeout: EXPORT_TIMEOUT_MS,
      },
    ];

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: runningPreviewUrl ?? `http://localhost:${PREVIEW_PORT}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-IE',
    timezoneId: 'Europe/Istanbul',
    launchOptions: getChromiumOptions(),
  },
  webServer: runningPreviewUrl
    ? []
    : [
        {
          command: 'npm run dev:e2e',
          cwd: 'server',
          env: { PORT: String(API_PORT) },
          url: `http://127.0.0.1:${API_PORT}/health`,
          // The server drops its temporary database on SIGTERM.
          gracefulShutdown: { signal: 'SIGTERM', timeout: 10_000 },
        },
        ...previewServers,
      ],
});
