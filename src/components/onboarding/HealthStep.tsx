import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, StyleSheet } from 'react-native';

import { ImportProgress } from '../runs/ImportProgress';
import { Button } from '../shared/Button';
import { Screen } from '../shared/Screen';
import { StepIntro } from '../welcome/StepIntro';
import { HealthReadList } from './HealthReadList';
import { HealthResult } from './HealthResult';
import { OnboardingHeader } from './OnboardingHeader';
import { colors } from '@/constants/theme';
import { useHealthConnection } from '@/hooks/useHealthConnection';
import { useHealthStatus } from '@/hooks/useHealthStatus';

interface HealthStepProps {
  onBack: () => void;
  onNext: () => void;
}

export function HealthStep({ onBack, onNext }: HealthStepProps): ReactElement {
  const { t } = useTranslation();
  const { access, storeName } = useHealthStatus();
  const { connect, isConnecting, readCount } = useHealthConnection();
  const store = t(`runs.health.stores.${storeName}`);
  const hasResult = access !== 'notAsked' && !isConnecting;

  useEffect(() => {
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => listener.remove();
  }, [onBack]);

  const footer = hasResult ? (
    <Button label={t('common.continue')} onPress={onNext} />
  ) : (
    <>
      <Button
        label={t('runs.health.notAsked.action', { store })}
        isLoading={isConnecting}
        onPress={connect}
      />
      <Button
        label={t('common.notNow')}
        variant="ghost"
        isDisabled={isConnecting}
        onPress={onNext}
      />
    </>
  );

  return (
    <Screen
      header={<OnboardingHeader step={2} onBack={onBack} />}
      footer={footer}
      tint={colors.accent}
      contentStyle={styles.content}
    >
      {hasResult ? (
        <HealthResult store={store} />
      ) : (
        <>
          <StepIntro
            title={t('onboarding.health.title')}
            text={t('onboarding.health.text', { store })}
          />
          {isConnecting ? (
            <ImportProgress store={store} readCount={readCount} />
          ) : (
            <HealthReadList />
          )}
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
