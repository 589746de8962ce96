import { useIsFocused } from '@react-navigation/native';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Turtle from 'lucide-react-native/icons/turtle';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { IconButton } from '@/components/shared/IconButton';
import { colors, radii, spacing } from '@/constants/theme';
import { useAppServices } from '@/hooks/useAppServices';

const SLOW_MOTION_RATE = 0.25;

export function ClipPlayback({ uri }: { uri: string }): ReactElement {
  const { t } = useTranslation();
  const { VideoPlayer } = useAppServices();
  const isFocused = useIsFocused();
  const [isPlaying, setIsPlaying] = useState(!useReducedMotion());
  const [isSlow, setIsSlow] = useState(false);

  return (
    <View style={styles.frame}>
      <VideoPlayer
        uri={uri}
        isPlaying={isPlaying && isFocused}
        playbackRate={isSlow ? SLOW_MOTION_RATE : 1}
      />
      <View style={styles.controls}>
        <IconButton
          icon={isPlaying ? Pause : Play}
          label={t(isPlaying ? 'formCheck.result.pause' : 'formCheck.result.play')}
          onPress={() => setIsPlaying(!isPlaying)}
        />
        <IconButton
          icon={Turtle}
          variant={isSlow ? 'accent' : 'filled'}
          label={t(isSlow ? 'formCheck.result.normalSpeed' : 'formCheck.result.slowMotion')}
          onPress={() => setIsSlow(!isSlow)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    aspectRatio: 16 / 9,
    justifyContent: 'flex-end',
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  controls: { flexDirection: 'row', justifyContent: 'space-between', padding: spacing.sm },
});
