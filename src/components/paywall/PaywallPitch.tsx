import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ProjectionSummary } from '../raceSetup/ProjectionSummary';
import { AppText } from '../shared/AppText';
import { BrandMark } from '../shared/BrandMark';
import { FeatureList } from './FeatureList';
import { useRace } from '@/hooks/useRace';
import { useSavedProjection } from '@/hooks/useSavedProjection';
import { useSubscription } from '@/hooks/useSubscription';
import { useToday } from '@/hooks/useToday';

export function PaywallPitch(): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const race = useRace();
  const projection = useSavedProjection();
  const { status } = useSubscription();

  if (!race || !projection || race.date < today) {
    return (
      <>
        <BrandMark size={56} />
        <AppText variant="display" role="heading">
          {t('paywall.generalTitle')}
        </AppText>
        <AppText>{t('paywall.generalText')}</AppText>
        <FeatureList />
      </>
    );
  }
  return (
    <>
      <AppText variant="title" role="heading">
        {status === 'lapsed' && race.startDate < today
          ? t('paywall.lapsedTitle')
          : t(`paywall.planTitles.${projection.distance}`, { weekCount: projection.weeks.length })}
      </AppText>
      <ProjectionSummary projection={projection} />
      <FeatureList />
    </>
  );
}
