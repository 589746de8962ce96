import { describe, expect, it } from 'vitest';

import { createTemporaryDatabaseUrl } from '../dev/databases';
import { advanceTime, setUpTestServers } from '../dev/testing/testServer';
import { openDatabase } from './db/database';
import { createLogger } from './logger';

const startServer = setUpTestServers();

describe('createApp', () => {
  it('forbids caching of its responses', async () => {
    const server = await startServer();

    expect((await server.send('GET /health')).headers.get('Cache-Control')).toBe('no-store');
  });

  it('hides the cause of an unexpected error from the client and logs its code', async () => {
    const db = openDatabase(createTemporaryDatabaseUrl().href, createLogger('silent'));
    const server = await startServer({ production: { db } });

    const { body } = await server.send('GET /me', { token: 'token' });

    expect(body).toEqual({ error: { code: 'internal_error', message: 'Internal server error' } });
    expect(server.logLines.join()).toContain('"code":"3D000"');
  });

  it('logs routes and failures without tokens or addresses', async () => {
    const server = await startServer();
    const email = 'irmak@example.com';
    const token = await server.signIn(email);
    await server.send(`GET /me?email=${email}`, { token });
    await server.send(`GET /${email}`);
    advanceTime(60);
    server.smtpServer.isRefusing = true;
    await server.send('POST /auth/email/request', { body: { email } });

    const log = server.logLines.join();

    expect(log).toContain('"route":"/me","status":200');
    expect(log).toContain('"code":"EENVELOPE"');
    expect(log).not.toContain(token);
    expect(log).not.toContain('irmak');
  });
});
