import { domToPng } from 'modern-screenshot';
import type { View } from 'react-native';

import { createFakePhotoPickerService, type FakePhotoPickerService } from '../photoPicker-fake';
import { createFakeSharingService, type FakeSharingService } from '../sharing-fake';
import { createFakeViewCaptureService, type FakeViewCaptureService } from '../viewCapture-fake';

interface BrowserImageFakes {
  viewCapture: FakeViewCaptureService;
  sharing: FakeSharingService;
  photoPicker: FakePhotoPickerService;
}

function renderPng(view: View): Promise<string> {
  // In react-native-web, a view's ref is its DOM element.
  const element = view as unknown as HTMLElement;
  const { offsetWidth: width, offsetHeight: height } = element;
  return domToPng(element, { width, height, scale: window.devicePixelRatio });
}

function downloadPng(uri: string): void {
  Object.assign(document.createElement('a'), { href: uri, download: 'pacelight.png' }).click();
}

function choosePhoto(): Promise<string | null> {
  const input = Object.assign(document.createElement('input'), { type: 'file', accept: 'image/*' });
  return new Promise((resolve) => {
    input.addEventListener('cancel', () => resolve(null));
    input.addEventListener('change', () => {
      const file = input.files?.[0];
      resolve(file ? URL.createObjectURL(file) : null);
    });
    input.click();
  });
}

/** Fakes that render a real PNG, download it in place of the share sheet, and open a file dialog. */
export function createBrowserImageFakes(): BrowserImageFakes {
  return {
    viewCapture: createFakeViewCaptureService(renderPng),
    sharing: createFakeSharingService(downloadPng),
    photoPicker: createFakePhotoPickerService(choosePhoto),
  };
}
