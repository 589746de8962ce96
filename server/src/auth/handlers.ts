import type { RouteHandler } from '@hono/zod-openapi';
import type { Context } from 'hono';

import { getClientKey } from '../http/clientKey';
import type { AppEnvironment } from '../http/environment';
import { findOrCreateEmailAccount, serializeAccount } from '../me/accounts';
import { createAuthSession, revokeAuthSession } from './authSessions';
import { CODE_LIFETIME_SEC, redeemEmailCode, sendEmailCode } from './emailCodes';
import { computeHmac } from './hmac';
import { consumePoint, RESEND_DELAY_SEC } from './rateLimits';
import type { AuthenticatedEnvironment } from './requireAuthSession';
import type { requestEmailCodeRoute, signOutRoute, verifyEmailCodeRoute } from './routes';

function consumeClientPoint(context: Context<AppEnvironment>): Promise<void> {
  const { config, rateLimiters } = context.var.services;
  return consumePoint(rateLimiters.client, computeHmac(config, getClientKey(context)));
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

  const now = services.clock.now();
  const account = await findOrCreateEmailAccount(services.db, email, settings, now);
  const token = await createAuthSession(services.db, account.user.id, now);
  return context.json({ token, account: serializeAccount(account, now) }, 200);
};

export const handleSignOut: RouteHandler<typeof signOutRoute, AuthenticatedEnvironment> = async (
  context,
) => {
  await revokeAuthSession(context.var.services.db, context.var.authSession);
  return context.body(null, 204);
};
