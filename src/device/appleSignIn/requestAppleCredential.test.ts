import { createHash } from 'node:crypto';

import { signInAsync, type AppleAuthenticationCredential } from 'expo-apple-authentication';
import { expect, it, vi } from 'vitest';

import { requestAppleCredential } from './requestAppleCredential';

vi.mock('expo-apple-authentication', () => ({
  AppleAuthenticationScope: { EMAIL: 1 },
  signInAsync: vi.fn(),
}));
vi.mock('expo-crypto', () => ({
  CryptoDigestAlgorithm: { SHA256: 'sha256' },
  randomUUID: () => 'abc',
  digestStringAsync: async (algorithm: string, data: string) =>
    createHash(algorithm).update(data).digest('hex'),
}));

const CREDENTIAL: AppleAuthenticationCredential = {
  user: 'subject',
  state: null,
  fullName: null,
  email: null,
  realUserStatus: 1,
  identityToken: 'token',
  authorizationCode: 'code',
};

function createCodedError(code: string): Error {
  return Object.assign(new Error(code), { code });
}

it('gives Apple the SHA-256 of the nonce and returns the raw nonce', async () => {
  vi.mocked(signInAsync).mockResolvedValue(CREDENTIAL);
  expect(await requestAppleCredential()).toEqual({
    identityToken: 'token',
    authorizationCode: 'code',
    nonce: 'abc',
  });
  expect(signInAsync).toHaveBeenLastCalledWith({
    requestedScopes: [1],
    nonce: 'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad',
  });
});

it('returns null on ERR_REQUEST_CANCELED', async () => {
  vi.mocked(signInAsync).mockRejectedValue(createCodedError('ERR_REQUEST_CANCELED'));
  expect(await requestAppleCredential()).toBeNull();
});

it('rethrows ERR_REQUEST_FAILED', async () => {
  vi.mocked(signInAsync).mockRejectedValue(createCodedError('ERR_REQUEST_FAILED'));
  await expect(requestAppleCredential()).rejects.toThrow('ERR_REQUEST_FAILED');
});
