import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import type { ClipFiles } from '@/types/clipFiles';

/** The directory under the cache in which expo-camera writes on both platforms. */
const RECORDING_DIRECTORY_NAME = 'Camera';

/**
 * iCloud backs up the document directory, and expo-file-system cannot exclude a file from it. The
 * cache is never backed up, but iOS may purge it when storage is low. Android backup is off.
 */
function getAccountDirectory(accountId: string): Directory {
  return new Directory(Platform.OS === 'ios' ? Paths.cache : Paths.document, 'clips', accountId);
}

function deleteIfExists(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

function deleteRecordings(): void {
  deleteIfExists(new Directory(Paths.cache, RECORDING_DIRECTORY_NAME));
}

export function createClipFiles(): ClipFiles {
  return {
    async saveClip(accountId, recordingUri) {
      const directory = getAccountDirectory(accountId);
      directory.create({ intermediates: true, idempotent: true });
      const recording = new File(recordingUri);
      await recording.move(directory);
      return recording.name;
    },
    getClipUri(accountId, clipName) {
      const clip = new File(getAccountDirectory(accountId), clipName);
      return clip.exists ? clip.uri : null;
    },
    deleteClip: (accountId, clipName) =>
      deleteIfExists(new File(getAccountDirectory(accountId), clipName)),
    deleteAccountClips(accountId) {
      deleteIfExists(getAccountDirectory(accountId));
      // The app may have been killed during an analysis.
      deleteRecordings();
    },
    deleteRecordings,
  };
}
