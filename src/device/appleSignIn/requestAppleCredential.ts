import { AppleAuthenticationScope, signInAsync } from 'expo-apple-authentication';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';

import type { AppleCredential } from '@/types/appleSignIn';

function isCancellation(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'ERR_REQUEST_CANCELED';
}

export async function requestAppleCredential(): Promise<AppleCredential | null> {
  const nonce = randomUUID();
  try {
    const { identityToken, authorizationCode } = await signInAsync({
      requestedScopes: [AppleAuthenticationScope.EMAIL],
      // The library passes the nonce on as given. With a hash, the token alone cannot sign in.
      nonce: await digestStringAsync(CryptoDigestAlgorithm.SHA256, nonce),
    });
    if (!identityToken || !authorizationCode) {
      throw new Error('signInAsync returned no identityToken or no authorizationCode');
    }
    return { identityToken, authorizationCode, nonce };
  } catch (error) {
    if (isCancellation(error)) return null;
    throw error;
  }
}
