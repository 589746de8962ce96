import ImagePlus from 'lucide-react-native/icons/image-plus';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { Button } from '@/components/shared/Button';
import { PrivacyNote } from '@/components/shared/PrivacyNote';
import { Screen } from '@/components/shared/Screen';
import { SegmentedControl } from '@/components/shared/SegmentedControl';
import { StackHeader } from '@/components/shared/StackHeader';
import { radii, spacing } from '@/constants/theme';
import { getPreviewWidth, RUN_CARD_SIZE } from '@/domain/share/cardSize';
import { useImageShare } from '@/hooks/useImageShare';
import { useStickerEditor } from '@/hooks/useStickerEditor';
import { useStickerPhoto } from '@/hooks/useStickerPhoto';

import { ClassicCard } from './ClassicCard';
import { summarizeRunCard, type RunCardContent } from './describeRunCard';
import { ExportFrame } from './ExportFrame';
import { NeonCard } from './NeonCard';
import { PhotoDeniedSheet } from './PhotoDeniedSheet';
import { StickerCard } from './StickerCard';
import { StickerControls } from './StickerControls';

const VARIANTS = ['classic', 'neon', 'sticker'] as const;

export function ShareComposer({ content }: { content: RunCardContent }): ReactElement {
  const { t } = useTranslation();
  const [variant, setVariant] = useState<(typeof VARIANTS)[number]>('neon');
  const [previewWidth, setPreviewWidth] = useState(0);
  const { viewRef, shareImage, isSharing } = useImageShare();
  const photo = useStickerPhoto();
  const isSticker = variant === 'sticker';
  const isEditing = isSticker && photo.uri !== null;
  const editor = useStickerEditor(previewWidth, isEditing);

  const mainButton =
    isSticker && !isEditing ? (
      <Button
        label={t('share.photo.choose')}
        icon={ImagePlus}
        onPress={photo.pick}
        isLoading={photo.isPending}
      />
    ) : (
      <Button
        label={t('share.shareImage')}
        icon={Share}
        onPress={shareImage}
        isLoading={isSharing || (isSticker && photo.isPending)}
      />
    );

  return (
    <Screen
      header={<StackHeader title={t('share.title')} />}
      footer={mainButton}
      isScrollable={false}
      contentStyle={styles.content}
    >
      <SegmentedControl
        label={t('share.variantLabel')}
        options={VARIANTS.map((value) => ({ value, label: t(`share.variants.${value}`) }))}
        value={variant}
        onChange={setVariant}
      />
      <View
        style={styles.stage}
        onLayout={({ nativeEvent }) => setPreviewWidth(getPreviewWidth(nativeEvent.layout))}
      >
        <GestureDetector gesture={editor.gesture}>
          <View accessible role="img" aria-label={summarizeRunCard(content)} style={styles.preview}>
            <ExportFrame ref={viewRef} designSize={RUN_CARD_SIZE} previewWidth={previewWidth}>
              {() => (
                <>
                  {variant === 'classic' && <ClassicCard content={content} />}
                  {variant === 'neon' && <NeonCard content={content} />}
                  {isSticker && (
                    <StickerCard content={content} photo={photo} placement={editor.placement} />
                  )}
                </>
              )}
            </ExportFrame>
          </View>
        </GestureDetector>
      </View>
      {isEditing ? (
        <StickerControls editor={editor} onChangePhoto={photo.pick} />
      ) : (
        <PrivacyNote text={t('share.privacy')} />
      )}
      <PhotoDeniedSheet isOpen={photo.isDenied} onClose={photo.dismissDenial} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
  stage: { flex: 1, alignItems: 'center' },
  preview: { position: 'absolute', borderRadius: radii.control, overflow: 'hidden' },
});
