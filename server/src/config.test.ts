import { generateKeyPairSync } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { parseConfig } from './config';

const ENVIRONMENT = {
  DATABASE_URL: 'postgres:///pacelight?host=/var/run/postgresql',
  SMTP_URL: 'smtps://user:password@smtp.example.com',
  MAIL_FROM: 'Pacelight <sign-in@example.com>',
  HMAC_SECRET: 'x'.repeat(32),
};

describe('parseConfig', () => {
  it('trusts no proxy by default', () => {
    expect(parseConfig(ENVIRONMENT).TRUSTED_PROXY_COUNT).toBe(0);
  });

  it('names every missing variable', () => {
    expect(() => parseConfig({})).toThrow(/DATABASE_URL.*SMTP_URL.*MAIL_FROM.*HMAC_SECRET/s);
  });

  it.each([
    ['DATABASE_URL', 'mysql://db.example.com/pacelight'],
    ['SMTP_URL', 'smtp.example.com'],
    ['HMAC_SECRET', 'short-secret'],
    ['PORT', 'eighty'],
  ])('names an invalid %s without its value', (name, value) => {
    const parseInvalidConfig = () => parseConfig({ ...ENVIRONMENT, [name]: value });

    expect(parseInvalidConfig).toThrow(name);
    expect(parseInvalidConfig).not.toThrow(value);
  });
});

describe('the Apple variables', () => {
  const { privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const pem = String(privateKey.export({ format: 'pem', type: 'pkcs8' }));
  const appleEnvironment = {
    ...ENVIRONMENT,
    APPLE_BUNDLE_ID: 'com.example.pacelight',
    APPLE_TEAM_ID: 'TEAM123456',
    APPLE_KEY_ID: 'KEY1234567',
    APPLE_PRIVATE_KEY: pem.replaceAll('\n', '\\n'),
    APPLE_ENCRYPTION_KEY: 'ab'.repeat(32),
  };

  it('are all required once one is set', () => {
    expect(() => parseConfig({ ...ENVIRONMENT, APPLE_TEAM_ID: 'TEAM123456' })).toThrow(
      /APPLE_BUNDLE_ID.*APPLE_KEY_ID.*APPLE_PRIVATE_KEY.*APPLE_ENCRYPTION_KEY/s,
    );
  });

  it('accept a private key with escaped line breaks', () => {
    expect(parseConfig(appleEnvironment).apple?.APPLE_PRIVATE_KEY.equals(privateKey)).toBe(true);
  });

  it.each(['APPLE_PRIVATE_KEY', 'APPLE_ENCRYPTION_KEY'])('refuse a malformed %s', (name) => {
    expect(() => parseConfig({ ...appleEnvironment, [name]: 'abc' })).toThrow(name);
  });
});
