import { useMutation } from '@tanstack/react-query';
import { useRef, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import type { View } from 'react-native';

import { showToast } from './showToast';
import { useAppServices } from './useAppServices';
import { shareViewAsPng } from '@/services/share/shareViewAsPng';

interface ImageShare {
  /** Pass this to an `ExportFrame`, which lays the image out at its export resolution. */
  viewRef: RefObject<View | null>;
  shareImage: () => void;
  isSharing: boolean;
}

/** Exports a view as a PNG to the system share sheet, and reports failures in a toast. */
export function useImageShare(): ImageShare {
  const services = useAppServices();
  const { t } = useTranslation();
  const viewRef = useRef<View>(null);
  const { mutate, isPending } = useMutation({
    mutationFn: async () => {
      if (!viewRef.current) throw new Error('viewRef is not attached to a mounted view');
      return shareViewAsPng(services, viewRef.current, t('share.shareImage'));
    },
    onSuccess: (outcome) => {
      if (outcome === 'unavailable') showToast({ message: t('share.unavailable'), tone: 'error' });
    },
    onError: () => showToast({ message: t('share.exportFailed'), tone: 'error' }),
  });
  return { viewRef, shareImage: () => mutate(), isSharing: isPending };
}
