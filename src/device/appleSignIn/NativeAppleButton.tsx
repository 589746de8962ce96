import {
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle,
  AppleAuthenticationButtonType,
} from 'expo-apple-authentication';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { CONTROL_HEIGHT, radii } from '@/constants/theme';
import type { AppleButtonProps } from '@/types/appleSignIn';

export function NativeAppleButton({ onPress }: AppleButtonProps): ReactElement {
  return (
    <AppleAuthenticationButton
      buttonType={AppleAuthenticationButtonType.SIGN_IN}
      buttonStyle={AppleAuthenticationButtonStyle.WHITE}
      cornerRadius={radii.control}
      style={styles.button}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  button: { width: '100%', height: CONTROL_HEIGHT },
});
