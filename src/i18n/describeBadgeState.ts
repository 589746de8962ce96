import { MIN_NIGHT_COUNT } from '@/domain/readiness/assessMetric';
import type { BadgeState } from '@/domain/readiness/badgeState';

import type { TextContext } from './describeWorkout';

export interface BadgeText {
  title: string;
  reason: string;
}

export function describeBadgeState(state: BadgeState, { t, formatter }: TextContext): BadgeText {
  const title = t(`readiness.titles.${state.kind}`);
  switch (state.kind) {
    case 'restingHrHigh':
      return { title, reason: t('readiness.reasons.restingHrHigh', { rise: state.riseBpm }) };
    case 'hrvLow': {
      const drop = formatter.formatPercent(state.dropPct);
      return { title, reason: t('readiness.reasons.hrvLow', { drop }) };
    }
    case 'notEnoughData': {
      const params = { nightCount: state.nightCount, minNightCount: MIN_NIGHT_COUNT };
      return { title, reason: t('readiness.reasons.notEnoughData', params) };
    }
    default:
      return { title, reason: t(`readiness.reasons.${state.kind}`) };
  }
}
