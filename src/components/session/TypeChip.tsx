import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/shared/Chip';
import { sessionColors } from '@/constants/theme';
import type { SessionType } from '@/domain/workouts/types';

export function TypeChip({ type }: { type: SessionType }): ReactElement {
  const { t } = useTranslation();
  return <Chip label={t(`today.types.${type}`)} color={sessionColors[type]} />;
}
