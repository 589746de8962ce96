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
