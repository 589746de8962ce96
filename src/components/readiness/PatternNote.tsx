import Moon from 'lucide-react-native/icons/moon';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/shared/Banner';
import { TREND_DAY_COUNT, type ReadinessPattern } from '@/domain/readiness/computeReadiness';

interface PatternNoteProps {
  pattern: ReadinessPattern;
  outOfRangeNightCount: number;
}

export function PatternNote({ pattern, outOfRangeNightCount }: PatternNoteProps): ReactElement {
  const { t } = useTranslation();
  const params = { nightCount: outOfRangeNightCount, dayCount: TREND_DAY_COUNT };
  return (
    <Banner
      tone={pattern === 'trend' ? 'warning' : 'info'}
      icon={pattern === 'trend' ? TrendingUp : Moon}
      title={t(`readiness.patterns.${pattern}.title`, params)}
      message={t(`readiness.patterns.${pattern}.message`)}
    />
  );
}
