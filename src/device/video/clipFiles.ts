import { Directory, File, Paths } from 'expo-file-system';

import { createPrivateDirectory, deleteIfExists, getTemporaryDirectory } from '../directories';
import type { ClipFiles } from '@/types/clipFiles';

function getAccountDirectory(accountId: string): Directory {
  return new Directory(Paths.document, 'clips', accountId);
}

export function createClipFiles(): ClipFiles {
  return {
    async saveClip(accountId, recordingUri) {
      const directory = getAccountDirectory(accountId);
      await createPrivateDirectory(directory);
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
    deleteAccountClips: (accountId) => deleteIfExists(getAccountDirectory(accountId)),
    deleteRecordings: () => deleteIfExists(getTemporaryDirectory('recordings')),
  };
}
