import { createMiddleware } from 'hono/factory';

import type { AppEnvironment } from '../http/environment';
import { ApiError } from '../http/errors';
import { renewAuthSession, type AuthSession } from './authSessions';

export type AuthenticatedEnvironment = AppEnvironment & { Variables: { authSession: AuthSession } };

export const requireAuthSession = createMiddleware<AuthenticatedEnvironment>(
  async (context, next) => {
    const { db, clock, findAuthSession } = context.get('services');
    const token = context.req.header('Authorization')?.match(/^Bearer (\S+)$/i)?.[1];
    const authSession = token ? await findAuthSession(token) : undefined;
    const now = clock.now();
    if (!authSession || authSession.expiresAt <= now) {
      context.header('WWW-Authenticate', 'Bearer');
      throw new ApiError('unauthorized', 'The bearer token is missing, expired or revoked');
    }
    await renewAuthSession(db, authSession, now);
    context.set('authSession', authSession);
    await next();
  },
);
