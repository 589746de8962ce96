import CameraOff from 'lucide-react-native/icons/camera-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/shared/EmptyState';
import { CLIP_DURATION_SEC } from '@/domain/form/clip';
import { useLinks } from '@/hooks/useLinks';

export function CameraDenied(): ReactElement {
  const { t } = useTranslation();
  const { openAppSettings } = useLinks();
  return (
    <EmptyState
      icon={CameraOff}
      title={t('formCheck.denied.title')}
      message={t('formCheck.denied.message', { seconds: CLIP_DURATION_SEC })}
      action={{ label: t('common.openSettings'), onPress: openAppSettings }}
    />
  );
}
