import { describe, expect, it, vi } from 'vitest';

import { advanceTime, setUpTestServers } from '../../dev/testing/testServer';
import { DAY_SEC } from '../time';
import { prepareAuthSessionLookup } from './authSessions';

const startServer = setUpTestServers();

describe('tokens', () => {
  it.each([
    'GET /me',
    'PATCH /me',
    'DELETE /me',
    'POST /me/trial',
    'POST /me/purchases',
    'POST /auth/sign-out',
  ])('are required for %s', async (route) => {
    const server = await startServer();

    expect((await server.send(route)).outcome).toBe('unauthorized');
    expect((await server.send(route, { token: 'unknown' })).outcome).toBe('unauthorized');
  });

  it('have 256 bits and are not stored', async () => {
    const server = await startServer();
    const token = await server.signIn();

    const { rows } = await server.db.execute('select * from auth_sessions');

    expect(Buffer.from(token, 'base64url')).toHaveLength(32);
    expect(JSON.stringify(rows)).not.toContain(token);
  });

  it('expire after 180 days without use', async () => {
    const server = await startServer();
    const token = await server.signIn();
    advanceTime(180 * DAY_SEC);

    expect((await server.send('GET /me', { token })).status).toBe(401);
  });

  it('are renewed by use', async () => {
    const server = await startServer();
    const token = await server.signIn();
    advanceTime(179 * DAY_SEC);
    await server.send('GET /me', { token });
    advanceTime(179 * DAY_SEC);

    expect((await server.send('GET /me', { token })).status).toBe(200);
  });
});

describe('prepareAuthSessionLookup', () => {
  it('returns each concurrent token its own account from one query', async () => {
    const server = await startServer();
    const firstToken = await server.signIn('first@example.com');
    const secondToken = await server.signIn('second@example.com');
    const findAuthSession = prepareAuthSessionLookup(server.db);
    const querySpy = vi.spyOn(server.db.$client, 'query');

    const authSessions = await Promise.all(
      [secondToken, 'unknown', firstToken, secondToken].map(findAuthSession),
    );

    expect(authSessions.map((authSession) => authSession?.user.email)).toEqual([
      'second@example.com',
      undefined,
      'first@example.com',
      'second@example.com',
    ]);
    expect(querySpy).toHaveBeenCalledTimes(1);
  });

  it('does not return a token that was revoked after an earlier lookup', async () => {
    const server = await startServer();
    const token = await server.signIn();
    const findAuthSession = prepareAuthSessionLookup(server.db);
    await findAuthSession(token);

    await server.send('POST /auth/sign-out', { token });

    expect(await findAuthSession(token)).toBeUndefined();
  });
});

describe('POST /auth/sign-out', () => {
  it('revokes only the token of the request', async () => {
    const server = await startServer();
    const token = await server.signIn();
    advanceTime(60);
    const otherToken = await server.signIn();

    expect((await server.send('POST /auth/sign-out', { token })).status).toBe(204);

    expect((await server.send('GET /me', { token })).status).toBe(401);
    expect((await server.send('GET /me', { token: otherToken })).status).toBe(200);
  });
});
