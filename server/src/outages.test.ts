import { describe, expect, it, onTestFinished } from 'vitest';

import { countOutcomes } from '../dev/testing/testClient';
import { startDatabaseProxy, startTestProxy } from '../dev/testing/testProxy';
import { setUpTestServers } from '../dev/testing/testServer';
import { openDatabase } from './db/database';
import { createLogger } from './logger';
import { createSmtpMailer } from './mail/mailer';

const startServer = setUpTestServers();
const email = 'irmak@example.com';

async function startProxiedServer() {
  const proxy = await startDatabaseProxy((await startServer()).databaseUrl);
  const db = openDatabase(proxy.url, createLogger('silent'));
  onTestFinished(() => db.$client.end());
  return { proxy, pool: db.$client, server: await startServer({ production: { db } }) };
}

describe('a database outage', () => {
  it('gives 503 on every route, and the same token works afterwards', async () => {
    const { proxy, server } = await startProxiedServer();
    const token = await server.signIn();
    await proxy.stop();

    const responses = await Promise.all([
      server.send('POST /auth/email/request', { body: { email } }),
      server.send('POST /auth/email/verify', { body: { email, code: '123456' } }),
      server.send('POST /auth/apple', {
        body: { identityToken: 'token', nonce: 'n'.repeat(16), authorizationCode: 'code' },
      }),
      server.send('POST /auth/sign-out', { token }),
      server.send('GET /me', { token }),
      server.send('PATCH /me', { token, body: { unit: 'mi' } }),
      server.send('DELETE /me', { token }),
      server.send('POST /me/trial', { token }),
      server.send('POST /me/purchases', { token, body: { receipt: 'receipt' } }),
      server.send('GET /health'),
    ]);
    await proxy.resume();

    expect(countOutcomes(responses)).toEqual({ database_unavailable: 10 });
    expect(responses[0].status).toBe(503);
    expect((await server.send('GET /me', { token })).status).toBe(200);
  });

  it.each(['begin', 'delete from "email_codes"', 'commit'])(
    'at `%s` rolls a deletion back and releases its connection',
    async (statement) => {
      const { proxy, pool, server } = await startProxiedServer();
      const token = await server.signIn();
      proxy.faults.dropText = statement;
      const { outcome } = await server.send('DELETE /me', { token });
      proxy.faults.dropText = undefined;

      expect(outcome).toBe('database_unavailable');
      expect(pool.totalCount - pool.idleCount).toBe(0);
      expect((await server.send('DELETE /me', { token })).status).toBe(204);
    },
  );

  it('that leaves a query unanswered gives 503 after the query timeout', async () => {
    const { proxy, server } = await startProxiedServer();
    const token = await server.signIn();
    proxy.faults.stallText = 'find_auth_session';
    const { outcome } = await server.send('GET /me', { token });
    proxy.faults.stallText = undefined;

    expect(outcome).toBe('database_unavailable');
    expect((await server.send('GET /me', { token })).status).toBe(200);
  });
});

describe('an SMTP outage', () => {
  it('gives 503, and does not count against the limits of the address', async () => {
    const { smtpServer } = await startServer();
    const port = Number(new URL(smtpServer.url).port);
    const proxy = await startTestProxy({ host: '127.0.0.1', port });
    const mailer = createSmtpMailer(`smtp://127.0.0.1:${proxy.port}`, 'sign-in@example.com');
    const server = await startServer({ production: { mailer } });
    const requestCode = () => server.send('POST /auth/email/request', { body: { email } });

    await proxy.stop();
    for (let attemptIndex = 0; attemptIndex < 6; attemptIndex += 1) {
      expect(await requestCode()).toMatchObject({ status: 503, outcome: 'mail_unavailable' });
    }
    await proxy.resume();

    expect((await requestCode()).status).toBe(200);
    expect(smtpServer.messages).toHaveLength(1);
  });
});
