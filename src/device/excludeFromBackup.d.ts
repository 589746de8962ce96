/** Metro resolves this module to its `.ios.ts` or `.android.ts` implementation. */
export function excludeFromBackup(directoryUri: string): Promise<void>;
