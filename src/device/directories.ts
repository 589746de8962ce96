import { Directory, Paths, type File } from 'expo-file-system';

import { excludeFromBackup } from './excludeFromBackup';

/** Directories under the cache. All but `captures` are named by the library that writes there. */
const TEMPORARY_DIRECTORY_NAMES = {
  recordings: 'Camera',
  frames: 'ImageManipulator',
  pickedPhotos: 'ImagePicker',
  captures: 'Captures',
} as const;

export function getTemporaryDirectory(kind: keyof typeof TEMPORARY_DIRECTORY_NAMES): Directory {
  return new Directory(Paths.cache, TEMPORARY_DIRECTORY_NAMES[kind]);
}

export function deleteTemporaryFiles(): void {
  for (const name of Object.values(TEMPORARY_DIRECTORY_NAMES)) {
    deleteIfExists(new Directory(Paths.cache, name));
  }
}

/** Creates `directory` where it is missing, and keeps its contents out of device backups. */
export async function createPrivateDirectory(directory: Directory): Promise<void> {
  directory.create({ intermediates: true, idempotent: true });
  await excludeFromBackup(directory.uri);
}

export function deleteIfExists(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}
