import { useNavigation } from '@react-navigation/native';
import Timer from 'lucide-react-native/icons/timer';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, type Ref, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { CaptureTimer } from './CaptureTimer';
import { FramingGuide } from './FramingGuide';
import { AppText } from '@/components/shared/AppText';
import { Button } from '@/components/shared/Button';
import { IconButton } from '@/components/shared/IconButton';
import { colors, radii, spacing, withAlpha } from '@/constants/theme';
import { useAppServices } from '@/hooks/useAppServices';
import { type CameraPhase, COUNTDOWN_SEC } from '@/hooks/useFormCapture';
import type { CameraRecorder } from '@/types/camera';

interface ViewfinderProps {
  phase: CameraPhase;
  recorderRef: Ref<CameraRecorder>;
  onStart: () => void;
  onCancel: () => void;
  onCameraError: () => void;
}

const LANDSCAPE_PANEL_WIDTH = 220;

export function Viewfinder({
  phase,
  recorderRef,
  onStart,
  onCancel,
  onCameraError,
}: ViewfinderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { CameraView } = useAppServices().camera;
  const { width, height } = useWindowDimensions();
  const [isReady, setIsReady] = useState(false);
  const markReady = useCallback(() => setIsReady(true), []);
  const isLandscape = width > height;
  const isFraming = phase.name === 'framing';

  return (
    <View style={styles.screen}>
      {/* Android fixes a video's rotation when the camera mounts, so a rotation remounts it. */}
      <CameraView
        key={String(isLandscape)}
        ref={recorderRef}
        onReady={markReady}
        onError={onCameraError}
      />
      <SafeAreaView style={[styles.overlay, !isFraming && styles.dimmed]}>
        <View style={[styles.layout, isLandscape && styles.landscapeLayout]}>
          <IconButton icon={X} label={t('common.close')} onPress={() => navigation.goBack()} />
          <FramingGuide color={isFraming ? colors.accent : colors.strongBorder}>
            {!isFraming && <CaptureTimer key={phase.name} {...phase} />}
          </FramingGuide>
          <View style={[isFraming && styles.panel, isLandscape && styles.landscapePanel]}>
            {isFraming ? (
              <>
                <AppText variant="heading" role="heading">
                  {t('formCheck.capture.framingTitle')}
                </AppText>
                <AppText variant="bodySmall" style={styles.hint}>
                  {t(
                    isLandscape ? 'formCheck.capture.framingHint' : 'formCheck.capture.rotateHint',
                  )}
                </AppText>
                <Button
                  icon={isLandscape ? undefined : Timer}
                  label={t('formCheck.capture.start', { seconds: COUNTDOWN_SEC })}
                  isLoading={!isReady}
                  onPress={onStart}
                />
              </>
            ) : (
              <Button label={t('common.cancel')} variant="secondary" onPress={onCancel} />
            )}
          </View>
        </View>
      </SafeAreaView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  overlay: { flex: 1 },
  dimmed: { backgroundColor: withAlpha(colors.background, 0.72) },
  layout: { flex: 1, gap: spacing.lg, padding: spacing.lg },
  landscapeLayout: { flexDirection: 'row' },
  panel: {
    gap: spacing.xs,
    padding: spacing.lg,
    borderRadius: radii.sheet,
    backgroundColor: withAlpha(colors.surface, 0.94),
  },
  landscapePanel: { alignSelf: 'flex-end', maxWidth: LANDSCAPE_PANEL_WIDTH },
  hint: { marginBottom: spacing.sm },
});
