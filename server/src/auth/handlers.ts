import type { RouteHandler } from '@hono/zod-openapi';
import type { Context } from 'hono';

import { findOrCreateAppleAccount } from '../apple/appleAccounts';
import { runTransaction } from '../db/database';
import { getClientKey } from '../http/clientKey';
import type { AppEnvironment, Services } from '../http/environment';
import { findOrCreateAccount, serializeAccount, type AccountRows } from '../me/accounts';
import { createAuthSession, revokeAuthSession } from './authSessions';
import { CODE_LIFETIME_SEC, redeemEmailCode, sendEmailCode } from './emailCodes';
import { computeHmac } from './hmac';
import { consumePoint, RESEND_DELAY_SEC } from './rateLimits';
import type { AuthenticatedEnvironment } from './requireAuthSession';
import type {
  requestEmailCodeRoute,
  signInWithAppleRoute,
  signOutRoute,
  verifyEmailCodeRoute,
} from './routes';

function consumeClientPoint(context: Context<AppEnvironment>): Promise<void> {
  const { config, rateLimiters } = context.var.services;
  return consumePoint(rateLimiters.client, computeHmac(config, getClientKey(context)));
}

async function signInToAccount({ db, clock }: Services, account: AccountRows) {
  const now = clock.now();
  const token = await createAuthSession(db, account.user.id, now);
  return { token, account: serializeAccount(account, now) };
}

export const handleRequestEmailCode: RouteHandler<
  typeof requestEmailCodeRoute,
  AppEnvironment
> = async (context) => {
  const { email, locale = 'en' } = context.req.valid('json');
  await consumeClientPoint(context);
  await sendEmailCode(context.var.services, email, locale);
  return context.json({ expiresInSec: CODE_LIFETIME_SEC, resendAfterSec: RESEND_DELAY_SEC }, 200);
};

export const handleVerifyEmailCode: RouteHandler<
  typeof verifyEmailCodeRoute,
  AppEnvironment
> = async (context) => {
  const { services } = context.var;
  const { email, code, ...settings } = context.req.valid('json');
  await consumeClientPoint(context);
  await redeemEmailCode(services, email, code);

  const createdAt = services.clock.now();
  const account = await runTransaction(services.db, (transaction) =>
    findOrCreateAccount(transaction, {
      ...settings,
      authSubject: `email:${email}`,
      email,
      createdAt,
    }),
  );
  return context.json(await signInToAccount(services, account), 200);
};

export const handleSignInWithApple: RouteHandler<
  typeof signInWithAppleRoute,
  AppEnvironment
> = async (context) => {
  const { services } = context.var;
  const { locale, unit, ...credential } = context.req.valid('json');
  await consumeClientPoint(context);
  const account = await findOrCreateAppleAccount(services, credential, { locale, unit });
  return context.json(await signInToAccount(services, account), 200);
};

export const handleSignOut: RouteHandler<typeof signOutRoute, AuthenticatedEnvironment> = async (
  context,
) => {
  await revokeAuthSession(context.var.services.db, context.var.authSession);
  return context.body(null, 204);
};
