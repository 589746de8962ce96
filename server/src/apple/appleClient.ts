export interface AppleIdentity {
  subject: string;
  /** `null` when the token has no address, or Apple has not verified it. */
  verifiedEmail: string | null;
  tokenExpiresAt: Date;
}

/** Sign-in methods reject with `ApiError`: `invalid_apple_token` or `apple_unavailable`. */
export interface AppleClient {
  verifyIdentityToken(identityToken: string, rawNonce: string): Promise<AppleIdentity>;
  /** Resolves with the encrypted refresh token of `subject`. */
  exchangeAuthorizationCode(authorizationCode: string, subject: string): Promise<string>;
  revokeRefreshToken(encryptedRefreshToken: string): Promise<void>;
}
