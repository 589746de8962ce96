import { afterEach, beforeAll, beforeEach, onTestFinished, vi } from 'vitest';

import { createApp } from '../../src/app';
import { openDatabase, type Database } from '../../src/db/database';
import { createDependencies, type Dependencies } from '../../src/dependencies';
import { startHttpServer } from '../../src/http/httpServer';
import { createLogger } from '../../src/logger';
import { createTemporaryDatabaseUrl, dropDatabase, prepareDatabase } from '../databases';
import { createDevApp } from '../devApp';
import { createDevConfig } from '../devConfig';
import { describeStartupFailure } from '../startupFailure';
import { startTestSmtpServer, type TestSmtpServer } from '../testSmtpServer';
import { createTestClient, type TestClient } from './testClient';

const START_TIME = '2027-01-11T08:00:00.000Z';
const HMAC_SECRET = 'a-secret-shared-by-the-servers-of-one-test';

interface TestServerOptions {
  environment?: NodeJS.ProcessEnv;
  /** Serves the production app with these replacements, instead of the dev app. */
  production?: Partial<Dependencies>;
}

export interface TestServer extends TestClient {
  url: string;
  databaseUrl: URL;
  db: Database;
  smtpServer: TestSmtpServer;
  logLines: string[];
}

/** Moves `Date`, which the server's clock and rate-limiter-flexible both read. */
export function advanceTime(durationSec: number): void {
  vi.setSystemTime(Date.now() + durationSec * 1000);
}

async function startServer(databaseUrl: URL, options: TestServerOptions): Promise<TestServer> {
  const smtpServer = await startTestSmtpServer();
  const environment = { PORT: '0', HMAC_SECRET, ...options.environment };
  const config = createDevConfig(databaseUrl, smtpServer.url, environment);
  const logLines: string[] = [];
  const logger = createLogger('debug', { write: (line) => logLines.push(line) });
  const dependencies = createDependencies(config, logger);
  const app = options.production
    ? createApp({ ...dependencies, ...options.production })
    : createDevApp(dependencies, smtpServer);
  const httpServer = await startHttpServer(app, config);
  onTestFinished(async () => {
    await httpServer.close();
    await Promise.all([dependencies.db.$client.end(), smtpServer.close()]);
  });

  const url = `http://127.0.0.1:${httpServer.port}`;
  const { db } = dependencies;
  return { url, databaseUrl, db, smtpServer, logLines, ...createTestClient(url, smtpServer) };
}

/**
 * Gives the calling test file its own database, emptied before each test, and a frozen clock.
 * The returned function starts a server on that database until the current test ends.
 */
export function setUpTestServers(): (options?: TestServerOptions) => Promise<TestServer> {
  const databaseUrl = createTemporaryDatabaseUrl();
  const db = openDatabase(databaseUrl.href, createLogger('silent'));

  beforeAll(async () => {
    await prepareDatabase(databaseUrl).catch((error: unknown) => {
      throw new Error(describeStartupFailure(error));
    });
    return async () => {
      await db.$client.end();
      await dropDatabase(databaseUrl);
    };
  });
  beforeEach(async () => {
    await db.execute(
      'delete from users; delete from email_codes; delete from rate_limits; delete from apple_nonces',
    );
    vi.setSystemTime(START_TIME);
  });
  afterEach(() => {
    vi.useRealTimers();
  });

  return (options = {}) => startServer(databaseUrl, options);
}
