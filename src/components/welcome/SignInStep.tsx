import type { PropsWithChildren, ReactElement } from 'react';

import { Button } from '../shared/Button';
import { Screen } from '../shared/Screen';
import { StackHeader } from '../shared/StackHeader';
import { StepIntro } from './StepIntro';
import { colors } from '@/constants/theme';

interface SignInStepProps extends PropsWithChildren {
  title: string;
  text: string;
  submitLabel: string;
  isSubmitting: boolean;
  onSubmit: () => void;
}

export function SignInStep({
  title,
  text,
  submitLabel,
  isSubmitting,
  onSubmit,
  children,
}: SignInStepProps): ReactElement {
  return (
    <Screen
      tint={colors.accent}
      header={<StackHeader />}
      footer={<Button label={submitLabel} isLoading={isSubmitting} onPress={onSubmit} />}
    >
      <StepIntro title={title} text={text} />
      {children}
    </Screen>
  );
}
