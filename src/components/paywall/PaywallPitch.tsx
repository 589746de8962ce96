import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ProjectionSummary } from '../raceSetup/ProjectionSummary';
import { AppText } from '../shared/AppText';
import { BrandMark } from '../shared/BrandMark';
import { FeatureList } from './FeatureList';
import { useIsRaceHidden } from '@/hooks/useIsRaceHidden';
import { useIsShortScreen } from '@/hooks/useIsShortScreen';
import { useSavedProjection } from '@/hooks/useSavedProjection';
import { useToday } from '@/hooks/useToday';

/** `children` are the options. They go above the features on a short screen or after a warning. */
export function PaywallPitch({ children }: PropsWithChildren): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const projection = useSavedProjection();
  const isRaceHidden = useIsRaceHidden();
  const hasPlan = projection !== null && projection.raceDate >= today;
  const isShort = useIsShortScreen();

  if (!hasPlan || isRaceHidden) {
    return (
      <>
        {!isShort && <BrandMark size={56} />}
        <AppText variant={isShort ? 'title' : 'display'} role="heading">
          {t(hasPlan ? 'paywall.lapsedTitle' : 'paywall.generalTitle')}
        </AppText>
        <AppText>{t(hasPlan ? 'paywall.lapsedText' : 'paywall.generalText')}</AppText>
        {!isShort && <FeatureList />}
        {children}
        {isShort && <FeatureList />}
      </>
    );
  }
  const areOptionsFirst = isShort || projection.isUnderprepared;
  return (
    <>
      <AppText variant="title" role="heading">
        {t(`paywall.planTitles.${projection.distance}`, { weekCount: projection.weeks.length })}
      </AppText>
      <ProjectionSummary projection={projection} />
      {!areOptionsFirst && <FeatureList />}
      {children}
      {areOptionsFirst && <FeatureList />}
    </>
  );
}
