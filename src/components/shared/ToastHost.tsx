import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { colors, CONTROL_HEIGHT, createGlow, iconSizes, radii, spacing } from '@/constants/theme';
import type { ToastContent } from '@/hooks/showToast';

import { AppText } from './AppText';
import { TextLink } from './TextLink';
import { tones } from './tones';

// Clears the tab bar and a screen's footer button.
const BOTTOM_OFFSET = 84;

const TOAST_CONFIG: ToastConfig = {
  // The library leaves a hidden toast mounted off screen, where a screen reader would find it.
  app: (params: ToastConfigParams<ToastContent>) =>
    params.isVisible && <ToastCard {...params.props} onHide={params.hide} />,
};

export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <Toast config={TOAST_CONFIG} position="bottom" bottomOffset={insets.bottom + BOTTOM_OFFSET} />
  );
}

function ToastCard({
  message,
  tone = 'success',
  action,
  onHide,
}: ToastContent & { onHide: () => void }): ReactElement {
  const { color, icon: Icon } = tones[tone === 'error' ? 'danger' : tone];
  return (
    <View style={styles.toast}>
      <Icon color={color} size={iconSizes.md} />
      <AppText variant="bodySmall" color={colors.text} style={styles.message}>
        {message}
      </AppText>
      {action && (
        <TextLink
          label={action.label}
          align="center"
          onPress={() => {
            onHide();
            action.onPress();
          }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toast: {
    alignSelf: 'stretch',
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginHorizontal: spacing.xl,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.strongBorder,
    backgroundColor: colors.border,
    boxShadow: createGlow(colors.background, 24, 0.9),
  },
  message: { flex: 1, paddingVertical: spacing.md },
});
