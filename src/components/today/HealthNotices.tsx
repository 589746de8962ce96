import Bandage from 'lucide-react-native/icons/bandage';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import Thermometer from 'lucide-react-native/icons/thermometer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PromptCard } from './PromptCard';
import { colors } from '@/constants/theme';
import type { SoreNiggleState } from '@/domain/plan/types';
import { usePlanAction } from '@/hooks/usePlanAction';

export function SoreNotice({ sore }: { sore: SoreNiggleState }): ReactElement {
  const { t } = useTranslation();
  const { apply } = usePlanAction();
  const { dayCount, isFollowUpDue, shouldPromptRest } = sore;
  const answers = isFollowUpDue
    ? (['sore', 'none'] as const).map((niggle) => ({
        label: t(`today.notices.sore.answers.${niggle}`),
        onPress: () => apply({ kind: 'niggle', niggle }),
      }))
    : [];

  return shouldPromptRest ? (
    <PromptCard
      icon={Stethoscope}
      color={colors.danger}
      title={t(`today.notices.sore.${isFollowUpDue ? 'restQuestion' : 'restTitle'}`, { dayCount })}
      message={t('today.notices.sore.restMessage')}
      answers={answers}
    />
  ) : (
    <PromptCard
      icon={Bandage}
      color={colors.warning}
      title={t('today.notices.sore.title')}
      message={t('today.notices.sore.message')}
      answers={answers}
    />
  );
}

export function IllnessNotice(): ReactElement {
  const { t } = useTranslation();
  const { apply } = usePlanAction();
  return (
    <PromptCard
      icon={Thermometer}
      color={colors.warning}
      title={t('today.notices.illness.title')}
      message={t('today.notices.illness.message')}
      answers={[
        { label: t('today.notices.illness.better'), onPress: () => apply({ kind: 'illnessEnd' }) },
      ]}
    />
  );
}
