import type { ReactElement } from 'react';

import { HeroNumber } from '@/components/shared/HeroNumber';
import type { Prescription } from '@/domain/plan/types';
import { useTextContext } from '@/hooks/useTextContext';
import { describeAmountParts } from '@/i18n/describeSession';

/** The target in large figures: a distance, or minutes for a session prescribed by time. */
export function SessionHero({ session }: { session: Prescription }): ReactElement {
  const text = useTextContext();
  if (session.type === 'rest')
    return <HeroNumber value={text.t('today.card.rest')} size="medium" />;
  return <HeroNumber {...describeAmountParts(session, text)} />;
}
