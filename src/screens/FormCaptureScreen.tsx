import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { AnalysisProgress } from '@/components/formCheck/AnalysisProgress';
import { CaptureAdvice } from '@/components/formCheck/CaptureAdvice';
import { Viewfinder } from '@/components/formCheck/Viewfinder';
import { Button } from '@/components/shared/Button';
import { Screen } from '@/components/shared/Screen';
import { StackHeader } from '@/components/shared/StackHeader';
import { colors } from '@/constants/theme';
import { playSuccessHaptic } from '@/hooks/haptics';
import { useFormCapture } from '@/hooks/useFormCapture';
import type { RootStackParamList } from '@/types/navigation';

export function FormCaptureScreen({
  navigation,
}: NativeStackScreenProps<RootStackParamList, 'FormCapture'>): ReactElement {
  const { t } = useTranslation();
  const { phase, recorderRef, startCountdown, reset, reportCameraError } =
    useFormCapture(showResult);

  function showResult(formCheckId: string): void {
    playSuccessHaptic();
    navigation.replace('FormResult', { formCheckId });
  }

  if (phase.name !== 'analyzing' && phase.name !== 'failed') {
    return (
      <Viewfinder
        phase={phase}
        recorderRef={recorderRef}
        onStart={startCountdown}
        onCancel={reset}
        onCameraError={reportCameraError}
      />
    );
  }
  return (
    // This route also rotates to landscape, where the notch is at a side.
    <SafeAreaView edges={['left', 'right']} style={styles.screen}>
      {phase.name === 'analyzing' ? (
        <Screen footer={<Button label={t('common.cancel')} variant="secondary" onPress={reset} />}>
          <AnalysisProgress progress={phase.progress} />
        </Screen>
      ) : (
        <Screen header={<StackHeader leading="close" />}>
          <CaptureAdvice failure={phase.failure} onRetry={reset} />
        </Screen>
      )}
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
});
