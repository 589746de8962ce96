import { Hono } from 'hono';
import { cors } from 'hono/cors';

import { createApp } from '../src/app';
import type { Dependencies } from '../src/dependencies';
import type { AppEnvironment } from '../src/http/environment';
import { createFakeAppleClient } from './appleClient-fake';
import { createInboxRouter } from './inbox';
import { createFakePurchaseVerifier } from './purchaseVerifier-fake';
import type { TestSmtpServer } from './testSmtpServer';

const LOOPBACK_ORIGIN_PATTERN = /^http:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$/;

/** The production app, plus CORS for the preview, the inbox, and fakes of Apple and the stores. */
export function createDevApp(
  dependencies: Dependencies,
  smtpServer: TestSmtpServer,
): Hono<AppEnvironment> {
  const productionApp = createApp({
    ...dependencies,
    appleClient: createFakeAppleClient(dependencies.clock),
    purchaseVerifier: createFakePurchaseVerifier(dependencies.clock),
  });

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
