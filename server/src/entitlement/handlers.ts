import type { RouteHandler } from '@hono/zod-openapi';

import type { AuthenticatedEnvironment } from '../auth/requireAuthSession';
import { ApiError } from '../http/errors';
import { getAccount, serializeAccount } from '../me/accounts';
import { applyPurchase, startTrial } from './entitlements';
import type { startTrialRoute, submitPurchaseRoute } from './routes';

export const handleStartTrial: RouteHandler<
  typeof startTrialRoute,
  AuthenticatedEnvironment
> = async (context) => {
  const { db, clock } = context.var.services;
  const userId = context.var.authSession.user.id;
  await startTrial(db, userId, clock.now());
  return context.json(serializeAccount(await getAccount(db, userId), clock.now()), 200);
};

export const handleSubmitPurchase: RouteHandler<
  typeof submitPurchaseRoute,
  AuthenticatedEnvironment
> = async (context) => {
  const { db, clock, purchaseVerifier } = context.var.services;
  if (!purchaseVerifier) {
    throw new ApiError('billing_unavailable', 'No purchase verifier is configured');
  }
  const { receipt } = context.req.valid('json');
  const purchase = await purchaseVerifier.verifyReceipt(receipt).catch((cause: unknown) => {
    throw new ApiError('billing_unavailable', 'The purchase verifier failed', { cause });
  });
  if (!purchase) throw new ApiError('invalid_receipt', 'The store refused receipt');

  const userId = context.var.authSession.user.id;
  await applyPurchase(db, userId, purchase, clock.now());
  return context.json(serializeAccount(await getAccount(db, userId), clock.now()), 200);
};
