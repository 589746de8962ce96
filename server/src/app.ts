import { Hono } from 'hono';
import { bodyLimit } from 'hono/body-limit';

import { prepareAuthSessionLookup } from './auth/authSessions';
import { createAuthRateLimiters } from './auth/rateLimits';
import type { Dependencies } from './dependencies';
import type { AppEnvironment, Services } from './http/environment';
import { ApiError } from './http/errors';
import { handleError } from './http/handleError';
import { logRequest } from './http/logRequest';
import { createRouter } from './router';

const MAX_BODY_BYTES = 16 * 1024;

export function createApp(dependencies: Dependencies): Hono<AppEnvironment> {
  const services: Services = {
    ...dependencies,
    rateLimiters: createAuthRateLimiters(dependencies),
    findAuthSession: prepareAuthSessionLookup(dependencies.db),
  };
  const app = new Hono<AppEnvironment>();
  app.use((context, next) => {
    context.set('services', services);
    // Set on Node's response, because `context.header` allocates a slow `Headers` object.
    context.env.outgoing.setHeader('Cache-Control', 'no-store');
    return next();
  });
  app.use(logRequest);
  app.on(
    ['POST', 'PATCH'],
    '*',
    bodyLimit({
      maxSize: MAX_BODY_BYTES,
      onError: () => {
        throw new ApiError('payload_too_large', `The request body exceeds ${MAX_BODY_BYTES} bytes`);
      },
    }),
  );
  app.route('/', createRouter());
  app.notFound((context) => handleError(new ApiError('not_found', 'No such route'), context));
  app.onError(handleError);
  return app;
}
