import type { PhotoPickerService } from '@/types/photoPicker';

export interface FakePhotoPickerService extends PhotoPickerService {
  state: { outcome: 'picked' | 'cancelled' | 'denied' | 'failed' };
}

/** `choosePhoto` returns the photo's URI, or null for a cancellation. */
export function createFakePhotoPickerService(
  choosePhoto: () => Promise<string | null> = async () => 'file:///cache/photo.jpg',
): FakePhotoPickerService {
  const state: FakePhotoPickerService['state'] = { outcome: 'picked' };
  return {
    state,
    async pickPhoto() {
      if (state.outcome === 'failed') throw new Error('Photo pick failed: state.outcome is failed');
      if (state.outcome !== 'picked') return { status: state.outcome };
      const uri = await choosePhoto();
      return uri === null ? { status: 'cancelled' } : { status: 'picked', uri };
    },
  };
}
