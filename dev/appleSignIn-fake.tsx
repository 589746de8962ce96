import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/shared/Button';
import { colors } from '@/constants/theme';
import type { AppleButtonProps, AppleSignInService } from '@/types/appleSignIn';

export interface FakeAppleSignIn extends AppleSignInService {
  state: { outcome: 'succeed' | 'cancel' | 'fail' };
}

/** The native button brings its own label, so the app's translations do not hold it. */
function FakeAppleButton({ onPress }: AppleButtonProps): ReactElement {
  const { i18n } = useTranslation();
  const label = i18n.language === 'tr' ? 'Apple ile Giriş Yap' : 'Sign in with Apple';
  return <Button label={label} style={styles.button} onPress={onPress} />;
}

/** Issues identity tokens that only the in-memory API and the dev server accept. */
export function createFakeAppleSignIn(): FakeAppleSignIn {
  const state: FakeAppleSignIn['state'] = { outcome: 'succeed' };
  return {
    state,
    Button: FakeAppleButton,
    async requestCredential() {
      if (state.outcome === 'fail') throw new Error('The fake sign-in failed: outcome is "fail"');
      if (state.outcome === 'cancel') return null;
      return {
        identityToken: 'fake:apple:preview-runner',
        authorizationCode: 'fake-authorization-code',
        nonce: `fake-nonce-${Date.now()}-${Math.random()}`,
      };
    },
  };
}

const styles = StyleSheet.create({
  button: { backgroundColor: colors.text, borderColor: colors.text, boxShadow: [] },
});
