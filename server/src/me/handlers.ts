import type { RouteHandler } from '@hono/zod-openapi';

import type { AuthenticatedEnvironment } from '../auth/requireAuthSession';
import { getAccount, serializeAccount, updateUser } from './accounts';
import { deleteAccount } from './deleteAccount';
import type { deleteAccountRoute, getAccountRoute, updateUserRoute } from './routes';

export const handleGetAccount: RouteHandler<typeof getAccountRoute, AuthenticatedEnvironment> = (
  context,
) => {
  const now = context.get('services').clock.now();
  return context.json(serializeAccount(context.get('authSession'), now), 200);
};

export const handleUpdateUser: RouteHandler<
  typeof updateUserRoute,
  AuthenticatedEnvironment
> = async (context) => {
  const { db, clock } = context.var.services;
  const userId = context.var.authSession.user.id;
  await updateUser(db, userId, context.req.valid('json'));
  return context.json(serializeAccount(await getAccount(db, userId), clock.now()), 200);
};

export const handleDeleteAccount: RouteHandler<
  typeof deleteAccountRoute,
  AuthenticatedEnvironment
> = async (context) => {
  await deleteAccount(context.var.services, context.var.authSession.user);
  return context.body(null, 204);
};
