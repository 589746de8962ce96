import { expect, it, vi } from 'vitest';

import { createPhotoPickerService } from './photoPicker';

const imagePicker = vi.hoisted(() => ({
  getMediaLibraryPermissionsAsync: vi.fn(),
  launchImageLibraryAsync: vi.fn(),
}));
vi.mock('expo-image-picker', () => imagePicker);

const ASSETS = [{ uri: 'file:///photo.jpg' }];

it.each([
  ['undetermined', ASSETS, { status: 'picked', uri: 'file:///photo.jpg' }],
  ['granted', null, { status: 'cancelled' }],
  ['denied', ASSETS, { status: 'denied' }],
])('maps permission %s and assets %o to %o', async (status, assets, expected) => {
  imagePicker.getMediaLibraryPermissionsAsync.mockResolvedValue({ status });
  imagePicker.launchImageLibraryAsync.mockResolvedValue({ assets });
  expect(await createPhotoPickerService().pickPhoto()).toEqual(expected);
});
