import type { SharingService } from '@/types/sharing';

export interface FakeSharingService extends SharingService {
  state: { isAvailable: boolean };
  sharedUris: string[];
}

export function createFakeSharingService(onShare?: (uri: string) => void): FakeSharingService {
  const state = { isAvailable: true };
  const sharedUris: string[] = [];
  return {
    state,
    sharedUris,
    isAvailable: async () => state.isAvailable,
    async sharePng(uri) {
      sharedUris.push(uri);
      onShare?.(uri);
    },
  };
}
