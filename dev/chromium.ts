import type { LaunchOptions } from '@playwright/test';
import which from 'which';

/** Launch options for the installed Chromium: `CHROMIUM_PATH`, or else `chromium` on `PATH`. */
export function getChromiumOptions(): LaunchOptions {
  return {
    executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
    args: ['--disable-quic'],
  };
}
