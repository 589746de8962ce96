import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from './showToast';
import { useAppServices } from './useAppServices';

export interface StickerPhoto {
  uri: string | null;
  /** True while the picker is open or the photo is being decoded, when a capture would miss it. */
  isPending: boolean;
  isDenied: boolean;
  pick: () => void;
  dismissDenial: () => void;
  handleLoad: () => void;
  handleError: () => void;
}

/** The photo under the sticker. A cancelled or failed pick keeps the previous photo. */
export function useStickerPhoto(): StickerPhoto {
  const { photoPicker } = useAppServices();
  const { t } = useTranslation();
  const [uri, setUri] = useState<string | null>(null);
  const [loadedUri, setLoadedUri] = useState<string | null>(null);
  const showFailure = (): void => showToast({ message: t('share.photo.failed'), tone: 'error' });
  const { mutate, reset, data, isPending } = useMutation({
    mutationFn: () => photoPicker.pickPhoto(),
    onSuccess: (result) => {
      if (result.status === 'picked') setUri(result.uri);
    },
    onError: showFailure,
  });

  return {
    uri,
    isPending: isPending || uri !== loadedUri,
    isDenied: data?.status === 'denied',
    pick: () => mutate(),
    dismissDenial: reset,
    handleLoad: () => setLoadedUri(uri),
    handleError: () => {
      setUri(loadedUri);
      setLoadedUri(null);
      showFailure();
    },
  };
}
