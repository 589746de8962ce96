import { randomBytes } from 'node:crypto';

import { parseConfig, type Config } from '../src/config';

/** `SMTP_URL` cannot be overridden, so development never sends mail to a real address. */
export function createDevConfig(
  databaseUrl: URL,
  smtpUrl: string,
  overrides: NodeJS.ProcessEnv,
): Config {
  return parseConfig({
    HOST: '127.0.0.1',
    LOG_LEVEL: 'warn',
    MAIL_FROM: 'Pacelight <sign-in@pacelight.example>',
    // A restart empties the inbox; a new secret also discards its codes and the rate limits.
    HMAC_SECRET: randomBytes(32).toString('hex'),
    // Every development request comes from one client address.
    CLIENT_HOURLY_AUTH_LIMIT: '100000',
    ...overrides,
    DATABASE_URL: databaseUrl.href,
    SMTP_URL: smtpUrl,
  });
}
