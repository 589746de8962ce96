import type { View } from 'react-native';

import type { AppServices } from '../appServices';

/** `presented` includes a share sheet that the runner cancelled. */
export type ShareOutcome = 'presented' | 'unavailable';

export async function shareViewAsPng(
  { viewCapture, sharing }: Pick<AppServices, 'viewCapture' | 'sharing'>,
  view: View,
  dialogTitle: string,
): Promise<ShareOutcome> {
  if (!(await sharing.isAvailable())) return 'unavailable';
  await sharing.sharePng(await viewCapture.capturePng(view), dialogTitle);
  return 'presented';
}
