/** `allowBackup: false` in app.config.js already excludes every directory. */
export function excludeFromBackup(): Promise<void> {
  return Promise.resolve();
}
