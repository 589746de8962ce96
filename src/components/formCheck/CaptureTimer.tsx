import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { ProgressRing } from '@/components/shared/ProgressRing';
import { colors } from '@/constants/theme';
import { CLIP_DURATION_SEC } from '@/domain/form/clip';
import { useCountdownSec } from '@/hooks/useCountdownSec';

interface CaptureTimerProps {
  name: 'countdown' | 'recording';
  endsAt: number;
}

const SIZE_TO_WINDOW_RATIO = 0.66;
const RING_DIGIT_RATIO = 0.46;
const RING_STROKE_WIDTH = 16;

/** Sized from the window, so that the runner can read it from several metres. */
export function CaptureTimer({ name, endsAt }: CaptureTimerProps): ReactElement {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const remainingSec = useCountdownSec(endsAt);
  const size = Math.min(width, height) * SIZE_TO_WINDOW_RATIO;

  return (
    <>
      {name === 'countdown' ? (
        <Digits value={remainingSec} size={size} color={colors.accent} />
      ) : (
        <ProgressRing
          progress={1 - remainingSec / CLIP_DURATION_SEC}
          size={size}
          strokeWidth={RING_STROKE_WIDTH}
          label={t('formCheck.capture.recordingLabel', { seconds: remainingSec })}
        >
          <Digits value={remainingSec} size={size * RING_DIGIT_RATIO} color={colors.text} />
        </ProgressRing>
      )}
      <AppText variant="title" role="heading" aria-live="polite" align="center">
        {t(`formCheck.capture.${name}`)}
      </AppText>
    </>
  );
}

function Digits({
  value,
  size,
  color,
}: {
  value: number;
  size: number;
  color: string;
}): ReactElement {
  return (
    <AppText
      variant="hero"
      color={color}
      allowFontScaling={false}
      style={{ fontSize: size, lineHeight: size * 1.1 }}
    >
      {value}
    </AppText>
  );
}
