import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import {
  type PropsWithChildren,
  type ReactElement,
  useEffect,
  useEffectEvent,
  useId,
  useRef,
} from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';

import { colors, MOTION_DURATION_MS, radii, spacing } from '@/constants/theme';
import { registerOpenSheet } from '@/stores/openSheetsStore';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { SheetUnderlay } from './SheetUnderlay';

interface OpenSheetProps extends PropsWithChildren {
  onClose: () => void;
  title: string;
}

const ANIMATION_CONFIG = { duration: MOTION_DURATION_MS };

/** Renders `children` in a portal, so contexts that a screen provides do not reach them. */
export function Sheet({
  isOpen,
  ...props
}: OpenSheetProps & { isOpen: boolean }): ReactElement | null {
  // On unmount the library animates the sheet out with its last content.
  return isOpen ? <OpenSheet {...props} /> : null;
}

function OpenSheet({ onClose, title, children }: OpenSheetProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const sheetId = useId();
  const modalRef = useRef<BottomSheetModal>(null);
  const isMountedRef = useRef(false);
  const handleBackPress = useEffectEvent(() => {
    onClose();
    return true;
  });

  useEffect(() => {
    isMountedRef.current = true;
    // The keyboard or a toast would cover the sheet.
    Keyboard.dismiss();
    Toast.hide();
    modalRef.current?.present();
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    return () => {
      isMountedRef.current = false;
      subscription.remove();
    };
  }, []);

  useEffect(() => registerOpenSheet(sheetId), [sheetId]);

  // `onDismiss` also fires after the exit animation, when the parent may have opened another sheet.
  function handleDismiss(): void {
    if (isMountedRef.current) onClose();
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      animationConfigs={ANIMATION_CONFIG}
      backdropComponent={SheetBackdrop}
      backgroundComponent={null}
      containerComponent={SheetContainer}
      handleComponent={SheetHandle}
      keyboardBlurBehavior="restore"
      maxDynamicContentSize={height - insets.top - spacing.xl}
      onDismiss={handleDismiss}
      stackBehavior="push"
      style={styles.sheet}
      topInset={insets.top}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <SheetUnderlay sheetId={sheetId}>
          <View
            role="dialog"
            aria-label={title}
            onAccessibilityEscape={onClose}
            style={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
          >
            <View style={styles.header}>
              <AppText variant="subtitle" role="heading" style={styles.title}>
                {title}
              </AppText>
              <IconButton icon={X} label={t('common.close')} variant="plain" onPress={onClose} />
            </View>
            {children}
          </View>
        </SheetUnderlay>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

function SheetContainer({ children }: PropsWithChildren): ReactElement {
  return (
    <View accessibilityViewIsModal style={styles.container}>
      {children}
    </View>
  );
}

function SheetBackdrop(props: BottomSheetBackdropProps): ReactElement {
  const { t } = useTranslation();
  return (
    <BottomSheetBackdrop
      {...props}
      accessibilityLabel={t('common.dismiss')}
      accessibilityHint=""
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.72}
    />
  );
}

// The library's own handle and background carry English accessibility labels.
function SheetHandle(): ReactElement {
  return <View style={styles.handle} />;
}

const styles = StyleSheet.create({
  container: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
  sheet: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
    boxShadow: `0 -1px 0 ${colors.border}`,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginTop: 10,
    marginBottom: spacing.xs,
    borderRadius: radii.full,
    backgroundColor: colors.strongBorder,
  },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: -spacing.sm,
    marginBottom: -spacing.xs,
  },
  title: { flex: 1, paddingVertical: spacing.sm },
});
