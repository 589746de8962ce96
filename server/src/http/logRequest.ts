import { createMiddleware } from 'hono/factory';
import { routePath } from 'hono/route';

import type { AppEnvironment } from './environment';

/** Logs the route pattern, not the URL, which could contain anything that a client sent. */
export const logRequest = createMiddleware<AppEnvironment>(async (context, next) => {
  const startTimeMs = performance.now();
  await next();
  context.get('services').logger.info(
    {
      method: context.req.method,
      route: routePath(context),
      status: context.res.status,
      durationMs: Math.round(performance.now() - startTimeMs),
    },
    'Request completed',
  );
});
