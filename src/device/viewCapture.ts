import { captureRef, releaseCapture } from 'react-native-view-shot';

import type { ViewCaptureService } from '@/types/viewCapture';

export function createViewCaptureService(): ViewCaptureService {
  // Android's share sheet closes before the receiving app reads the file, so deletion is deferred.
  let previousUri: string | null = null;
  return {
    async capturePng(view) {
      // The `width` and `height` options are omitted because they only resample the bitmap.
      const uri = await captureRef(view, { format: 'png', result: 'tmpfile' });
      if (previousUri !== null) releaseCapture(previousUri);
      previousUri = uri;
      return uri;
    },
  };
}
