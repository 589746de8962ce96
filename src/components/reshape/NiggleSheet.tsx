import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionPreviewSheet } from './ActionPreviewSheet';
import { AppText } from '@/components/shared/AppText';
import { OptionCard } from '@/components/shared/OptionCard';
import { OptionGroup } from '@/components/shared/OptionGroup';
import { TextLink } from '@/components/shared/TextLink';
import { colors } from '@/constants/theme';
import { usePlanAction } from '@/hooks/usePlanAction';
import type { AppliedPlanAction, PlanAction } from '@/services/plan/planActions';

const CHOICES = ['mild', 'sore', 'ill'] as const;
type Choice = (typeof CHOICES)[number];

const ACTIONS: Record<Choice, PlanAction> = {
  mild: { kind: 'niggle', niggle: 'mild' },
  sore: { kind: 'niggle', niggle: 'sore' },
  ill: { kind: 'illnessStart' },
};

interface NiggleSheetProps {
  isOpen: boolean;
  onClose: () => void;
  /** The niggle or illness reported today, which the sheet offers to remove. */
  report: AppliedPlanAction | null;
}

export function NiggleSheet({ isOpen, onClose, report }: NiggleSheetProps): ReactElement {
  const { t } = useTranslation();
  const { undo } = usePlanAction();
  const [choice, setChoice] = useState<Choice | null>(null);
  const [wasOpen, setWasOpen] = useState(false);

  if (isOpen !== wasOpen) {
    setWasOpen(isOpen);
    if (isOpen) setChoice(null);
  }

  function removeReport(action: AppliedPlanAction): void {
    undo(action);
    onClose();
  }

  return (
    <ActionPreviewSheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('today.niggle.title')}
      action={choice && ACTIONS[choice]}
      footer={
        <>
          <AppText variant="caption" color={colors.secondary} align="center">
            {t(choice === 'ill' ? 'today.niggle.illnessSigns' : 'today.niggle.painSigns')}
          </AppText>
          {report && (
            <TextLink
              label={t('today.niggle.remove')}
              align="center"
              onPress={() => removeReport(report)}
            />
          )}
        </>
      }
    >
      <OptionGroup label={t('today.niggle.title')} direction="row">
        {CHOICES.map((option) => (
          <OptionCard
            key={option}
            title={t(`today.niggle.${option}.title`)}
            description={t(`today.niggle.${option}.description`)}
            hasIndicator={false}
            isSelected={option === choice}
            onPress={() => setChoice(option)}
          />
        ))}
      </OptionGroup>
    </ActionPreviewSheet>
  );
}
