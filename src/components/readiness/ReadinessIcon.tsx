import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconBadge } from '@/components/shared/IconBadge';
import { ProgressRing } from '@/components/shared/ProgressRing';
import { colors } from '@/constants/theme';
import { MIN_NIGHT_COUNT } from '@/domain/readiness/assessMetric';
import type { BadgeState } from '@/domain/readiness/badgeState';

import { badgeAppearances } from './badgeAppearance';

interface ReadinessIconProps {
  state: BadgeState;
  size: number;
}

export function ReadinessIcon({ state, size }: ReadinessIconProps): ReactElement {
  const { t } = useTranslation();
  const { icon: Icon, tint } = badgeAppearances[state.kind];

  if (state.kind !== 'notEnoughData') {
    return (
      <IconBadge
        icon={Icon}
        color={tint ?? colors.muted}
        size={size}
        variant="ring"
        hasGlow={!!tint}
      />
    );
  }
  return (
    <ProgressRing
      progress={state.nightCount / MIN_NIGHT_COUNT}
      label={t('readiness.progress', {
        nightCount: state.nightCount,
        minNightCount: MIN_NIGHT_COUNT,
      })}
      size={size}
      strokeWidth={size / 16}
      color={colors.info}
    >
      <Icon color={colors.secondary} size={size * 0.44} />
    </ProgressRing>
  );
}
