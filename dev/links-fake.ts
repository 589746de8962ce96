import type { LinkService } from '@/types/links';

export interface FakeLinkService extends LinkService {
  /** Each opened URL in order, with `app-settings:` for the system settings. */
  openedUrls: string[];
}

export function createFakeLinkService(): FakeLinkService {
  const openedUrls: string[] = [];
  const openUrl = async (url: string): Promise<void> => {
    openedUrls.push(url);
  };
  return { openedUrls, openUrl, openAppSettings: () => openUrl('app-settings:') };
}
