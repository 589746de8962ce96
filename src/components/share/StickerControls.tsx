import ImageIcon from 'lucide-react-native/icons/image';
import Minus from 'lucide-react-native/icons/minus';
import Move from 'lucide-react-native/icons/move';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { IconButton } from '@/components/shared/IconButton';
import { spacing } from '@/constants/theme';
import type { StickerEditor } from '@/hooks/useStickerEditor';

interface StickerControlsProps {
  editor: StickerEditor;
  onChangePhoto: () => void;
}

/** The buttons do what the drag and the pinch do, for a runner who cannot use the gestures. */
export function StickerControls({ editor, onChangePhoto }: StickerControlsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <IconButton icon={ImageIcon} label={t('share.photo.change')} onPress={onChangePhoto} />
      <AppText variant="caption" maxFontSizeMultiplier={1.2} style={styles.hint}>
        {t('share.sticker.hint')}
      </AppText>
      <IconButton icon={Move} label={t('share.sticker.move')} onPress={editor.moveToNextAnchor} />
      <IconButton icon={Minus} label={t('share.sticker.shrink')} onPress={editor.shrink} />
      <IconButton icon={Plus} label={t('share.sticker.enlarge')} onPress={editor.enlarge} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  hint: { flex: 1 },
});
