import BlobUtil from 'react-native-blob-util';
import { beforeEach, expect, it, vi } from 'vitest';

import { deleteTemporaryFiles } from './directories';
import { createClipFiles } from './video/clipFiles';
import { fileSystemState } from '@dev/expoFileSystem-fake';

vi.mock('expo-file-system', () => import('@dev/expoFileSystem-fake'));
vi.mock('./excludeFromBackup', () => import('./excludeFromBackup.ios'));
vi.mock('react-native-blob-util', () => ({ default: { ios: { excludeFromBackupKey: vi.fn() } } }));

const { files } = fileSystemState;

beforeEach(() => files.clear());

it('deletes recordings, frames, picked photos and share images, and no other cached file', () => {
  for (const name of ['Camera', 'ImageManipulator', 'ImagePicker', 'Captures', 'Fonts']) {
    files.set(`file:///Caches/${name}/a`, '');
  }
  deleteTemporaryFiles();
  expect([...files.keys()]).toEqual(['file:///Caches/Fonts/a']);
});

it('saves a clip outside the cache, in a directory that iOS backups exclude', async () => {
  files.set('file:///Caches/Camera/a.mov', '');
  await createClipFiles().saveClip('account-1', 'file:///Caches/Camera/a.mov');
  expect([...files.keys()]).toEqual(['file:///Documents/clips/account-1/a.mov']);
  expect(BlobUtil.ios.excludeFromBackupKey).toHaveBeenCalledWith('/Documents/clips/account-1');
});
