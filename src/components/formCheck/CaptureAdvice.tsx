import { useNavigation } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import CameraOff from 'lucide-react-native/icons/camera-off';
import Footprints from 'lucide-react-native/icons/footprints';
import ScanSearch from 'lucide-react-native/icons/scan-search';
import Sun from 'lucide-react-native/icons/sun';
import TimerOff from 'lucide-react-native/icons/timer-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Vibrate from 'lucide-react-native/icons/vibrate';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/shared/EmptyState';
import { colors } from '@/constants/theme';
import { CLIP_DURATION_SEC } from '@/domain/form/clip';
import type { CaptureFailure } from '@/hooks/useFormCapture';

const ICONS: Record<CaptureFailure, LucideIcon> = {
  poorLight: Sun,
  noRunner: ScanSearch,
  movingCamera: Vibrate,
  tooFewSteps: Footprints,
  interrupted: TimerOff,
  cameraUnavailable: CameraOff,
  processingFailed: TriangleAlert,
};

interface CaptureAdviceProps {
  failure: CaptureFailure;
  onRetry: () => void;
}

export function CaptureAdvice({ failure, onRetry }: CaptureAdviceProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      icon={ICONS[failure]}
      color={colors.warning}
      title={t(`formCheck.failure.${failure}.title`)}
      message={t(`formCheck.failure.${failure}.message`, { seconds: CLIP_DURATION_SEC })}
      action={{ label: t('common.retry'), onPress: onRetry }}
      secondaryAction={{ label: t('common.notNow'), onPress: () => navigation.goBack() }}
    />
  );
}
