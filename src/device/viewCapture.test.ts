import type { View } from 'react-native';
import { captureRef, releaseCapture } from 'react-native-view-shot';
import { expect, it, vi } from 'vitest';

import { createViewCaptureService } from './viewCapture';

vi.mock('react-native-view-shot', () => ({ captureRef: vi.fn(), releaseCapture: vi.fn() }));

it('deletes a capture only when the next one is made', async () => {
  vi.mocked(captureRef).mockResolvedValueOnce('first.png').mockResolvedValueOnce('second.png');
  const { capturePng } = createViewCaptureService();
  await capturePng({} as View);
  await capturePng({} as View);
  expect(vi.mocked(releaseCapture).mock.calls).toEqual([['first.png']]);
});
