import { execFile } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { promisify } from 'node:util';

import { Client } from 'pg';
import { afterAll, beforeAll, beforeEach, describe, expect, it, onTestFinished, vi } from 'vitest';

import { createDatabase, createTemporaryDatabaseUrl, dropDatabase } from '../dev/databases';
import { startServerProcess } from '../dev/serverProcess';
import { startTestAppleServer } from '../dev/testing/testAppleServer';
import { countOutcomes, createTestClient, type TestClient } from '../dev/testing/testClient';
import { startTestSmtpServer } from '../dev/testSmtpServer';

const SERVER_DIRECTORY = new URL('..', import.meta.url);
const WAIT_OPTIONS = { timeout: 10_000 };
const databaseUrl = createTemporaryDatabaseUrl();
const database = new Client({ connectionString: databaseUrl.href });
const smtpServer = await startTestSmtpServer();
const environment = {
  DATABASE_URL: databaseUrl.href,
  SMTP_URL: smtpServer.url,
  MAIL_FROM: 'sign-in@example.com',
  HMAC_SECRET: 'x'.repeat(32),
  CLIENT_HOURLY_AUTH_LIMIT: '25',
};

function runCommand(command: string, commandArguments: string[], env = process.env) {
  return promisify(execFile)(command, commandArguments, { cwd: SERVER_DIRECTORY, env });
}

async function startProductionServer(overrides: NodeJS.ProcessEnv = {}) {
  const server = await startServerProcess(['dist/main.js'], { ...environment, ...overrides });
  return { ...server, ...createTestClient(server.url, smtpServer) };
}

let first: Awaited<ReturnType<typeof startProductionServer>>;
let second: typeof first;

function sendToBothServers(requestCount: number, ...request: Parameters<TestClient['send']>) {
  return Promise.all(
    Array.from({ length: requestCount }, (_, index) =>
      (index % 2 ? first : second).send(...request),
    ),
  ).then(countOutcomes);
}

beforeAll(async () => {
  await Promise.all([runCommand('npm', ['run', 'build']), createDatabase(databaseUrl)]);
  const runMigrations = () =>
    runCommand(process.execPath, ['dist/migrate.js'], { DATABASE_URL: databaseUrl.href });
  await Promise.all([runMigrations(), runMigrations(), database.connect()]);
  [first, second] = await Promise.all([startProductionServer(), startProductionServer()]);
});

beforeEach(async () => {
  await database.query('delete from users; delete from rate_limits');
});

afterAll(async () => {
  await Promise.all([first?.stop(), second?.stop(), smtpServer.close(), database.end()]);
  await dropDatabase(databaseUrl);
});

describe('two server processes on one database', () => {
  const email = 'irmak@example.com';
  const expireResendDelay = () =>
    database.query("delete from rate_limits where key like 'resend:%'");

  it('accept one of 10 concurrent verifications', async () => {
    const body = { email, code: await first.requestCode(email) };

    expect(await sendToBothServers(10, 'POST /auth/email/verify', { body })).toEqual({
      ok: 1,
      code_expired: 9,
    });
  });

  it('accept one of 10 concurrent trial requests', async () => {
    const token = await first.signIn();

    expect(await sendToBothServers(10, 'POST /me/trial', { token })).toEqual({
      ok: 1,
      trial_already_used: 9,
    });
  });

  it('send one code for 10 concurrent requests', async () => {
    const outcomes = await sendToBothServers(10, 'POST /auth/email/request', { body: { email } });

    expect(outcomes).toEqual({ ok: 1, rate_limited: 9 });
  });

  it('share the 5 sends an hour of an address', async () => {
    for (const server of [first, second, first, second, first]) {
      await server.requestCode(email);
      await expireResendDelay();
    }

    expect(await sendToBothServers(2, 'POST /auth/email/request', { body: { email } })).toEqual({
      rate_limited: 2,
    });
  });

  it('share the 5 attempts of a code and the 10 failures a day of an address', async () => {
    for (const server of [first, second]) {
      const code = (await server.requestCode(email)) === '000000' ? '000001' : '000000';
      const outcomes = await sendToBothServers(5, 'POST /auth/email/verify', {
        body: { email, code },
      });
      expect(outcomes).toEqual({ invalid_code: 4, too_many_attempts: 1 });
      await expireResendDelay();
    }

    expect(await sendToBothServers(2, 'POST /auth/email/request', { body: { email } })).toEqual({
      rate_limited: 2,
    });
  });

  it('share the limit per client', async () => {
    const body = { identityToken: 'token', nonce: 'n'.repeat(16), authorizationCode: 'code' };

    expect(await sendToBothServers(30, 'POST /auth/apple', { body })).toEqual({
      apple_unavailable: 25,
      rate_limited: 5,
    });
  });
});

describe('the production build', () => {
  it('contains no file of dev/', () => {
    const sourceMap = readFileSync(new URL('dist/main.js.map', SERVER_DIRECTORY), 'utf8');
    const { sources }: { sources: string[] } = JSON.parse(sourceMap);

    expect(sources.filter((path) => !path.startsWith('../src/'))).toEqual([]);
  });

  it.each(['/dev/inbox', '/dev/inbox/latest?to=runner@example.com'])('has no %s', async (path) => {
    await first.requestCode('runner@example.com');

    expect((await first.send(`GET ${path}`)).outcome).toBe('not_found');
  });

  it('refuses a fake receipt', async () => {
    const token = await first.signIn();

    const { outcome } = await first.send('POST /me/purchases', {
      token,
      body: { receipt: 'fake:annual:1' },
    });

    expect(outcome).toBe('billing_unavailable');
    expect((await first.send('GET /me', { token })).body.entitlement?.tier).toBe('free');
  });

  it('refuses a fake Apple token', async () => {
    const apple = await startTestAppleServer();
    const server = await startProductionServer(apple.environment);
    onTestFinished(async () => void (await server.stop()));
    const body = { ...(await apple.createCredential()), identityToken: 'fake:apple:runner' };

    expect((await server.send('POST /auth/apple', { body })).outcome).toBe('invalid_apple_token');
  });

  it('exits with an error that names a missing variable', async () => {
    await expect(runCommand(process.execPath, ['dist/main.js'], {})).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringContaining('DATABASE_URL'),
    });
  });

  it('answers a request in progress after SIGTERM, and then exits with 0', async () => {
    const server = await startProductionServer();
    const token = await server.signIn();
    await database.query('begin; select from entitlements for update');
    const response = server.send('POST /me/trial', { token });
    const blockedQuery = 'select from pg_locks where pg_backend_pid() = any(pg_blocking_pids(pid))';
    await vi.waitUntil(async () => (await database.query(blockedQuery)).rowCount, WAIT_OPTIONS);

    const exitCode = server.stop();
    await vi.waitUntil(() => server.logLines.join().includes('Shutting down'), WAIT_OPTIONS);
    await database.query('commit');

    expect([(await response).status, await exitCode]).toEqual([200, 0]);
  });
});
