import BlobUtil from 'react-native-blob-util';

/** Sets `NSURLIsExcludedFromBackupKey`, which covers files added to the directory later. */
export async function excludeFromBackup(directoryUri: string): Promise<void> {
  // The library prepends the scheme itself.
  await BlobUtil.ios.excludeFromBackupKey(directoryUri.replace('file://', ''));
}
