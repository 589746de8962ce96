import type { ComponentType } from 'react';

export interface AppleCredential {
  identityToken: string;
  authorizationCode: string;
  /** The raw value. `identityToken` carries its SHA-256. */
  nonce: string;
}

export interface AppleButtonProps {
  onPress: () => void;
}

export interface AppleSignInService {
  /** Apple's own button, which its guidelines require. */
  Button: ComponentType<AppleButtonProps>;
  /** Shows Apple's sheet. Resolves with null when the runner cancels it. */
  requestCredential(): Promise<AppleCredential | null>;
}
