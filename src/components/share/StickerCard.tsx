import { useContext, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { colors } from '@/constants/theme';
import { STICKER_SIZE, type StickerPlacement } from '@/domain/share/stickerPlacement';
import type { StickerPhoto } from '@/hooks/useStickerPhoto';

import { CardScaleContext, useScaledStyle } from './cardScale';
import { CardText } from './CardText';
import { CardView } from './CardView';
import type { RunCardContent } from './describeRunCard';
import { NeonSticker } from './NeonSticker';

interface StickerCardProps {
  content: RunCardContent;
  photo: StickerPhoto;
  placement: SharedValue<StickerPlacement>;
}

export function StickerCard({ content, photo, placement }: StickerCardProps): ReactElement {
  const cardScale = useContext(CardScaleContext);
  const stickerStyle = useScaledStyle(STICKER_SIZE);
  const transformStyle = useAnimatedStyle(() => {
    const { centerX, centerY, scale } = placement.get();
    return {
      transform: [
        { translateX: (centerX - STICKER_SIZE.width / 2) * cardScale },
        { translateY: (centerY - STICKER_SIZE.height / 2) * cardScale },
        { scale },
      ],
    };
  });

  return (
    <>
      {photo.uri === null ? (
        <PhotoPrompt />
      ) : (
        <Image
          source={{ uri: photo.uri }}
          resizeMode="cover"
          fadeDuration={0}
          onLoad={photo.handleLoad}
          onError={photo.handleError}
          style={StyleSheet.absoluteFill}
        />
      )}
      <Animated.View testID="sticker" style={[styles.sticker, stickerStyle, transformStyle]}>
        <NeonSticker content={content} />
      </Animated.View>
    </>
  );
}

function PhotoPrompt(): ReactElement {
  const { t } = useTranslation();
  return (
    <CardView style={styles.prompt}>
      <CardText size={22} face="bold" align="center">
        {t('share.photo.promptTitle')}
      </CardText>
      <CardText size={15} color={colors.secondary} align="center">
        {t('share.photo.promptMessage')}
      </CardText>
    </CardView>
  );
}

const styles = StyleSheet.create({
  sticker: { position: 'absolute', top: 0, left: 0 },
  prompt: { flex: 1, gap: 8, padding: 32, paddingTop: 96, backgroundColor: colors.surface },
});
