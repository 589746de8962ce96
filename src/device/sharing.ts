import { isAvailableAsync, shareAsync } from 'expo-sharing';

import type { SharingService } from '@/types/sharing';

export function createSharingService(): SharingService {
  return {
    isAvailable: isAvailableAsync,
    sharePng: (uri, dialogTitle) =>
      shareAsync(uri, { mimeType: 'image/png', UTI: 'public.png', dialogTitle }),
  };
}
