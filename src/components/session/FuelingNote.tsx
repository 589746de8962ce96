import Zap from 'lucide-react-native/icons/zap';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconNote } from './IconNote';
import { colors } from '@/constants/theme';
import { estimateWorkoutSec } from '@/domain/fitness/duration';
import { getCarbRateGPerHour } from '@/domain/fueling/carbRate';
import type { Session } from '@/domain/plan/types';
import { useTraining } from '@/hooks/useTraining';

/** Renders nothing unless `session` is a long run that lasts long enough to need fuel. */
export function FuelingNote({ session }: { session: Session }): ReactElement | null {
  const { t } = useTranslation();
  const paces = useTraining()?.paces ?? null;
  const carbRate = getCarbRateGPerHour(estimateWorkoutSec(session.workout, paces));
  if (session.type !== 'long' || carbRate === 0) return null;
  return (
    <IconNote
      icon={Zap}
      color={colors.accent}
      title={t('today.fueling.title', { carbRate })}
      message={t('today.fueling.message')}
    />
  );
}
