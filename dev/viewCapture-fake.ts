import type { ViewCaptureService } from '@/types/viewCapture';

export interface FakeViewCaptureService extends ViewCaptureService {
  state: { isFailing: boolean };
}

/** `renderPng` produces the image. By default it returns a URI with no file behind it. */
export function createFakeViewCaptureService(
  renderPng: ViewCaptureService['capturePng'] = async () => 'file:///cache/capture.png',
): FakeViewCaptureService {
  const state = { isFailing: false };
  return {
    state,
    async capturePng(view) {
      if (state.isFailing) throw new Error('View capture failed: state.isFailing is true');
      return renderPng(view);
    },
  };
}
