import { afterEach, beforeAll, beforeEach, onTestFinished, vi } from 'vitest';

import { createApp } from '../../src/app';
import { openDatabase, type Database } from '../../src/db/database';
import { createDependencies, type Dependencies } from '../../src/dependencies';
import type { ErrorCode } from '../../src/http/errors';
import { startHttpServer } from '../../src/http/httpServer';
import { createLogger } from '../../src/logger';
import type { Account } from '../../src/me/schemas';
import { createTemporaryDatabaseUrl, dropDatabase, prepareDatabase } from '../databases';
import { createDevApp } from '../devApp';
import { createDevConfig } from '../devConfig';
import { describeStartupFailure } from '../startupFailure';
import { startTestSmtpServer, type TestSmtpServer } from '../testSmtpServer';

const START_TIME = '2027-01-11T08:00:00.000Z';
const HMAC_SECRET = 'a-secret-shared-by-the-servers-of-one-test';

interface RequestOptions {
  token?: string;
  body?: object;
  headers?: Record<string, string>;
}

export interface TestResponse {
  status: number;
  headers: Headers;
  body: Partial<Account & { token: string; account: Account; error: { code: ErrorCode } }>;
  /** `ok`, or the error code. */
  outcome: ErrorCode | 'ok';
}

interface TestServerOptions {
  environment?: NodeJS.ProcessEnv;
  /** Serves the production app with these replacements, instead of the dev app. */
  production?: Partial<Dependencies>;
}

export interface TestServer {
  url: string;
  db: Database;
  smtpServer: TestSmtpServer;
  logLines: string[];
  /** `route` is a method and a path, such as `GET /me`. */
  send(route: string, options?: RequestOptions): Promise<TestResponse>;
  /** Resolves with the code that arrived by SMTP. */
  requestCode(email: string): Promise<string>;
  /** Resolves with the token. */
  signIn(email?: string): Promise<string>;
}

/** Moves `Date`, which the server's clock and rate-limiter-flexible both read. */
export function advanceTime(durationSec: number): void {
  vi.setSystemTime(Date.now() + durationSec * 1000);
}

async function sendRequest(url: string, route: string, options: RequestOptions = {}) {
  const [method, path] = route.split(' ');
  const headers = new Headers(options.headers);
  if (options.token) headers.set('Authorization', `Bearer ${options.token}`);
  if (options.body) headers.set('Content-Type', 'application/json');
  const response = await fetch(`${url}${path}`, {
    method,
    headers,
    body: JSON.stringify(options.body),
  });
  const body: TestResponse['body'] = JSON.parse((await response.text()) || '{}');
  const outcome: TestResponse['outcome'] = body.error?.code ?? 'ok';
  return { status: response.status, headers: response.headers, body, outcome };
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
  const send: TestServer['send'] = (route, request) => sendRequest(url, route, request);

  async function requestCode(email: string): Promise<string> {
    const { outcome } = await send('POST /auth/email/request', { body: { email } });
    const code = smtpServer.findLatestCode(email);
    if (outcome !== 'ok' || !code) throw new Error(`No code was sent to ${email}: ${outcome}`);
    return code;
  }

  async function signIn(email = 'runner@example.com'): Promise<string> {
    const code = await requestCode(email);
    const { body, outcome } = await send('POST /auth/email/verify', { body: { email, code } });
    if (!body.token) throw new Error(`Sign-in failed for ${email}: ${outcome}`);
    return body.token;
  }

  return { url, db: dependencies.db, smtpServer, logLines, send, requestCode, signIn };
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
    await db.execute('delete from users; delete from email_codes; delete from rate_limits');
    vi.setSystemTime(START_TIME);
  });
  afterEach(() => {
    vi.useRealTimers();
  });

  return (options = {}) => startServer(databaseUrl, options);
}
