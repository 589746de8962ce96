import { Platform } from 'react-native';

import { NativeAppleButton } from './NativeAppleButton';
import { requestAppleCredential } from './requestAppleCredential';
import type { AppleSignInService } from '@/types/appleSignIn';

/** Null on Android, which has no native Sign in with Apple. */
export function createAppleSignIn(): AppleSignInService | null {
  if (Platform.OS !== 'ios') return null;
  return { Button: NativeAppleButton, requestCredential: requestAppleCredential };
}
