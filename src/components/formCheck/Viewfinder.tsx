import { useNavigation } from '@react-navigation/native';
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

const SIDE_COLUMN_WIDTH = 180;
/** Large enough to read from several metres. */
const TIMER_SIZE_RATIO = 0.66;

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
  const windowSize = useWindowDimensions();
  const [{ width, height }, setSize] = useState<{ width: number; height: number }>(windowSize);
  const [isReady, setIsReady] = useState(false);
  const markReady = useCallback(() => setIsReady(true), []);
  const isLandscape = width > height;
  const isFraming = phase.name === 'framing';
  const timerSize = Math.min(width, height) * TIMER_SIZE_RATIO;

  return (
    <View style={styles.screen} onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}>
      {/* Android fixes a video's rotation when the camera mounts, so a rotation remounts it. */}
      <CameraView
        key={String(isLandscape)}
        ref={recorderRef}
        onReady={markReady}
        onError={onCameraError}
      />
      <SafeAreaView style={[styles.overlay, !isFraming && styles.dimmed]}>
        <View style={[styles.layout, isLandscape && styles.landscapeLayout]}>
          <View style={styles.header}>
            <IconButton icon={X} label={t('common.close')} onPress={() => navigation.goBack()} />
            {isFraming && !isLandscape && <FramingHint textKey="rotateHint" />}
          </View>
          <FramingGuide color={isFraming ? colors.accent : colors.secondary}>
            {!isFraming && <CaptureTimer key={phase.name} {...phase} size={timerSize} />}
          </FramingGuide>
          <View style={isLandscape && styles.sideColumn}>
            {isFraming && isLandscape && <FramingHint textKey="framingHint" />}
            {isFraming ? (
              <Button
                label={t('formCheck.capture.start', { seconds: COUNTDOWN_SEC })}
                isLoading={!isReady}
                onPress={onStart}
              />
            ) : (
              <Button label={t('common.cancel')} variant="secondary" onPress={onCancel} />
            )}
          </View>
        </View>
      </SafeAreaView>
    </View>
  );
}

function FramingHint({ textKey }: { textKey: 'framingHint' | 'rotateHint' }): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.hint}>
      <AppText variant="strong" role="heading">
        {t('formCheck.capture.framingTitle')}
      </AppText>
      <AppText variant="captionStrong">{t(`formCheck.capture.${textKey}`)}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  overlay: { flex: 1 },
  dimmed: { backgroundColor: withAlpha(colors.background, 0.6) },
  layout: { flex: 1, gap: spacing.lg, padding: spacing.lg },
  landscapeLayout: { flexDirection: 'row' },
  header: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  sideColumn: { alignSelf: 'flex-end', gap: spacing.sm, maxWidth: SIDE_COLUMN_WIDTH },
  hint: {
    flexShrink: 1,
    gap: spacing.xxs,
    padding: spacing.md,
    borderRadius: radii.control,
    backgroundColor: withAlpha(colors.surface, 0.94),
  },
});
