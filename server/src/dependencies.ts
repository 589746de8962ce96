import type { Logger } from 'pino';

import type { AppleClient } from './apple/appleClient';
import { createAppleClient } from './apple/createAppleClient';
import type { Config } from './config';
import { openDatabase, type Database } from './db/database';
import type { PurchaseVerifier } from './entitlement/purchaseVerifier';
import { createSmtpMailer, type Mailer } from './mail/mailer';

export interface Dependencies {
  config: Config;
  logger: Logger;
  db: Database;
  mailer: Mailer;
  clock: { now(): Date };
  /** Without one, `POST /auth/apple` answers `apple_unavailable`. */
  appleClient?: AppleClient;
  /** Without one, `POST /me/purchases` answers `billing_unavailable`. */
  purchaseVerifier?: PurchaseVerifier;
}

export function createDependencies(config: Config, logger: Logger): Dependencies {
  return {
    config,
    logger,
    db: openDatabase(config.DATABASE_URL, logger),
    mailer: createSmtpMailer(config.SMTP_URL, config.MAIL_FROM),
    clock: { now: () => new Date() },
    appleClient: config.apple && createAppleClient(config.apple),
  };
}
