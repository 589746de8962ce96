import { useNavigation } from '@react-navigation/native';
import GitCompareArrows from 'lucide-react-native/icons/git-compare-arrows';
import type { ReactElement } from 'react';

import { Banner } from '@/components/shared/Banner';
import type { Session } from '@/domain/plan/types';
import { useTextContext } from '@/hooks/useTextContext';
import { describePrescription } from '@/i18n/describeSession';

/** What a reshaped session was, and why it changed. */
export function SessionChangeCard({ session }: { session: Session }): ReactElement | null {
  const text = useTextContext();
  const navigation = useNavigation();
  const { t } = text;
  const { original, changeReason } = session;
  if (!original || !changeReason) return null;
  return (
    <Banner
      icon={GitCompareArrows}
      title={t('session.change.title', { original: describePrescription(original, text) })}
      message={t(`changes.reasons.${changeReason}`)}
      action={{ label: t('plan.menu.changes'), onPress: () => navigation.navigate('PlanChanges') }}
    />
  );
}
