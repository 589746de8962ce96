import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/shared/AppText';
import { ProgressRing } from '@/components/shared/ProgressRing';
import { colors } from '@/constants/theme';
import { CLIP_DURATION_SEC } from '@/domain/form/clip';
import { useCountdownSec } from '@/hooks/useCountdownSec';

interface CaptureTimerProps {
  name: 'countdown' | 'recording';
  endsAt: number;
  size: number;
}

const RING_DIGIT_RATIO = 0.46;
const RING_STROKE_WIDTH = 16;

export function CaptureTimer({ name, endsAt, size }: CaptureTimerProps): ReactElement {
  const { t } = useTranslation();
  const remainingSec = useCountdownSec(endsAt);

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
