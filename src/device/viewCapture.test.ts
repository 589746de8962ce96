import type { View } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import { expect, it, vi } from 'vitest';

import { createViewCaptureService } from './viewCapture';
import { fileSystemState } from '@dev/expoFileSystem-fake';

vi.mock('react-native-view-shot', () => ({ captureRef: vi.fn() }));
vi.mock('expo-crypto', () => import('node:crypto'));
vi.mock('expo-file-system', () => import('@dev/expoFileSystem-fake'));
vi.mock('./excludeFromBackup', () => ({}));

it('keeps only the latest capture, also across launches', async () => {
  vi.mocked(captureRef).mockResolvedValueOnce('first').mockResolvedValueOnce('second');
  await createViewCaptureService().capturePng({} as View);
  const uri = await createViewCaptureService().capturePng({} as View);
  expect(uri).toMatch(/^file:\/\/\/Caches\/Captures\/.+\.png$/);
  expect([...fileSystemState.files]).toEqual([[uri, 'second']]);
});
