import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { BodyStep } from '@/components/onboarding/BodyStep';
import { HealthStep } from '@/components/onboarding/HealthStep';
import { OnboardingHeader, type OnboardingStep } from '@/components/onboarding/OnboardingHeader';
import { RaceSetupFlow } from '@/components/raceSetup/RaceSetupFlow';
import { useIsPro } from '@/hooks/useIsPro';
import { useLocalMutation } from '@/hooks/useLocalMutation';
import { useProfile } from '@/hooks/useProfile';
import { completeOnboarding } from '@/services/account/completeOnboarding';

export function OnboardingScreen(): ReactElement {
  const navigation = useNavigation();
  const isPro = useIsPro();
  const { weightKg } = useProfile();
  const completion = useLocalMutation(completeOnboarding);
  const [isPrefilled] = useState(weightKg !== null);
  const [step, setStep] = useState<OnboardingStep>(1);

  function finishOnboarding(showsPaywall: boolean): void {
    const names = showsPaywall ? (['Tabs', 'Paywall'] as const) : (['Tabs'] as const);
    const routes = names.map((name) => ({ name }));
    completion.mutate(undefined, {
      onSuccess: () => navigation.reset({ index: routes.length - 1, routes }),
    });
  }

  if (step === 1) return <BodyStep isPrefilled={isPrefilled} onNext={() => setStep(2)} />;
  if (step === 2) return <HealthStep onBack={() => setStep(1)} onNext={() => setStep(3)} />;
  return (
    <RaceSetupFlow
      mode="create"
      renderHeader={(requestBack) => <OnboardingHeader step={3} onBack={requestBack} />}
      onBack={() => setStep(2)}
      onSaved={() => finishOnboarding(!isPro)}
      onSkip={() => finishOnboarding(false)}
    />
  );
}
