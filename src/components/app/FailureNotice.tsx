import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/shared/EmptyState';
import { Screen } from '@/components/shared/Screen';
import type { LabeledAction } from '@/components/shared/types';
import { colors } from '@/constants/theme';

interface FailureNoticeProps {
  cause: 'signIn' | 'storage' | 'unknown';
  onRetry: () => void;
  secondaryAction?: LabeledAction;
}

/** A whole screen that needs no navigator, since the navigator may be what failed. */
export function FailureNotice({
  cause,
  onRetry,
  secondaryAction,
}: FailureNoticeProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <EmptyState
        icon={TriangleAlert}
        color={colors.warning}
        title={t(`app.failure.${cause}.title`)}
        message={t(`app.failure.${cause}.message`)}
        action={{ label: t('common.retry'), onPress: onRetry }}
        secondaryAction={secondaryAction}
      />
    </Screen>
  );
}
