import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE } from '@/constants/theme';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { headerStyles } from './headerStyles';

interface StackHeaderProps {
  title?: string;
  leading?: 'back' | 'close';
  /** Defaults to going back. */
  onLeadingPress?: () => void;
  action?: ReactNode;
}

export function StackHeader({
  title,
  leading = 'back',
  onLeadingPress,
  action,
}: StackHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={headerStyles.screen}>
      <View style={styles.side}>
        <IconButton
          icon={leading === 'back' ? ChevronLeft : X}
          label={t(`common.${leading}`)}
          onPress={onLeadingPress ?? (() => navigation.goBack())}
        />
      </View>
      {title !== undefined && (
        <AppText
          variant="heading"
          role="heading"
          align="center"
          numberOfLines={2}
          maxFontSizeMultiplier={1.4}
          style={styles.title}
        >
          {title}
        </AppText>
      )}
      <View style={[styles.side, styles.trailingSide]}>{action}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  side: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
  },
  trailingSide: { justifyContent: 'flex-end' },
  title: { flexShrink: 1 },
});
