import { getTableName, is } from 'drizzle-orm';
import { PgTable } from 'drizzle-orm/pg-core';
import { describe, expect, it } from 'vitest';

import { advanceTime, setUpTestServers, type TestServer } from '../../dev/testing/testServer';
import * as schema from '../db/schema';

const startServer = setUpTestServers();
const EMAIL = 'irmak@example.com';

async function countRowsByTable({ db }: TestServer) {
  const rowCounts: Record<string, number> = {};
  for (const table of Object.values(schema)) {
    if (is(table, PgTable)) rowCounts[getTableName(table)] = await db.$count(table);
  }
  return rowCounts;
}

describe('DELETE /me', () => {
  it('leaves only the used nonce and the limit per client', async () => {
    const server = await startServer();
    const token = await server.signIn(EMAIL);
    const identityToken = `fake:apple:irmak:${EMAIL}`;
    await server.send('POST /auth/apple', {
      body: { identityToken, nonce: 'n'.repeat(16), authorizationCode: 'code' },
    });
    await server.send('POST /me/purchases', { token, body: { receipt: 'fake:annual:1' } });
    advanceTime(60);
    await server.requestCode(EMAIL);
    expect(Object.values(await countRowsByTable(server))).not.toContain(0);

    expect((await server.send('DELETE /me', { token })).status).toBe(204);

    expect(await countRowsByTable(server)).toEqual({
      users: 0,
      entitlements: 0,
      purchases: 0,
      auth_sessions: 0,
      apple_identities: 0,
      email_codes: 0,
      apple_nonces: 1,
      rate_limits: 1,
    });
  });

  it('keeps other accounts', async () => {
    const server = await startServer();
    const otherToken = await server.signIn('other@example.com');

    await server.send('DELETE /me', { token: await server.signIn(EMAIL) });

    expect((await server.send('GET /me', { token: otherToken })).status).toBe(200);
  });

  it('answers a retry with 401 and keeps a new account of the same address', async () => {
    const server = await startServer();
    const token = await server.signIn(EMAIL);
    await server.send('DELETE /me', { token });
    const newToken = await server.signIn(EMAIL);

    expect((await server.send('DELETE /me', { token })).outcome).toBe('unauthorized');
    expect((await server.send('GET /me', { token: newToken })).status).toBe(200);
  });

  it('makes a purchase in progress answer 401', async () => {
    const server: TestServer = await startServer({
      production: {
        purchaseVerifier: {
          async verifyReceipt() {
            await server.send('DELETE /me', { token });
            return { transactionId: '1', period: 'annual', expiresAt: new Date() };
          },
        },
      },
    });
    const token = await server.signIn(EMAIL);

    const { outcome } = await server.send('POST /me/purchases', { token, body: { receipt: 'r' } });

    expect(outcome).toBe('unauthorized');
  });
});
