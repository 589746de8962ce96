import { Hono } from 'hono';
import { cors } from 'hono/cors';

import { createApp } from '../src/app';
import type { Dependencies } from '../src/dependencies';
import type { AppEnvironment } from '../src/http/environment';
import { createInboxRouter } from './inbox';
import { createFakePurchaseVerifier } from './purchaseVerifier-fake';
import type { TestSmtpServer } from './testSmtpServer';

const LOOPBACK_ORIGIN_PATTERN = /^http:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$/;

/** The production app, plus CORS for the preview, the inbox and the fake purchase verifier. */
export function createDevApp(
  dependencies: Dependencies,
  smtpServer: TestSmtpServer,
): Hono<AppEnvironment> {
  const purchaseVerifier = createFakePurchaseVerifier(dependencies.clock);
  const productionApp = createApp({ ...dependencies, purchaseVerifier });

  const app = new Hono<AppEnvironment>();
  app.use(
    cors({
      origin: (origin) => (LOOPBACK_ORIGIN_PATTERN.test(origin) ? origin : null),
      exposeHeaders: ['Retry-After'],
    }),
  );
  app.route('/dev/inbox', createInboxRouter(smtpServer));
  app.all('*', (context) => productionApp.fetch(context.req.raw, context.env));
  return app;
}
