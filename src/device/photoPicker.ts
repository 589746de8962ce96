import { getMediaLibraryPermissionsAsync, launchImageLibraryAsync } from 'expo-image-picker';

import type { PhotoPickerService } from '@/types/photoPicker';

export function createPhotoPickerService(): PhotoPickerService {
  return {
    async pickPhoto() {
      // The system picker needs no permission, so none is requested. An earlier denial still holds.
      const { status } = await getMediaLibraryPermissionsAsync();
      if (status === 'denied') return { status: 'denied' };

      const { assets } = await launchImageLibraryAsync({ mediaTypes: 'images' });
      const asset = assets?.[0];
      return asset ? { status: 'picked', uri: asset.uri } : { status: 'cancelled' };
    },
  };
}
