import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ProjectionSummary } from '../raceSetup/ProjectionSummary';
import { AppText } from '../shared/AppText';
import { BrandMark } from '../shared/BrandMark';
import { Divider } from '../shared/Divider';
import { FeatureList } from './FeatureList';
import { countDaysBetween, DAYS_PER_WEEK } from '@/domain/calendar/localDate';
import { useIsRaceHidden } from '@/hooks/useIsRaceHidden';
import { useIsShortScreen } from '@/hooks/useIsShortScreen';
import { useSavedProjection } from '@/hooks/useSavedProjection';
import { useToday } from '@/hooks/useToday';
import type { ProFeature } from '@/types/navigation';

interface PaywallPitchProps extends PropsWithChildren {
  /** The locked feature that the runner tapped. */
  feature?: ProFeature;
}

/** `children` are the options. They go above the features where the room is needed. */
export function PaywallPitch({ feature, children }: PaywallPitchProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const projection = useSavedProjection();
  const isRaceHidden = useIsRaceHidden();
  const hasPlan = projection !== null && projection.raceDate >= today;
  const isShort = useIsShortScreen();
  // A saved plan says more than the general words for that feature.
  const leadFeature = feature === 'plan' && hasPlan ? undefined : feature;

  if (!hasPlan || isRaceHidden) {
    const pitch = leadFeature ?? (hasPlan ? 'lapsed' : 'general');
    return (
      <>
        {!isShort && <BrandMark size={56} />}
        <AppText variant={isShort ? 'title' : 'display'} role="heading">
          {t(`paywall.${pitch}Title`)}
        </AppText>
        <AppText>{t(`paywall.${pitch}Text`)}</AppText>
        {!isShort && <FeatureList />}
        {children}
        {isShort && <FeatureList />}
      </>
    );
  }
  const weekCount = projection.weeks.length;
  const hasPastWeek =
    countDaysBetween(today, projection.raceDate) < (weekCount - 1) * DAYS_PER_WEEK;
  const areOptionsFirst = isShort || leadFeature !== undefined || projection.isUnderprepared;
  return (
    <>
      {leadFeature && (
        <>
          <AppText variant="title" role="heading">
            {t(`paywall.${leadFeature}Title`)}
          </AppText>
          <AppText>{t(`paywall.${leadFeature}Text`)}</AppText>
          {!isShort && <Divider />}
        </>
      )}
      <AppText variant={leadFeature ? 'strong' : 'title'} role="heading">
        {hasPastWeek
          ? t('paywall.startedTitle')
          : t(`paywall.planTitles.${projection.distance}`, { weekCount })}
      </AppText>
      <ProjectionSummary projection={projection} />
      {!areOptionsFirst && <FeatureList />}
      {children}
      {areOptionsFirst && <FeatureList />}
    </>
  );
}
