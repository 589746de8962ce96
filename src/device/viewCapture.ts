import { randomUUID } from 'expo-crypto';
import { File } from 'expo-file-system';
import { captureRef } from 'react-native-view-shot';

import { deleteIfExists, getTemporaryDirectory } from './directories';
import type { ViewCaptureService } from '@/types/viewCapture';

export function createViewCaptureService(): ViewCaptureService {
  return {
    async capturePng(view) {
      // The library's own temporary files go where a later launch cannot find them to delete them.
      // The `width` and `height` options are omitted because they only resample the bitmap.
      const base64 = await captureRef(view, { format: 'png', result: 'base64' });
      const directory = getTemporaryDirectory('captures');
      // Android's share sheet closes before the receiving app reads the file, so deletion is deferred.
      deleteIfExists(directory);
      directory.create();
      const file = new File(directory, `${randomUUID()}.png`);
      file.write(base64, { encoding: 'base64' });
      return file.uri;
    },
  };
}
