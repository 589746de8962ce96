import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/shared/Chip';
import { colors } from '@/constants/theme';
import type { SessionStatus } from '@/domain/plan/types';

const STATUS_APPEARANCES: Record<SessionStatus, { color?: string; icon?: LucideIcon }> = {
  planned: {},
  reshaped: {},
  done: { color: colors.accent, icon: Check },
  missed: {},
  skipped: { icon: SkipForward },
};

export function StatusChip({ status }: { status: SessionStatus }): ReactElement {
  const { t } = useTranslation();
  return <Chip label={t(`today.statuses.${status}`)} {...STATUS_APPEARANCES[status]} />;
}
